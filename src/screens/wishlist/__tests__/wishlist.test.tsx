import { act, screen, waitFor } from '@testing-library/react-native';
import { buildSetRecord } from '../../../../dev/catalog-server/bundleFactory';
import { launchWithCatalog, updateToCatalog } from '../../../../test/catalogFixtures';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addSet } from '../../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { findOwnedSet, listOwnedSetsByNumber } from '../../../database/ownedSetRepository';

async function openWishlist(context: TestContext, setNums: readonly string[] = []) {
  for (const setNum of setNums) await addSet(context, setNum, { buildState: 'wanted' });
  await renderApp(context.fakes);
  await pressControl(/^Wishlist/);
  return context.fakes;
}

describe('the list', () => {
  it('shows the retirement status of each wish', async () => {
    await openWishlist(await createTestContext(), ['21318-1', '10297-1', '21325-1']);

    for (const text of ['Retiring soon · Mar 2027', 'Expected until Jul 2027', 'Retired']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it("switches to one collection's wishlist", async () => {
    const context = await createTestContext();
    await addSet(context, '21318-1', {
      buildState: 'wanted',
      collectionId: await addCollection(context, 'Kid A'),
    });
    await openWishlist(context, ['10297-1', '21325-1']);
    await screen.findByText('Boutique Hotel');

    await pressControl('Switch wishlist: All collections');
    await pressControl('Kid A, 1 set');

    expect(await screen.findByText('1 set · $250 at retail')).toBeOnTheScreen();
    expect(screen.queryByText('Boutique Hotel')).toBeNull();
  });

  it('adds a wish to the selected wishlist', async () => {
    const context = await createTestContext();
    const collectionId = await addCollection(context, 'Kid A');
    await openWishlist(context);
    await pressControl('Switch wishlist: All collections');
    await pressControl('Kid A, 0 sets');

    await pressControl('Add a wish');
    await enterText('Name, number or theme', 'bonsai');
    await pressControl(/^Bonsai Tree, 10281/);
    await pressControl('Save');

    await screen.findByText('Added to the wishlist');
    expect(await listOwnedSetsByNumber(context.database, '10281-1')).toMatchObject([
      { collectionId, buildState: 'wanted' },
    ]);
  });

  it('turns a wish into an owned set, and restores it on undo', async () => {
    const context = await createTestContext();
    const fields = { buildState: 'wanted', isFavorite: true, createdAt: '2026-05-01T00:00:00.000Z' } as const;
    const wishlistSet = await addSet(context, '10281-1', fields);
    await openWishlist(context);

    await pressControl('Got it: Bonsai Tree');
    await screen.findByText('No wishes yet');
    expect(await findOwnedSet(context.database, wishlistSet.id)).toMatchObject({ buildState: 'sealed' });

    await pressControl('Undo');
    await screen.findByLabelText('Got it: Bonsai Tree');
    expect(await findOwnedSet(context.database, wishlistSet.id)).toEqual(wishlistSet);
  });

  it('names the owning collection only on the wishes of other collections', async () => {
    const context = await createTestContext();
    const collectionId = await addCollection(context, 'Kid A');
    await addSet(context, '10281-1', { collectionId });
    await addSet(context, '10281-1', { buildState: 'wanted', collectionId });

    await openWishlist(context, ['10281-1']);

    expect(await screen.findByLabelText(/^Bonsai Tree, .*Kid A, .*Already owned$/)).toBeOnTheScreen();
    expect(screen.getByText('Already in Kid A')).toBeOnTheScreen();
  });
});

describe('retirement notices', () => {
  async function launchWithNotice(permission: 'granted' | 'denied') {
    const context = await launchWithCatalog();
    context.fakes.permissions.statuses.notifications = permission;
    await addSet(context, '10281-1', { buildState: 'wanted' });
    await updateToCatalog(context, { sets: [buildSetRecord({ retireDate: '2027-03-31' })] });
    await renderApp(context.fakes);
    return context.fakes;
  }

  it('shows the tab badge without the notifications permission, until the notices are seen', async () => {
    await launchWithNotice('denied');

    await pressControl('Wishlist, 1 new');
    await pressControl('1 set has a new retirement date, Bonsai Tree');
    expect(await screen.findByLabelText(/^New, Bonsai Tree, Retiring soon · Mar 2027/)).toBeOnTheScreen();
    await pressControl('Back');

    expect(await screen.findByLabelText('Wishlist')).toBeOnTheScreen();
    await pressControl('Retirement news');
    expect(await screen.findByLabelText(/^Bonsai Tree, Retiring soon/)).toBeOnTheScreen();
  });

  it("links to the system's settings after a refusal, and does not prompt again", async () => {
    const { permissions } = await launchWithNotice('denied');
    await pressControl('Wishlist, 1 new');
    await pressControl('Retirement news');

    await pressControl(/^Notifications are off/);

    await waitFor(() => expect(permissions.settingsOpenCount).toBe(1));
    expect(permissions.requestedKinds).toEqual([]);
  });

  it('opens the notice list when a notification is tapped', async () => {
    const { noticeService } = await launchWithNotice('granted');

    act(() => noticeService.emitTap());

    expect(await screen.findByLabelText(/^New, Bonsai Tree/)).toBeOnTheScreen();
  });

  it('cancels the notice of a removed wish', async () => {
    const { noticeService } = await launchWithNotice('granted');
    await pressControl('Wishlist, 1 new');

    await pressControl('More actions: Bonsai Tree');
    await pressControl('Remove from the wishlist');

    await screen.findByText('No wishes yet');
    expect(noticeService.cancelledIds).toEqual([noticeService.scheduledNotices[0]?.id]);
    expect(screen.queryByLabelText('Wishlist, 1 new')).toBeNull();
  });
});

describe('the gift list', () => {
  async function enableFlag(name: string, label: string) {
    await pressControl(`More actions: ${name}`);
    await pressControl(label);
    await waitFor(() => expect(screen.getByLabelText(label)).toBeChecked());
    await pressControl('Close');
  }

  it('shares and copies the chosen sets as text, with favorites first and no reserved set', async () => {
    const { sharing } = await openWishlist(await createTestContext(), [
      '21318-1',
      '10297-1',
      '10281-1',
      '21325-1',
    ]);
    await enableFlag('Bonsai Tree', 'Favorite');
    await enableFlag('Tree House', 'Someone is buying this');

    await pressControl('Share gift list');
    await enterText('Title', 'Birthday');
    await pressControl(/^Medieval Blacksmith/);
    await pressControl('Show retail prices');
    await pressControl('Preview');
    await pressControl('Share text');
    await pressControl('Copy text');

    const expectedText =
      'Birthday\n\n★ Bonsai Tree · Set 10281\n• Boutique Hotel · Set 10297\n\n★ Favorite · Made with Studshelf';
    await screen.findByText('Copied');
    expect([...sharing.sharedTexts, ...sharing.copiedTexts]).toEqual([expectedText, expectedText]);
  });

  it('explains an empty list when every set is reserved', async () => {
    const context = await createTestContext();
    await addSet(context, '10281-1', { buildState: 'wanted', isReserved: true });
    await openWishlist(context);

    await pressControl('Share gift list');

    expect(await screen.findByText('1 set is left off, because someone is buying it')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Preview')).toBeNull();
  });

  it('shares a long list as one picture after another', async () => {
    const setNums = Array.from({ length: 11 }, (_, index) => `MOC${index + 1}-1`);
    const { sharing } = await openWishlist(await createTestContext(), setNums);
    await pressControl('Share gift list');
    await pressControl('Preview');

    await pressControl('Share picture 1 of 2');
    expect(await screen.findByText('Set MOC11-1')).toBeOnTheScreen();
    await pressControl('Share picture 2 of 2');

    await waitFor(() =>
      expect(sharing.sharedFiles.map(({ mimeType }) => mimeType)).toEqual(['image/png', 'image/png']),
    );
  });
});
