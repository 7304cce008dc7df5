import { deliverExport, previewExport, type ExportRequest } from '../services/export/exportService';
import { useAsyncAction } from './useAsyncAction';
import { useUserDataQuery } from './useDatabase';

export function useExportPreview(request: ExportRequest) {
  return useUserDataQuery(['exportPreview', request], (context) => previewExport(context, request), {
    keepsPreviousData: true,
  });
}

export function useDeliverExport() {
  return useAsyncAction(deliverExport, 'importExport.export.failed');
}
