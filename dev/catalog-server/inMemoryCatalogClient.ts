import { buildManifest } from './bundleFactory';
import type { CatalogClient } from '../../src/platform/server';

/** Serves one bundle without HTTP, which React Native's jest presets lack. */
export function createInMemoryCatalogClient(bundleBytes: Uint8Array, updatedAt: Date): CatalogClient {
  return {
    fetchManifest: async () => buildManifest(bundleBytes, updatedAt),
    downloadBundle: async () => bundleBytes,
  };
}
