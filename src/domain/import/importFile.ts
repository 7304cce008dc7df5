import type { BuildState } from '../item';
import type { ColumnMapping } from './importFields';

/** A workbook's numeric cells stay numbers, so that their decimal separator is never in question. */
export type Cell = string | number;

export interface SourceRow {
  /** One-based, as a spreadsheet shows it. In a want list, the index of the item. */
  rowNumber: number;
  cells: readonly Cell[];
}

export interface ImportSheet {
  name: string;
  /** One entry for each column; empty for a column without a header. */
  headers: string[];
  /** The non-blank rows below the header. */
  rows: SourceRow[];
  suggestedMapping: ColumnMapping;
  suggestedBuildState: BuildState;
  isPartsList: boolean;
}

/** The items of a want list that are not sets. */
export interface IgnoredItemCounts {
  minifigCount: number;
  partCount: number;
  otherCount: number;
}

export type ImportFile =
  | { format: 'csv' | 'xlsx'; sheets: ImportSheet[] }
  | { format: 'wantList'; sheets: ImportSheet[]; ignoredItemCounts: IgnoredItemCounts };

export type ImportRefusal =
  | {
      reason:
        | 'fileTooLarge'
        | 'workbookTooLarge'
        | 'tooManyRows'
        | 'unsupportedEncoding'
        | 'invalidWorkbook'
        | 'invalidXml'
        | 'partsList'
        | 'noRows';
    }
  | { reason: 'invalidQuotes'; rowNumber: number };

export type ReadResult = { status: 'read'; file: ImportFile } | ({ status: 'refused' } & ImportRefusal);

export function getCellText(cell: Cell | undefined): string {
  return cell === undefined ? '' : String(cell).trim();
}

export function isBlankRow({ cells }: SourceRow): boolean {
  return cells.every(isBlankCell);
}

export function isBlankCell(cell: Cell | undefined): boolean {
  return getCellText(cell) === '';
}
