import { useCollections } from './useCollections';

/** Returns an empty string while the collections load. */
export function useCollectionName(collectionId: string): string {
  return useCollections().data?.find(({ id }) => id === collectionId)?.name ?? '';
}
