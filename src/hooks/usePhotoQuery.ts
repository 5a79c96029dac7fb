import { skipToken, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import { useUser } from '../contexts/UserContext';

/**
 * Yields the photo as a data URI that lives only in memory. `Image` would drop
 * the session header on Android, and keep a copy on disk.
 */
export function usePhotoQuery(photoId: string | null) {
  const { api } = useUser();
  return useQuery({
    queryKey: queryKeys.photo(photoId),
    queryFn: photoId ? () => api.getPhotoDataUri(photoId) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}
