import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State, type PinchGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addPhoto, addSet } from '../../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { findOwnedSet, selectOwnedSets } from '../../../database/ownedSetRepository';
import type { OwnedSet } from '../../../domain/item';
import { getPhotoUri } from '../../../services/photos/photoFiles';

async function openSet(context: TestContext, { name }: OwnedSet): Promise<void> {
  await renderApp(context.fakes);
  await pressControl(new RegExp(`^${name}`));
  await screen.findByLabelText('Edit');
}

async function openNewSet(setNum: string, fields: Partial<OwnedSet> = {}) {
  const context = await createTestContext();
  const ownedSet = await addSet(context, setNum, fields);
  await openSet(context, ownedSet);
  return { context, id: ownedSet.id };
}

async function openSetWithPhotos(photoCount: number) {
  const context = await createTestContext();
  const ownedSet = await addSet(context, '10281-1');
  const uris: string[] = [];
  while (uris.length < photoCount)
    uris.push(getPhotoUri(context, (await addPhoto(context, ownedSet.id)).filePath));
  await openSet(context, ownedSet);
  return { context, uris };
}

describe('Set Detail', () => {
  it('converts amounts that were entered in another currency, and labels them', async () => {
    await openNewSet('21325-1', { currency: 'EUR', pricePaidCents: 10_000, ownValueCents: 8_000 });

    expect(await screen.findByText('−$22')).toBeOnTheScreen();
    expect(screen.getAllByText('approx.')).toHaveLength(3);
    expect(screen.getByText('Converted from €100 / €80')).toBeOnTheScreen();
    expect(screen.getByText('Retail $179.99')).toBeOnTheScreen();
    expect(screen.getByText('Resale approx. $302')).toBeOnTheScreen();
  });

  it('shows an amount without a rate in its own currency, and no gain', async () => {
    await openNewSet('21325-1', { currency: 'ARS', pricePaidCents: 50_000 });

    expect(await screen.findByText(/^ARS\s500$/)).toBeOnTheScreen();
    expect(screen.getByText(/no exchange rate/)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Gain|Loss)$/)).toBeNull();
  });

  it('opens the instructions only while online', async () => {
    const { context } = await openNewSet('6848-2');
    await pressControl('Instructions');
    await screen.findByText('Needs connection');

    context.fakes.setOnline(true);
    await pressControl('Instructions');

    await waitFor(() =>
      expect(context.fakes.links.openedUrls).toEqual([
        'https://www.lego.com/en-us/service/building-instructions/6848',
      ]),
    );
  });

  it('has no Instructions button for a custom set', async () => {
    await openNewSet('10281-1', { isCustom: true });

    expect(screen.queryByRole('button', { name: 'Instructions' })).toBeNull();
  });

  it('removes the automatic built date when a change of build state is undone', async () => {
    const { context, id } = await openNewSet('10281-1');
    await pressControl('Built');
    await screen.findByLabelText('Undo');
    expect(await findOwnedSet(context.database, id)).toMatchObject({
      buildState: 'built',
      builtAt: '2027-01-10',
    });

    await pressControl('Undo');

    await screen.findByRole('radio', { name: 'Sealed', checked: true });
    expect(await findOwnedSet(context.database, id)).toMatchObject({ builtAt: null });
  });

  it('counts a figure that the set has twice down to 0', async () => {
    await openNewSet('75192-1');
    await pressControl('Porg, 2 of 2 present');

    await pressControl('One fewer');
    await screen.findByText('1 of 2 present');
    await pressControl('One fewer');
    await screen.findByText('0 of 2 present');
    expect(screen.getByLabelText('One fewer')).toBeDisabled();
    await pressControl('Done');

    expect(await screen.findByText('2 missing')).toBeOnTheScreen();
  });

  it('lists the other copies with their locations', async () => {
    const context = await createTestContext();
    await addSet(context, '10281-1', { locationId: await addLocation(context, 'Attic > Bin 3') });
    await addSet(context, '10281-1');
    await renderApp(context.fakes);

    await pressControl(/^Bonsai Tree, 10281, Unassigned/);

    expect(
      await screen.findByLabelText(/^Bonsai Tree, 10281, Attic › Bin 3 · My Collection/),
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Bonsai Tree, 10281/)).toHaveLength(1);
  });

  it('closes after a confirmed deletion', async () => {
    const { context } = await openNewSet('10281-1');

    await pressControl('More actions');
    await pressControl('Delete');
    await screen.findByText('Delete “Bonsai Tree”?');
    await pressControl('Delete');

    expect(await screen.findByText('No sets yet')).toBeOnTheScreen();
    expect(await selectOwnedSets(context.database)).toEqual([]);
  });

  it('turns a catalog set into a wish, and the wish into an owned set', async () => {
    const context = await createTestContext();
    await renderApp(context.fakes);
    await pressControl('Explore');
    await enterText(/^Search/, '21325');
    await pressControl(/^Medieval Blacksmith/);
    await screen.findByText('Resale, sealed');

    await pressControl('Wanted');
    await pressControl(/^On the wishlist/);
    await pressControl('Got it');

    expect(await screen.findByText('Complete')).toBeOnTheScreen();
    expect(await selectOwnedSets(context.database)).toMatchObject([
      { setNum: '21325-1', buildState: 'sealed' },
    ]);
  });
});

