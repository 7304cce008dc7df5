import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addMinifig, addSet } from '../../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { DETECTIVE_FIG_NUM, SAMPLE_CODES } from '../../../../test/sampleCodes';
import { advancePastRescanDelay, scanCode, submitSetNumber } from '../../../../test/scanning';
import { listBarcodePairings, saveBarcodePairing } from '../../../database/barcodePairingRepository';
import { createLocationLink } from '../../../domain/locationLink';
import { getTimestamp } from '../../../services/AppContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openAdd(tab?: 'Number' | 'Search') {
  await renderApp(context.fakes);
  await pressControl(/^(Scan|Add a set)$/);
  await screen.findByLabelText('Number');
  if (tab) await pressControl(tab);
}

async function expectEditor(name: string) {
  await screen.findByLabelText('Save');
  expect(screen.getByText(name)).toBeOnTheScreen();
}

describe('scanner', () => {
  test('a denied permission explains itself and links to Settings', async () => {
    context.fakes.permissions.answers.camera = 'denied';
    await openAdd();
    await screen.findByText('Camera access is off');

    await pressControl('Open Settings');

    await waitFor(() => expect(context.fakes.permissions.settingsOpenCount).toBe(1));
    expect(context.fakes.scanner.getProps()).toBeNull();
  });

  test('the camera restarts after an error', async () => {
    await openAdd();
    await waitFor(() => expect(context.fakes.scanner.getProps()).not.toBeNull());
    act(() => context.fakes.scanner.emitError());

    await pressControl('Try again');
    await scanCode(context.fakes, SAMPLE_CODES.bonsaiTree, 1);

    await expectEditor('Bonsai Tree');
  });

  test('the flashlight switch reaches the camera', async () => {
    await openAdd();

    await pressControl('Flashlight');

    await waitFor(() => expect(context.fakes.scanner.getProps()?.isTorchEnabled).toBe(true));
  });

  test('codes are ignored under a picker, and the camera stops under the editor', async () => {
    await openAdd();
    await scanCode(context.fakes, SAMPLE_CODES.rosesAndTulips);
    await screen.findByText('This code fits several sets');

    await scanCode(context.fakes, SAMPLE_CODES.bonsaiTree);
    await pressControl(/^Tulips/);

    await expectEditor('Tulips');
    expect(context.fakes.haptics.playedKinds).toEqual(['selection']);
    expect(context.fakes.scanner.getProps()).toBeNull();
  });

  test('a location label opens its location', async () => {
    const locationId = await addLocation(context, 'Attic > Bin 3');
    await openAdd();

    await scanCode(context.fakes, createLocationLink(locationId), 1);

    expect(await screen.findByText('Bin 3')).toBeOnTheScreen();
  });
});

describe('number and search', () => {
  test('the keyboard opens on digits', async () => {
    await openAdd('Number');

    expect(await screen.findByLabelText('Set number')).toHaveProp(
      'keyboardType',
      Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    );
  });

  if (Platform.OS === 'android') {
    test('the keyboard switches to letters and keeps the text', async () => {
      await openAdd('Number');
      await enterText('Set number', '215-2');

      await pressControl('Type letters');

      await screen.findByLabelText('Type digits');
      expect(screen.getByDisplayValue('215-2')).toHaveProp('keyboardType', 'default');
    });
  }

  test('a malformed number shows an error and keeps the text', async () => {
    await openAdd('Number');

    await submitSetNumber('75 192');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Use letters and digits only/);
    expect(screen.getByDisplayValue('75 192')).toBeOnTheScreen();
  });

  test('a number with two variants asks which one it is', async () => {
    await openAdd('Number');
    await submitSetNumber('6848');
    await screen.findByText('This number has several versions');

    await pressControl(/6848-2/);

    await screen.findByLabelText('Save');
    expect(screen.getByText(/^6848-2 · /)).toBeOnTheScreen();
  });

  test('a number that the catalog lacks can be added by hand', async () => {
    await openAdd('Number');
    await submitSetNumber('99999');

    await pressControl(/^99999 isn’t in the catalog.*Add by hand$/);

    await screen.findByLabelText('Save');
    expect(screen.getByDisplayValue(/^99999/)).toBeOnTheScreen();
  });

  test('a wishlisted set is not a duplicate', async () => {
    await addSet(context, '10281-1', {
      buildState: 'wanted',
      collectionId: await addCollection(context, 'Kid A'),
    });
    await openAdd('Number');

    await submitSetNumber('10281');

    await expectEditor('Bonsai Tree');
    expect(screen.queryByText('You already have this one')).toBeNull();
  });

  test('a duplicate can still be added', async () => {
    await addSet(context, '10281-1');
    await addSet(context, '10281-1');
    await openAdd('Number');
    await submitSetNumber('10281');
    await screen.findByText('My Collection · Unassigned · ×2');

    await pressControl('Add another');

    await expectEditor('Bonsai Tree');
  });

  test('a search result opens the editor', async () => {
    await openAdd('Search');
    await enterText('Name, number or theme', 'falcon millennium');

    await pressControl(/^Millennium Falcon, 75192/);

    await expectEditor('Millennium Falcon');
  });
});

