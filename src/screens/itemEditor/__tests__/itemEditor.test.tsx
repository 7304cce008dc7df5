import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addSet } from '../../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { setTimeZone } from '../../../../test/setup/timeZone';
import { selectOwnedMinifigs } from '../../../database/ownedMinifigRepository';
import { selectOwnedSets } from '../../../database/ownedSetRepository';
import { getPhotoUri, PHOTO_DIRECTORY } from '../../../services/photos/photoFiles';

async function openAddScreen(existingContext?: TestContext): Promise<TestContext> {
  const context = existingContext ?? (await createTestContext());
  await renderApp(context.fakes);
  await pressControl('Search');
  return context;
}

async function openEditor(number: string): Promise<void> {
  await pressControl('Number');
  await enterText('Set number', number);
  await pressControl('Find set');
  await screen.findByText('Add set');
}

async function saveNewItem(): Promise<void> {
  await pressControl('Save');
  await screen.findByLabelText('Add next');
}

async function addLibraryPhoto(context: TestContext): Promise<void> {
  context.fakes.photoPicker.nextPhotos = [{ name: 'shelf.jpg', content: 'photo bytes' }];
  await pressControl('Add photo');
  await pressControl('Choose from library');
  await screen.findByLabelText('Remove photo 1');
}

describe('the Item Editor', () => {
  it('replaces the Add screen with the saved set, so that Back returns to the start', async () => {
    await openAddScreen();
    await openEditor('10281');
    await saveNewItem();

    await pressControl('Back');

    expect(await screen.findByLabelText(/^Bonsai Tree, 10281/)).toBeOnTheScreen();
  });

  it('refuses a thousands separator and a negative amount, each with its message', async () => {
    const context = await openAddScreen();
    await openEditor('10281');
    await enterText('Price paid', '1,299');
    await enterText('Your value', '-5');
    await pressControl('Save');
    expect(await screen.findByText('Use at most 2 decimals and no thousands separator.')).toBeOnTheScreen();
    expect(screen.getByText('An amount can’t be negative.')).toBeOnTheScreen();
    expect(await selectOwnedSets(context.database)).toEqual([]);
  });

  it('accepts a price of 0, whose gain has no percentage', async () => {
    await openAddScreen();
    await openEditor('10281');

    await enterText('Price paid', '0');
    await enterText('Your value', '12,50');
    await saveNewItem();

    expect(await screen.findByText('+$12.50')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  it('stores an amount in the currency that is picked by name', async () => {
    const context = await openAddScreen();
    await openEditor('10281');
    await enterText('Price paid', '40');

    await pressControl('Currency, USD, Price paid');
    await pressControl('Euros');
    await saveNewItem();

    expect(await selectOwnedSets(context.database)).toMatchObject([
      { pricePaidCents: 4_000, currency: 'EUR' },
    ]);
  });

  it('keeps the form after a failed write, and saves it at the next attempt', async () => {
    const context = await openAddScreen();
    await openEditor('10281');
    await enterText('Notes', 'From the flea market');
    await addLibraryPhoto(context);
    await context.database.execute(
      "CREATE TRIGGER reject_photo BEFORE INSERT ON photos BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );

    await pressControl('Save');
    await screen.findByText(/That wasn’t saved/);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('From the flea market');
    expect(await selectOwnedSets(context.database)).toEqual([]);

    await context.database.execute('DROP TRIGGER reject_photo');
    await saveNewItem();
    expect(await screen.findByText('From the flea market')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open photo 1')).toBeOnTheScreen();
  });

  it('does not save while a picked photo is resized', async () => {
    const context = await openAddScreen();
    const { imageProcessor, photoPicker } = context.fakes;
    const resizeImage = imageProcessor.resizeImage.bind(imageProcessor);
    let finishResize = () => {};
    const resizeSignal = new Promise<void>((resolve) => (finishResize = resolve));
    imageProcessor.resizeImage = (...parameters) => resizeSignal.then(() => resizeImage(...parameters));
    photoPicker.nextPhotos = [{ name: 'shelf.jpg', content: 'photo bytes' }];
    await openEditor('10281');
    await pressControl('Add photo');
    await pressControl('Choose from library');

    // Unlike fireEvent, userEvent does not call the onPress prop of an enclosing component.
    await userEvent.press(await screen.findByRole('button', { name: 'Save', busy: true }));
    finishResize();
    await screen.findByLabelText('Remove photo 1');
    await saveNewItem();

    expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
  });

  it('starts a second Add with no values from the first', async () => {
    const context = await openAddScreen();
    await openEditor('10281');
    await pressControl('Built');
    await enterText('Price paid', '40');
    await enterText('Notes', 'First');
    await addLibraryPhoto(context);
    await saveNewItem();

    await pressControl('Add next');
    await openEditor('21325');
    expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
    await saveNewItem();

    expect(await selectOwnedSets(context.database)).toMatchObject([
      {
        setNum: '10281-1',
        buildState: 'built',
        builtAt: '2027-01-10',
        pricePaidCents: 4_000,
        notes: 'First',
      },
      { setNum: '21325-1', buildState: 'sealed', builtAt: null, pricePaidCents: null, notes: '' },
    ]);
  });

  it.each([
    ['Pacific/Honolulu', 'inline'],
    ['Pacific/Auckland', 'dialog'],
  ] as const)('keeps the purchase date in %s, with the %s picker', async (timeZone, presentation) => {
    setTimeZone(timeZone);
    const context = await createTestContext();
    const { datePicker } = context.fakes;
    datePicker.presentation = presentation;
    await openAddScreen(context);
    await openEditor('10281');

    await pressControl(/^Bought on/);
    act(() => datePicker.emitDate('2027-01-01'));
    if (presentation === 'inline') await pressControl('Done');
    await saveNewItem();

    expect(await screen.findByText('Jan 1, 2027')).toBeOnTheScreen();
    expect(await selectOwnedSets(context.database)).toMatchObject([{ purchaseDate: '2027-01-01' }]);
  });

  it('drops the automatic built date when another state is picked', async () => {
    await openAddScreen();
    await openEditor('10281');
    await pressControl('Built');
    await screen.findByLabelText('Built on, Jan 10, 2027');

    await pressControl('In storage');

    expect(await screen.findByLabelText('Built on, Not set')).toBeOnTheScreen();
  });

  it('asks before it discards changes, and leaves no photo file behind', async () => {
    const context = await openAddScreen();
    await openEditor('10281');
    await addLibraryPhoto(context);
    const [{ uri }] = screen.getByTestId('photo').props.source as [{ uri: string }];

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(async () => expect(await context.files.getInfo(uri)).toBeNull());
    expect(await context.files.listDirectory(getPhotoUri(context, PHOTO_DIRECTORY))).toEqual([]);
  });

  it('offers "Got it" for a set on the wishlist of the same collection', async () => {
    const context = await createTestContext();
    const { id } = await addSet(context, '10281-1', { buildState: 'wanted' });
    await openAddScreen(context);
    await openEditor('10281');

    expect(await screen.findByRole('switch', { name: 'Got it' })).toBeChecked();
    await saveNewItem();

    expect(await selectOwnedSets(context.database)).toMatchObject([{ id, buildState: 'sealed' }]);
  });

  it('saves a wish although an amount that it hides was invalid', async () => {
    const context = await openAddScreen();
    await openEditor('10281');
    await enterText('Price paid', '-1');

    await pressControl('Wanted');
    await saveNewItem();

    expect(await selectOwnedSets(context.database)).toMatchObject([
      { buildState: 'wanted', pricePaidCents: null },
    ]);
    expect(context.fakes.permissions.requestedKinds).toContain('notifications');
  });

  it.each([
    ['Move to wishlist', { buildState: 'wanted', locationId: null }],
    ['Cancel', { buildState: 'built', locationId: expect.any(String) as string }],
  ])('asks before an owned set becomes a wish, and follows the answer %s', async (answer, expectedFields) => {
    const context = await createTestContext();
    await addSet(context, '10281-1', {
      buildState: 'built',
      locationId: await addLocation(context, 'Attic'),
    });
    await renderApp(context.fakes);
    await pressControl(/^Bonsai Tree/);
    await pressControl('Edit');

    await pressControl('Wanted');
    await pressControl(answer);
    await pressControl('Save');

    await screen.findByText('Changes saved');
    expect(await selectOwnedSets(context.database)).toMatchObject([expectedFields]);
  });

  it('requires a number and a name for a custom set', async () => {
    await openAddScreen();
    await pressControl('Number');
    await pressControl(/^Add by hand/);
    await pressControl('Save');
    expect(await screen.findByText('Enter a set number.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();

    await enterText('Set number', 'MOC42');
    await enterText('Name', 'Lighthouse');
    await enterText('Pieces', '1200');
    await saveNewItem();

    expect(await screen.findByText('MOC42 · 1,200 pieces')).toBeOnTheScreen();
  });
});

describe('the Minifig Editor', () => {
  async function openMinifigEditor(): Promise<void> {
    await pressControl('Number');
    await pressControl(/^Add a minifigure/);
  }

  it('adds a custom figure with a photo, once it has a name', async () => {
    const context = await openAddScreen();
    await openMinifigEditor();
    await addLibraryPhoto(context);
    await pressControl('Save');
    await screen.findByText('Enter a name.');

    await enterText('Name', 'Space Baker');
    await saveNewItem();

    expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
    expect(await selectOwnedMinifigs(context.database)).toMatchObject([
      { name: 'Space Baker', figNum: null },
    ]);
  });

  it('finds a catalog figure by number, and then lists the owned sets that contain it', async () => {
    const context = await createTestContext();
    await addSet(context, '21325-1');
    await renderApp(context.fakes);
    await pressControl('Add a set');
    await openMinifigEditor();

    await pressControl(/^Find in the catalog/);
    await enterText('Name or figure number', 'fig-900076');
    await pressControl('Archer, fig-900076');
    await saveNewItem();

    expect(await screen.findByText('In your sets')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Medieval Blacksmith/)).toBeOnTheScreen();
    expect(await selectOwnedMinifigs(context.database)).toMatchObject([
      { name: 'Archer', figNum: 'fig-900076' },
    ]);
  });
});
