import { MAX_NAME_LENGTH } from '../limits';
import { parseLocationPath } from '../location';
import { createNumberedNames, createUniqueName, parseLocationCount } from '../locationNames';

describe('createNumberedNames', () => {
  test('numbers a plain name from 1', () => {
    expect(createNumberedNames(' Bin ', 3, [])).toEqual(['Bin 1', 'Bin 2', 'Bin 3']);
  });

  test('starts at the number in the name and keeps its padding', () => {
    expect(createNumberedNames('A08', 3, [])).toEqual(['A08', 'A09', 'A10']);
  });

  test('skips the names of siblings, ignoring case', () => {
    expect(createNumberedNames('Bin', 2, ['bin 1', 'Bin 3'])).toEqual(['Bin 2', 'Bin 4']);
  });
});

describe('createUniqueName', () => {
  test('takes the first free number', () => {
    expect(createUniqueName('Shelf', new Set(['shelf', 'shelf (2)']))).toBe('Shelf (3)');
  });

  test('truncates to the name limit without splitting a character', () => {
    const name = `a${'🧱'.repeat(59)}b`;
    expect(name).toHaveLength(MAX_NAME_LENGTH);

    expect(createUniqueName(name, new Set())).toBe(`a${'🧱'.repeat(57)} (2)`);
  });
});

test.each([
  ['1', 1],
  [' 40 ', 40],
  ['200', 200],
  ['201', null],
  ['0', null],
  ['', null],
  ['2.5', null],
  ['1e2', null],
])('the count %j parses to %j', (text, expectedCount) => {
  expect(parseLocationCount(text)).toBe(expectedCount);
});

test.each([
  ['Attic > Bin 3', ['Attic', 'Bin 3']],
  ['Attic›Bin 3 › ', ['Attic', 'Bin 3']],
  ['Shelf A/B', ['Shelf A/B']],
  [' > ', []],
])('the path %j has the names %j', (path, expectedNames) => {
  expect(parseLocationPath(path)).toEqual(expectedNames);
});
