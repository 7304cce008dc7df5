import { loadLocationTree } from '../database/locationRepository';
import { loadLocationLabel } from '../services/labels/locationLabel';
import { printLocationLabels } from '../services/labels/printLocationLabels';
import { useAsyncAction } from './useAsyncAction';
import { useUserDataQuery } from './useDatabase';
import { useSetting } from './useSettings';

export function useLocationLabel(locationId: string) {
  const language = useSetting('language');
  return useUserDataQuery(
    ['locationLabel', locationId, language],
    async (context) => loadLocationLabel(context, await loadLocationTree(context.database), locationId),
    { keepsPreviousData: true },
  );
}

export function usePrintLocationLabels() {
  return useAsyncAction(printLocationLabels);
}
