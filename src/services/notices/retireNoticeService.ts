import {
  deleteObsoleteRetireNotices,
  insertRetireNotices,
  listRetireNotices,
  listWishlistRetireDates,
  type RetireNoticeDetail,
} from '../../database/retireNoticeRepository';
import type { RetireNotice } from '../../domain/item';
import { formatSetNumber } from '../../domain/setNumber';
import { getTranslator } from '../../i18n';
import { createFormatters } from '../../i18n/formatters';
import type { LocalNotice } from '../../platform/device';
import type { SqlExecutor } from '../../platform/sqlite';
import { getTimestamp, getToday, type AppContext } from '../AppContext';

interface NoticeChanges {
  createdNotices: RetireNoticeDetail[];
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
  const createdIds = new Set(notices.map(({ id }) => id));
  const createdNotices = (await listRetireNotices(transaction)).filter(({ id }) => createdIds.has(id));
  return { createdNotices, deletedIds };
}

function buildLocalNotice(
  context: AppContext,
  { id, name, setNum, retireDate }: RetireNoticeDetail,
): LocalNotice {
  const { language } = context.settings.getState();
  const t = getTranslator(language);
  const body = t(`wishlist.notification.${retireDate < getToday(context) ? 'past' : 'upcoming'}`, {
    name,
    number: formatSetNumber(setNum),
    month: createFormatters(language).formatMonthYear(retireDate),
  });
  return { id, title: t('wishlist.notification.title'), body };
}

/** Mirrors committed changes in the system's notifications. The notice list does not depend on them. */
export async function publishNoticeChanges(context: AppContext, changes: NoticeChanges): Promise<void> {
  const { noticeService, telemetry } = context;
  for (const id of changes.deletedIds) await noticeService.cancel(id).catch(telemetry.captureError);
  for (const notice of changes.createdNotices) {
    await noticeService.schedule(buildLocalNotice(context, notice)).catch(telemetry.captureError);
  }
}

/** Deletes and cancels the notices of sets that no wishlist holds any more. Call it outside a transaction. */
export async function removeObsoleteNotices(context: AppContext): Promise<void> {
  const deletedIds = await deleteObsoleteRetireNotices(context.database);
  await publishNoticeChanges(context, { createdNotices: [], deletedIds });
}
