import type { CatalogSet } from '../../domain/catalog';
import type { SqlExecutor, SqlParameters } from '../../platform/sqlite';
import { selectJsonValues } from '../sql';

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
