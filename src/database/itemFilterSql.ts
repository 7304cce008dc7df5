import type { ItemFilter } from '../domain/itemList';
import type { SqlValue } from '../platform/sqlite';
import { selectJsonValues } from './sql';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

const LOCATION_SUBTREE = `(
  WITH RECURSIVE subtree (id) AS (
    SELECT ? UNION SELECT l.id FROM locations l JOIN subtree ON l.parentId = subtree.id
  ) SELECT id FROM subtree
)`;

/** Translates `filter` to a condition on the `items` view under the alias `i`. */
export function buildItemCondition(filter: ItemFilter): SqlCondition {
  const clauses = ['true'];
  const parameters: SqlValue[] = [];
  function addClause(clause: string, value: SqlValue | undefined) {
    if (value === undefined) return;
    clauses.push(clause);
    parameters.push(value);
  }

  const includesDescendants = filter.locationId !== null && !filter.isDirectOnly;
  addClause(
    includesDescendants ? `i.locationId IN ${LOCATION_SUBTREE}` : 'i.locationId IS ?',
    filter.locationId,
  );
  addClause(`i.id IN ${selectJsonValues()}`, filter.ids && JSON.stringify(filter.ids));
  addClause('i.collectionId = ?', filter.collectionId);
  addClause('i.kind = ?', filter.kind);
  addClause('i.number = ?', filter.number);
  addClause(
    `i.buildState IN ${selectJsonValues()}`,
    filter.buildStates && JSON.stringify(filter.buildStates),
  );
  addClause(
    'i.themeId IN (SELECT themeId FROM catalog.theme_ancestors WHERE ancestorId = ?)',
    filter.themeId,
  );
  if (filter.hasMissingMinifigs) {
    clauses.push('i.id IN (SELECT ownedSetId FROM minifig_checks WHERE presentCount < requiredCount)');
  }
  return { sql: clauses.join(' AND '), parameters };
}
