import { selectJsonValues } from './sql';
import type { ItemFilter } from '../domain/itemList';
import { parseSearchTerms, type SearchTerm } from '../domain/searchTerm';
import type { SqlValue } from '../platform/sqlite';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Selects the locations that satisfy `condition`, with their descendants. */
function selectLocationSubtrees(condition: string): string {
  return `(
    WITH RECURSIVE subtree (id) AS (
      SELECT id FROM locations WHERE ${condition}
      UNION SELECT l.id FROM locations l JOIN subtree ON l.parentId = subtree.id
    ) SELECT id FROM subtree
  )`;
}

function buildSearchCondition({ text, isWholeNumber }: SearchTerm): SqlCondition {
  const matches = (column: string) => (isWholeNumber ? `' ' || ${column} || ' ' GLOB ?` : `${column} GLOB ?`);
  const alternatives = [
    matches('i.searchText'),
    `i.locationId IN ${selectLocationSubtrees(matches('searchText'))}`,
    `i.themeId IN (
      SELECT themeId FROM catalog.themes t JOIN catalog.theme_ancestors ON ancestorId = t.id
      WHERE ${matches('t.searchText')}
    )`,
    `i.id IN (
      SELECT ownedSetId FROM catalog.minifigs m CROSS JOIN minifig_checks c ON c.figNum = m.figNum
      WHERE ${matches('m.searchText')}
    )`,
  ];
  // Normalization removed every GLOB metacharacter from the term.
  const pattern = isWholeNumber ? `*[^0-9]${text}[^0-9]*` : `*${text}*`;
  return { sql: `(${alternatives.join(' OR ')})`, parameters: alternatives.map(() => pattern) };
}

/** Translates `filter` to a condition on the `items` view under the alias `i`. */
export function buildItemCondition(filter: ItemFilter): SqlCondition {
  const conditions = parseSearchTerms(filter.searchQuery ?? '').map(buildSearchCondition);
  function addCondition(sql: string, value: SqlValue | undefined) {
    if (value !== undefined) conditions.push({ sql, parameters: [value] });
  }

  const includesDescendants = filter.locationId !== null && !filter.isDirectOnly;
  addCondition(
    includesDescendants ? `i.locationId IN ${selectLocationSubtrees('id = ?')}` : 'i.locationId IS ?',
    filter.locationId,
  );
  addCondition(`i.id IN ${selectJsonValues()}`, filter.ids && JSON.stringify(filter.ids));
  addCondition('i.collectionId = ?', filter.collectionId);
  addCondition('i.kind = ?', filter.kind);
  addCondition('i.number = ?', filter.number);
  addCondition(
    `i.buildState IN ${selectJsonValues()}`,
    filter.buildStates && JSON.stringify(filter.buildStates),
  );
  addCondition(
    'i.themeId IN (SELECT themeId FROM catalog.theme_ancestors WHERE ancestorId = ?)',
    filter.themeId,
  );
  if (filter.hasMissingMinifigs) {
    const sql = 'i.id IN (SELECT ownedSetId FROM minifig_checks WHERE presentCount < requiredCount)';
    conditions.push({ sql, parameters: [] });
  }
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'true',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
