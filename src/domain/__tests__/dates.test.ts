import { setTimeZone } from '../../../test/setup/timeZone';
import { isCalendarDate, toCalendarDate, toLocalDate } from '../dates';

describe('calendar dates', () => {
  it.each([
    ['Pacific/Honolulu', '2026-12-31'],
    ['Pacific/Auckland', '2027-01-01'],
  ])('gives the local date of an instant in %s', (timeZone, expectedDate) => {
    setTimeZone(timeZone);
    expect(['2026-12-31T12:00:00Z', '2027-01-01T06:00:00Z'].map(toCalendarDate)).toEqual([
      expectedDate,
      expectedDate,
    ]);
  });

  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('round-trips a date through a Date in %s', (timeZone) => {
    setTimeZone(timeZone);
    expect(toCalendarDate(toLocalDate('2027-01-01'))).toBe('2027-01-01');
  });

  it('round-trips a date whose midnight is skipped by daylight saving time', () => {
    setTimeZone('America/Sao_Paulo');
    expect(toCalendarDate(toLocalDate('2018-11-04'))).toBe('2018-11-04');
  });

  it.each([
    ['2024-02-29', true],
    ['2023-02-29', false],
    ['2024-13-01', false],
    ['2024-1-1', false],
    ['2024-01-01T00:00:00Z', false],
  ])('isCalendarDate("%s") is %s', (text, isValid) => {
    expect(isCalendarDate(text)).toBe(isValid);
  });
});
