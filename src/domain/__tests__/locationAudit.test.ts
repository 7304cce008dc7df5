import type { ItemSummary } from '../itemList';
import { auditLocation, classifyScan, type ScannedItem } from '../locationAudit';

const BONSAI: ScannedItem = { kind: 'set', number: '10281-1', name: 'Bonsai Tree', imageUrl: null };
const AUDITED_IDS = new Set(['attic', 'bin']);

function buildCopy(id: string, locationId: string | null): ItemSummary {
  const collection = { collectionId: 'collection', collectionName: 'My Collection' };
  return {
    ...BONSAI,
    ...collection,
    id,
    locationId,
    locationName: locationId,
    matchedMinifigName: null,
    numParts: 878,
    photoPath: null,
    buildState: 'sealed',
  };
}

const firstCopy = buildCopy('first', 'attic');
const secondCopy = buildCopy('second', 'bin');
const cellarCopy = buildCopy('third', 'cellar');
const unassignedCopy = buildCopy('fourth', null);

describe('classifyScan', () => {
  const classifyCopies = (copies: ItemSummary[], seenIds: string[] = []) =>
    classifyScan(BONSAI, copies, AUDITED_IDS, new Set(seenIds));

  test('prefers a copy that is recorded here', () => {
    expect(classifyCopies([cellarCopy, firstCopy])).toEqual({ status: 'found', item: firstCopy });
  });

  test('a second scan finds the second copy', () => {
    expect(classifyCopies([firstCopy, secondCopy], ['first'])).toEqual({ status: 'found', item: secondCopy });
  });

  test('an extra scan does not claim a copy from another location', () => {
    expect(classifyCopies([firstCopy, cellarCopy], ['first']).status).toBe('repeated');
  });

  test('prefers an unassigned copy to one in another location', () => {
    expect(classifyCopies([cellarCopy, unassignedCopy])).toEqual({
      status: 'misplaced',
      item: unassignedCopy,
    });
  });

  test('reports a set without copies as unowned', () => {
    expect(classifyCopies([])).toEqual({ status: 'unowned', item: BONSAI });
  });
});

describe('auditLocation', () => {
  test('separates found, missing and misplaced items', () => {
    const observations = { seenIds: new Set(['first', 'third']), unownedItems: [] };

    expect(auditLocation([firstCopy, secondCopy], [cellarCopy], observations)).toEqual({
      foundCount: 1,
      missingItems: [secondCopy],
      misplacedItems: [cellarCopy],
      unownedItems: [],
    });
  });

  test('a misplaced item counts as found after it moves here', () => {
    const movedCopy = buildCopy('third', 'attic');

    const report = auditLocation([movedCopy], [movedCopy], { seenIds: new Set(['third']), unownedItems: [] });

    expect(report).toMatchObject({ foundCount: 1, misplacedItems: [] });
  });

  test('an unowned set counts as found after it is added here', () => {
    const report = auditLocation([firstCopy], [], { seenIds: new Set(), unownedItems: [BONSAI] });

    expect(report).toMatchObject({ foundCount: 1, missingItems: [], unownedItems: [] });
  });
});
