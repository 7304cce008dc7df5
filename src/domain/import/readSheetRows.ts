import { IMPORT_FIELDS } from './importFields';
import { getCellText, isBlankCell, type ImportSheet, type SourceRow } from './importFile';
import type { ImportOptions, ImportQuestion, Issue, SkipReason } from './importPlan';
import { inferFormats } from './inferFormats';
import { readItemReference, readRowContent, type ItemReference, type RowContent } from './readRow';
import { createSheetReader, type SheetReader } from './sheetReader';
import { isTotalLabel, parseFlag } from './valueAliases';

export interface ParsedRow {
  rowNumber: number;
  reference: ItemReference;
  content: RowContent | Issue<SkipReason>;
}

export interface ParsedSheet {
  rows: ParsedRow[];
  questions: ImportQuestion[];
  isPriceExplicit: boolean;
}

/** Formulas and check boxes that were filled down past the data leave rows of zeros and "FALSE". */
function hasContent(reader: SheetReader, row: SourceRow): boolean {
  return IMPORT_FIELDS.some((field) => {
    const value = reader.getValue(row, field);
    return /[^0\s.,$€£]/.test(value) && (field === 'setNum' || parseFlag(value) !== false);
  });
}

/** A row of sums can hold a sum in the number column. A row that states its kind is always an item. */
function isTotalRow(reader: SheetReader, row: SourceRow): boolean {
  const labels = [getCellText(row.cells[0]), reader.getValue(row, 'setNum'), reader.getValue(row, 'name')];
  return labels.some(isTotalLabel) && reader.getValue(row, 'kind') === '';
}

/** Reads every row without the catalog. */
export function readSheetRows(sheet: ImportSheet, options: ImportOptions): ParsedSheet {
  const reader = createSheetReader(sheet, options.mapping);
  const rows = sheet.rows.filter((row) => hasContent(reader, row) && !isTotalRow(reader, row));
  const { questions, ...formats } = inferFormats(reader, rows, options);
  const sheetOptions = { ...options, ...formats };
  const isMinifigSheet =
    reader.hasField('figNum') &&
    (!reader.hasField('setNum') ||
      rows.some((row) => reader.getValue(row, 'figNum') !== '' && reader.getValue(row, 'setNum') !== ''));

  return {
    questions,
    isPriceExplicit: reader.isPriceExplicit,
    rows: rows.map((row) => ({
      rowNumber: row.rowNumber,
      reference: readItemReference(reader, row, isMinifigSheet),
      // An unquoted delimiter, as in 49,99, moves the row's later values into other columns.
      content: row.cells.slice(sheet.headers.length).every(isBlankCell)
        ? readRowContent(reader, row, sheetOptions)
        : { reason: 'tooManyCells', value: '' },
    })),
  };
}