describe('unknown barcodes', () => {
  test('the entered number is remembered after a relaunch', async () => {
    await openAdd();
    await scanCode(context.fakes, SAMPLE_CODES.unknownBarcode);
    await enterText('Number on the box', '21325');
    await pressControl('Remember this barcode');
    await expectEditor('Medieval Blacksmith');

    await openAdd();
    await scanCode(context.fakes, SAMPLE_CODES.unknownBarcode, 1);

    await expectEditor('Medieval Blacksmith');
  });

  test('a number that the catalog lacks is not remembered', async () => {
    await openAdd();
    await scanCode(context.fakes, SAMPLE_CODES.unknownBarcode);

    await enterText('Number on the box', '99999');
    await pressControl('Remember this barcode');

    expect(await screen.findByText('99999 isn’t in the catalog')).toBeOnTheScreen();
    expect(await listBarcodePairings(context.database)).toEqual([]);
  });

  test('a wrong pairing is removed in Settings', async () => {
    const barcode = SAMPLE_CODES.unknownBarcode;
    await saveBarcodePairing(context.database, {
      barcode,
      setNum: '21325-1',
      createdAt: getTimestamp(context),
    });
    await renderApp(context.fakes);
    await pressControl('Settings');
    await pressControl(/barcodes/i);
    await screen.findByText('Medieval Blacksmith');

    await pressControl(`Remove barcode ${barcode}`);

    await screen.findByText('No barcodes yet');
    expect(await listBarcodePairings(context.database)).toEqual([]);
  });
});

describe('sealed minifigure boxes', () => {
  test('a box code names the figure, its ownership and the progress in its series', async () => {
    await addMinifig(context, 'Gamer', { figNum: 'fig-900169' });
    await openAdd();

    await scanCode(context.fakes, SAMPLE_CODES.detectiveBox);

    expect(await screen.findByText('Film Noir Detective')).toBeOnTheScreen();
    expect(await screen.findByText('New to you')).toBeOnTheScreen();
    expect(await screen.findByText('1 of 12 collected')).toBeOnTheScreen();
  });

  test('a box code in "Add to wishlist" opens the figure’s set as a wish', async () => {
    await renderApp(context.fakes);
    await pressControl('Wishlist');
    await pressControl('Add a wish');
    await pressControl('Scan');

    await scanCode(context.fakes, SAMPLE_CODES.detectiveBox, 1);

    expect(await screen.findByRole('switch', { name: 'Wanted' })).toBeChecked();
    expect(screen.getByText(/^71045 · /)).toBeOnTheScreen();
  });

  test('the barcode beside a box code opens the picker only when it is scanned later', async () => {
    await openAdd();
    await scanCode(context.fakes, SAMPLE_CODES.detectiveBox);
    await screen.findByText('Inside this box');

    await scanCode(context.fakes, SAMPLE_CODES.series25);
    await screen.findByText('0 of 12 collected');
    advancePastRescanDelay(context.fakes);
    await scanCode(context.fakes, SAMPLE_CODES.series25);

    await screen.findByText('Which one did you get?');
    expect(context.fakes.haptics.playedKinds).toEqual(['success', 'selection']);
  });

  test('an unknown box code asks for the barcode, whose picker marks the owned figures', async () => {
    await addMinifig(context, 'Detective', { figNum: DETECTIVE_FIG_NUM });
    await openAdd();
    await scanCode(context.fakes, SAMPLE_CODES.unknownBox);
    await screen.findByText('Scan the box’s barcode, then pick the figure.');

    await scanCode(context.fakes, SAMPLE_CODES.series25);

    expect(await screen.findByLabelText('Film Noir Detective, Owned')).toBeOnTheScreen();
    expect(screen.getByLabelText('Harpy')).toBeOnTheScreen();
  });
});
