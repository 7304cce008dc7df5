import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { createNodeSqliteDriver } from '../../dev/node/createNodeSqliteDriver';
import { SAMPLE_SOURCE_DIRECTORY } from '../../dev/serverEnvironment';
import { attachCatalogFile, inspectCatalogFile } from '../../src/database/catalog/catalogFiles';
import { findMinifigsByBarcode } from '../../src/database/catalog/catalogMinifigRepository';
import { findSetsByBarcode } from '../../src/database/catalog/catalogSetRepository';
import type { SqlExecutor } from '../../src/platform/sqlite';

export type CatalogKind = 'missing' | 'unreadable' | 'sample' | 'sampleOperatorFiles' | 'complete';

/** The complete sources have tens of thousands of sets, and the sample has a few hundred. */
const MIN_COMPLETE_SET_COUNT = 1000;
/** GS1 reserves this prefix for internal use, so no retail box has such an EAN. */
const INTERNAL_EAN_PREFIX = '200';

function readSampleColumn(fileName: string, columnName: string): string[] {
  const text = fs.readFileSync(path.join(SAMPLE_SOURCE_DIRECTORY, fileName), 'utf8');
  const { data } = Papa.parse<Record<string, string>>(text, { header: true });
  return data.flatMap((row) => row[columnName] || []);
}

async function hasSampleCodes(executor: SqlExecutor): Promise<boolean> {
  const sampleCodes = [
    ...readSampleColumn('set_details.csv', 'EAN').filter((code) => code.startsWith(INTERNAL_EAN_PREFIX)),
    ...readSampleColumn('minifig_codes.csv', 'code'),
  ];
  for (const code of sampleCodes) {
    const matches = [await findSetsByBarcode(executor, code), await findMinifigsByBarcode(executor, code)];
    if (matches.flat().length > 0) return true;
  }
  return false;
}

export async function classifyCatalog(catalogPath: string): Promise<CatalogKind> {
  if (!fs.existsSync(catalogPath)) return 'missing';
  const sqlite = createNodeSqliteDriver(path.dirname(catalogPath));
  const info = await inspectCatalogFile(sqlite, path.basename(catalogPath));
  if (!info) return 'unreadable';
  if (info.setCount < MIN_COMPLETE_SET_COUNT) return 'sample';

  const connection = await sqlite.openConnection(path.basename(catalogPath));
  try {
    await attachCatalogFile(connection, catalogPath);
    return (await hasSampleCodes(connection)) ? 'sampleOperatorFiles' : 'complete';
  } finally {
    await connection.close();
  }
}
