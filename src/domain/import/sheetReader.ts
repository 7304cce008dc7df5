import { GENERIC_PRICE_KEYS, getHeaderKey, splitHeaderCurrency } from './headerAliases';
import type { ColumnMapping, ImportField } from './importFields';
import { getCellText, type Cell, type ImportSheet, type SourceRow } from './importFile';
import { readDate, type DateReadings } from './parseDate';
import { isPlaceholder, listStatusMeanings, type StatusMeaning } from './valueAliases';

/** No number, amount, date or state is longer. The limit bounds the time that their patterns take. */
const MAX_VALUE_LENGTH = 200;

/** Reads a sheet's rows by field. A field without a column reads as an empty cell. */
export interface SheetReader {
  hasField: (field: ImportField) => boolean;
  /** Returns the header of each of the field's columns, in the order of `getCells`. */
  getHeaders: (field: ImportField) => readonly string[];
  getCells: (row: SourceRow, field: ImportField) => Cell[];
  getCell: (row: SourceRow, field: ImportField) => Cell;
  /** Returns the trimmed text, or an empty string for a placeholder such as "n/a". */
  getValue: (row: SourceRow, field: ImportField) => string;
  getHeaderCurrencies: (field: ImportField) => readonly string[];
  /** False when the header is a bare "Price", which on a wishlist row is the shop's price. */
  isPriceExplicit: boolean;
  readDate: (text: string) => DateReadings;
  listStatusMeanings: (text: string) => StatusMeaning[];
}

/** Dates and states repeat across thousands of rows, and parsing them dominates a large import. */
function memoize<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    const result = results.get(key) ?? compute(key);
    results.set(key, result);
    return result;
  };
}

/** Expands 4.99E+01. It leaves 1.03E+04, which a spreadsheet has rounded, to be reported as invalid. */
function expandExponent(text: string): string {
  const match = /^\d(?:[.,](\d+))?E\+0(\d)$/i.exec(text);
  if (!match) return text;
  const [, fraction = '', exponent] = match;
  const isExact = Number(exponent) <= Math.max(fraction.length, 2);
  return isExact ? String(Number(text.replace(',', '.'))) : text;
}

export function getCellValue(cell: Cell): string {
  const text = getCellText(cell);
  if (text.length > MAX_VALUE_LENGTH) return `${text.slice(0, MAX_VALUE_LENGTH)}…`;
  return text === '' || isPlaceholder(text) ? '' : expandExponent(text);
}

export function createSheetReader({ headers }: ImportSheet, mapping: ColumnMapping): SheetReader {
  const indexesByField: Partial<Record<ImportField, number[]>> = {};
  mapping.forEach((field, index) => {
    if (field) (indexesByField[field] ??= []).push(index);
  });

  function getCell({ cells }: Pick<SourceRow, 'cells'>, field: ImportField): Cell {
    const index = indexesByField[field]?.[0];
    return index === undefined ? '' : (cells[index] ?? '');
  }
  const getHeader = (field: ImportField) => String(getCell({ cells: headers }, field));

  return {
    hasField: (field) => field in indexesByField,
    getHeaders: memoize((field) => indexesByField[field]?.map((index) => headers[index] ?? '') ?? []),
    getCell,
    getCells: ({ cells }, field) => indexesByField[field]?.map((index) => cells[index] ?? '') ?? [],
    getValue: (row, field) => (field in indexesByField ? getCellValue(getCell(row, field)) : ''),
    getHeaderCurrencies: memoize((field) => splitHeaderCurrency(getHeader(field)).currencies),
    isPriceExplicit: !GENERIC_PRICE_KEYS.has(getHeaderKey(getHeader('pricePaid'))),
    readDate: memoize(readDate),
    listStatusMeanings: memoize(listStatusMeanings),
  };
}
