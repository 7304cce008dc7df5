import { decideBatchScan, type BatchEntry, type OwnedCopy, type ScannedProduct } from '../batchScan';
import { getCustomSetIdentity } from '../ownedItemFactory';

const PRODUCT: ScannedProduct = {
  kind: 'set',
  match: { ...getCustomSetIdentity('1-1', 'Tower'), catalogSet: null },
};
const DESTINATION = { locationId: 'bin', collectionId: 'mine' };

function buildCopy(id: string, locationId: string | null, collectionId = 'mine'): OwnedCopy {
  return { id, locationId, collectionId, collectionName: collectionId };
}

function decideScan(copies: OwnedCopy[], listedCopies: (OwnedCopy | null)[] = []) {
  const entries = listedCopies.map((ownedCopy): BatchEntry => ({
    id: ownedCopy?.id ?? 'new',
    product: PRODUCT,
    ownedCopy,
  }));
  return decideBatchScan(PRODUCT, copies, entries, DESTINATION);
}

test('a set that is not owned is added', () => {
  expect(decideScan([])).toEqual({ kind: 'accept', ownedCopy: null });
});

test('an unassigned copy is preferred to a stored one', () => {
  const copies = [buildCopy('a', 'shelf'), buildCopy('b', 'bin'), buildCopy('c', null, 'other')];

  expect(decideScan(copies)).toEqual({ kind: 'accept', ownedCopy: copies[2] });
});

test('an unassigned copy of the chosen collection is preferred', () => {
  const copies = [buildCopy('a', null, 'other'), buildCopy('b', null)];

  expect(decideScan(copies)).toEqual({ kind: 'accept', ownedCopy: copies[1] });
});

test('a copy that is already at the destination needs no question', () => {
  const copies = [buildCopy('a', 'shelf'), buildCopy('b', 'bin')];

  expect(decideScan(copies)).toEqual({ kind: 'accept', ownedCopy: copies[1] });
});

test('copies stored elsewhere are offered once for each location', () => {
  const decision = decideScan([buildCopy('a', 'shelf'), buildCopy('b', 'shelf'), buildCopy('c', 'attic')]);

  expect(decision).toMatchObject({
    kind: 'askMove',
    copies: [{ locationId: 'shelf' }, { locationId: 'attic' }],
  });
});

test('a second scan claims the second unassigned copy', () => {
  const [firstCopy, secondCopy] = [buildCopy('a', null), buildCopy('b', null)];

  expect(decideScan([firstCopy, secondCopy], [firstCopy])).toEqual({ kind: 'accept', ownedCopy: secondCopy });
});

test('a second scan with no copy left asks before adding', () => {
  const copy = buildCopy('a', null);

  expect([decideScan([copy], [copy]), decideScan([], [null])]).toEqual([
    { kind: 'askRepeat' },
    { kind: 'askRepeat' },
  ]);
});
