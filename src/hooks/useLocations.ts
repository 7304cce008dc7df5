import { useTranslation } from 'react-i18next';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';
import { loadLocationTree } from '../database/locationRepository';
import { resolveLocationPaths } from '../services/locations/resolveLocationPaths';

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
