import { buildSetRecord } from '../../../../dev/catalog-server/bundleFactory';
import { launchWithCatalog, updateToCatalog } from '../../../../test/catalogFixtures';
import { addCollection, addSet } from '../../../../test/factories';
import { listRetireNotices, markRetireNoticesSeen } from '../../../database/retireNoticeRepository';
import { markSetOwned } from '../../items/ownedSetService';
import { removeObsoleteNotices } from '../retireNoticeService';

/** `numParts` makes a new catalog version with the same date. */
function buildCatalogWithDate(retireDate: string | null, numParts = 878) {
  return { sets: [buildSetRecord({ retireDate, numParts })] };
}

async function launchWithWish(retireDate: string | null = null) {
  const context = await launchWithCatalog(buildCatalogWithDate(retireDate));
  context.fakes.permissions.statuses.notifications = 'granted';
  const wishlistSet = await addSet(context, '10281-1', { buildState: 'wanted' });
  return { context, wishlistSet, noticeService: context.fakes.noticeService };
}

it.each([null, '2027-12-31'])(
  'creates and shows a notice when the date was %s before',
  async (previousDate) => {
    const { context, noticeService } = await launchWithWish(previousDate);

    await updateToCatalog(context, buildCatalogWithDate('2027-07-31'));

    const notices = await listRetireNotices(context.database);
    expect(notices).toMatchObject([{ setNum: '10281-1', retireDate: '2027-07-31', isSeen: false }]);
    expect(noticeService.scheduledNotices).toEqual([
      {
        id: notices[0]?.id,
        title: 'News from your wishlist',
        body: 'Bonsai Tree (10281) is expected to retire in Jul 2027.',
      },
    ]);
  },
);

it("reports a past date as retired, in the user's language", async () => {
  const { context, noticeService } = await launchWithWish();
  await context.settings.updateSettings({ language: 'de' });

  await updateToCatalog(context, buildCatalogWithDate('2026-12-31'));

  expect(noticeService.scheduledNotices).toMatchObject([{ body: 'Bonsai Tree (10281) ist ausgelaufen.' }]);
});

it('creates no notice for a date that did not change', async () => {
  const { context } = await launchWithWish('2027-07-31');

  expect(await updateToCatalog(context, buildCatalogWithDate('2027-07-31', 1))).toEqual({
    status: 'updated',
  });

  expect(await listRetireNotices(context.database)).toEqual([]);
});

it('creates no notice for an owned set', async () => {
  const context = await launchWithCatalog();
  await addSet(context, '10281-1');

  await updateToCatalog(context, buildCatalogWithDate('2027-07-31'));

  expect(await context.database.getAll('SELECT * FROM retire_notices')).toEqual([]);
});

it('notifies once for a set on two wishlists, across updates', async () => {
  const { context, noticeService } = await launchWithWish();
  await addSet(context, '10281-1', {
    buildState: 'wanted',
    collectionId: await addCollection(context, 'Kid B'),
  });
  await updateToCatalog(context, buildCatalogWithDate('2027-07-31'));
  await markRetireNoticesSeen(context.database);

  await updateToCatalog(context, buildCatalogWithDate('2027-07-31', 1));

  expect(await listRetireNotices(context.database)).toMatchObject([{ isSeen: true }]);
  expect(noticeService.scheduledNotices).toHaveLength(1);
});

it.each([
  ['2027-12-31', [{ retireDate: '2027-12-31', isSeen: false }]],
  [null, []],
])('cancels a notice when the date becomes %s', async (retireDate, expected) => {
  const { context, noticeService } = await launchWithWish();
  await updateToCatalog(context, buildCatalogWithDate('2027-07-31'));
  await markRetireNoticesSeen(context.database);

  await updateToCatalog(context, buildCatalogWithDate(retireDate));

  expect(await listRetireNotices(context.database)).toMatchObject(expected);
  expect(noticeService.cancelledIds).toEqual([noticeService.scheduledNotices[0]?.id]);
});

it('keeps the notice when the notification fails', async () => {
  const { context, noticeService } = await launchWithWish();
  jest.spyOn(noticeService, 'schedule').mockRejectedValue(new Error('Notifications are unavailable.'));

  expect(await updateToCatalog(context, buildCatalogWithDate('2027-07-31'))).toEqual({ status: 'updated' });

  expect(await listRetireNotices(context.database)).toHaveLength(1);
});

it('deletes and cancels the notice of a set that left the wishlist', async () => {
  const { context, wishlistSet, noticeService } = await launchWithWish();
  await updateToCatalog(context, buildCatalogWithDate('2027-07-31'));
  await markSetOwned(context, wishlistSet.id);

  await removeObsoleteNotices(context);

  expect(await context.database.getAll('SELECT * FROM retire_notices')).toEqual([]);
  expect(noticeService.cancelledIds).toEqual([noticeService.scheduledNotices[0]?.id]);
});
