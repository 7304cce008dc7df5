import { normalizeBarcode } from '../../domain/barcode';
import type { CatalogMinifig } from '../../domain/catalog';
import type { SqlExecutor } from '../../platform/sqlite';
import { buildSearchQuery } from './catalogSearchSql';

const COLUMNS = 's.figNum, s.name, s.imageUrl';

/** Matches the complete number, ignoring case. */
export function findCatalogMinifig(executor: SqlExecutor, figNum: string): Promise<CatalogMinifig | null> {
  return executor.getFirst(`SELECT ${COLUMNS} FROM catalog.minifigs s WHERE s.figNum = ?`, [figNum.trim()]);
}

/** `code` is the text that the scanner reports. */
export function findMinifigsByBarcode(executor: SqlExecutor, code: string): Promise<CatalogMinifig[]> {
  return executor.getAll(
    `SELECT ${COLUMNS} FROM catalog.minifig_barcodes b JOIN catalog.minifigs s ON s.figNum = b.figNum
     WHERE b.barcode = ? ORDER BY s.searchName`,
    [normalizeBarcode(code)],
  );
}

export function listSetMinifigs(
  executor: SqlExecutor,
  setNum: string,
): Promise<(CatalogMinifig & { quantity: number })[]> {
  return executor.getAll(
    `SELECT ${COLUMNS}, m.quantity FROM catalog.set_minifigs m JOIN catalog.minifigs s ON s.figNum = m.figNum
     WHERE m.setNum = ? ORDER BY s.searchName`,
    [setNum],
  );
}

/** Matches name and number. The best match is first. */
export async function searchCatalogMinifigs(
  executor: SqlExecutor,
  query: string,
  limit: number,
): Promise<CatalogMinifig[]> {
  const search = buildSearchQuery('minifigs', query, limit);
  if (!search) return [];
  return executor.getAll(`SELECT ${COLUMNS} FROM catalog.minifigs s ${search.clauses}`, search.parameters);
}
