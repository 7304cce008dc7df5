// SQLite parses the JSON off the JS thread, and the STRICT tables with their constraints validate it.

const ROWS_PER_SEARCH_BLOCK = 16;

function selectSearchBlocks(table: string): string {
  return `SELECT min(searchRank), max(searchRank), group_concat(searchText, ' ')
  FROM ${table} GROUP BY searchRank / ${ROWS_PER_SEARCH_BLOCK}`;
}

/** Parses `temp.bundle_chunks` into the themes and into temporary tables, of which JS completes `*_keys`. */
export const STAGE_BUNDLE_SQL = `
CREATE TEMP TABLE bundle AS
  SELECT jsonb(group_concat(bytes, '')) AS document FROM (SELECT bytes FROM bundle_chunks ORDER BY rowid);
DELETE FROM bundle_chunks;

CREATE TEMP TABLE theme_records (id INTEGER NOT NULL UNIQUE, name TEXT NOT NULL, parentId INTEGER) STRICT;
INSERT INTO theme_records
  SELECT value ->> 'id', value ->> 'name', value ->> 'parentId' FROM bundle, json_each(document, '$.themes');
UPDATE theme_records SET parentId = NULL WHERE parentId NOT IN (SELECT id FROM theme_records);

WITH RECURSIVE pairs (ancestorId, themeId) AS (
  SELECT id, id FROM theme_records
  UNION
  SELECT t.parentId, p.themeId FROM pairs p JOIN theme_records t ON t.id = p.ancestorId WHERE t.parentId NOT NULL
)
INSERT INTO theme_ancestors SELECT * FROM pairs;

-- A theme in a cycle has no root, which violates NOT NULL.
INSERT INTO themes (id, name, parentId, rootId)
  SELECT t.id, t.name, t.parentId, roots.ancestorId
  FROM theme_records t LEFT JOIN (
    SELECT a.* FROM theme_ancestors a JOIN theme_records r ON r.id = a.ancestorId WHERE r.parentId IS NULL
  ) roots ON roots.themeId = t.id;

CREATE TEMP TABLE set_records AS SELECT jsonb(value) AS record FROM bundle, json_each(document, '$.sets');
CREATE TEMP TABLE minifig_records AS SELECT jsonb(value) AS record FROM bundle, json_each(document, '$.minifigs');

CREATE TEMP TABLE set_keys (id INTEGER PRIMARY KEY, searchName TEXT, searchNumber TEXT, numberSortKey TEXT);
CREATE TEMP TABLE minifig_keys (id INTEGER PRIMARY KEY, searchName TEXT, searchNumber TEXT);
INSERT INTO set_keys (id) SELECT rowid FROM set_records;
INSERT INTO minifig_keys (id) SELECT rowid FROM minifig_records`;

/** Writes each row once, complete and in rank order, which leaves the file compact without a VACUUM. */
export const FILL_TABLES_SQL = `
CREATE TEMP TABLE theme_paths (themeId INTEGER PRIMARY KEY, pathText TEXT NOT NULL);
INSERT INTO theme_paths
  SELECT a.themeId, group_concat(t.searchText, ' ')
  FROM theme_ancestors a JOIN themes t ON t.id = a.ancestorId GROUP BY a.themeId;

INSERT INTO sets (
  setNum, name, year, themeId, numParts, imageUrl, retireDate, retailPriceCents, resaleSealedUsdCents,
  resaleUsedUsdCents, searchName, numberSortKey, searchText
)
  SELECT record ->> 'setNum' AS setNum, record ->> 'name', record ->> 'year' AS year, record ->> 'themeId',
    record ->> 'numParts' AS numParts, record ->> 'imageUrl', record ->> 'retireDate',
    (
      SELECT json_group_object(key, CAST(round(value * 100) AS INTEGER))
      FROM json_each(record, '$.retailPrices') WHERE type IN ('integer', 'real')
    ),
    round(record ->> 'resaleEstimateUsd' * 100), round(record ->> 'resaleUsedEstimateUsd' * 100),
    searchName, numberSortKey, concat_ws(' ', searchName, searchNumber, pathText)
  FROM set_records r JOIN set_keys k ON k.id = r.rowid LEFT JOIN theme_paths p ON p.themeId = record ->> 'themeId'
  ORDER BY numParts = 0, year DESC, numParts DESC, setNum;

INSERT INTO set_minifigs
  SELECT record ->> 'setNum', value ->> 'figNum', value ->> 'qty' FROM set_records, json_each(record, '$.minifigs');

INSERT INTO minifigs (figNum, name, imageUrl, searchName, searchText)
  SELECT record ->> 'figNum' AS figNum, record ->> 'name' AS name, record ->> 'imageUrl', searchName,
    searchName || ' ' || searchNumber
  FROM minifig_records r JOIN minifig_keys k ON k.id = r.rowid ORDER BY length(name), figNum;

INSERT INTO set_search_blocks ${selectSearchBlocks('sets')};
INSERT INTO minifig_search_blocks ${selectSearchBlocks('minifigs')};

-- A 12-digit UPC is padded to 13 digits, as normalizeBarcode pads a scanned one.
INSERT INTO set_barcodes
  SELECT DISTINCT iif(length(value) = 12, '0' || value, value), record ->> 'setNum'
  FROM set_records, json_each(record, '$.barcodes');
INSERT INTO minifig_barcodes
  SELECT DISTINCT iif(length(value) = 12, '0' || value, value), record ->> 'figNum'
  FROM minifig_records, json_each(record, '$.barcodes');

INSERT INTO exchange_rates
  SELECT key, value FROM bundle, json_each(document, '$.rateTable.unitsPerEur') UNION SELECT 'EUR', 1`;
