import { getRetailPrice, type CatalogSet } from '../domain/catalog';
import type { Collection } from '../domain/collection';
import type { WishlistEntry } from '../domain/wishlist';
import type { SqlExecutor } from '../platform/sqlite';
import { getExchangeRates } from './catalog/catalogReferenceRepository';
import { listCollections } from './collectionRepository';
import { selectFirstPhotoPath } from './photoRepository';
import type { SqlRow } from './sql';

interface WishlistRow extends SqlRow<
  Omit<WishlistEntry, 'collectionName' | 'retailPrice' | 'owningCollection'>
> {
  retailPriceCents: string;
  owningCollectionId: string | null;
}

const SELECT_OWNERS =
  "SELECT collectionId FROM owned_sets WHERE setNum = o.setNum AND buildState <> 'wanted'";

/** Returns one collection's wishlist, or every collection's for null, in name order. Prices are in `currency`. */
export async function listWishlistEntries(
  executor: SqlExecutor,
  collectionId: string | null,
  currency: string,
): Promise<WishlistEntry[]> {
  const rates = await getExchangeRates(executor);
  const collections = await listCollections(executor);
  const rows = await executor.getAll<WishlistRow>(
    `SELECT o.id, o.setNum, o.name, o.imageUrl, o.collectionId, o.createdAt, o.isFavorite, o.isReserved,
       s.retireDate, coalesce(s.retailPriceCents, '{}') AS retailPriceCents,
       ${selectFirstPhotoPath('o.id')} AS photoPath,
       coalesce((${SELECT_OWNERS} AND collectionId = o.collectionId), (${SELECT_OWNERS})) AS owningCollectionId
     FROM owned_sets o LEFT JOIN catalog.sets s ON s.setNum = o.setNum
     WHERE o.buildState = 'wanted' AND o.collectionId = coalesce(?, o.collectionId)
     ORDER BY o.nameSortKey, o.numberSortKey, (SELECT name FROM collections WHERE id = o.collectionId)`,
    [collectionId],
  );
  const collectionsById = new Map<string | null, Collection>(
    collections.map((collection) => [collection.id, collection]),
  );
  // Many sets have the same prices, so each distinct JSON text is parsed and converted once.
  const retailPricesByJson = new Map(
    [...new Set(rows.map((row) => row.retailPriceCents))].map((json) => [
      json,
      getRetailPrice(JSON.parse(json) as CatalogSet['retailPriceCents'], currency, rates),
    ]),
  );
  // Without a JIT compiler, object rest and spread cost more than the query, so each field is listed.
  return rows.map((row) => ({
    id: row.id,
    setNum: row.setNum,
    name: row.name,
    imageUrl: row.imageUrl,
    photoPath: row.photoPath,
    collectionId: row.collectionId,
    collectionName: collectionsById.get(row.collectionId)?.name ?? '',
    createdAt: row.createdAt,
    retireDate: row.retireDate,
    isFavorite: row.isFavorite === 1,
    isReserved: row.isReserved === 1,
    owningCollection: collectionsById.get(row.owningCollectionId) ?? null,
    retailPrice: retailPricesByJson.get(row.retailPriceCents) ?? null,
  }));
}
