import { notifyManager, QueryClient } from '@tanstack/react-query';

/** A hidden tab has no observers, and must keep its rows and its scroll position. */
const RETENTION_MS = 60 * 60 * 1_000;

// The default is a timer, which would hold each result back until after the next frame.
notifyManager.setScheduler(queueMicrotask);

/** Every query reads the local database: it runs offline, and its result changes only when a write says so. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: RETENTION_MS, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
