import { QueryClient } from '@tanstack/react-query';

/** Every query reads the local database: it runs offline, and its result changes only when a write says so. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
