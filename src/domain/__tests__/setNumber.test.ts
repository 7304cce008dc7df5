import fc from 'fast-check';
import { formatSetNumber, getBaseNumber, normalizeSetNumber } from '../setNumber';

const PARAMETERS = { seed: 10281, numRuns: 200 };
const validNumber = fc.stringMatching(/^[0-9A-Za-z]{1,10}(-[0-9]{1,3})?$/);

test.each([
  ['75192', '75192-1'],
  ['75192-2', '75192-2'],
  ['  #75192 ', '75192-1'],
  ['# 75192', '75192-1'],
  ['030', '030-1'],
  ['EG00029', 'EG00029-1'],
])('"%s" normalizes to %s', (input, expected) => {
  expect(normalizeSetNumber(input)).toBe(expected);
});

test.each(['', '#', '-1', '75192-', '75192-a', '75 192', '75192-1-1', '751%', '７５１９２', '75192\n1'])(
  '"%s" is refused',
  (input) => {
    expect(normalizeSetNumber(input)).toBeNull();
  },
);

test.each([
  ['75192-1', '75192'],
  ['71045-11', '71045-11'],
  ['6848-2', '6848-2'],
])('%s is displayed as %s', (setNum, expected) => {
  expect(formatSetNumber(setNum)).toBe(expected);
});

test('any text is refused or normalizes to a fixed point with a suffix', () => {
  fc.assert(
    fc.property(fc.oneof(validNumber, fc.string({ unit: 'binary' })), (input) => {
      const setNum = normalizeSetNumber(input);
      return setNum === null || (/-\d+$/.test(setNum) && normalizeSetNumber(setNum) === setNum);
    }),
    PARAMETERS,
  );
});

test('a displayed number normalizes to the stored number', () => {
  fc.assert(
    fc.property(validNumber, (input) => {
      const setNum = normalizeSetNumber(input) ?? '';
      expect(normalizeSetNumber(formatSetNumber(setNum))).toBe(setNum);
      expect(getBaseNumber(setNum)).toBe(input.split('-')[0]);
    }),
    PARAMETERS,
  );
});
