import type { SqlExecutor } from '../../platform/sqlite';
import { DERIVED_ITEM_COLUMNS, deriveItemColumns } from '../derivedColumns';
import { updateRowsInBatches } from './updateRowsInBatches';

/** None of these statements names a column that marks an item as changed for the backup reminder. */
const REFRESH_SQL = `
UPDATE owned_sets AS o
SET isCustom = 0, setNum = s.setNum, year = s.year, themeId = s.themeId, numParts = s.numParts, imageUrl = s.imageUrl
FROM catalog.sets s
WHERE s.setNum = o.setNum
  AND (o.isCustom, o.year, o.themeId, o.numParts, o.imageUrl) IS NOT (0, s.year, s.themeId, s.numParts, s.imageUrl);

UPDATE owned_minifigs AS o SET imageUrl = m.imageUrl
FROM catalog.minifigs m WHERE m.figNum = o.figNum AND o.imageUrl IS NOT m.imageUrl;

DELETE FROM minifig_checks AS c WHERE EXISTS (
  SELECT 1 FROM owned_sets o JOIN catalog.sets s ON s.setNum = o.setNum
  WHERE o.id = c.ownedSetId
    AND NOT EXISTS (SELECT 1 FROM catalog.set_minifigs m WHERE m.setNum = o.setNum AND m.figNum = c.figNum)
);

INSERT INTO minifig_checks (ownedSetId, figNum, presentCount, requiredCount)
SELECT o.id, m.figNum, m.quantity, m.quantity
FROM owned_sets o CROSS JOIN catalog.set_minifigs m ON m.setNum = o.setNum
WHERE o.buildState <> 'wanted'
ON CONFLICT DO UPDATE
SET requiredCount = excluded.requiredCount, presentCount = min(presentCount, excluded.requiredCount)
WHERE requiredCount <> excluded.requiredCount`;

/**
 * Copies the attached catalog's data into the user's rows. A custom set whose number is in the catalog becomes a
 * catalog set, a set that left the catalog keeps its data, and present counts are only capped.
 */
export async function refreshItemsFromCatalog(transaction: SqlExecutor): Promise<void> {
  await transaction.execute(REFRESH_SQL);
  await updateRowsInBatches(transaction, {
    table: 'owned_sets',
    columns: ['name', ...DERIVED_ITEM_COLUMNS],
    selectSql: `SELECT o.rowid AS rowId, s.setNum, s.name, o.notes
      FROM owned_sets o CROSS JOIN catalog.sets s ON s.setNum = o.setNum WHERE s.name <> o.name`,
    deriveValues: ({ setNum, name, notes }: { setNum: string; name: string; notes: string }) => ({
      name,
      ...deriveItemColumns(setNum, name, notes),
    }),
  });
}
