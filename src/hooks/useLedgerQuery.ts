import { useInfiniteQuery } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import { useUser } from '../contexts/UserContext';

export function useLedgerQuery() {
  const { api } = useUser();
  return useInfiniteQuery({
    queryKey: queryKeys.ledger,
    queryFn: ({ pageParam }) => api.listLedgerEntries(pageParam),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
}
