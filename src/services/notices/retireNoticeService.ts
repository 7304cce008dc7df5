import {
  deleteObsoleteRetireNotices,
  insertRetireNotices,
  listRetireNotices,
  listWishlistRetireDates,
} from '../../database/retireNoticeRepository';
import type { RetireNotice } from '../../domain/item';
import type { SqlExecutor } from '../../platform/sqlite';
import { getTimestamp, type AppContext } from '../AppContext';

interface NoticeChanges {
  createdIds: string[];
  deletedIds: string[];
}

/** Creates a notice for each wishlisted set whose date differs from `previousRetireDates`, once per date. */
export async function reconcileRetireNotices(
  context: AppContext,
  transaction: SqlExecutor,
  previousRetireDates: readonly Pick<RetireNotice, 'setNum' | 'retireDate'>[],
): Promise<NoticeChanges> {
  const deletedIds = await deleteObsoleteRetireNotices(transaction);
  const knownDates = new Map(
    [...previousRetireDates, ...(await listRetireNotices(transaction))].map(({ setNum, retireDate }) => [
      setNum.toLowerCase(),
      retireDate,
    ]),
  );
  const createdAt = getTimestamp(context);
  const notices = (await listWishlistRetireDates(transaction))
    .filter(({ setNum, retireDate }) => knownDates.get(setNum.toLowerCase()) !== retireDate)
    .map((entry) => ({ ...entry, id: context.createId(), isSeen: false, createdAt }));
  await insertRetireNotices(transaction, notices);
  return { createdIds: notices.map(({ id }) => id), deletedIds };
}

/** Mirrors committed changes in the system's notifications. The news list does not depend on them. */
export async function publishNoticeChanges(context: AppContext, changes: NoticeChanges): Promise<void> {
  const { noticeService, telemetry } = context;
  for (const id of changes.deletedIds) await noticeService.cancel(id).catch(telemetry.captureError);
}

/** Deletes and cancels the notices of sets that no wishlist holds any more. Call it outside a transaction. */
export async function removeObsoleteNotices(context: AppContext): Promise<void> {
  const deletedIds = await deleteObsoleteRetireNotices(context.database);
  await publishNoticeChanges(context, { createdIds: [], deletedIds });
}
