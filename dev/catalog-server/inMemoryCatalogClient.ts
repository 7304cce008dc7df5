import type { CatalogClient } from '../../src/platform/server';
import { buildManifest } from './bundleFactory';

/** Serves one bundle without HTTP, which React Native's jest presets lack. */
export function createInMemoryCatalogClient(bundleBytes: Uint8Array, updatedAt: Date): CatalogClient {
  return {
    fetchManifest: async () => buildManifest(bundleBytes, updatedAt),
    downloadBundle: async () => bundleBytes,
  };
}
