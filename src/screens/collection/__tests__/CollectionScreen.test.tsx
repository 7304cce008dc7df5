import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addMinifig, addSet } from '../../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import * as placeholders from '../../../theme/placeholders';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await addSet(context, '10281-1', { buildState: 'built' });
  await addSet(context, '75192-1', { locationId: await addLocation(context, 'Attic > Bin 3') });
});

function waitUntilHidden(text: string) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

describe('views', () => {
  test('a build state chip hides the other sets', async () => {
    await renderApp(context.fakes);

    await pressControl('Sealed');

    await waitUntilHidden('Bonsai Tree');
    expect(screen.getByText('Millennium Falcon')).toBeOnTheScreen();
  });

  test('the Minifigures chip shows only loose figures', async () => {
    await addMinifig(context, 'Pilot');
    await renderApp(context.fakes);

    await pressControl('Minifigures');

    await waitUntilHidden('Bonsai Tree');
    expect(screen.getByText('Pilot')).toBeOnTheScreen();
  });

  test('a collection of more than 50 items opens in the grid', async () => {
    for (let index = 0; index < 49; index += 1) await addMinifig(context, 'Pilot');

    await renderApp(context.fakes);

    expect(await screen.findByLabelText('Grid')).toBeChecked();
  });

  test('the chosen layout survives a relaunch', async () => {
    await renderApp(context.fakes);
    await pressControl('Grid');

    await renderApp(context.fakes);

    expect(await screen.findByLabelText('Grid')).toBeChecked();
  });

  test('an edit renders only the affected row again', async () => {
    await renderApp(context.fakes);
    await waitFor(() => expect(screen.getAllByTestId('item-placeholder')).toHaveLength(2));
    // Every render of a row selects its placeholder.
    const selectPlaceholder = jest.spyOn(placeholders, 'selectPlaceholder');

    await pressControl(/^Bonsai Tree/);
    await pressControl('In storage');
    await screen.findByLabelText('Undo');
    await pressControl('Back');

    await screen.findByLabelText(/^Bonsai Tree.*In storage$/);
    expect(new Set(selectPlaceholder.mock.calls.flat())).toEqual(new Set(['10281-1']));
  });

  test('Find shows the full path of a set in another collection', async () => {
    const collectionId = await addCollection(context, 'Kid A');
    await addSet(context, '21325-1', {
      collectionId,
      locationId: await addLocation(context, 'Playroom > Shelf B'),
    });
    await renderApp(context.fakes);

    await enterText('Find a set, figure or location', 'blacksmith');

    expect(await screen.findByText(/Playroom › Shelf B · Kid A/)).toBeOnTheScreen();
  });

  test('Find names the figure through which a set matches', async () => {
    await renderApp(context.fakes);

    await enterText('Find a set, figure or location', 'chewbacca');

    expect(await screen.findByText(/^75192 · with Chewbacca/)).toBeOnTheScreen();
  });

  test('Find shows no unrelated rows while its first search runs', async () => {
    await renderApp(context.fakes);
    fireEvent(await screen.findByLabelText('Find a set, figure or location'), 'focus');
    await screen.findByText('In all your collections', { includeHiddenElements: true });

    fireEvent.changeText(screen.getByLabelText('Find a set, figure or location'), 'falcon');

    expect(screen.queryByText('In all your collections')).toBeNull();
    expect(await screen.findByText('In all your collections')).toBeOnTheScreen();
  });

  test("Android's back button ends a search", async () => {
    await renderApp(context.fakes);
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await enterText('Find a set, figure or location', 'falcon');
    await waitUntilHidden('Bonsai Tree');

    act(() => void addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(await screen.findByText('Bonsai Tree')).toBeOnTheScreen();
  });

  test('a filter outlasts a search', async () => {
    await renderApp(context.fakes);
    await pressControl('Built');
    await enterText('Find a set, figure or location', 'falcon');

    await pressControl('Clear');

    expect(await screen.findByLabelText('Built')).toBeSelected();
  });
});

describe('switcher', () => {
  test('a new collection opens empty', async () => {
    await renderApp(context.fakes);
    await pressControl(/^Switch collection/);
    await pressControl('New collection');

    await enterText('Name', 'Kid A');
    await pressControl('Save');

    expect(await screen.findByText('No sets yet')).toBeOnTheScreen();
  });

  test('the last collection cannot be deleted', async () => {
    await renderApp(context.fakes);
    await pressControl(/^Switch collection/);

    await pressControl('Edit My Collection');

    expect(await screen.findByText('Your last collection can’t be deleted.')).toBeOnTheScreen();
  });

  test('deleting a collection moves its items to the chosen one', async () => {
    await addCollection(context, 'Kid A');
    await renderApp(context.fakes);
    await pressControl(/^Switch collection/);
    await pressControl('Edit My Collection');

    await pressControl('Delete collection');
    await pressControl('Move to Kid A');

    expect(await screen.findByLabelText('Kid A, 2 sets')).toBeOnTheScreen();
  });
});

describe('multi-select', () => {
  test('select all moves every item to a location that is created on the way', async () => {
    await renderApp(context.fakes);
    await pressControl('Select');
    await pressControl('Select all');
    await screen.findByText('2 selected');

    await pressControl('Location');
    await enterText('Find or create a location', 'Cellar > Crate 1');
    await pressControl('Create “Cellar › Crate 1”');

    await waitFor(() => expect(screen.getAllByLabelText(/, Crate 1, /)).toHaveLength(2));
  });

  test('changing the filter ends the selection', async () => {
    await renderApp(context.fakes);
    fireEvent(await screen.findByLabelText(/^Bonsai Tree/), 'longPress');
    await screen.findByText('1 selected');

    await pressControl('Sealed');

    await waitUntilHidden('1 selected');
  });

  test('a deletion that began with a long press can be undone', async () => {
    await renderApp(context.fakes);
    fireEvent(await screen.findByLabelText(/^Bonsai Tree/), 'longPress');
    await pressControl('Delete');
    await screen.findByText('Delete this item?');
    await pressControl('Delete');
    await screen.findByText('1 item deleted');
    await waitUntilHidden('Bonsai Tree');

    await pressControl('Undo');

    expect(await screen.findByText('Bonsai Tree')).toBeOnTheScreen();
  });
});
