import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import fc from 'fast-check';
import { LANGUAGES } from '../../settings';
import { readDate, selectDate } from '../parseDate';

it.each([
  '2023-06-05',
  '2023/6/5',
  '20230605',
  '2023-06-05T23:30:00Z',
  '05.06.2023',
  '5.6.23',
  '05.06.2023 14:00',
  'June 5th, 2023',
  '5-Jun-23',
  '5 de junio de 2023',
  'lundi 5 juin 2023',
  '45082',
])('reads %s without a date order', (text) => {
  expect(selectDate(readDate(text), null)).toBe('2023-06-05');
});

it.each(['2023', 'June 2023', '31.02.2023', '13/13/2023', 'Christmas', '0001-01-01'])(
  'rejects %s',
  (text) => {
    expect(selectDate(readDate(text), 'dayFirst')).toBeNull();
  },
);

it('reads an ambiguous date only with a date order', () => {
  const readings = readDate('05/06/2023');
  expect(([null, 'dayFirst', 'monthFirst'] as const).map((order) => selectDate(readings, order))).toEqual([
    null,
    '2023-06-05',
    '2023-05-06',
  ]);
});

it('reads back any date with a month name in each language', () => {
  const patterns = fc.constantFrom('D MMMM YYYY', 'MMM D, YYYY', 'dddd, D. MMMM YYYY', 'DD-MMM-YY');
  fc.assert(
    fc.property(fc.nat(20_000), fc.constantFrom(...LANGUAGES), patterns, (dayCount, language, pattern) => {
      const date = dayjs('1975-01-01').add(dayCount, 'day').locale(language);
      expect(selectDate(readDate(date.format(pattern)), null)).toBe(date.format('YYYY-MM-DD'));
    }),
    { seed: 1, numRuns: 500 },
  );
});
