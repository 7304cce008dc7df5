import fc from 'fast-check';
import { createLocationLink, parseLocationLink } from '../locationLink';

test('a link parses to the ID that it was created from', () => {
  const property = fc.property(fc.uuid(), (id) => parseLocationLink(createLocationLink(id)) === id);

  expect(fc.check(property, { seed: 1 }).failed).toBe(false);
});

test('the format of printed labels is stable', () => {
  expect(createLocationLink('a-1')).toBe('studshelf://location/a-1');
});

test.each([' studshelf://location/a-1\n', 'STUDSHELF://location/a-1', 'studshelf://location/a-1/'])(
  'a scanner app may report the link as %j',
  (code) => {
    expect(parseLocationLink(code)).toBe('a-1');
  },
);

test.each([
  '',
  '5702016914719',
  'studshelf://location/',
  'studshelf://location/a/b',
  'studshelf://set/a-1',
  'other://location/a-1',
  `studshelf://location/${'a'.repeat(65)}`,
])('%j is not a location link', (code) => {
  expect(parseLocationLink(code)).toBeNull();
});
