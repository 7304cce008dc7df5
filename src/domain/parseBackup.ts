import {
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  backupSchema,
  type Backup,
  type UserData,
} from './backupFormat';
import { buildLocationTree } from './locationTree';
import { createNameKey } from './text';

type BackupParseResult = { status: 'valid'; backup: Backup } | { status: 'unreadable' | 'newerFormat' };

function hasUniqueKeys(data: UserData): boolean {
  const listIds = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);
  return [
    ...[data.collections, data.locations, data.photos, data.retireNotices].map(listIds),
    listIds([...data.ownedSets, ...data.ownedMinifigs]),
    data.locations.map(({ parentId, name }) => `${parentId}/${createNameKey(name)}`),
    data.minifigChecks.map(({ ownedSetId, figNum }) => `${ownedSetId}/${figNum}`),
    data.photos.map(({ filePath }) => filePath),
    data.retireNotices.map(({ setNum }) => setNum.toLowerCase()),
    data.barcodePairings.map(({ barcode }) => barcode),
  ].every((keys) => new Set(keys).size === keys.length);
}

function hasValidReferences(data: UserData): boolean {
  const collectIds = (rows: readonly { id: string }[]) => new Set(rows.map(({ id }) => id));
  const items = [...data.ownedSets, ...data.ownedMinifigs];
  const collectionIds = collectIds(data.collections);
  const locationIds = collectIds(data.locations);
  const setIds = collectIds(data.ownedSets);
  const itemIds = collectIds(items);
  const isLocationValid = (id: string | null) => id === null || locationIds.has(id);
  return (
    items.every(
      ({ collectionId, locationId }) => collectionIds.has(collectionId) && isLocationValid(locationId),
    ) &&
    data.minifigChecks.every(({ ownedSetId }) => setIds.has(ownedSetId)) &&
    data.photos.every(({ ownerId }) => itemIds.has(ownerId)) &&
    data.locations.every(({ parentId }) => isLocationValid(parentId)) &&
    // A location in a cycle is not reachable from any root.
    buildLocationTree(data.locations, []).nodes.length === data.locations.length
  );
}

/** Validates the version, every row and every reference of a parsed backup.json. */
export function parseBackup(json: unknown): BackupParseResult {
  const header = backupHeaderSchema.safeParse(json).data;
  if (header && header.formatVersion > BACKUP_FORMAT_VERSION) return { status: 'newerFormat' };
  const backup = backupSchema.safeParse(json).data;
  const isValid = backup && hasUniqueKeys(backup.data) && hasValidReferences(backup.data);
  return isValid ? { status: 'valid', backup } : { status: 'unreadable' };
}
