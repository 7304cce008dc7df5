import { MAX_NAME_LENGTH } from '../../domain/limits';
import { cleanSetNumberInput } from '../../domain/setNumber';
import { normalizeSearchText, splitSearchTerms } from '../../domain/text';
import type { SqlParameters } from '../../platform/sqlite';

const SEARCH_TABLES = {
  sets: { numberColumn: 'setNum', blockTable: 'set_search_blocks', demotionCondition: 's.numParts = 0' },
  minifigs: { numberColumn: 'figNum', blockTable: 'minifig_search_blocks', demotionCondition: 'NULL' },
};

/** Ranking every match of a one-letter query is too slow, so each kind of match contributes this many rows. */
const MIN_CANDIDATE_COUNT = 300;

const EMBEDDED_VARIANT_SUFFIX_PATTERN = /(\d)-\d+/g;

function matchPrefix(column: string, parameter: string): string {
  return `${column} BETWEEN ${parameter} AND ${parameter} || char(0x10FFFF)`;
}

/** Returns the clauses that follow `FROM table s`, or null when `query` has no letter or digit. */
export function buildSearchQuery(
  table: keyof typeof SEARCH_TABLES,
  query: string,
  limit: number,
): { clauses: string; parameters: SqlParameters } | null {
  const text = query.slice(0, MAX_NAME_LENGTH);
  // The longest term is usually the most selective, and SQLite evaluates the conditions in order.
  const terms = splitSearchTerms(text.replace(EMBEDDED_VARIANT_SUFFIX_PATTERN, '$1')).sort(
    (left, right) => right.length - left.length,
  );
  if (terms.length === 0) return null;

  const { numberColumn, blockTable, demotionCondition } = SEARCH_TABLES[table];
  const matchTerms = (expression: string, patternPrefix: string) =>
    terms
      .map((_term, index) => `${expression} LIKE '${patternPrefix}' || $term${index} || '%'`)
      .join(' AND ');
  const selectCandidates = (condition: string, order: string) =>
    `SELECT * FROM (SELECT searchRank FROM catalog.${table} WHERE ${condition} ORDER BY ${order} LIMIT $candidateCount)`;

  const clauses = `
    WHERE s.searchRank IN (
      ${selectCandidates(matchPrefix(numberColumn, '$number'), numberColumn)}
      UNION ALL ${selectCandidates(matchPrefix('searchName', '$name'), 'searchName <> $name, searchRank')}
      UNION ALL SELECT * FROM (
        SELECT searchRank
        FROM catalog.${blockTable} CROSS JOIN catalog.${table} ON searchRank BETWEEN firstRank AND lastRank
        WHERE ${matchTerms('blockText', '%')} AND ${matchTerms('searchText', '%')}
        ORDER BY firstRank LIMIT $candidateCount
      )
    )
    ORDER BY
      CASE
        WHEN s.${numberColumn} IN ($number, $number || '-1') THEN 0
        WHEN ${matchPrefix(`s.${numberColumn}`, "$number || '-'")} THEN 1
        ELSE 2
      END,
      ${demotionCondition},
      CASE
        WHEN s.searchName = $name THEN 0
        WHEN ${matchPrefix('s.searchName', '$name')} THEN 1
        WHEN ${matchPrefix(`s.${numberColumn}`, '$number')} THEN 2
        WHEN ${matchTerms("' ' || s.searchName", '% ')} THEN 3
        WHEN ${matchTerms("' ' || s.searchText", '% ')} THEN 4
        ELSE 5
      END,
      s.searchRank
    LIMIT $limit`;

  const parameters = {
    ...Object.fromEntries(terms.map((term, index) => [`term${index}`, term])),
    // Some numbers are words ("BONSAI-1"), and a query without a digit means the name.
    number: /\d/.test(text) ? cleanSetNumberInput(text) : null,
    name: normalizeSearchText(text),
    candidateCount: Math.max(limit, MIN_CANDIDATE_COUNT),
    limit,
  };
  return { clauses, parameters };
}
