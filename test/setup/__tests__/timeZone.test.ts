import { setTimeZone } from '../timeZone';

const INSTANT = new Date('2026-01-01T00:00:00Z');

test('setTimeZone changes the local time', () => {
  setTimeZone('America/Los_Angeles');
  expect(INSTANT.getHours()).toBe(16);
});

test('the next test starts in UTC again', () => {
  expect(INSTANT.getHours()).toBe(0);
});
