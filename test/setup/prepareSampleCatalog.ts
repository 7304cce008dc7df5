import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { SAMPLE_SOURCE_DIRECTORY } from '../../dev/serverEnvironment';
import { buildIsolatedCatalog } from '../../scripts/buildIsolatedCatalog';
import { REPOSITORY_DIRECTORY } from '../../scripts/runServerCommand';
import { SAMPLE_CATALOG_PATH } from './sampleCatalogPath';

const INPUT_DIRECTORIES = [
  'dev/catalog-sample',
  'server/migrations',
  'server/studshelf_server',
  'src/database/catalog',
  'src/domain',
  'src/services/catalog',
];

function calculateInputHash(): string {
  const filePaths = INPUT_DIRECTORIES.flatMap((directory) =>
    fs.readdirSync(path.join(REPOSITORY_DIRECTORY, directory), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile() && !/__(pycache|tests)__/.test(entry.parentPath))
    .map((entry) => path.join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) hash.update(fs.readFileSync(filePath));
  return hash.digest('hex');
}

/** The global setup of jest and Playwright, which both require a default export. */
export default function prepareSampleCatalog(): void {
  if (process.env.TEST_CATALOG_PATH) return;
  const stampPath = `${SAMPLE_CATALOG_PATH}.inputs`;
  const inputHash = calculateInputHash();
  const isCurrent =
    [SAMPLE_CATALOG_PATH, stampPath].every(fs.existsSync) && fs.readFileSync(stampPath, 'utf8') === inputHash;
  if (isCurrent) return;
  buildIsolatedCatalog(SAMPLE_SOURCE_DIRECTORY, SAMPLE_CATALOG_PATH);
  fs.writeFileSync(stampPath, inputHash);
}
