import type { ItemFilter } from '../../../domain/itemList';
import { getTranslator } from '../../../i18n';
import { getToday, type AppContext } from '../../AppContext';
import { getPhotoUri } from '../../photos/photoFiles';
import { getPageSize, printDocument, type PdfDestination, type PrintableDocument } from '../printDocument';
import { createInventoryStyles, HEIGHT_POINTS, MARGIN_POINTS } from './inventoryStyles';
import { loadInventory, type Inventory } from './loadInventory';
import { paginateInventory } from './paginateInventory';
import { renderInventory } from './renderInventory';

const THUMBNAIL_PIXELS = 160;

/** Leaves room for the total, for wrapped names, and for print engines that scale CSS units differently. */
const PAGE_FILL_RATIO = 0.9;

export interface InventoryRequest {
  filter: ItemFilter;
  scopeName: string;
  includesPhotos: boolean;
}

/** The print engine cannot load local files, so each photo is inlined. */
async function createThumbnails(context: AppContext, { groups }: Inventory): Promise<Map<string, string>> {
  const thumbnailsByPath = new Map<string, string>();
  for (const { photoPath } of groups.flatMap(({ rows }) => rows)) {
    if (photoPath === null) continue;
    const dataUri = await context.imageProcessor.createThumbnailDataUri(
      getPhotoUri(context, photoPath),
      THUMBNAIL_PIXELS,
    );
    if (dataUri) thumbnailsByPath.set(photoPath, dataUri);
  }
  return thumbnailsByPath;
}

export async function createInventoryDocument(
  context: AppContext,
  request: InventoryRequest,
): Promise<PrintableDocument> {
  const inventory = await loadInventory(context, request.filter);
  const thumbnailsByPath = request.includesPhotos
    ? await createThumbnails(context, inventory)
    : new Map<string, string>();

  const lineHeight = thumbnailsByPath.size > 0 ? HEIGHT_POINTS.lineWithPhoto : HEIGHT_POINTS.line;
  const tableHeight =
    (getPageSize(context).heightPoints - 2 * MARGIN_POINTS) * PAGE_FILL_RATIO -
    HEIGHT_POINTS.tableHeaderAndFooter;
  const pages = paginateInventory(inventory.groups, {
    firstPageLineCount: Math.floor((tableHeight - HEIGHT_POINTS.summary) / lineHeight),
    lineCount: Math.floor(tableHeight / lineHeight),
  });

  const t = getTranslator(context.settings.getState().language);
  return {
    title: `Studshelf ${t('reports.insurance.documentTitle')} ${getToday(context)}`,
    styles: createInventoryStyles(lineHeight),
    body: renderInventory(context, { inventory, pages, scopeName: request.scopeName, thumbnailsByPath }),
    marginPoints: MARGIN_POINTS,
  };
}

export async function printInventory(
  context: AppContext,
  request: InventoryRequest,
  destination: PdfDestination,
): Promise<void> {
  await printDocument(context, await createInventoryDocument(context, request), destination);
  context.telemetry.track('report_created');
}
