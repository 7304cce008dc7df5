import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { getServerEnvironment } from '../dev/serverEnvironment';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './postgres';
import { REPOSITORY_DIRECTORY, runServerCommand, type ServerSettings } from './runServerCommand';

/** Converts the server's current bundle to a catalog database. */
function runBundleScript(outputPath: string, settings: ServerSettings): void {
  execFileSync('npx', ['tsx', 'scripts/bundleCatalog.ts', '--output', outputPath], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...settings },
    stdio: 'pipe',
  });
}

/** Calls `operation` with the settings of a migrated database and a data directory that exist only meanwhile. */
export function withTemporaryServer(operation: (settings: ServerSettings) => void): void {
  const databaseUrl = replaceDatabaseName(
    getServerEnvironment().DATABASE_URL,
    `studshelf_tmp_${process.pid}`,
  );
  createDatabaseIfMissing(databaseUrl);
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'studshelf-server-'));
  try {
    const settings = { DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory };
    runServerCommand(['db', 'upgrade'], settings, 'pipe');
    operation(settings);
  } finally {
    dropDatabase(databaseUrl);
    fs.rmSync(dataDirectory, { recursive: true });
  }
}

/** Runs the whole catalog pipeline without touching the development database or the development catalog. */
export function buildIsolatedCatalog(sourceDirectory: string, outputPath: string): void {
  withTemporaryServer((settings) => {
    runServerCommand(
      ['catalog', 'build'],
      { ...settings, CATALOG_SOURCE_DIRECTORY: sourceDirectory },
      'pipe',
    );
    runBundleScript(outputPath, settings);
  });
}
