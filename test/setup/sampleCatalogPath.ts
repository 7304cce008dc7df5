import path from 'node:path';

/** The catalog database of the tests: `TEST_CATALOG_PATH`, or else the one that the global setup generates. */
export const SAMPLE_CATALOG_PATH = path.resolve(
  process.env.TEST_CATALOG_PATH ?? path.join(__dirname, '../../build/test/catalog.db'),
);
