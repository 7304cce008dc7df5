import type { CalendarDate } from '../domain/dates';
import type { RetireNotice } from '../domain/item';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows, type SqlRow } from './sql';

/** A notice with the oldest wishlist row of its set. */
export interface RetireNoticeDetail extends RetireNotice {
  ownedSetId: string;
  name: string;
  imageUrl: string | null;
}

const WISHLIST_SET_NUMBERS = "(SELECT setNum FROM owned_sets WHERE buildState = 'wanted')";

/** Returns the notices of sets that a wishlist holds: newest first, then by retirement date. */
export async function listRetireNotices(executor: SqlExecutor): Promise<RetireNoticeDetail[]> {
  const rows = await executor.getAll<SqlRow<RetireNoticeDetail>>(
    `SELECT n.id, n.setNum, n.retireDate, n.isSeen, n.createdAt, o.id AS ownedSetId, o.name, o.imageUrl
     FROM retire_notices n JOIN owned_sets o ON o.rowid = (
       SELECT min(rowid) FROM owned_sets WHERE setNum = n.setNum AND buildState = 'wanted'
     )
     ORDER BY n.createdAt DESC, n.retireDate, o.numberSortKey`,
  );
  return rows.map((row) => ({ ...row, isSeen: row.isSeen === 1 }));
}

export async function markRetireNoticesSeen(executor: SqlExecutor): Promise<void> {
  await executor.run('UPDATE retire_notices SET isSeen = 1 WHERE NOT isSeen');
}

/** Returns the attached catalog's retirement date of each wishlisted set that has one. */
export function listWishlistRetireDates(
  executor: SqlExecutor,
): Promise<{ setNum: string; retireDate: CalendarDate }[]> {
  return executor.getAll(
    `SELECT setNum, retireDate FROM catalog.sets WHERE retireDate NOT NULL AND setNum IN ${WISHLIST_SET_NUMBERS}`,
  );
}

/** A set has at most one notice, so its previous one must be deleted first. */
export function insertRetireNotices(executor: SqlExecutor, notices: readonly RetireNotice[]): Promise<void> {
  return insertRows(
    executor,
    'retire_notices',
    ['id', 'setNum', 'retireDate', 'isSeen', 'createdAt'],
    notices,
  );
}

/** Deletes each notice whose set left every wishlist or has another date in the catalog, and returns the IDs. */
export async function deleteObsoleteRetireNotices(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ id: string }>(
    `DELETE FROM retire_notices AS n
     WHERE setNum NOT IN ${WISHLIST_SET_NUMBERS}
       OR EXISTS (SELECT 1 FROM catalog.sets s WHERE s.setNum = n.setNum AND s.retireDate IS NOT n.retireDate)
     RETURNING id`,
  );
  return rows.map(({ id }) => id);
}
