import { screen, waitFor } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addPhoto, addSet } from '../../../../test/factories';
import { pressControl, renderApp } from '../../../../test/renderApp';

let context: TestContext;
let setId: string;

beforeEach(async () => {
  context = await createTestContext();
  const locationId = await addLocation(context, 'Safe');
  ({ id: setId } = await addSet(context, '10281-1', {
    locationId,
    pricePaidCents: 4_321,
    notes: 'Private note',
  }));
});

test('choosing a collection limits the stats to it', async () => {
  await addSet(context, '75192-1', { collectionId: await addCollection(context, 'Kid A') });
  await renderApp(context.fakes);
  await pressControl('Stats');

  await pressControl(/^Choose a collection/);
  await pressControl(/^Kid A/);

  expect(await screen.findByLabelText('Pieces: 7,541')).toBeOnTheScreen();
});

test('the year summary is shared as a picture', async () => {
  const { sharing } = await renderApp(context.fakes);
  await pressControl('Stats');
  await pressControl(/^Your year in bricks/);

  await pressControl('Share my year');

  await waitFor(() => expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]));
});

test('the insurance PDF inlines a photo when photos are included', async () => {
  await addPhoto(context, setId);
  const { printing } = await renderApp(context.fakes);
  await pressControl('Stats');
  await pressControl('Insurance PDF');

  await pressControl('Include my photos');
  await pressControl('Print');

  await waitFor(() => expect(printing.documents[0]?.html).toContain('src="data:image/jpeg;base64,'));
});

test.each([
  ['a collection', [], 'My Collection\n1 set · 878 pieces\n\n• Bonsai Tree · 10281\n\nShared from Studshelf'],
  [
    'a set',
    [/^Bonsai Tree/],
    'Bonsai Tree\n10281 · Botanicals · 2021 · 878 pieces\nSealed\n\nShared from Studshelf',
  ],
])('sharing %s reveals no price, note or location', async (_subject, labels, expectedText) => {
  const { sharing } = await renderApp(context.fakes);
  for (const label of labels) await pressControl(label);
  await pressControl('Share');

  await pressControl(/^Copy/);

  await waitFor(() => expect(sharing.copiedTexts).toEqual([expectedText]));
  expect(screen.queryByText(/Safe|43\.21|Private note/)).toBeNull();
});
