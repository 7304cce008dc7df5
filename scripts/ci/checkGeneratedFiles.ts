import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { withTemporaryServer } from '../buildIsolatedCatalog';
import { runScript } from '../runScript';
import { runServerCommand } from '../runServerCommand';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/schema.ts'];

runScript(() => {
  const previousTexts = GENERATED_PATHS.map((filePath) => fs.readFileSync(filePath, 'utf8'));
  execFileSync('npm', ['run', 'api:generate'], { stdio: 'inherit' });
  GENERATED_PATHS.forEach((filePath, index) => {
    const isCurrent = fs.readFileSync(filePath, 'utf8') === previousTexts[index];
    assert(isCurrent, `${filePath} is outdated. Commit the result of "npm run api:generate".`);
  });
  withTemporaryServer((settings) => runServerCommand(['db', 'check'], settings));
});
