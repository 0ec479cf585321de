import { QueryClient } from '@tanstack/react-query';

/**
 * Nothing is retried: a repeated login can lock an account and a repeated write can apply twice.
 * `networkMode: 'always'` keeps React Query from pausing a mutation offline and resuming it later.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      // A mutation's variables can hold a password, so it leaves the cache with its screen.
      mutations: { retry: false, networkMode: 'always', gcTime: 0 },
    },
  });
}
