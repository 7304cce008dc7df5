import { printInventory, type InventoryRequest } from '../services/reports/insurance/printInventory';
import type { PdfDestination } from '../services/reports/printDocument';
import { useAsyncAction } from './useAsyncAction';

export function usePrintInventory(request: InventoryRequest, destination: PdfDestination) {
  return useAsyncAction((context) => printInventory(context, request, destination));
}
