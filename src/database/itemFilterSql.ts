import type { ItemFilter } from '../domain/itemList';
import { parseSearchTerms } from '../domain/searchTerm';
import type { SqlValue } from '../platform/sqlite';
import { selectJsonValues } from './sql';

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

/** A shorter query matches a figure in most sets, which is noise. */
const MIN_MINIFIG_QUERY_LENGTH = 3;

function combineConditions(conditions: readonly SqlCondition[], operator: 'AND' | 'OR'): SqlCondition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `) || 'true'})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** GLOB scans faster than instr(). A normalized term contains none of its wildcards. */
function matchTerm(column: string, term: string): SqlCondition {
  const text = term.startsWith(' ') ? `' ' || ${column} || ' '` : column;
  return { sql: `${text} GLOB '*' || ? || '*'`, parameters: [term] };
}

function matchTextLocationOrTheme(term: string): SqlCondition {
  const { sql, parameters } = matchTerm('searchText', term);
  const matchingThemes = `(SELECT themeId FROM catalog.themes CROSS JOIN catalog.theme_ancestors ON ancestorId = id WHERE ${sql})`;
  const alternatives = [
    matchTerm('i.searchText', term).sql,
    `i.locationId IN ${selectLocationSubtrees(sql)}`,
    `i.themeId IN ${matchingThemes}`,
  ];
  return combineConditions(
    alternatives.map((alternative) => ({ sql: alternative, parameters })),
    'OR',
  );
}

/** Matches a set that contains one figure whose name has every term. The block table spares most rows. */
function matchContainedMinifig(terms: readonly string[]): SqlCondition {
  const { sql, parameters } = combineConditions(
    terms.flatMap((term) => [matchTerm('blockText', term.trim()), matchTerm('searchName', term)]),
    'AND',
  );
  return {
    sql: `i.kind = 'set' AND i.id IN (
      SELECT ownedSetId FROM catalog.minifig_search_blocks
      CROSS JOIN catalog.minifigs m ON searchRank BETWEEN firstRank AND lastRank
      CROSS JOIN minifig_checks c ON c.figNum = m.figNum
      WHERE ${sql}
    )`,
    parameters,
  };
}

function matchDirectly(terms: readonly string[]): SqlCondition {
  return combineConditions(terms.map(matchTextLocationOrTheme), 'AND');
}

function canMatchMinifigs(terms: readonly string[]): boolean {
  return terms.some((term) => term.trim().length >= MIN_MINIFIG_QUERY_LENGTH);
}

function buildSearchCondition(query: string): SqlCondition {
  const terms = parseSearchTerms(query);
  if (!canMatchMinifigs(terms)) return matchDirectly(terms);
  return combineConditions([matchDirectly(terms), matchContainedMinifig(terms)], 'OR');
}

/** An expression for the name of the figure through which alone the item `i` matches `query`, or else null. */
export function selectMatchedMinifigName(query: string): SqlCondition {
  const terms = parseSearchTerms(query);
  if (!canMatchMinifigs(terms)) return { sql: 'NULL', parameters: [] };
  const directMatch = matchDirectly(terms);
  const nameMatch = combineConditions(
    terms.map((term) => matchTerm('searchName', term)),
    'AND',
  );
  return {
    sql: `(
      SELECT iif(${directMatch.sql}, NULL, m.name)
      FROM minifig_checks c CROSS JOIN catalog.minifigs m ON m.figNum = c.figNum
      WHERE c.ownedSetId = i.id AND ${nameMatch.sql} ORDER BY m.searchRank LIMIT 1
    )`,
    parameters: [...directMatch.parameters, ...nameMatch.parameters],
  };
}

/** Translates `filter` to a condition on the `items` view under the alias `i`. */
export function buildItemCondition(filter: ItemFilter): SqlCondition {
  const conditions = [buildSearchCondition(filter.searchQuery ?? '')];
  function addCondition(sql: string, value: SqlValue | undefined) {
    if (value !== undefined) conditions.push({ sql, parameters: [value] });
  }

  const includesDescendants = filter.locationId !== null && !filter.isDirectOnly;
  addCondition(
    includesDescendants ? `i.locationId IN ${selectLocationSubtrees('id = ?')}` : 'i.locationId IS ?',
    filter.locationId,
  );
  addCondition(`i.id IN ${selectJsonValues()}`, filter.ids && JSON.stringify(filter.ids));
  // One collection holds most rows, so the plus sign leaves the choice of an index to the other conditions.
  addCondition('+i.collectionId = ?', filter.collectionId);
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
  return combineConditions(conditions, 'AND');
}
