import type { SqlExecutor, SqlParameters } from '../platform/sqlite';

type ColumnValue = string | number | boolean | null;

/** The type of a row that stores `Entity`: SQLite returns booleans as 0 and 1. */
export type SqlRow<Entity> = { [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key] };

/** Bounds the size of one statement's JSON parameter, and so the time that the JS thread spends on it. */
const ROWS_PER_STATEMENT = 1_000;

/** The right side of `IN`, for one parameter that holds a JSON array. */
export function selectJsonValues(parameter = '?'): string {
  return `(SELECT value FROM json_each(${parameter}))`;
}

/**
 * Inserts `rows` with one statement per batch, because each statement costs three native calls. With
 * `conflictColumn`, a row that already exists is updated. `table` and `columns` must be constants.
 */
export async function insertRows<Column extends string>(
  executor: SqlExecutor,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<NoInfer<Column>, ColumnValue>[],
  conflictColumn?: NoInfer<Column>,
): Promise<void> {
  const values = columns.map((_column, index) => `record ->> '$[${index}]'`);
  const assignments = columns
    .filter((column) => column !== conflictColumn)
    .map((column) => `${column} = excluded.${column}`);
  const upsertClause = conflictColumn
    ? `ON CONFLICT (${conflictColumn}) DO UPDATE SET ${assignments.join(', ')}`
    : '';
  // LIMIT stops SQLite from flattening the subquery, which would parse a row's JSON again for each column.
  // "WHERE true" resolves SQLite's parsing ambiguity between a join's ON and ON CONFLICT.
  const sql = `INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${values.join(', ')} FROM (SELECT jsonb(value) AS record FROM json_each(?) LIMIT -1 OFFSET 0)
    WHERE true ${upsertClause}`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const records = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row) => columns.map((column) => row[column]));
    await executor.run(sql, [JSON.stringify(records)]);
  }
}

/** For a query that always returns a row, such as an aggregate. */
export async function getRequiredRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlParameters,
): Promise<Row> {
  const row = await executor.getFirst<Row>(sql, parameters);
  if (!row) throw new Error(`Expected a row from: ${sql}`);
  return row;
}

/** Returns the column `id` of a query as one JSON value, which reaches JS faster than an object for each row. */
export async function selectIds(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlParameters,
): Promise<string[]> {
  const { json } = await getRequiredRow<{ json: string }>(
    executor,
    `SELECT json_group_array(id) AS json FROM (${sql})`,
    parameters,
  );
  return JSON.parse(json) as string[];
}
