import Papa from 'papaparse';
import { buildSheet, findHeaderIndex, MAX_HEADER_SEARCH_ROW_COUNT } from './buildSheet';
import type { ReadResult } from './importFile';

/** Title rows and decimal commas mislead Papa Parse's choice of delimiter, so it is given the header line. */
function findHeaderDelimiter(text: string): string | undefined {
  const lines = text.split(/\n+/, MAX_HEADER_SEARCH_ROW_COUNT).map((line) => Papa.parse<string[]>(line));
  return lines[findHeaderIndex(lines.map(({ data }) => data[0] ?? []))]?.meta.delimiter;
}

export function readCsv(fileName: string, input: string): ReadResult {
  const text = input.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: findHeaderDelimiter(text) });
  // After a stray quotation mark, the parser joins the following rows into one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) return { status: 'refused', reason: 'invalidQuotes', rowNumber: (quoteError.row ?? 0) + 1 };
  return { status: 'read', file: { format: 'csv', sheets: [buildSheet(fileName, data)] } };
}
