import { createTestContext } from '../../../../test/createTestContext';
import { addSet } from '../../../../test/factories';
import { lookupPairingCandidates } from '../lookupPairingCandidates';
import { lookupSetNumber } from '../lookupSetNumber';

test.each([
  [' #10281 ', ['10281-1']],
  ['6848', ['6848-1', '6848-2']],
  ['6848-2', ['6848-2']],
  ['375', ['375-2']],
])('"%s" finds %j', async (input, expectedSetNums) => {
  const result = await lookupSetNumber(await createTestContext(), input);

  expect(result).toMatchObject({ kind: 'sets', sets: expectedSetNums.map((setNum) => ({ setNum })) });
});

test.each([
  [' ', 'required'],
  ["10281' OR 1", 'invalid'],
  ['1'.repeat(121), 'invalid'],
])('rejects input %#', async (input, reason) => {
  expect(await lookupSetNumber(await createTestContext(), input)).toEqual({ kind: 'rejected', reason });
});

test('a well-formed number that the catalog lacks is unlisted', async () => {
  expect(await lookupSetNumber(await createTestContext(), '99999')).toEqual({
    kind: 'unlisted',
    setNum: '99999-1',
  });
});

test('a custom set is found by its number in any case', async () => {
  const context = await createTestContext();
  await addSet(context, 'MOC42-1');

  expect(await lookupSetNumber(context, 'moc42')).toMatchObject({
    sets: [{ setNum: 'MOC42-1', isCustom: true, catalogSet: null }],
  });
});

test('a series number has one pairing candidate, and other variants stay a choice', async () => {
  const context = await createTestContext();

  expect(await lookupPairingCandidates(context, '71045')).toHaveProperty('sets.length', 1);
  expect(await lookupPairingCandidates(context, '6848')).toHaveProperty('sets.length', 2);
});
