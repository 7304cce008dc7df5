import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addMinifig, addPhoto, addSet } from '../../../../test/factories';
import { pressControl, renderApp } from '../../../../test/renderApp';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openStats() {
  await renderApp(context.fakes);
  await pressControl('Stats');
}

test('choosing a collection limits the stats to it', async () => {
  await addSet(context, '10281-1');
  await addSet(context, '75192-1', { collectionId: await addCollection(context, 'Kid A') });
  await openStats();

  await pressControl(/^Choose a collection/);
  await pressControl(/^Kid A/);

  expect(await screen.findByLabelText('7,541 Pieces')).toBeOnTheScreen();
});

test('a tile with a count of 1 has a singular label', async () => {
  await addSet(context, 'MOC1-1', { numParts: 1 });
  await addMinifig(context, 'Pirate');

  await openStats();

  for (const label of ['1 Set', '1 Piece', '1 Minifigure']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('the highlights and the milestones follow the totals', async () => {
  await addSet(context, '10281-1', { locationId: await addLocation(context, 'Attic > Bin 3') });

  await openStats();

  expect(await screen.findByLabelText('Attic › Bin 3, Fullest location · 1 item')).toBeOnTheScreen();
  expect(screen.getByLabelText('10 sets, not reached yet')).toBeOnTheScreen();
});

test('the year summary is shared as a picture', async () => {
  await addSet(context, '10281-1');
  await openStats();
  await pressControl(/^Your year in bricks/);

  await pressControl('Share my year');

  await waitFor(() => expect(context.fakes.sharing.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]));
});

test('the summary of a year without added sets omits the piece count', async () => {
  await addSet(context, '10281-1', { buildState: 'built', builtAt: '2022-05-01' });
  await openStats();
  await pressControl(/^Your year in bricks/);
  await screen.findByText('pieces added');

  await pressControl('2027');
  await pressControl('2022');

  expect(await screen.findByText('set built')).toBeOnTheScreen();
  expect(screen.queryByText('pieces added')).toBeNull();
});

test('a year picker that opens before the years are loaded lists them afterwards', async () => {
  await addSet(context, '10281-1', { buildState: 'built', builtAt: '2022-05-01' });
  await openStats();

  fireEvent.press(await screen.findByLabelText(/^Your year in bricks/));
  fireEvent.press(screen.getByLabelText('2027'));

  expect(await screen.findByLabelText('2022')).toBeOnTheScreen();
});

test('the insurance PDF inlines a photo when photos are included', async () => {
  await addPhoto(context, (await addSet(context, '10281-1')).id);
  await openStats();
  await pressControl('Insurance PDF');

  await pressControl('Include my photos');
  await pressControl('Print');

  await waitFor(() =>
    expect(context.fakes.printing.documents[0]?.html).toContain('src="data:image/jpeg;base64,'),
  );
});
