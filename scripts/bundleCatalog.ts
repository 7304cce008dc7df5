import path from 'node:path';
import { parseArgs } from 'node:util';
import { BUNDLED_CATALOG_PATH } from './bundledCatalogPath';
import { runScript } from './runScript';
import { writeCatalogDatabase } from './writeCatalogDatabase';

runScript(() => {
  const { values } = parseArgs({
    options: { input: { type: 'string' }, output: { type: 'string', default: BUNDLED_CATALOG_PATH } },
  });
  return writeCatalogDatabase(path.resolve(values.output), values.input);
});
