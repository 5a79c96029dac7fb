import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import { useUser } from '../contexts/UserContext';

export function useAccountQuery() {
  const { api } = useUser();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: api.getAccount,
    staleTime: 2000,
  });
}
