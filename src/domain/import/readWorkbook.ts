import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { buildSheet } from './buildSheet';
import { isBlankRow, type Cell, type ReadResult } from './importFile';
import { BYTES_PER_MEGABYTE, MAX_WORKBOOK_MEGABYTES } from './importLimits';
import { formatUtcDate } from './parseDate';
import { isWishlistName } from './valueAliases';

/** The reader fills the rectangle up to a sheet's last cell, however few cells hold a value. */
const MAX_CELL_COUNT = 20_000_000;
const DIMENSION_SEARCH_BYTES = 4_096;

/** Returns null when the uncompressed size is past the limit. fflate stops at each entry's declared size. */
function extractXmlEntries(bytes: Uint8Array): Unzipped | null {
  let remainingBytes = MAX_WORKBOOK_MEGABYTES * BYTES_PER_MEGABYTE;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      remainingBytes -= originalSize;
      return false;
    },
  });
  return remainingBytes < 0 ? null : unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
}

function countDeclaredCells(entry: Uint8Array): number {
  const xml = strFromU8(entry.subarray(0, DIMENSION_SEARCH_BYTES), true);
  const [, columnLetters = '', rowCount = 0] = /<dimension ref="\w+:([A-Z]+)(\d+)"/.exec(xml) ?? [];
  const columnCount = [...columnLetters].reduce((count, letter) => count * 26 + parseInt(letter, 36) - 9, 0);
  return columnCount * Number(rowCount);
}

function toCell(value: unknown): Cell {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return String(value);
  return value instanceof Date ? formatUtcDate(value) : '';
}

export async function readWorkbook(fileName: string, bytes: Uint8Array): Promise<ReadResult> {
  try {
    const entries = extractXmlEntries(bytes);
    if (!entries || Object.values(entries).some((entry) => countDeclaredCells(entry) > MAX_CELL_COUNT)) {
      return { status: 'refused', reason: 'workbookTooLarge' };
    }
    // The reader inflates a large entry in a Worker, which Hermes lacks, so it receives stored entries.
    const worksheets = await readXlsxFile(zipSync(entries, { level: 0 }).buffer);
    const sheets = worksheets.map(({ sheet, data }) =>
      buildSheet(
        worksheets.length === 1 && isWishlistName(fileName) ? fileName : sheet,
        data
          .map((values, index) => ({ rowNumber: index + 1, cells: values.map(toCell) }))
          .filter((row) => !isBlankRow(row)),
      ),
    );
    return { status: 'read', file: { format: 'xlsx', sheets } };
  } catch {
    return { status: 'refused', reason: 'invalidWorkbook' };
  }
}
