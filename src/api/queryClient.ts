import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './errors';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount === 0 && hasErrorCode(error, 'unreachable'),
        retryDelay: 500,
      },
      // By default an offline mutation would wait, and charge on reconnection.
      mutations: { networkMode: 'always' },
    },
  });
}
