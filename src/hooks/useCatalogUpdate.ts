import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isCatalogCheckDue, type CatalogUpdateResult } from '../domain/catalogUpdate';
import type { AppContext } from '../services/AppContext';
import { updateCatalog } from '../services/catalog/updateCatalog';
import { useCatalogUpdateStore } from '../store/catalogUpdateStore';
import { useAppContext } from './useAppContext';

/** Limits the renders that an update causes. */
const PROGRESS_STEP_COUNT = 50;

function setProgress(fraction: number): void {
  useCatalogUpdateStore.setState({
    progress: Math.ceil(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
  });
}

/** Returns null when an update is already running. */
async function runCatalogUpdate(
  context: AppContext,
  queryClient: QueryClient,
): Promise<CatalogUpdateResult | null> {
  if (useCatalogUpdateStore.getState().progress !== null) return null;
  setProgress(0);
  const result = await updateCatalog(context, setProgress);
  // An update also rewrites user rows, so every query is stale.
  if (result.status === 'updated') await queryClient.invalidateQueries();
  useCatalogUpdateStore.setState({ progress: null });
  return result;
}

/** Runs the weekly check in the background. A failure shows nothing, and the next launch retries. */
export function useLaunchCatalogCheck(): void {
  const context = useAppContext();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (isCatalogCheckDue(context.settings.getState().lastCatalogUpdate, context.getCurrentTime())) {
      void runCatalogUpdate(context, queryClient);
    }
  }, [context, queryClient]);
}

/** `progress` also covers the launch check. `result` is that of the last `checkNow`. */
export function useCatalogUpdate() {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const progress = useCatalogUpdateStore((state) => state.progress);
  const [result, setResult] = useState<CatalogUpdateResult | null>(null);
  return { progress, result, checkNow: () => void runCatalogUpdate(context, queryClient).then(setResult) };
}
