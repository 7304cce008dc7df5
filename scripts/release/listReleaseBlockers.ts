import { classifyCatalog, type CatalogKind } from './classifyCatalog';

const CATALOG_BLOCKERS: Record<CatalogKind, string[]> = {
  missing: ['The catalog database is missing. Run "npm run catalog:bundle".'],
  unreadable: ['The catalog database is damaged or has an older schema. Run "npm run catalog:bundle".'],
  sample: ['The catalog is the development sample. Bundle one that is built from the complete sources.'],
  sampleOperatorFiles: [
    "The catalog has the sample's invented barcodes and prices. Bundle one from a database that never imported them.",
  ],
  complete: [],
};

export async function listReleaseBlockers(catalogPath: string, apiUrl = ''): Promise<string[]> {
  const isHttps = URL.canParse(apiUrl) && apiUrl.startsWith('https://');
  return [
    ...CATALOG_BLOCKERS[await classifyCatalog(catalogPath)],
    ...(isHttps ? [] : [`EXPO_PUBLIC_API_URL must be an HTTPS URL, but is "${apiUrl}".`]),
  ];
}
