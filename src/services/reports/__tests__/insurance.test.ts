import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addPhoto, addSet } from '../../../../test/factories';
import { listTableRows } from '../../../../test/listTableRows';
import { createInventoryDocument } from '../insurance/printInventory';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function createMarkup(includesPhotos = false): Promise<string> {
  const request = { filter: {}, scopeName: 'All collections', includesPhotos };
  return (await createInventoryDocument(context, request)).body.markup;
}

const listInventoryLines = async () => listTableRows(await createMarkup());

test.each([
  ['no amounts', {}, '– –'],
  ['only a value', { ownValueCents: 500 }, '– $5.00'],
  ['only a price without an exchange rate', { pricePaidCents: 500, currency: 'ARS' }, '– –'],
  ['amounts of 0', { pricePaidCents: 0, ownValueCents: 0 }, '$0.00 $0.00'],
])('the sums of a set with %s', async (_description, fields, expectedCells) => {
  await addSet(context, 'MOC-1', fields);

  expect((await listInventoryLines()).slice(-2)).toEqual([
    `Subtotal ${expectedCells}`,
    `Total ${expectedCells}`,
  ]);
});

test('a location without prices does not hide the total of the others', async () => {
  await addSet(context, 'MOC-1', { pricePaidCents: 500, locationId: await addLocation(context, 'Attic') });
  await addSet(context, 'MOC-2');

  expect((await listInventoryLines()).filter((line) => /total/i.test(line))).toEqual([
    'Subtotal $5.00 –',
    'Subtotal – –',
    'Total $5.00 –',
  ]);
});

test('a price without an exchange rate appears as entered, in parentheses', async () => {
  await addSet(context, 'MOC-1', { pricePaidCents: 500, currency: 'ARS' });

  expect(await listInventoryLines()).toContain('MOC Set MOC-1 New (ARS 5.00) –');
});

test('a location that continues on the next page repeats its heading', async () => {
  for (let index = 0; index < 30; index += 1) await addSet(context, 'MOC-1');

  expect((await listInventoryLines()).filter((line) => line.startsWith('Unassigned'))).toEqual([
    'Unassigned · 30 sets',
    'Unassigned · continued',
  ]);
});

test.each([true, false])('a photo is inlined only on request: %s', async (includesPhotos) => {
  await addPhoto(context, (await addSet(context, 'MOC-1')).id);

  expect((await createMarkup(includesPhotos)).includes('<img src="data:')).toBe(includesPhotos);
});
