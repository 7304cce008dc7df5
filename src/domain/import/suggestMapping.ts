import { BOX_KEYS, findHeaderMatches, GENERIC_NUMBER_KEYS, getHeaderKey } from './headerAliases';
import { IMPORT_FIELDS, REPEATABLE_FIELDS, type ColumnMapping, type ImportField } from './importFields';
import { isBlankCell, type SourceRow } from './importFile';
import { isCatalogFigNum, isMinifigNumber, resemblesItemNumber } from './itemNumber';
import { parseDecimal } from './parseAmount';
import { readDate } from './parseDate';
import { getCellValue } from './sheetReader';
import { listStatusMeanings, parseFlag, parseKind } from './valueAliases';

const MAX_SAMPLE_COUNT = 40;
const LAST_RANK = Number.MAX_SAFE_INTEGER;

/** Returns the first values of a column that are not blank. */
export function sampleColumn(rows: readonly SourceRow[], columnIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const text = getCellValue(cells[columnIndex] ?? '');
    if (text !== '' && samples.push(text) === MAX_SAMPLE_COUNT) break;
  }
  return samples;
}

export function isMajority(samples: readonly string[], predicate: (text: string) => boolean): boolean {
  return samples.filter((text) => predicate(text)).length * 2 >= samples.length;
}

const isNumeric = (text: string) => parseDecimal(text, '.') !== null;
const isFlag = (text: string) => parseFlag(text) !== undefined;

const hasDigit = (text: string) => /\d/.test(text);

function isFlagColumn(samples: readonly string[]): boolean {
  return isMajority(samples, isFlag) && samples.every((text) => !isNumeric(text) || isFlag(text));
}

function isDate(text: string): boolean {
  const { dayFirst, monthFirst } = readDate(text);
  return (dayFirst ?? monthFirst) !== null;
}

function hasSeveralMeanings(headerKey: string): boolean {
  return findHeaderMatches(headerKey).length > 1;
}

/** Decides from the values whether a header that has several meanings denotes `field`. */
function fitsField(field: ImportField, headerKey: string, samples: readonly string[]): boolean {
  switch (field) {
    case 'setNum':
      return !GENERIC_NUMBER_KEYS.has(headerKey) || isMajority(samples, resemblesItemNumber);
    case 'figNum':
      return headerKey !== 'rebrickableid' || samples.some(isMinifigNumber);
    case 'name':
      return !hasSeveralMeanings(headerKey) || !samples.every(isNumeric);
    case 'quantity':
      // These headers can also mean a price, a piece count or a name.
      return (
        !['amount', 'count', 'nombre'].includes(headerKey) || isMajority(samples, (text) => /^\d$/.test(text))
      );
    case 'buildState':
      // "Status" can also be the shop's: "Retired", "Available".
      return (
        !isMajority(samples, isDate) &&
        samples.some((text) => isFlag(text) || listStatusMeanings(text).length > 0)
      );
    case 'purchaseDate':
      return !isMajority(samples, isFlag);
    case 'location':
      // "Box" holds either a flag, a remark on the set's own box, or the number of a storage box.
      return !BOX_KEYS.has(headerKey) || (!isFlagColumn(samples) && isMajority(samples, hasDigit));
    case 'builtAt':
      return !isFlagColumn(samples);
    case 'hasInstructions':
    case 'hasBox':
    case 'isCustom':
      return isFlagColumn(samples);
    case 'kind':
      return samples.some((text) => parseKind(text) !== undefined);
    default:
      return true;
  }
}

/** Prefers the figure numbers that the catalog knows, and any set number column to a row counter. */
function adjustRank(field: ImportField, rank: number, samples: readonly string[]): number {
  if (field === 'figNum' && samples.some(isCatalogFigNum)) return -1;
  const isCounter =
    samples.length > 2 && samples.every((text, index) => Number(text) === Number(samples[0]) + index);
  return field === 'setNum' && isCounter ? LAST_RANK - 1 : rank;
}

/** Assigns each field to the column with its best alias. */
export function suggestMapping(headers: readonly string[], rows: readonly SourceRow[]): ColumnMapping {
  const candidates = headers.flatMap((header, columnIndex) => {
    const matches = findHeaderMatches(header);
    if (matches.length === 0) return [];
    if (rows.every(({ cells }) => isBlankCell(cells[columnIndex]))) {
      // A list of custom minifigures has a number column without values.
      return matches
        .filter(({ field }) => field === 'setNum')
        .map(({ field }) => ({ field, columnIndex, rank: LAST_RANK }));
    }
    const samples = sampleColumn(rows, columnIndex);

    return matches
      .filter(({ field }) => fitsField(field, getHeaderKey(header), samples))
      .map(({ field, rank }) => ({
        field,
        columnIndex,
        rank: adjustRank(field, rank, samples),
      }));
  });
  candidates.sort(
    (a, b) =>
      IMPORT_FIELDS.indexOf(a.field) - IMPORT_FIELDS.indexOf(b.field) ||
      a.rank - b.rank ||
      a.columnIndex - b.columnIndex,
  );

  const mapping: (ImportField | null)[] = headers.map(() => null);
  for (const { field, columnIndex } of candidates) {
    const isFieldAvailable = REPEATABLE_FIELDS.includes(field) || !mapping.includes(field);
    if (isFieldAvailable && mapping[columnIndex] === null) mapping[columnIndex] = field;
  }
  return mapping;
}
