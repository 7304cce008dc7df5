import type { BuildState } from '../item';
import {
  COLOR_KEYS,
  findHeaderMatches,
  GENERIC_NUMBER_KEYS,
  getHeaderKey,
  PART_NUMBER_KEYS,
} from './headerAliases';
import type { ColumnMapping } from './importFields';
import { getCellText, type Cell, type ImportSheet, type SourceRow } from './importFile';
import { resemblesItemNumber } from './itemNumber';
import { isMajority, sampleColumn, suggestMapping } from './suggestMapping';
import { findStatusMeaning, isWishlistName } from './valueAliases';

/** Titles and summaries can precede the header by this many non-blank rows. */
export const MAX_HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 80;
const MAX_COLUMN_COUNT = 256;

/** True for a set number that is not a year, which a title or a header can hold. */
function isDataNumber(text: string): boolean {
  return /^\d{3,7}(-\d+)?$/.test(text) && !/^20\d\d$/.test(text);
}

/** Scores how much a row resembles a header. The header of a number column outweighs any other. */
function scoreHeaderRow(cells: readonly Cell[]): number {
  const texts = cells.slice(0, MAX_COLUMN_COUNT).map(getCellText);
  const headers = new Set(texts.filter((text) => text !== '' && text.length <= MAX_HEADER_LENGTH));
  let score = 0;
  for (const header of headers) {
    const fields = findHeaderMatches(header).map(({ field }) => field);
    const isNumberHeader =
      fields.includes('setNum') || fields.includes('figNum') || PART_NUMBER_KEYS.has(getHeaderKey(header));
    if (isNumberHeader) score += GENERIC_NUMBER_KEYS.has(getHeaderKey(header)) ? 2 : 3;
    else if (fields.length > 0) score += 1;
  }
  // A data row can hold words that are also headers: "Set", "Sealed", "No".
  return texts.some(isDataNumber) ? 0 : score;
}

/** Returns the index of the row that most resembles a header, or -1 when none does. */
export function findHeaderIndex(rows: readonly (readonly Cell[])[]): number {
  const firstDataIndex = rows.findIndex(([firstCell]) => isDataNumber(getCellText(firstCell)));
  const scores = rows.slice(0, firstDataIndex < 0 ? undefined : firstDataIndex).map(scoreHeaderRow);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : -1;
}

function isPartsList(headers: readonly string[], mapping: ColumnMapping): boolean {
  // With a type column, the parts are skipped row by row.
  if (mapping.includes('kind') && mapping.includes('setNum')) return false;
  const keys = headers.map(getHeaderKey);
  const hasPartColumn = keys.some((key) => PART_NUMBER_KEYS.has(key));
  const hasColorColumn = keys.some((key) => COLOR_KEYS.has(key));
  const numberKey = keys[mapping.indexOf('setNum')];
  const hasSetColumn = numberKey !== undefined && !GENERIC_NUMBER_KEYS.has(numberKey);
  if (hasSetColumn || mapping.includes('figNum')) return hasPartColumn && hasColorColumn;
  return hasPartColumn || (hasColorColumn && mapping.includes('quantity'));
}

/** True when the first row has the width of the second and no digit, as a header in another language has. */
function hasUnknownHeader([firstRow, secondRow]: readonly SourceRow[]): boolean {
  return (
    secondRow !== undefined &&
    firstRow?.cells.length === secondRow.cells.length &&
    !/\d/.test(firstRow.cells.join())
  );
}

/** Without a known header only a leading column of numbers is certain. The user assigns the others. */
function suggestHeaderlessMapping(columnCount: number, rows: readonly SourceRow[]): ColumnMapping {
  const samples = sampleColumn(rows, 0);
  const isNumberColumn = samples.length > 0 && isMajority(samples, resemblesItemNumber);
  return Array.from({ length: columnCount }, (_, index) => (index === 0 && isNumberColumn ? 'setNum' : null));
}

function suggestBuildState(name: string, mapping: ColumnMapping): BuildState {
  const hasStatusColumn = mapping.includes('wanted') || mapping.includes('buildState');
  if (isWishlistName(name)) return hasStatusColumn ? 'built' : 'wanted';
  return findStatusMeaning(name)?.buildState ?? 'built';
}

/** Separates the header from the data. `allRows` holds no blank row. */
export function buildSheet(name: string, allRows: readonly SourceRow[]): ImportSheet {
  const knownHeaderIndex = findHeaderIndex(
    allRows.slice(0, MAX_HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells),
  );
  const headerIndex = knownHeaderIndex < 0 && hasUnknownHeader(allRows) ? 0 : knownHeaderIndex;
  const headerCells = allRows[headerIndex]?.cells.map(getCellText);
  const isRepeatedHeader = ({ cells }: SourceRow) =>
    headerCells?.every((header, index) => header === getCellText(cells[index])) ?? false;
  const rows = allRows.slice(headerIndex + 1).filter((row) => !isRepeatedHeader(row));

  const columnCount = rows.reduce((maximum, { cells }) => Math.max(maximum, cells.length), 0);
  const headers = (headerCells ?? Array<string>(columnCount).fill(''))
    .slice(0, MAX_COLUMN_COUNT)
    .map((header) => header.slice(0, MAX_HEADER_LENGTH));
  const suggestedMapping =
    knownHeaderIndex >= 0 ? suggestMapping(headers, rows) : suggestHeaderlessMapping(headers.length, rows);
  return {
    name,
    headers,
    rows,
    suggestedMapping,
    suggestedBuildState: suggestBuildState(name, suggestedMapping),
    isPartsList: isPartsList(headers, suggestedMapping),
  };
}
