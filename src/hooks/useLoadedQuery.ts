import { useState } from 'react';

interface SearchStatus {
  isPending: boolean;
  isPlaceholderData: boolean;
}

/** Returns the last `query` whose search has finished, or null before the first. `status` is that of `query`'s search. */
export function useLoadedQuery(query: string, { isPending, isPlaceholderData }: SearchStatus): string | null {
  const [loadedQuery, setLoadedQuery] = useState<string | null>(null);
  if (!isPending && !isPlaceholderData && loadedQuery !== query) setLoadedQuery(query);
  return loadedQuery;
}
