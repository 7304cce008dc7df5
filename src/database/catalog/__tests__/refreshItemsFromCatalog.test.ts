import { buildSetRecord } from '../../../../dev/catalog-server/bundleFactory';
import { launchWithCatalog, updateToCatalog } from '../../../../test/catalogFixtures';
import { addMinifig, addSet } from '../../../../test/factories';
import { listItems } from '../../itemRepository';
import { listMinifigChecks } from '../../minifigCheckRepository';
import { findOwnedMinifig } from '../../ownedMinifigRepository';
import { findOwnedSet } from '../../ownedSetRepository';

function buildCatalogWithFigures(quantities: Record<string, number>) {
  const minifigs = Object.entries(quantities).map(([figNum, qty]) => ({ figNum, qty }));
  return { sets: [buildSetRecord({ minifigs })] };
}

it("copies the catalog's new values and keeps the user's own", async () => {
  const context = await launchWithCatalog();
  const ownedSet = await addSet(context, '10281-1', { notes: 'Gift', pricePaidCents: 0 });
  const changes = { name: 'Bonsai', year: 2020, numParts: 880, imageUrl: 'https://example.com/bonsai.jpg' };

  await updateToCatalog(context, { sets: [buildSetRecord(changes)] });

  expect(await findOwnedSet(context.database, ownedSet.id)).toEqual({ ...ownedSet, ...changes });
});

it('finds a renamed set by its new name', async () => {
  const context = await launchWithCatalog();
  const { id } = await addSet(context, '10281-1');

  await updateToCatalog(context, { sets: [buildSetRecord({ name: 'Érable' })] });

  const items = await listItems(context.database, { searchQuery: 'erable' }, 'name', {
    offset: 0,
    limit: 10,
  });
  expect(items).toMatchObject([{ id }]);
});

it('keeps a set and its checklist when the set leaves the catalog', async () => {
  const context = await launchWithCatalog(buildCatalogWithFigures({ 'fig-1': 1 }));
  const ownedSet = await addSet(context, '10281-1');

  await updateToCatalog(context, { sets: [buildSetRecord({ setNum: '1-1' })] });

  expect(await findOwnedSet(context.database, ownedSet.id)).toEqual(ownedSet);
  expect(await listMinifigChecks(context.database, [ownedSet.id])).toHaveLength(1);
});

it('turns a custom set into a catalog set when its number enters the catalog', async () => {
  const context = await launchWithCatalog();
  const { id } = await addSet(context, 'eg1-1');
  const record = buildSetRecord({
    setNum: 'EG1-1',
    name: 'Lighthouse',
    minifigs: [{ figNum: 'fig-1', qty: 2 }],
  });

  await updateToCatalog(context, { sets: [record] });

  expect(await findOwnedSet(context.database, id)).toMatchObject({
    isCustom: false,
    setNum: 'EG1-1',
    name: 'Lighthouse',
    numParts: 878,
  });
  expect(await listMinifigChecks(context.database, [id])).toMatchObject([
    { presentCount: 2, requiredCount: 2 },
  ]);
});

it('follows a changed figure list, and only caps present counts', async () => {
  const context = await launchWithCatalog(buildCatalogWithFigures({ lowered: 3, raised: 2, removed: 1 }));
  const { id } = await addSet(context, '10281-1');
  await context.database.run('UPDATE minifig_checks SET presentCount = requiredCount - 1');

  await updateToCatalog(context, buildCatalogWithFigures({ added: 2, lowered: 1, raised: 4 }));

  expect(await listMinifigChecks(context.database, [id])).toMatchObject([
    { figNum: 'added', presentCount: 2, requiredCount: 2 },
    { figNum: 'lowered', presentCount: 1, requiredCount: 1 },
    { figNum: 'raised', presentCount: 1, requiredCount: 4 },
  ]);
});

it('gives a wishlisted set no checklist', async () => {
  const context = await launchWithCatalog();
  const { id } = await addSet(context, '10281-1', { buildState: 'wanted' });

  await updateToCatalog(context, buildCatalogWithFigures({ 'fig-1': 1 }));

  expect(await listMinifigChecks(context.database, [id])).toEqual([]);
});

it("updates a loose figure's picture and keeps its name", async () => {
  const context = await launchWithCatalog();
  const { id } = await addMinifig(context, 'My knight', { figNum: 'fig-1' });
  const imageUrl = 'https://example.com/knight.jpg';

  await updateToCatalog(context, { minifigs: [{ figNum: 'fig-1', name: 'Knight', imageUrl, barcodes: [] }] });

  expect(await findOwnedMinifig(context.database, id)).toMatchObject({ name: 'My knight', imageUrl });
});

it('does not count refreshed items as changed since the last backup', async () => {
  const context = await launchWithCatalog(buildCatalogWithFigures({ 'fig-1': 2 }));
  await addSet(context, '10281-1');
  await context.database.run('DELETE FROM changed_items');
  const record = buildSetRecord({ name: 'Bonsai', numParts: 1, minifigs: [{ figNum: 'fig-1', qty: 1 }] });

  expect(await updateToCatalog(context, { sets: [record] })).toEqual({ status: 'updated' });

  expect(await context.database.getAll('SELECT * FROM changed_items')).toEqual([]);
});
