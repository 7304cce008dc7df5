import Papa from 'papaparse';
import { buildSheet, findHeaderIndex, MAX_HEADER_SEARCH_ROW_COUNT } from './buildSheet';
import { isBlankRow, type ReadResult, type SourceRow } from './importFile';
import { MAX_IMPORT_ROW_COUNT } from './importLimits';

/** Title rows and decimal commas mislead Papa Parse's choice of delimiter, so it is given the header line. */
function findHeaderDelimiter(text: string): string | undefined {
  const lines = text.split(/\n+/, MAX_HEADER_SEARCH_ROW_COUNT).map((line) => Papa.parse<string[]>(line));
  return lines[findHeaderIndex(lines.map(({ data }) => data[0] ?? []))]?.meta.delimiter;
}

export function readCsv(fileName: string, input: string): ReadResult {
  const text = input.replace(/\r\n?/g, '\n');
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  let refusal: ReadResult | undefined;
  Papa.parse<string[]>(text, {
    delimiter: findHeaderDelimiter(text),
    // Fast mode splits the whole text first, which delays the refusal of millions of rows.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      const row = { rowNumber, cells };
      if (!isBlankRow(row)) rows.push(row);
      // After a stray quotation mark, the parser joins the following rows into one cell.
      if (errors.some(({ type }) => type === 'Quotes'))
        refusal = { status: 'refused', reason: 'invalidQuotes', rowNumber };
      if (rows.length > MAX_IMPORT_ROW_COUNT + MAX_HEADER_SEARCH_ROW_COUNT)
        refusal = { status: 'refused', reason: 'tooManyRows' };
      if (refusal) parser.abort();
    },
  });
  return refusal ?? { status: 'read', file: { format: 'csv', sheets: [buildSheet(fileName, rows)] } };
}
