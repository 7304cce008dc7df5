import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ImportFile, ImportRefusal } from '../domain/import/importFile';
import type { ImportOptions } from '../domain/import/importPlan';
import type { AppContext } from '../services/AppContext';
import { commitImport, undoImport } from '../services/import/commitImport';
import { previewImport, readImportDocument, suggestImportOptions } from '../services/import/previewImport';
import { useAppContext } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';
import { useUserDataMutation } from './useDatabase';

export interface OpenedFile {
  status: 'read';
  /** Distinguishes two picks of the same file. */
  id: string;
  fileName: string;
  file: ImportFile;
  suggestedOptions: ImportOptions;
}

export type FileSelection = OpenedFile | ({ status: 'refused'; fileName: string } & ImportRefusal);

async function pickImportFile(context: AppContext): Promise<FileSelection | null> {
  const document = await context.documentPicker.pickDocument();
  if (!document) return null;
  const result = await readImportDocument(context, document);
  if (result.status === 'refused') return { ...result, fileName: document.name };
  const suggestedOptions = await suggestImportOptions(context, result.file);
  return { ...result, id: context.createId(), fileName: document.name, suggestedOptions };
}

export function usePickImportFile() {
  return useAsyncAction(pickImportFile);
}

/** A plan can hold 50,000 entries, so it is neither cached, compared with the previous one nor refetched. */
export function useImportPlan({ id, file }: OpenedFile, options: ImportOptions) {
  const context = useAppContext();
  return useQuery({
    queryKey: ['importPlan', id, options],
    queryFn: () => previewImport(context, file, options),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}

export function useCommitImport() {
  return useUserDataMutation(commitImport);
}

export function useUndoImport() {
  return useUserDataMutation(undoImport);
}
