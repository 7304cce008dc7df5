import { countItemsByCollection, listCollections } from '../../database/collectionRepository';
import {
  countCopiesBySet,
  IN_EXPORTED_COLLECTION,
  listExportedSetIds,
  type SetCopyCount,
} from '../../database/exportRepository';
import { loadCatalogExcerpt } from '../../database/importRepository';
import { listLocations } from '../../database/locationRepository';
import { selectOwnedMinifigs } from '../../database/ownedMinifigRepository';
import { listOwnedSetsByIds } from '../../database/ownedSetRepository';
import { getBaseNumberKey } from '../../domain/import/identifyItem';
import { isSeries } from '../../domain/import/selectVariant';
import { getToday, type AppContext } from '../AppContext';
import { createCsvWriter } from './collectionCsv';
import { buildSetListCsv, buildWantListXml } from './siteLists';

export const EXPORT_FORMATS = ['collectionCsv', 'setList', 'wantList'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportRequest {
  format: ExportFormat;
  /** Null exports every collection. */
  collectionId: string | null;
}

export type ExportDestination = 'directory' | 'share' | 'clipboard';

export interface ExportPreview {
  fileName: string;
  copyCount: number;
  /** The sets that have a different ID, or none, on the receiving site. */
  omittedSets: SetCopyCount[];
}

const FILE_TYPES: Record<ExportFormat, { stem: string; extension: string; mimeType: string }> = {
  collectionCsv: { stem: 'collection', extension: 'csv', mimeType: 'text/csv' },
  setList: { stem: 'set-list', extension: 'csv', mimeType: 'text/csv' },
  wantList: { stem: 'wanted-list', extension: 'xml', mimeType: 'text/xml' },
};

/** Numbers that start with a letter, such as `fig-` numbers, are Rebrickable's own. */
const BRICKLINK_NUMBER_PATTERN = /^\d.*-\d+$/;

/** Bounds the memory of an export, and the time that the JS thread spends between two statements. */
const SETS_PER_BATCH = 500;

function getFileName(context: AppContext, format: ExportFormat): string {
  const { stem, extension } = FILE_TYPES[format];
  return `studshelf-${stem}-${getToday(context)}.${extension}`;
}

async function selectListedSets({ database }: AppContext, { format, collectionId }: ExportRequest) {
  const isWantList = format === 'wantList';
  const sets = await countCopiesBySet(database, collectionId, isWantList ? 'wishlist' : 'owned');
  const catalog = await loadCatalogExcerpt(database, isWantList ? sets.map(({ setNum }) => setNum) : []);
  const hasBrickLinkId = (setNum: string) =>
    BRICKLINK_NUMBER_PATTERN.test(setNum) &&
    !isSeries(catalog.variantsByBaseNumber.get(getBaseNumberKey(setNum)) ?? []);
  const isListed = ({ setNum, isCustom }: SetCopyCount) =>
    !isCustom && (!isWantList || hasBrickLinkId(setNum));
  return { listedSets: sets.filter(isListed), omittedSets: sets.filter((set) => !isListed(set)) };
}

export async function previewExport(context: AppContext, request: ExportRequest): Promise<ExportPreview> {
  const fileName = getFileName(context, request.format);
  if (request.format !== 'collectionCsv') {
    const { listedSets, omittedSets } = await selectListedSets(context, request);
    return { fileName, omittedSets, copyCount: listedSets.reduce((sum, set) => sum + set.copyCount, 0) };
  }
  const copyCount = (await countItemsByCollection(context.database))
    .filter(({ collectionId }) => collectionId === (request.collectionId ?? collectionId))
    .reduce((sum, counts) => sum + counts.setCount + counts.wishlistSetCount + counts.minifigCount, 0);
  return { fileName, omittedSets: [], copyCount };
}

function buildCollectionCsv(
  { database, settings }: AppContext,
  collectionId: string | null,
): Promise<string> {
  return database.runExclusive(async (executor) => {
    const writer = createCsvWriter({
      collections: await listCollections(executor),
      locations: await listLocations(executor),
      language: settings.getState().language,
    });
    const setIds = await listExportedSetIds(executor, collectionId);
    for (let start = 0; start < setIds.length; start += SETS_PER_BATCH) {
      writer.appendSets(await listOwnedSetsByIds(executor, setIds.slice(start, start + SETS_PER_BATCH)));
    }
    writer.appendMinifigs(await selectOwnedMinifigs(executor, IN_EXPORTED_COLLECTION, { collectionId }));
    return writer.getText();
  });
}

export async function buildExportText(context: AppContext, request: ExportRequest): Promise<string> {
  const { format, collectionId } = request;
  if (format !== 'collectionCsv') {
    const { listedSets } = await selectListedSets(context, request);
    return format === 'setList' ? buildSetListCsv(listedSets) : buildWantListXml(listedSets);
  }
  return buildCollectionCsv(context, collectionId);
}

export async function deliverExport(
  context: AppContext,
  request: ExportRequest & { destination: ExportDestination },
): Promise<'saved' | 'cancelled' | 'shared' | 'copied'> {
  const { files, sharing, documentPicker } = context;
  const text = await buildExportText(context, request);
  context.telemetry.track('export_created');
  if (request.destination === 'clipboard') {
    await sharing.copyText(text);
    return 'copied';
  }
  // The receiving app reads a shared file after the call resolves, so the file stays until the next export.
  const directoryUri = `${files.cacheDirectoryUri}export/`;
  const fileName = getFileName(context, request.format);
  const { mimeType } = FILE_TYPES[request.format];
  await files.remove(directoryUri);
  await files.write(directoryUri + fileName, text);
  if (request.destination === 'directory') {
    return documentPicker.saveDocument(directoryUri + fileName, fileName, mimeType);
  }
  await sharing.shareFile(directoryUri + fileName, mimeType);
  return 'shared';
}
