import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { ImportFile, ReadResult } from './importFile';
import { MAX_IMPORT_ROW_COUNT } from './importLimits';
import { readCsv } from './readCsv';
import { readWantList } from './readWantList';
import { readWorkbook } from './readWorkbook';

function readText(fileName: string, bytes: Uint8Array): ReadResult {
  const text = legacyHookDecode(bytes);
  // The decoder writes U+FFFD for bytes that are not Unicode text, and NUL occurs only in binary files.
  if (text.includes('\uFFFD') || text.includes('\0'))
    return { status: 'refused', reason: 'unsupportedEncoding' };
  return text.trimStart().startsWith('<') ? readWantList(text) : readCsv(fileName, text);
}

function selectImportableSheets(file: ImportFile): ReadResult {
  const sheets = file.sheets.filter(
    ({ rows, isPartsList }) => !isPartsList && (rows.length > 0 || file.format === 'wantList'),
  );
  if (sheets.length === 0) {
    const hasPartsList = file.sheets.some(({ isPartsList }) => isPartsList);
    return { status: 'refused', reason: hasPartsList ? 'partsList' : 'noRows' };
  }
  if (sheets.some(({ rows }) => rows.length > MAX_IMPORT_ROW_COUNT)) {
    return { status: 'refused', reason: 'tooManyRows' };
  }
  return { status: 'read', file: { ...file, sheets } };
}

/** Reads a CSV, TSV, xlsx or BrickLink XML file. A file that is read has at least one sheet. */
export async function readImportFile(fileName: string, bytes: Uint8Array): Promise<ReadResult> {
  const result = /\.xls[xm]$/i.test(fileName)
    ? await readWorkbook(fileName, bytes)
    : readText(fileName, bytes);
  return result.status === 'read' ? selectImportableSheets(result.file) : result;
}
