import { useEffect, useId, useState } from 'react';
import type { PhotoReference } from '../domain/itemFormSchemas';
import { addItemPhotos, deleteItemPhoto, listItemPhotos } from '../services/photos/itemPhotos';
import { removeCachedFiles } from '../services/photos/pickPhotos';
import { useAppContext } from './useAppContext';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';

/** The data is null when the item has no photo. The key is unique to the caller, so it is never stale. */
export function useItemPhotos(ownerId: string) {
  return useUserDataQuery(['itemPhotos', ownerId, useId()], async (context) => {
    const photos = await listItemPhotos(context, ownerId);
    return photos.length > 0 ? photos : null;
  });
}

export function useAddItemPhotos() {
  return useUserDataMutation(addItemPhotos);
}

export function useDeleteItemPhoto() {
  return useUserDataMutation(deleteItemPhoto);
}

/** Returns a function that registers picked photos, whose cached files are removed on unmount. */
export function useCachedPhotoCleanup(): (photos: readonly PhotoReference[]) => void {
  const context = useAppContext();
  const [cachedUris] = useState(() => new Set<string>());
  useEffect(() => () => void removeCachedFiles(context, [...cachedUris]), [context, cachedUris]);
  return (photos) => photos.forEach(({ uri }) => cachedUris.add(uri));
}
