import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { CatalogBundle, CatalogManifest } from '../../src/api/types';

export const BUNDLE_PATH = '/catalog/bundle.json.gz';

export type SetRecord = CatalogBundle['sets'][number];

/** The defaults are the specification's example record. */
export function buildSetRecord(fields: Partial<SetRecord> = {}): SetRecord {
  return {
    setNum: '10281-1',
    name: 'Bonsai Tree',
    year: 2021,
    themeId: 721,
    numParts: 878,
    imageUrl: null,
    barcodes: ['5702016914719'],
    retailPrices: { USD: 49.99 },
    retireDate: null,
    minifigs: [],
    resaleEstimateUsd: 70,
    updatedAt: '2024-05-01T00:00:00Z',
    ...fields,
  };
}

export function buildCatalogBundle(fields: Partial<CatalogBundle> = {}): CatalogBundle {
  return {
    sets: [buildSetRecord()],
    themes: [{ id: 721, name: 'Icons', parentId: null }],
    minifigs: [],
    rateTable: { date: '2027-01-04', unitsPerEur: { EUR: 1, GBP: 0.8, USD: 1.25 } },
    ...fields,
  };
}

export function compressBundle(bundle: unknown): Uint8Array {
  return gzipSync(JSON.stringify(bundle));
}

export function buildManifest(bundleBytes: Uint8Array, updatedAt: Date): CatalogManifest {
  const sha256 = createHash('sha256').update(bundleBytes).digest('hex');
  return { version: sha256.slice(0, 12), updatedAt: updatedAt.toISOString(), url: BUNDLE_PATH, sha256 };
}
