import { countItemsByCollection, listCollections } from '../database/collectionRepository';
import type { Collection } from '../domain/collection';
import { deleteCollection, saveCollection } from '../services/collections/collectionService';
import { completeOnboarding } from '../services/collections/completeOnboarding';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';
import { useSetting } from './useSettings';

export function useCollections() {
  return useUserDataQuery(['collections'], ({ database }) => listCollections(database));
}

export function useCollectionCounts() {
  return useUserDataQuery(['collectionCounts'], ({ database }) => countItemsByCollection(database));
}

/** Returns null for "All collections". A single collection is always the open one. */
export function useOpenCollection(): Collection | null {
  const openCollectionId = useSetting('openCollectionId');
  const { data: collections = [] } = useCollections();
  return collections.find(({ id }) => id === openCollectionId || collections.length === 1) ?? null;
}

/** Returns the collection that receives a new item: the open one, or else the first. Undefined while loading. */
export function useDefaultCollection(): Collection | undefined {
  const { data: collections } = useCollections();
  return useOpenCollection() ?? collections?.[0];
}

export function useSaveCollection() {
  return useUserDataMutation(saveCollection);
}

export function useDeleteCollection() {
  return useUserDataMutation(deleteCollection);
}

export function useCompleteOnboarding() {
  return useUserDataMutation(completeOnboarding);
}
