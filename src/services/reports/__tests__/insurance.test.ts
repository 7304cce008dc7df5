import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addSet } from '../../../../test/factories';
import { listTableRows } from '../../../../test/listTableRows';
import { createInventoryDocument } from '../insurance/printInventory';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function listInventoryLines(): Promise<string[]> {
  const request = { filter: {}, scopeName: 'All collections', includesPhotos: false };
  return listTableRows((await createInventoryDocument(context, request)).body.markup);
}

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
