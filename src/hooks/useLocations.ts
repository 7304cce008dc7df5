import { useTranslation } from 'react-i18next';
import { loadLocationTree } from '../database/locationRepository';
import { deleteLocation, undoLocationDeletion } from '../services/locations/deleteLocation';
import {
  createLocations,
  moveLocation,
  reorderLocations,
  updateLocation,
} from '../services/locations/editLocations';
import { resolveLocationPaths } from '../services/locations/resolveLocationPaths';
import { showToast } from '../store/toastStore';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';

export function useLocationTree() {
  return useUserDataQuery(['locationTree'], ({ database }) => loadLocationTree(database));
}

/** Returns the full path of a location, or "Unassigned" for null. */
export function useLocationPath(locationId: string | null): string {
  const { t } = useTranslation();
  const { data: tree } = useLocationTree();
  if (locationId === null) return t('common.unassigned');
  return tree?.nodesById.get(locationId)?.path ?? '';
}

/** Creates the missing locations of a path of names, and gives the ID of the last one. */
export function useCreateLocationPath() {
  return useUserDataMutation(async (context, names: readonly string[]) => {
    const { locationIds } = await context.database.runTransaction((transaction) =>
      resolveLocationPaths(context, transaction, [names]),
    );
    return locationIds[0] ?? null;
  });
}

export function useCreateLocations() {
  return useUserDataMutation(createLocations);
}

export function useUpdateLocation() {
  return useUserDataMutation(updateLocation);
}

export function useMoveLocation() {
  return useUserDataMutation(moveLocation);
}

export function useReorderLocations() {
  return useUserDataMutation(reorderLocations);
}

/** Returns a function that deletes a location, and then offers an undo in a toast. */
export function useDeleteLocation() {
  const { t } = useTranslation();
  const remove = useUserDataMutation(deleteLocation);
  const undo = useUserDataMutation(undoLocationDeletion);

  return (id: string, replacementId: string | null, onDone: () => void) =>
    remove.run({ id, replacementId }, (deletion) => {
      const message = t('locations.deletion.done', { name: deletion.location.name });
      showToast({ message, onUndo: () => undo.run(deletion) });
      onDone();
    });
}
