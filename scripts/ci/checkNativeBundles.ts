import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import prepareSampleCatalog from '../../test/setup/prepareSampleCatalog';
import { SAMPLE_CATALOG_PATH } from '../../test/setup/sampleCatalogPath';
import { BUNDLED_CATALOG_PATH } from '../buildIsolatedCatalog';
import { runScript } from '../runScript';

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*__tests__/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { ext: string }[] }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

/** The bundle imports the catalog. In a clone without one, the sample stands in for the duration of the export. */
function exportBundles(): void {
  const hasCatalog = fs.existsSync(BUNDLED_CATALOG_PATH);
  if (!hasCatalog) {
    prepareSampleCatalog();
    fs.cpSync(SAMPLE_CATALOG_PATH, BUNDLED_CATALOG_PATH);
  }
  try {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    execFileSync(
      'npx',
      ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
      {
        stdio: 'pipe',
      },
    );
  } finally {
    if (!hasCatalog) fs.rmSync(BUNDLED_CATALOG_PATH);
  }
}

runScript(() => {
  exportBundles();
  for (const platform of PLATFORMS) {
    const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
    const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert(bundle.endsWith('.hbc'), `${bundle} is not Hermes bytecode.`);
    assert(
      assets.some(({ ext }) => ext === 'db'),
      `The ${platform} export lacks the catalog.`,
    );
    assert(sources.includes('/App.tsx'), `The sources of ${bundle} are not relative to the repository.`);
    assert(developmentSources.length === 0, `${bundle} contains ${developmentSources.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none of them development code.`);
  }
});
