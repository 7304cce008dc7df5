import type { SqlExecutor } from '../../platform/sqlite';

/** Bounds the time that the JS thread spends between two statements. */
const ROWS_PER_BATCH = 400;

interface BatchUpdate<Row, Column extends string> {
  /** `table` and `columns` must be constants. */
  table: string;
  columns: readonly Column[];
  /** Constant SQL that selects the table's `rowid AS rowId`, and the inputs of `deriveValues`. */
  selectSql: string;
  deriveValues: (row: Row) => Record<NoInfer<Column>, string>;
}

/** Writes columns that only JS can compute. */
export async function updateRowsInBatches<Row, Column extends string>(
  executor: SqlExecutor,
  { table, columns, selectSql, deriveValues }: BatchUpdate<Row, Column>,
): Promise<void> {
  const assignments = columns.map((column) => `${column} = batch.value ->> '$[1].${column}'`).join(', ');
  let lastRowId: number | undefined = -1;
  while (lastRowId !== undefined) {
    const rows: (Row & { rowId: number })[] = await executor.getAll(
      `SELECT * FROM (${selectSql}) WHERE rowId > ? ORDER BY rowId LIMIT ${ROWS_PER_BATCH}`,
      [lastRowId],
    );
    await executor.run(
      `UPDATE ${table} SET ${assignments} FROM json_each(?) batch WHERE ${table}.rowid = batch.value ->> 0`,
      [JSON.stringify(rows.map((row) => [row.rowId, deriveValues(row)]))],
    );
    lastRowId = rows[ROWS_PER_BATCH - 1]?.rowId;
  }
}
