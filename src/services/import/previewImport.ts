import { listCollections } from '../../database/collectionRepository';
import { listExistingCopies, loadCatalogExcerpt } from '../../database/importRepository';
import { buildImportPlan } from '../../domain/import/buildImportPlan';
import { hasNumberColumn } from '../../domain/import/importFields';
import type { ImportFile, ImportSheet, ReadResult } from '../../domain/import/importFile';
import { BYTES_PER_MEGABYTE, MAX_IMPORT_FILE_MEGABYTES } from '../../domain/import/importLimits';
import type { ImportOptions, ImportPlan } from '../../domain/import/importPlan';
import { readImportFile } from '../../domain/import/readImportFile';
import { readSheetRows } from '../../domain/import/readSheetRows';
import type { PickedDocument } from '../../platform/files';
import type { AppContext } from '../AppContext';

export async function readImportDocument(context: AppContext, document: PickedDocument): Promise<ReadResult> {
  if (document.sizeBytes > MAX_IMPORT_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    return { status: 'refused', reason: 'fileTooLarge' };
  }
  return readImportFile(document.name, await context.files.readBytes(document.uri));
}

export function getSheet({ sheets }: ImportFile, sheetIndex: number): ImportSheet {
  const sheet = sheets[sheetIndex];
  if (!sheet) throw new RangeError(`sheetIndex ${sheetIndex} is outside a file of ${sheets.length} sheets.`);
  return sheet;
}

/** Returns the options that depend on the sheet. */
export function suggestSheetOptions(file: ImportFile, sheetIndex: number) {
  const { suggestedMapping: mapping, suggestedBuildState: defaultBuildState } = getSheet(file, sheetIndex);
  return { sheetIndex, mapping, defaultBuildState, dateOrder: null, decimalSeparator: null };
}

/** Targets the open collection, in the user's currency, with the first sheet that has a number column. */
export async function suggestImportOptions(context: AppContext, file: ImportFile): Promise<ImportOptions> {
  const { openCollectionId, currency } = context.settings.getState();
  const collections = await listCollections(context.database);
  const collection = collections.find(({ id }) => id === openCollectionId) ?? collections[0];
  if (!collection) throw new Error('The database has no collection to import into.');
  const sheetIndex = file.sheets.findIndex(({ suggestedMapping }) => hasNumberColumn(suggestedMapping));
  return {
    ...suggestSheetOptions(file, Math.max(sheetIndex, 0)),
    collectionId: collection.id,
    currency,
    shouldSkipExistingCopies: true,
  };
}

/** Computes what the import would add. It writes nothing. */
export async function previewImport(
  { database }: AppContext,
  file: ImportFile,
  options: ImportOptions,
): Promise<ImportPlan> {
  const sheet = readSheetRows(getSheet(file, options.sheetIndex), options);
  const numbers = sheet.rows.map(({ reference }) => reference.number);
  return buildImportPlan({
    sheet,
    hasBrickLinkNumbers: file.format === 'wantList',
    options,
    catalog: await loadCatalogExcerpt(database, numbers),
    collections: await listCollections(database),
    existingCopies: options.shouldSkipExistingCopies ? await listExistingCopies(database) : [],
  });
}
