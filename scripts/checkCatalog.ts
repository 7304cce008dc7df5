import fs from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { createNodeSqliteDriver } from '../dev/node/createNodeSqliteDriver';
import { attachCatalogFile } from '../src/database/catalog/catalogFiles';
import { findMinifigsByBarcode, listSetMinifigs } from '../src/database/catalog/catalogMinifigRepository';
import { findSetsByBarcode, findSetsByNumber } from '../src/database/catalog/catalogSetRepository';
import type { SqlExecutor } from '../src/platform/sqlite';
import { runScript } from './runScript';

interface ReferenceValue {
  lookup: string;
  getActual: (executor: SqlExecutor) => Promise<unknown>;
  expected: unknown;
}

async function countMinifigs(executor: SqlExecutor, setNum: string) {
  const minifigs = await listSetMinifigs(executor, setNum);
  return {
    distinctCount: minifigs.length,
    totalCount: minifigs.reduce((sum, { quantity }) => sum + quantity, 0),
  };
}

/** Facts that hold in a catalog built from the complete sources and both operator files. */
const REFERENCE_VALUES: ReferenceValue[] = [
  {
    lookup: '10281',
    async getActual(executor) {
      const catalogSets = await findSetsByNumber(executor, '10281');
      return catalogSets.map(({ name, year, numParts, themeId, retailPriceCents: { USD, EUR, GBP } }) => [
        name,
        year,
        numParts,
        themeId,
        { USD, EUR, GBP },
      ]);
    },
    expected: [['Bonsai Tree', 2021, 878, 769, { USD: 4999, EUR: 4999, GBP: 4499 }]],
  },
  ...['5702016914177', '673419340533', '0673419340533'].map<ReferenceValue>((barcode) => ({
    lookup: barcode,
    getActual: async (executor) => (await findSetsByBarcode(executor, barcode)).map(({ setNum }) => setNum),
    expected: ['10281-1'],
  })),
  {
    lookup: '21325-1',
    getActual: (executor) => countMinifigs(executor, '21325-1'),
    expected: { distinctCount: 4, totalCount: 4 },
  },
  {
    lookup: '75192-1',
    getActual: (executor) => countMinifigs(executor, '75192-1'),
    expected: { distinctCount: 9, totalCount: 10 },
  },
  {
    lookup: '5702017595573',
    getActual: async (executor) => (await findMinifigsByBarcode(executor, '5702017595573')).length,
    expected: 12,
  },
  {
    lookup: '6472866',
    getActual: async (executor) =>
      (await findMinifigsByBarcode(executor, '6472866')).map(({ figNum }) => figNum),
    expected: ['fig-014655'],
  },
];

async function checkCatalog(filePath: string | undefined): Promise<void> {
  if (!filePath || !fs.existsSync(filePath))
    throw new Error('Usage: checkCatalog.ts <catalog database file>');
  const connection = await createNodeSqliteDriver(path.dirname(filePath)).openConnection(
    path.basename(filePath),
  );
  await attachCatalogFile(connection, filePath);
  for (const { lookup, getActual, expected } of REFERENCE_VALUES) {
    const actual = await getActual(connection);
    if (isDeepStrictEqual(actual, expected)) {
      console.log(`ok      ${lookup}`);
    } else {
      console.log(`FAILED  ${lookup}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`);
      process.exitCode = 1;
    }
  }
  await connection.close();
}

runScript(() => checkCatalog(process.argv[2]));
