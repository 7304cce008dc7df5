import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { buildIsolatedCatalog } from '../buildIsolatedCatalog';
import { runScript } from '../runScript';

const OUTPUT_PATH = path.resolve('build/real-catalog/catalog.db');

runScript(() => {
  const [, , sourceDirectory = ''] = process.argv;
  if (!fs.existsSync(sourceDirectory)) return console.log(`Skipped: ${sourceDirectory} does not exist.`);
  buildIsolatedCatalog(path.resolve(sourceDirectory), OUTPUT_PATH);
  execFileSync('npx', ['tsx', 'scripts/checkCatalog.ts', OUTPUT_PATH], { stdio: 'inherit' });
});
