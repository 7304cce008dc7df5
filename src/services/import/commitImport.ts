import { listCollections, saveCollections } from '../../database/collectionRepository';
import { deleteImportedRows } from '../../database/importRepository';
import { saveOwnedMinifigs } from '../../database/ownedMinifigRepository';
import { selectCollectionColor } from '../../domain/collection';
import { toLocalDate, type Timestamp } from '../../domain/dates';
import { listNewCollectionNames } from '../../domain/import/buildImportPlan';
import {
  countCopies,
  type ImportedIds,
  type ImportEntry,
  type ImportPlan,
} from '../../domain/import/importPlan';
import type { OwnedMinifig, OwnedSet } from '../../domain/item';
import { buildOwnedMinifig, buildOwnedSet } from '../../domain/ownedItemFactory';
import type { ProgressListener } from '../../domain/progress';
import { createNameKey } from '../../domain/text';
import type { SqlExecutor } from '../../platform/sqlite';
import { getTimestamp, getToday, type AppContext } from '../AppContext';
import { buildCollection } from '../collections/collectionService';
import { writeOwnedSets } from '../items/ownedSetService';
import { resolveLocationPaths } from '../locations/resolveLocationPaths';
import { removeObsoleteNotices } from '../notices/retireNoticeService';
import { removeUnreferencedPhotoFiles } from '../photos/photoFiles';
import { requestNoticePermission } from '../wishlist/requestNoticePermission';

const ENTRIES_PER_BATCH = 500;

interface ImportRequest {
  plan: ImportPlan;
  /** Receives the entries that name no collection. */
  collectionId: string;
  /** `fraction` is the share of the copies that are written. */
  onProgress?: ProgressListener;
}

async function createCollections(context: AppContext, transaction: SqlExecutor, entries: ImportEntry[]) {
  const collections = await listCollections(transaction);
  const existingCount = collections.length;
  for (const name of listNewCollectionNames(entries, collections)) {
    collections.push(buildCollection(context, name, selectCollectionColor(collections)));
  }
  const createdCollections = collections.slice(existingCount);
  await saveCollections(transaction, createdCollections);
  return {
    createdCollections,
    idsByName: new Map(collections.map(({ id, name }) => [createNameKey(name), id])),
  };
}

interface EntryPlacement {
  collectionId: string;
  locationId: string | null;
  createdAt: Timestamp;
}

/** The fields are listed, not spread: on an interpreter, spreading dominates the time of a large import. */
function buildCopyFields(id: string, { buildState, details }: ImportEntry, placement: EntryPlacement) {
  return {
    id,
    buildState,
    collectionId: placement.collectionId,
    locationId: placement.locationId,
    createdAt: placement.createdAt,
    condition: details.condition,
    pricePaidCents: details.pricePaidCents,
    ownValueCents: details.ownValueCents,
    currency: details.currency,
    notes: details.notes,
    purchaseDate: details.purchaseDate,
    builtAt: details.builtAt,
    hasInstructions: details.hasInstructions,
    hasBox: details.hasBox,
  };
}

async function writePlan(
  context: AppContext,
  transaction: SqlExecutor,
  request: ImportRequest,
): Promise<ImportedIds> {
  const { entries } = request.plan;
  const { createdCollections, idsByName } = await createCollections(context, transaction, entries);
  const paths = entries.map(({ details }) => details.locationPath);
  const { locationIds, createdLocations } = await resolveLocationPaths(context, transaction, paths);
  const now = getTimestamp(context);
  const today = getToday(context);
  const itemIds: string[] = [];

  for (let start = 0; start < entries.length; start += ENTRIES_PER_BATCH) {
    const sets: OwnedSet[] = [];
    const minifigs: OwnedMinifig[] = [];
    entries.slice(start, start + ENTRIES_PER_BATCH).forEach((entry, index) => {
      const {
        identity,
        details: { collectionName, dateAdded },
      } = entry;
      const placement = {
        collectionId: idsByName.get(createNameKey(collectionName)) ?? request.collectionId,
        locationId: locationIds[start + index] ?? null,
        createdAt: dateAdded && dateAdded < today ? toLocalDate(dateAdded).toISOString() : now,
      };
      for (let copyIndex = 0; copyIndex < entry.copyCount; copyIndex += 1) {
        const fields = buildCopyFields(context.createId(), entry, placement);
        itemIds.push(fields.id);
        if (identity.kind === 'set') sets.push(buildOwnedSet(identity.set, fields));
        else minifigs.push(buildOwnedMinifig({ ...fields, ...identity.minifig }));
      }
    });
    await writeOwnedSets(transaction, sets);
    await saveOwnedMinifigs(transaction, minifigs);
    request.onProgress?.(itemIds.length / countCopies(request.plan));
  }
  return {
    itemIds,
    locationIds: createdLocations.map(({ id }) => id),
    collectionIds: createdCollections.map(({ id }) => id),
  };
}

/** Writes the plan in one transaction, and returns what `undoImport` needs. */
export async function commitImport(context: AppContext, request: ImportRequest): Promise<ImportedIds> {
  const { blocker } = request.plan;
  if (blocker) throw new Error(`The import plan has the blocker "${blocker}".`);
  const importedIds = await context.database.runTransaction((transaction) =>
    writePlan(context, transaction, request),
  );
  context.telemetry.track('import_completed');
  if (request.plan.wishlistSetCount > 0) void requestNoticePermission(context);
  return importedIds;
}

export async function undoImport(context: AppContext, ids: ImportedIds): Promise<void> {
  await context.database.runTransaction((transaction) => deleteImportedRows(transaction, ids));
  await removeObsoleteNotices(context);
  await removeUnreferencedPhotoFiles(context);
}
