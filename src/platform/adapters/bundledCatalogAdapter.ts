import { Asset } from 'expo-asset';
import { importDatabaseFromAssetAsync } from 'expo-sqlite';
import type { BundledCatalog } from '../sqlite';

export function createBundledCatalogAdapter(assetId: number): BundledCatalog {
  return {
    // Metro records the MD5 of every bundled asset. Only a remote asset has none.
    contentHash: Asset.fromModule(assetId).hash ?? '',
    copyToDatabase: (fileName) => importDatabaseFromAssetAsync(fileName, { assetId, forceOverwrite: true }),
  };
}
