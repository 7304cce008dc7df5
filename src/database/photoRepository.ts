import type { Photo } from '../domain/item';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows, selectJsonValues } from './sql';

const COLUMNS = ['id', 'ownerId', 'filePath', 'createdAt'] as const;
const SELECT_PHOTOS = `SELECT ${COLUMNS.join(', ')} FROM photos`;
const PHOTO_ORDER = 'ORDER BY createdAt, rowid';

/** A scalar subquery for the path of the first photo of the item whose ID is in `ownerIdColumn`. */
export function selectFirstPhotoPath(ownerIdColumn: string): string {
  return `(SELECT filePath FROM photos WHERE ownerId = ${ownerIdColumn} ${PHOTO_ORDER} LIMIT 1)`;
}

export function listAllPhotos(executor: SqlExecutor): Promise<Photo[]> {
  return executor.getAll(`${SELECT_PHOTOS} ${PHOTO_ORDER}`);
}

export function listPhotosByOwners(executor: SqlExecutor, ownerIds: readonly string[]): Promise<Photo[]> {
  return executor.getAll(`${SELECT_PHOTOS} WHERE ownerId IN ${selectJsonValues()} ${PHOTO_ORDER}`, [
    JSON.stringify(ownerIds),
  ]);
}

export function savePhotos(executor: SqlExecutor, photos: readonly Photo[]): Promise<void> {
  return insertRows(executor, 'photos', COLUMNS, photos, 'id');
}

export async function deletePhotoRows(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
  await executor.run(`DELETE FROM photos WHERE id IN ${selectJsonValues()}`, [JSON.stringify(ids)]);
}
