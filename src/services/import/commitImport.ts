import { listCollections, saveCollections } from '../../database/collectionRepository';
import { deleteImportedRows } from '../../database/importRepository';
import { saveOwnedMinifigs } from '../../database/ownedMinifigRepository';
import { selectCollectionColor } from '../../domain/collection';
import { toLocalDate, type CalendarDate, type Timestamp } from '../../domain/dates';
import { listNewCollectionNames } from '../../domain/import/buildImportPlan';
import {
  countCopies,
  type ImportedIds,
  type ImportEntry,
  type ImportPlan,
} from '../../domain/import/importPlan';
import type { OwnedMinifig, OwnedSet } from '../../domain/item';
import { buildOwnedMinifig, buildOwnedSet } from '../../domain/ownedItemFactory';
import { createNameKey } from '../../domain/text';
import type { SqlExecutor } from '../../platform/sqlite';
import { getTimestamp, getToday, type AppContext } from '../AppContext';
import { buildCollection } from '../collections/collectionService';
import { writeOwnedSets } from '../items/ownedSetService';
import { resolveLocationPaths } from '../locations/resolveLocationPaths';
import { removeObsoleteNotices } from '../notices/retireNoticeService';
import { removeUnreferencedPhotoFiles } from '../photos/photoFiles';

const ENTRIES_PER_BATCH = 500;

export interface ImportRequest {
  plan: ImportPlan;
  /** Receives the entries that name no collection. */
  collectionId: string;
  /** `fraction` is the share of the copies that are written. */
  onProgress?: (fraction: number) => void;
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

/** Returns a function that gives the `createdAt` of a date added. No item is added in the future. */
function createTimestampResolver(context: AppContext): (dateAdded: CalendarDate | null) => Timestamp {
  const now = getTimestamp(context);
  const today = getToday(context);
  return (dateAdded) => (dateAdded && dateAdded < today ? toLocalDate(dateAdded).toISOString() : now);
}

/** Writes the plan in one transaction, and returns what `undoImport` needs. */
export async function commitImport(context: AppContext, request: ImportRequest): Promise<ImportedIds> {
  const { plan, onProgress } = request;
  if (plan.blocker) throw new Error(`The import plan has the blocker "${plan.blocker}".`);
  const importedIds = await context.database.runTransaction(async (transaction) => {
    const { entries } = plan;
    const { createdCollections, idsByName } = await createCollections(context, transaction, entries);
    const paths = entries.map(({ details }) => details.locationPath);
    const { locationIds, createdLocations } = await resolveLocationPaths(context, transaction, paths);
    const resolveTimestamp = createTimestampResolver(context);
    const itemIds: string[] = [];

    for (let start = 0; start < entries.length; start += ENTRIES_PER_BATCH) {
      const sets: OwnedSet[] = [];
      const minifigs: OwnedMinifig[] = [];
      entries.slice(start, start + ENTRIES_PER_BATCH).forEach((entry, index) => {
        const { identity, buildState, copyCount, details } = entry;
        const { purchaseDate, builtAt, hasInstructions, hasBox } = details;
        const { condition, pricePaidCents, ownValueCents, currency, notes } = details;
        const collectionId = idsByName.get(createNameKey(details.collectionName)) ?? request.collectionId;
        const locationId = locationIds[start + index] ?? null;
        const createdAt = resolveTimestamp(details.dateAdded);
        const fields = {
          collectionId,
          locationId,
          createdAt,
          condition,
          pricePaidCents,
          ownValueCents,
          currency,
          notes,
        };
        for (let copyIndex = 0; copyIndex < copyCount; copyIndex += 1) {
          const id = context.createId();
          itemIds.push(id);
          if (identity.kind === 'minifig') {
            minifigs.push(buildOwnedMinifig({ ...fields, ...identity.minifig, id }));
          } else {
            const setFields = { ...fields, id, buildState, purchaseDate, builtAt, hasInstructions, hasBox };
            sets.push(buildOwnedSet(identity.set, setFields));
          }
        }
      });
      await writeOwnedSets(transaction, sets);
      await saveOwnedMinifigs(transaction, minifigs);
      onProgress?.(itemIds.length / countCopies(plan));
    }
    return {
      itemIds,
      locationIds: createdLocations.map(({ id }) => id),
      collectionIds: createdCollections.map(({ id }) => id),
    };
  });
  context.telemetry.track('import_completed');
  return importedIds;
}

export async function undoImport(context: AppContext, ids: ImportedIds): Promise<void> {
  await context.database.runTransaction((transaction) => deleteImportedRows(transaction, ids));
  await removeObsoleteNotices(context);
  await removeUnreferencedPhotoFiles(context);
}
