/**
 * `items` is everything that the user owns: the sets that are not on the wishlist, and the loose minifigures.
 * An aggregate over sets alone reads `set_items`, because only a simple view lets SQLite use a covering index.
 * The casts give both halves the same column types, without which SQLite cannot sort `items` by an index.
 * The views are temporary, so changing one needs no migration.
 */
export const ITEM_VIEWS = `
CREATE TEMP VIEW set_items AS
  SELECT id, CAST('set' AS TEXT) AS kind, setNum AS number, name, year, themeId, numParts, imageUrl, collectionId,
    locationId, buildState, builtAt, condition, purchaseDate, pricePaidCents, ownValueCents, currency,
    createdAt, nameSortKey, numberSortKey, searchText
  FROM owned_sets WHERE buildState <> 'wanted';

CREATE TEMP VIEW items AS
  SELECT * FROM set_items
  UNION ALL
  SELECT id, CAST('minifig' AS TEXT), figNum, name, CAST(NULL AS INTEGER), CAST(NULL AS INTEGER), CAST(NULL AS INTEGER),
    imageUrl, collectionId, locationId, CAST(NULL AS TEXT), CAST(NULL AS TEXT), condition,
    CAST(NULL AS TEXT), pricePaidCents, ownValueCents, currency, createdAt, nameSortKey, numberSortKey,
    searchText
  FROM owned_minifigs`;
