import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import prepareSampleCatalog from '../../test/setup/prepareSampleCatalog';
import { SAMPLE_CATALOG_PATH } from '../../test/setup/sampleCatalogPath';
import { BUNDLED_CATALOG_PATH } from '../bundledCatalogPath';
import { runScript } from '../runScript';

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['ios', 'android'] as const;
/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*__tests__/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { ext: string }[] }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

/** The bundle imports the catalog. In a clone without one, the sample is copied there for the export. */
function exportBundles(): void {
  const hasCatalog = fs.existsSync(BUNDLED_CATALOG_PATH);
  if (!hasCatalog) {
    prepareSampleCatalog();
    fs.cpSync(SAMPLE_CATALOG_PATH, BUNDLED_CATALOG_PATH);
  }
  try {
    const options = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    if (!CAN_COMPILE_BYTECODE) options.push('--no-bytecode');
    execFileSync('npx', ['expo', 'export', ...options, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
      stdio: 'pipe',
    });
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
    assert(bundle.endsWith('.hbc') === CAN_COMPILE_BYTECODE, `${bundle} is not Hermes bytecode.`);
    assert(
      assets.some(({ ext }) => ext === 'db'),
      `The ${platform} export lacks the catalog.`,
    );
    assert(sources.includes('/App.tsx'), `The sources of ${bundle} are not relative to the repository.`);
    assert(developmentSources.length === 0, `${bundle} contains ${developmentSources.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none of them development code.`);
  }
});
