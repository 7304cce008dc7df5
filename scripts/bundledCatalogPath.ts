import path from 'node:path';

/** The catalog that the app's bundle contains, and that the preview serves. */
export const BUNDLED_CATALOG_PATH = path.join(__dirname, '../assets/catalog/catalog.db');