describe('the detail screen of a wish', () => {
  async function openWish(context: TestContext, label: RegExp): Promise<void> {
    await renderApp(context.fakes);
    await pressControl('Wishlist');
    await pressControl(label);
    await screen.findByLabelText('Edit');
  }

  it('restores the wish when "Got it" is undone', async () => {
    const context = await createTestContext();
    const wish = await addSet(context, '10281-1', { buildState: 'wanted', isFavorite: true });
    await openWish(context, /^Bonsai Tree/);
    await pressControl('Got it');

    await pressControl('Undo');

    await screen.findByLabelText('Got it');
    expect(await selectOwnedSets(context.database)).toEqual([wish]);
  });

  it('stays open and reports the merge after a move to a collection with the same wish', async () => {
    const context = await createTestContext();
    await addSet(context, '10281-1', { buildState: 'wanted' });
    const collectionId = await addCollection(context, 'Zoe');
    await addSet(context, '10281-1', { buildState: 'wanted', collectionId, notes: 'On sale' });
    await openWish(context, /^Bonsai Tree.*My Collection/);

    await pressControl('More actions');
    await pressControl('Move to a collection');
    await pressControl(/^Zoe/);

    expect(await screen.findByText('Merged with the same wish in Zoe')).toBeOnTheScreen();
    expect(await screen.findByText('On sale')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('come from the library after the camera permission is denied', async () => {
    const { context } = await openNewSet('10281-1');
    context.fakes.permissions.answers.camera = 'denied';
    context.fakes.photoPicker.nextPhotos = [{ name: 'shelf.jpg', content: 'photo bytes' }];

    await pressControl('Add photo');
    await pressControl('Take a photo');
    await screen.findByText('Camera access is off');
    await pressControl('Choose from library');

    expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
    expect(context.fakes.permissions.requestedKinds).toEqual(['camera', 'photoLibrary']);
  });

  it('show a notice when the file is missing, and can then be deleted', async () => {
    const { context, uris } = await openSetWithPhotos(1);
    for (const uri of uris) await context.files.remove(uri);
    fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'No such file.' } });
    expect(await screen.findByText('Photo not found')).toBeOnTheScreen();

    await pressControl('Open photo 1');
    await pressControl('Delete photo');
    await pressControl('Delete');

    await screen.findByLabelText('Edit');
    expect(screen.queryByLabelText('Open photo 1')).toBeNull();
  });

  it('are deleted with their file, for the page that a swipe reached', async () => {
    const { context, uris } = await openSetWithPhotos(2);
    await pressControl('Open photo 1');
    const pager = await screen.findByTestId('photo-pager');
    const [layoutMeasurement, contentSize] = [{ width: 750 }, { width: 1_500 }];
    fireEvent.scroll(pager, {
      nativeEvent: { contentOffset: { x: 750, y: 0 }, layoutMeasurement, contentSize },
    });
    await screen.findByText('2 of 2');

    await pressControl('Delete photo');
    await pressControl('Delete');

    await screen.findByText('1 of 1');
    const fileInfos = await Promise.all(uris.map((uri) => context.files.getInfo(uri)));
    expect(fileInfos.map((info) => info !== null)).toEqual([true, false]);
  });

  it('stop paging after a pinch, until a double tap zooms out', async () => {
    await openSetWithPhotos(1);
    await pressControl('Open photo 1');
    const pager = await screen.findByTestId('photo-pager');

    act(() =>
      fireGestureHandler<PinchGesture>(getByGestureTestId('photo-pinch'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, scale: 1 },
        { scale: 2 },
      ]),
    );
    await waitFor(() => expect(pager).toHaveProp('scrollEnabled', false));
    act(() => fireGestureHandler(getByGestureTestId('photo-double-tap')));

    await waitFor(() => expect(pager).toHaveProp('scrollEnabled', true));
  });
});
