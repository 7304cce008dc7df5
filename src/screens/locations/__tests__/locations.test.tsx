import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addSet } from '../../../../test/factories';
import { getSetLocationId, listLocationPaths } from '../../../../test/locationQueries';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { SAMPLE_CODES } from '../../../../test/sampleCodes';
import { scanCode, submitSetNumber } from '../../../../test/scanning';
import { TAB_ROLE } from '../../../components/accessibility';
import type { OwnedSet } from '../../../domain/item';
import { createLocationLink } from '../../../domain/locationLink';
import { updateLocation } from '../../../services/locations/editLocations';

const BLACKSMITH_BARCODE = '2000000213255';

let context: TestContext;
let binId: string;
let bonsai: OwnedSet;

beforeEach(async () => {
  context = await createTestContext();
  binId = await addLocation(context, 'Attic > Bin 3');
  bonsai = await addSet(context, '10281-1', { locationId: binId });
});

async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) await pressControl(label);
}

async function openLocationsTab(...labels: (string | RegExp)[]) {
  await renderApp(context.fakes);
  await pressControls('Locations', ...labels);
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('browsing', () => {
  test('a location shows its totals and items above the tab bar', async () => {
    await openLocationsTab('Bin 3, 1 set');

    expect(await screen.findByText('878')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Bonsai Tree, 10281, My Collection/)).toBeOnTheScreen();
    expect(screen.getByRole(TAB_ROLE, { name: 'Locations' })).toBeSelected();
  });

  test("the breadcrumb opens the parent, which lists its descendants' items", async () => {
    await openLocationsTab('Bin 3, 1 set', 'Attic');

    expect(await findHeading('Attic')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Bonsai Tree, 10281, Bin 3/)).toBeOnTheScreen();
  });

  test('Unassigned lists only the items without a location', async () => {
    await addSet(context, '75192-1');

    await openLocationsTab('Unassigned, 1 set');

    expect(await screen.findByText('Millennium Falcon')).toBeOnTheScreen();
    expect(screen.queryByText('Bonsai Tree')).toBeNull();
  });

  test('Unassigned is the first card', async () => {
    await addSet(context, '75192-1');

    await openLocationsTab();

    const [firstCard] = await screen.findAllByLabelText(/^(Attic|Unassigned), 1 set$/);
    expect(firstCard).toHaveAccessibleName('Unassigned, 1 set');
  });

  test('Find shows the full path of an item', async () => {
    await openLocationsTab();

    await enterText('Where is…?', 'bonsai');

    expect(await screen.findByLabelText(/^Bonsai Tree, 10281, Attic › Bin 3/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('one form creates 40 numbered bins', async () => {
    await openLocationsTab('Attic, 1 set', 'Add');

    await enterText('Name', 'Bin');
    await enterText('How many', '40');
    expect(screen.getByText('Creates Bin 1 to Bin 41')).toBeOnTheScreen();
    await pressControl('Create 40 locations');

    expect(await screen.findByLabelText('Show all 41 locations')).toBeOnTheScreen();
  });

  test('a duplicate name shows an error and keeps the text', async () => {
    await openLocationsTab('New location');

    await enterText('Name', 'attic');
    await pressControl('Create location');

    expect(await screen.findByText('That name is already in use here.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('attic');
  });

  test('a rename shows at once', async () => {
    await openLocationsTab('Bin 3, 1 set', 'More actions', 'Edit name and icon');

    await enterText('Name', 'Red crate');
    await pressControl('Save');

    expect(await findHeading('Red crate')).toBeOnTheScreen();
  });

  test('a location moves to the top level', async () => {
    await openLocationsTab('Bin 3, 1 set', 'More actions', 'Move this location', 'Top level');

    await screen.findByText('“Bin 3” moved');
    expect(await listLocationPaths(context)).toEqual(['Attic', 'Bin 3']);
  });

  test('a new order is saved', async () => {
    await addLocation(context, 'Cellar');

    await openLocationsTab('Reorder locations', 'Move Cellar up', 'Save');

    await waitFor(async () => expect((await listLocationPaths(context))[0]).toBe('Cellar'));
  });

  test('a deletion can be undone', async () => {
    await openLocationsTab('Attic, 1 set', 'More actions', 'Delete location', 'Delete');
    await screen.findByText('“Attic” deleted');
    expect(await listLocationPaths(context)).toEqual(['Bin 3']);

    await pressControl('Undo');

    expect(await screen.findByLabelText('Attic, 1 set')).toBeOnTheScreen();
  });

  test('owned items move in from a picker', async () => {
    const falcon = await addSet(context, '75192-1');

    await openLocationsTab(
      'Bin 3, 1 set',
      'Move',
      /^Move items here/,
      /^Millennium Falcon/,
      'Move 1 item here',
    );

    await screen.findByText('Moved to Bin 3');
    expect(await getSetLocationId(context, falcon)).toBe(binId);
  });

  test("the picker's Select all adds the matches of a second search", async () => {
    for (const setNum of ['75192-1', '21325-1', '21318-1']) await addSet(context, setNum);
    await openLocationsTab('Bin 3, 1 set', 'Move', /^Move items here/, /^Millennium Falcon/);

    await enterText('Find a set or figure', 'blacksmith');
    await waitFor(() => expect(screen.queryByText('Tree House')).toBeNull());
    await pressControls('Select all', 'Move 2 items here');

    expect(await screen.findByLabelText(/^Medieval Blacksmith, 21325, My Collection/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Millennium Falcon, 75192, My Collection/)).toBeOnTheScreen();
  });
});

describe('labels', () => {
  test("a location's label is shared under its name", async () => {
    await openLocationsTab('Bin 3, 1 set', 'Label', 'Share PDF');

    await waitFor(() =>
      expect(context.fakes.sharing.sharedFiles).toMatchObject([{ fileName: 'Label Bin 3.pdf' }]),
    );
  });

  test('only the selected labels are printed', async () => {
    await openLocationsTab('QR labels', 'Print labels', 'Attic › Bin 3', 'Print');

    await waitFor(() => expect(context.fakes.printing.printedUris).toHaveLength(1));
    expect(context.fakes.printing.documents[0]?.html).not.toContain('Bin 3');
  });

  test('a scanned label opens its location after a rename', async () => {
    await updateLocation(context, { id: binId, name: 'Red crate', icon: 'box' });
    await openLocationsTab('QR labels', 'Scan a label');

    await scanCode(context.fakes, createLocationLink(binId), 1);

    expect(await findHeading('Red crate')).toBeOnTheScreen();
  });

  test('a link that launches the app opens its location', async () => {
    context.fakes.links.initialUrl = createLocationLink(binId);

    await renderApp(context.fakes);

    expect(await findHeading('Bin 3')).toBeOnTheScreen();
  });

  test('a link opens its location while the app runs', async () => {
    await openLocationsTab();

    act(() => context.fakes.links.emitUrl(createLocationLink(binId)));

    expect(await findHeading('Bin 3')).toBeOnTheScreen();
  });

  test('an unknown label gets a message', async () => {
    context.fakes.links.initialUrl = createLocationLink('unknown');

    await renderApp(context.fakes);

    expect(await screen.findByText(/^This label’s location was deleted/)).toBeOnTheScreen();
  });
});

describe('checking a location', () => {
  const openAudit = () => openLocationsTab(/^Bin 3, /, 'Check');

  test('a finished check shows its date on the location', async () => {
    await openAudit();

    await scanCode(context.fakes, SAMPLE_CODES.bonsaiTree);
    await screen.findByText('1 of 1 found');
    await pressControl('Finish check');
    await findHeading('Everything is in its place');
    await pressControl('Done');

    expect(await screen.findByText('Last checked Jan 10, 2027')).toBeOnTheScreen();
  });

  test('one tap moves a set that is recorded elsewhere', async () => {
    const blacksmith = await addSet(context, '21325-1', { locationId: await addLocation(context, 'Cellar') });
    await openAudit();
    await scanCode(context.fakes, BLACKSMITH_BARCODE);
    await screen.findByText('Recorded under Cellar');

    await pressControls(/^Bonsai Tree/, 'Finish check', 'Move here: Medieval Blacksmith');

    expect(await screen.findByText('2 of 2 found')).toBeOnTheScreen();
    expect(await getSetLocationId(context, blacksmith)).toBe(binId);
  });

  test('a scanned set without a location is described as such', async () => {
    await addSet(context, '21325-1');
    await openAudit();

    await scanCode(context.fakes, BLACKSMITH_BARCODE);

    expect(await screen.findByText('Has no location yet')).toBeOnTheScreen();
  });

  test('a missing set can be marked as found from the results', async () => {
    await openAudit();

    await pressControls('Finish check', 'Bonsai Tree, 10281', 'It’s here after all');

    expect(await findHeading('Everything is in its place')).toBeOnTheScreen();
  });

  test('one tap unassigns a missing set', async () => {
    await openAudit();

    await pressControls('Finish check', 'Unassign: Bonsai Tree');

    await screen.findByText('Moved to Unassigned');
    expect(await getSetLocationId(context, bonsai)).toBeNull();
  });

  test('a typed number that nobody owns can be added', async () => {
    await openAudit();
    await submitSetNumber('21325');
    await screen.findByText('Not in your collections yet');

    await pressControls('Finish check', 'Add: Medieval Blacksmith', 'Save');
    await screen.findByRole('button', { name: 'Instructions' });
    await pressControl('Back');

    expect(await screen.findByText('1 of 2 found')).toBeOnTheScreen();
    expect(screen.queryByText('Medieval Blacksmith')).toBeNull();
  });

  test('leaving an unfinished check asks first', async () => {
    await openAudit();

    await pressControls(/^Bonsai Tree/, 'Close');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
