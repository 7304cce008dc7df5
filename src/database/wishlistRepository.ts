import { getRetailPrice, type CatalogSet } from '../domain/catalog';
import type { WishlistEntry } from '../domain/wishlist';
import type { SqlExecutor } from '../platform/sqlite';
import { getExchangeRates } from './catalog/catalogReferenceRepository';
import { selectFirstPhotoPath } from './photoRepository';
import type { SqlRow } from './sql';

type WishlistRow = SqlRow<Omit<WishlistEntry, 'retailPrice'>> & { retailPriceCents: string };

/** Returns one collection's wishlist, or every collection's for null, in name order. Prices are in `currency`. */
export async function listWishlistEntries(
  executor: SqlExecutor,
  collectionId: string | null,
  currency: string,
): Promise<WishlistEntry[]> {
  const rates = await getExchangeRates(executor);
  const rows = await executor.getAll<WishlistRow>(
    `SELECT o.id, o.setNum, o.name, o.imageUrl, o.collectionId, o.createdAt, o.isFavorite, o.isReserved,
       c.name AS collectionName, s.retireDate, coalesce(s.retailPriceCents, '{}') AS retailPriceCents,
       ${selectFirstPhotoPath('o.id')} AS photoPath,
       EXISTS (SELECT 1 FROM owned_sets WHERE setNum = o.setNum AND buildState <> 'wanted') AS isOwned
     FROM collections c
     CROSS JOIN owned_sets o ON o.collectionId = c.id AND o.buildState = 'wanted'
     LEFT JOIN catalog.sets s ON s.setNum = o.setNum
     WHERE c.id = coalesce(?, c.id)
     ORDER BY o.nameSortKey, o.numberSortKey, c.name`,
    [collectionId],
  );
  return rows.map(({ retailPriceCents, ...row }) => ({
    ...row,
    isFavorite: row.isFavorite === 1,
    isReserved: row.isReserved === 1,
    isOwned: row.isOwned === 1,
    retailPrice: getRetailPrice(
      JSON.parse(retailPriceCents) as CatalogSet['retailPriceCents'],
      currency,
      rates,
    ),
  }));
}
