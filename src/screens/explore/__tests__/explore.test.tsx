import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSetRecord } from '../../../../dev/catalog-server/bundleFactory';
import { launchWithCatalog, updateToCatalog } from '../../../../test/catalogFixtures';
import { createTestContext } from '../../../../test/createTestContext';
import { addCollection, addSet } from '../../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { listWishlistEntries } from '../../../database/wishlistRepository';
import * as wishlistButtonModule from '../WishlistButton';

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
  await screen.findByText('Added on');
  await pressControl('Back');

  expect(await screen.findByText('1 of 3 owned')).toBeOnTheScreen();
});

it('does not render a set again that still matches a longer query', async () => {
  const renderButton = jest.spyOn(wishlistButtonModule, 'WishlistButton');
  await renderApp((await createTestContext()).fakes);
  await pressControl('Explore');
  await enterText('Search the catalog', 'batmobile');
  await screen.findByText('Batmobile Tumbler');
  renderButton.mockClear();

  await enterText('Search the catalog', 'batmobile tumbler');

  await waitFor(() => expect(screen.queryByText('1989 Batmobile')).toBeNull());
  expect(renderButton).not.toHaveBeenCalled();
});

describe('the preloaded results of the focused search field', () => {
  beforeEach(async () => {
    await renderApp((await createTestContext()).fakes);
    await pressControl('Explore');
    fireEvent(await screen.findByLabelText('Search the catalog'), 'focus');
    await screen.findByText('Sets', { includeHiddenElements: true });
  });

  it('stay hidden while the first search runs', async () => {
    fireEvent.changeText(screen.getByLabelText('Search the catalog'), 'bonsai');

    expect(screen.queryByText('Sets')).toBeNull();
    await screen.findByText('Bonsai Tree');
  });

  it('appear when the user enters their query', async () => {
    await enterText('Search the catalog', 'city');

    expect(await screen.findByText('Sets')).toBeOnTheScreen();
  });
});

it('keeps the results of "city" visible while a longer query runs', async () => {
  await renderApp((await createTestContext()).fakes);
  await pressControl('Explore');
  await enterText('Search the catalog', 'city');
  await screen.findByText('Sets');

  fireEvent.changeText(screen.getByLabelText('Search the catalog'), 'city zeppelin');

  expect(screen.getByText('Sets')).toBeOnTheScreen();
  await screen.findByText(/^No set matches/);
});

it('does not report a missing result for a search that is still running', async () => {
  await renderApp((await createTestContext()).fakes);
  await pressControl('Explore');
  await enterText('Search the catalog', 'zeppelin');
  await screen.findByText(/^No set matches “zeppelin”/);

  fireEvent.changeText(screen.getByLabelText('Search the catalog'), 'bonsai');

  expect(screen.queryByText(/^No set matches “bonsai”/)).toBeNull();
  expect(await screen.findByText('Bonsai Tree')).toBeOnTheScreen();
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

it('reports no owned set in a theme after the owned one left the catalog', async () => {
  const context = await launchWithCatalog({
    sets: [buildSetRecord(), ...['10280-1', '10289-1'].map((setNum) => buildSetRecord({ setNum }))],
  });
  await addSet(context, '10281-1');
  await updateToCatalog(context, {
    sets: ['10280-1', '10289-1'].map((setNum) => buildSetRecord({ setNum })),
  });
  await renderApp(context.fakes);
  await pressControl('Explore');
  await pressControl(/^Icons, \d of 2 owned$/);

  await pressControl('Owned');

  expect(await screen.findByText('You own none of these yet')).toBeOnTheScreen();
});
