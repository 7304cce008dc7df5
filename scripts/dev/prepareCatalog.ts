import path from 'node:path';
import { SAMPLE_SOURCE_DIRECTORY } from '../../dev/serverEnvironment';
import { BUNDLED_CATALOG_PATH } from '../bundledCatalogPath';
import { classifyCatalog } from '../release/classifyCatalog';
import { runServerCommand, type ServerSettings } from '../runServerCommand';
import { writeCatalogDatabase } from '../writeCatalogDatabase';
import { isSuccessful } from './isSuccessful';

// The development database alternates between the sample and the complete sources.
const BUILD_ARGUMENTS = ['catalog', 'build', '--allow-set-count-drop'];

function buildFromDownloads(): void {
  const operatorFileArguments = [
    ...['--set-details', path.join(SAMPLE_SOURCE_DIRECTORY, 'set_details.csv')],
    ...['--minifig-codes', path.join(SAMPLE_SOURCE_DIRECTORY, 'minifig_codes.csv')],
  ];
  runServerCommand([...BUILD_ARGUMENTS, ...operatorFileArguments], {
    DOWNLOAD_TIMEOUT_SECONDS: '3',
    DOWNLOAD_ATTEMPTS: '1',
  });
}

/** Returns the settings with which later builds read the same sources. */
async function buildCatalog(): Promise<ServerSettings> {
  console.log('Building the catalog…');
  if (process.env.CATALOG_SOURCE_DIRECTORY) {
    const settings = { CATALOG_SOURCE_DIRECTORY: path.resolve(process.env.CATALOG_SOURCE_DIRECTORY) };
    runServerCommand(BUILD_ARGUMENTS, settings);
    return settings;
  }
  if (await isSuccessful(buildFromDownloads)) return {};
  console.log('The download failed, so the catalog is built from the sample in dev/catalog-sample.');
  const settings = { CATALOG_SOURCE_DIRECTORY: SAMPLE_SOURCE_DIRECTORY };
  runServerCommand(BUILD_ARGUMENTS, settings);
  return settings;
}

/** Keeps a catalog from the complete sources. Otherwise builds one, so that a download replaces the sample. */
export async function prepareCatalog(): Promise<ServerSettings> {
  const catalogKind = await classifyCatalog(BUNDLED_CATALOG_PATH);
  const isReusable = !process.env.CATALOG_SOURCE_DIRECTORY && !['missing', 'sample'].includes(catalogKind);
  // Bundling again applies a new schema or a later build. It fails when the server has no bundle.
  if (isReusable && (await isSuccessful(() => writeCatalogDatabase(BUNDLED_CATALOG_PATH)))) return {};
  const settings = await buildCatalog();
  await writeCatalogDatabase(BUNDLED_CATALOG_PATH);
  return settings;
}
