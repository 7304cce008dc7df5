import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addMinifig, addSet } from '../../../../test/factories';
import { printLocationLabels } from '../printLocationLabels';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Returns the lines of text in the printed document's body. */
async function printLabelLines(...locationIds: string[]): Promise<string[]> {
  await printLocationLabels(context, { locationIds: new Set(locationIds), destination: 'share' });
  const body = context.fakes.printing.documents[0]?.html.split('<body>')[1] ?? '';
  return body
    .split(/<[^>]*>/)
    .map((text) => text.trim())
    .filter(Boolean);
}

test('a label has the path, the name and the contents', async () => {
  const locationId = await addLocation(context, 'Attic > Rack > Bin 3');
  await addSet(context, '10281-1', { locationId });
  await addSet(context, '75192-1', { locationId, buildState: 'wanted' });
  await addMinifig(context, 'Pilot', { locationId });

  expect(await printLabelLines(locationId)).toEqual([
    'Attic › Rack',
    'Bin 3',
    '1 set · 1 minifigure',
    '10281 Bonsai Tree',
    'Pilot',
    'Scan with Studshelf',
  ]);
});

test('items that do not fit are counted', async () => {
  const locationId = await addLocation(context, 'Bin');
  for (const name of 'ABCDEFG') await addMinifig(context, name, { locationId });

  expect((await printLabelLines(locationId)).slice(2, -1)).toEqual([...'ABCDE', '+2 more']);
});

test('labels follow the display order, whatever the order of selection', async () => {
  const locationIds = [await addLocation(context, 'Bin 10'), await addLocation(context, 'Bin 2')];

  const lines = await printLabelLines(...locationIds);

  expect(lines.filter((line) => line.startsWith('Bin'))).toEqual(['Bin 2', 'Bin 10']);
});

test('markup in a name stays text', async () => {
  const locationId = await addLocation(context, 'Bin');
  await addMinifig(context, '<b>Pilot</b>', { locationId });

  expect(await printLabelLines(locationId)).toContain('&#60;b&#62;Pilot&#60;/b&#62;');
});
