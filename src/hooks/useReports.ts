import { useTranslation } from 'react-i18next';
import { printInventory, type InventoryRequest } from '../services/reports/insurance/printInventory';
import type { PdfDestination } from '../services/reports/printDocument';
import { useAsyncAction } from './useAsyncAction';
import { useCollections } from './useCollections';

/** Returns the collection's name, or "All collections" without an ID. */
export function useScopeName(collectionId: string | undefined): string {
  const { t } = useTranslation();
  return useCollections().data?.find(({ id }) => id === collectionId)?.name ?? t('common.allCollections');
}

export function usePrintInventory(request: InventoryRequest, destination: PdfDestination) {
  return useAsyncAction((context) => printInventory(context, request, destination));
}
