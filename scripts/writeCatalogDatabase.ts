import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeSqliteDriver } from '../dev/node/createNodeSqliteDriver';
import type { CatalogManifest } from '../src/api/types';
import { installCatalogBundle } from '../src/services/catalog/installCatalogBundle';
import { runServerCommand } from './runServerCommand';

/** `inputDirectory` holds the files of `catalog export`. Without it, the server exports its current bundle. */
export async function writeCatalogDatabase(outputPath: string, inputDirectory?: string): Promise<void> {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'studshelf-catalog-'));
  try {
    if (!inputDirectory)
      runServerCommand(['catalog', 'export', temporaryDirectory], {}, ['ignore', 'ignore', 'inherit']);
    const readInput = (name: string) =>
      fs.readFileSync(path.join(inputDirectory ?? temporaryDirectory, name));
    const manifest = JSON.parse(readInput('manifest.json').toString()) as CatalogManifest;

    // The rename keeps a running bundler from reading a partial file.
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    const sqlite = createNodeSqliteDriver(path.dirname(outputPath));
    const partialFileName = `${path.basename(outputPath)}.partial`;
    await installCatalogBundle(sqlite, partialFileName, readInput('catalog.json.gz'), manifest);
    fs.renameSync(sqlite.getDatabasePath(partialFileName), outputPath);
    console.log(`Wrote catalog ${manifest.version} to ${outputPath}`);
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}
