import { screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addSet } from '../../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { SAMPLE_CODES } from '../../../../test/sampleCodes';
import { advancePastRescanDelay, scanCode, submitSetNumber } from '../../../../test/scanning';
import { listItems } from '../../../database/itemRepository';
import { listOwnedSetsByNumber, selectOwnedSets } from '../../../database/ownedSetRepository';
import { createLocationLink } from '../../../domain/locationLink';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await addSet(context, '10281-1');
});

describe('batch scan', () => {
  let locationId: string;

  async function openBatchScan() {
    locationId = await addLocation(context, 'Attic > Bin 3');
    await renderApp(context.fakes);
    await pressControl('Add a set');
    await pressControl('Scan several in a row');
    await screen.findByText('Nothing scanned yet');
    await scanCode(context.fakes, createLocationLink(locationId));
    await screen.findByText('Attic › Bin 3');
  }

  async function saveAndListItems(label: string): Promise<string[]> {
    await pressControl(label);
    await screen.findByText(/saved to Attic › Bin 3$/);
    const items = await listItems(context.database, {}, 'location');
    return items.map(({ name, locationName }) => `${name}, ${locationName}`);
  }

  test('one confirmation moves an unassigned copy and adds a typed set', async () => {
    await openBatchScan();

    await scanCode(context.fakes, SAMPLE_CODES.bonsaiTree, 10);
    await screen.findByText('10281 · Moves from Unassigned');
    await submitSetNumber('21325');

    expect(await saveAndListItems('Save 2 items')).toEqual([
      'Bonsai Tree, Bin 3',
      'Medieval Blacksmith, Bin 3',
    ]);
    expect(context.fakes.haptics.playedKinds).toEqual(['success', 'success']);
  });

  test.each([
    [/^Move from Shelf B/, ['Millennium Falcon, Bin 3']],
    ['Add another', ['Millennium Falcon, Bin 3', 'Millennium Falcon, Shelf B']],
  ])('a copy stored elsewhere follows the answer %s', async (answer, expectedItems) => {
    await addSet(context, '75192-1', { locationId: await addLocation(context, 'Shelf B') });
    await openBatchScan();

    await scanCode(context.fakes, SAMPLE_CODES.millenniumFalcon);
    await pressControl(answer);

    expect(await saveAndListItems('Save 1 item')).toEqual([...expectedItems, 'Bonsai Tree, null']);
  });

  test('a box that is scanned twice can be skipped', async () => {
    await openBatchScan();
    await scanCode(context.fakes, SAMPLE_CODES.bonsaiTree);
    await screen.findByLabelText('Save 1 item');

    advancePastRescanDelay(context.fakes);
    await scanCode(context.fakes, SAMPLE_CODES.bonsaiTree);
    await pressControl('Skip');

    expect(await saveAndListItems('Save 1 item')).toEqual(['Bonsai Tree, Bin 3']);
  });

  test('the notice of an unlisted number is cleared once the set is added by hand', async () => {
    await openBatchScan();
    await submitSetNumber('99999');

    await pressControl(/^99999 isn’t in the catalog/);
    await enterText('Name', 'Lighthouse');
    await pressControl('Save');
    await screen.findByLabelText('Edit');
    await pressControl('Back');

    await screen.findByText('Nothing scanned yet');
    expect(screen.queryByText('99999 isn’t in the catalog')).toBeNull();
  });

  test('a failed save keeps the list for a retry', async () => {
    await openBatchScan();
    await submitSetNumber('21325');
    await context.database.execute(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON owned_sets BEGIN SELECT RAISE(ABORT, 'Disk full.'); END",
    );
    await pressControl('Save 1 item');
    await screen.findByText(/^That wasn’t saved/);

    await context.database.execute('DROP TRIGGER fail_insert');

    expect(await saveAndListItems('Save 1 item')).toEqual([
      'Medieval Blacksmith, Bin 3',
      'Bonsai Tree, null',
    ]);
  });

  test('closing an unsaved list asks first, and discarding it changes nothing', async () => {
    await openBatchScan();
    await submitSetNumber('10281');
    await screen.findByLabelText('Save 1 item');

    await pressControl('Close');
    await pressControl('Discard');

    await screen.findByLabelText('Add a set');
    expect(await listItems(context.database, { locationId }, 'name')).toEqual([]);
  });
});

describe('shop check', () => {
  async function openShopCheck() {
    await renderApp(context.fakes);
    await pressControl('Check a box in the shop');
  }

  test('a scan shows the owner, the wish and the price, and saves nothing', async () => {
    const collectionId = await addCollection(context, 'Kid B');
    await addSet(context, '10281-1', { collectionId, buildState: 'wanted', isReserved: true });
    const expectedSets = await selectOwnedSets(context.database);
    await openShopCheck();

    await scanCode(context.fakes, SAMPLE_CODES.bonsaiTree);

    expect(await screen.findByText('My Collection · Unassigned')).toBeOnTheScreen();
    expect(await screen.findByText('Kid B · Someone is buying this')).toBeOnTheScreen();
    expect(await screen.findByText('$49.99')).toBeOnTheScreen();
    expect(await selectOwnedSets(context.database)).toEqual(expectedSets);
  });

  test('a typed number shows that a set is not owned and is retiring', async () => {
    await openShopCheck();

    await submitSetNumber('21318');

    expect(await screen.findByText('You don’t have this one')).toBeOnTheScreen();
    expect(screen.getByText(/Mar 2027/)).toBeOnTheScreen();
  });

  test.each([
    ['Add', 'Added to Kid B', 'sealed'],
    ['Wishlist', 'On the wishlist', 'wanted'],
  ])('one tap on %s writes one row to the chosen collection', async (label, confirmation, buildState) => {
    const collectionId = await addCollection(context, 'Kid B');
    await openShopCheck();
    await scanCode(context.fakes, SAMPLE_CODES.millenniumFalcon);
    await pressControl('Kid B');

    await pressControl(label);

    await screen.findByText(confirmation);
    expect(await listOwnedSetsByNumber(context.database, '75192-1')).toMatchObject([
      { collectionId, buildState },
    ]);
  });

  test('Undo restores the wish that Add fulfilled', async () => {
    const wish = await addSet(context, '75192-1', { buildState: 'wanted', isReserved: true });
    await openShopCheck();
    await scanCode(context.fakes, SAMPLE_CODES.millenniumFalcon);
    await pressControl('Add');

    await pressControl('Undo');

    await screen.findByLabelText('Add');
    expect(await listOwnedSetsByNumber(context.database, '75192-1')).toEqual([wish]);
  });

  test('adding the figure of a sealed box advances its series', async () => {
    await openShopCheck();
    await scanCode(context.fakes, SAMPLE_CODES.detectiveBox);
    await screen.findByText('0 of 12 collected');

    await pressControl('Add');

    expect(await screen.findByText('1 of 12 collected')).toBeOnTheScreen();
    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });
});
