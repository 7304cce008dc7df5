import { normalizeBarcode } from '../../domain/barcode';
import type { CatalogSet } from '../../domain/catalog';
import { cleanSetNumberInput, getBaseNumber } from '../../domain/setNumber';
import type { SqlExecutor, SqlParameters } from '../../platform/sqlite';
import { selectJsonValues } from '../sql';
import { buildSearchQuery } from './catalogSearchSql';

type CatalogSetRow = Omit<CatalogSet, 'retailPriceCents'> & { retailPriceCents: string };

/** `clauses` is constant SQL that follows the FROM clause, in which the sets have the alias `s`. */
export async function selectCatalogSets(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlParameters,
): Promise<CatalogSet[]> {
  const rows = await executor.getAll<CatalogSetRow>(
    `SELECT s.setNum, s.name, s.year, s.themeId, s.numParts, s.imageUrl, s.retailPriceCents, s.retireDate,
       s.resaleSealedUsdCents, s.resaleUsedUsdCents,
       coalesce((SELECT name FROM catalog.themes WHERE id = s.themeId), '') AS themeName
     FROM catalog.sets s ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    retailPriceCents: JSON.parse(row.retailPriceCents) as CatalogSet['retailPriceCents'],
  }));
}

/** Matches complete numbers, ignoring case. */
export function listCatalogSets(executor: SqlExecutor, setNums: readonly string[]): Promise<CatalogSet[]> {
  return selectCatalogSets(executor, `WHERE s.setNum IN ${selectJsonValues()}`, [JSON.stringify(setNums)]);
}

export async function findCatalogSet(executor: SqlExecutor, setNum: string): Promise<CatalogSet | null> {
  const [catalogSet] = await listCatalogSets(executor, [setNum]);
  return catalogSet ?? null;
}

/** Returns the exact match alone, or else every variant of the number in natural order, `-1` first. */
export async function findSetsByNumber(executor: SqlExecutor, input: string): Promise<CatalogSet[]> {
  const number = cleanSetNumberInput(input);
  // "." follows "-" in ASCII, so the range holds the numbers that start with `${number}-`.
  const candidates = await selectCatalogSets(
    executor,
    `WHERE s.setNum = $number OR (s.setNum > $number || '-' AND s.setNum < $number || '.')
     ORDER BY s.setNum <> $number || '-1', s.numberSortKey`,
    { number },
  );
  const isInputNumber = (setNum: string) => setNum.toLowerCase() === number.toLowerCase();
  const exactMatch = candidates.find(({ setNum }) => isInputNumber(setNum));
  return exactMatch ? [exactMatch] : candidates.filter(({ setNum }) => isInputNumber(getBaseNumber(setNum)));
}

/** `code` is the text that the scanner reports. */
export function findSetsByBarcode(executor: SqlExecutor, code: string): Promise<CatalogSet[]> {
  return selectCatalogSets(
    executor,
    'JOIN catalog.set_barcodes b ON b.setNum = s.setNum WHERE b.barcode = ? ORDER BY s.numberSortKey',
    [normalizeBarcode(code)],
  );
}

/** Matches number, name and theme. The best match is first. */
export async function searchCatalogSets(
  executor: SqlExecutor,
  query: string,
  limit: number,
): Promise<CatalogSet[]> {
  const search = buildSearchQuery('sets', query, limit);
  return search ? selectCatalogSets(executor, search.clauses, search.parameters) : [];
}
