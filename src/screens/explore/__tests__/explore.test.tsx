import { screen, waitFor, within } from '@testing-library/react-native';
import { createTestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addSet } from '../../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { findOwnedSet } from '../../../database/ownedSetRepository';
import { listWishlistEntries } from '../../../database/wishlistRepository';

it('filters the sets of a sub-theme by ownership', async () => {
  const context = await createTestContext();
  await addSet(context, '76139-1');
  await renderApp(context.fakes);

  await pressControl('Explore');
  await pressControl(/^Super Heroes, 1 of \d+ owned$/);
  await pressControl(/^DC, 1 of/);
  await pressControl('Batman, 1 of 3 owned');
  expect(
    await screen.findByLabelText('1989 Batmobile, 76139 · 2019 · 3,306 pieces, Owned'),
  ).toBeOnTheScreen();

  await pressControl('Not owned');
  await waitFor(() => expect(screen.queryByText('1989 Batmobile')).toBeNull());
  expect(screen.getByText('Batmobile Tumbler')).toBeOnTheScreen();
});

it('adds a set from a theme', async () => {
  await renderApp((await createTestContext()).fakes);
  await pressControl('Explore');
  await pressControl('All themes');
  await enterText('Find a theme', 'batman');
  await pressControl('Batman, DC, 0 of 3 owned');

  await pressControl('Add 1989 Batmobile');
  await pressControl('Save');
  await pressControl('Back');

  expect(await screen.findByText('1 of 3 owned')).toBeOnTheScreen();
});

it('requests the notifications permission only when a set is wishlisted', async () => {
  const { permissions } = await renderApp((await createTestContext()).fakes);
  await pressControl('Explore');
  await enterText('Search the catalog', 'bonsai');
  expect(permissions.requestedKinds).toEqual([]);

  await pressControl('Add Bonsai Tree to the wishlist');

  await screen.findByLabelText('Bonsai Tree is on the wishlist');
  expect(permissions.requestedKinds).toEqual(['notifications']);
});

it('removes a search result from the wishlist', async () => {
  const context = await createTestContext();
  await addSet(context, '10281-1', { buildState: 'wanted' });
  await renderApp(context.fakes);
  await pressControl('Explore');
  await enterText('Search the catalog', 'bonsai');

  await pressControl('Bonsai Tree is on the wishlist');

  await screen.findByLabelText('Add Bonsai Tree to the wishlist');
  expect(await listWishlistEntries(context.database, null, 'USD')).toEqual([]);
});

it('prompts for the collection of a wish when there are several', async () => {
  const context = await createTestContext();
  await addCollection(context, 'Kid A');
  await renderApp(context.fakes);
  await pressControl('Explore');
  await enterText('Search the catalog', '10281');

  await pressControl('Add Bonsai Tree to the wishlist');
  await pressControl('Kid A');

  await screen.findByText('Added to the wishlist');
  expect(await listWishlistEntries(context.database, null, 'USD')).toMatchObject([
    { collectionName: 'Kid A' },
  ]);
});

async function openRandomSet() {
  const context = await createTestContext();
  const { id } = await addSet(context, '10281-1', {
    locationId: await addLocation(context, 'Attic > Bin 3'),
  });
  await renderApp(context.fakes);
  await pressControl('Explore');
  await pressControl('Pick one for me');
  return { context, id, card: await screen.findByLabelText(/^Your next build: Bonsai Tree/) };
}

it("reveals the random set's location with haptic feedback", async () => {
  const { context, card } = await openRandomSet();

  expect(await within(card).findByText(/Attic › Bin 3/)).toBeOnTheScreen();
  await waitFor(() => expect(context.fakes.haptics.playedKinds).toContain('success'));
});

it('marks the random set as built today', async () => {
  const { context, id } = await openRandomSet();

  await pressControl('Mark as built');

  expect(await screen.findByLabelText('Build queue, Nothing waiting')).toBeOnTheScreen();
  expect(await findOwnedSet(context.database, id)).toMatchObject({
    buildState: 'built',
    builtAt: '2027-01-10',
  });
});
