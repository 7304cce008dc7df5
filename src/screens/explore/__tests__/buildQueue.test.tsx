import { screen, waitFor, within } from '@testing-library/react-native';
import { buildCatalogBundle, compressBundle } from '../../../../dev/catalog-server/bundleFactory';
import { createInMemoryCatalogClient } from '../../../../dev/catalog-server/inMemoryCatalogClient';
import { createTestContext, TEST_TIME } from '../../../../test/createTestContext';
import { addCollection, addLocation, addSet } from '../../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { findOwnedSet, listOwnedSetsByNumber } from '../../../database/ownedSetRepository';
import { useCatalogUpdateStore } from '../../../store/catalogUpdateStore';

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

it('keeps the random set when a background catalog update finishes', async () => {
  const context = await createTestContext();
  await addSet(context, 'MOC1-1');
  await addSet(context, 'MOC2-1');
  const bundleBytes = compressBundle(buildCatalogBundle());
  let resolveDownload = (_bytes: Uint8Array) => {};
  const download = new Promise<Uint8Array>((resolve) => (resolveDownload = resolve));
  context.fakes.catalogClient = {
    ...createInMemoryCatalogClient(bundleBytes, TEST_TIME),
    downloadBundle: () => download,
  };
  context.fakes.setOnline(true);
  await renderApp(context.fakes);
  await pressControl('Explore');
  await pressControl('Pick one for me');
  const card = await screen.findByLabelText(/^Your next build: /);
  const expectedLabel = String(card.props.accessibilityLabel);
  expect(useCatalogUpdateStore.getState().progress).not.toBeNull();

  resolveDownload(bundleBytes);
  await waitFor(() => expect(useCatalogUpdateStore.getState().progress).toBeNull());

  await screen.findByText('Icons', { includeHiddenElements: true });
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('adds a set to the collection whose empty queue is shown', async () => {
  const context = await createTestContext();
  const collectionId = await addCollection(context, 'Kid A');
  await renderApp(context.fakes);
  await pressControl('Explore');
  await pressControl('Build queue, Nothing waiting');
  await pressControl('Kid A');

  await pressControl('Add a set');
  await pressControl('Search');
  await enterText('Name, number or theme', 'bonsai');
  await pressControl(/^Bonsai Tree, 10281/);
  await pressControl('Save');

  await waitFor(async () =>
    expect(await listOwnedSetsByNumber(context.database, '10281-1')).toMatchObject([{ collectionId }]),
  );
});
