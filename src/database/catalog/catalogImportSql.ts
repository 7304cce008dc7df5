/**
 * Fills the catalog tables from `temp.bundle_chunks`. SQLite parses the JSON off the JS thread, and the STRICT
 * tables with their constraints validate it.
 */
export const IMPORT_BUNDLE_SQL = `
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

INSERT INTO sets (
  setNum, name, year, themeId, numParts, imageUrl, retireDate, retailPriceCents, resaleSealedUsdCents,
  resaleUsedUsdCents
)
  SELECT record ->> 'setNum' AS setNum, record ->> 'name', record ->> 'year' AS year, record ->> 'themeId',
    record ->> 'numParts' AS numParts, record ->> 'imageUrl', record ->> 'retireDate',
    (
      SELECT json_group_object(key, CAST(round(value * 100) AS INTEGER))
      FROM json_each(record, '$.retailPrices') WHERE type IN ('integer', 'real')
    ),
    round(record ->> 'resaleEstimateUsd' * 100), round(record ->> 'resaleUsedEstimateUsd' * 100)
  FROM set_records ORDER BY numParts = 0, year DESC, numParts DESC, setNum;

INSERT INTO set_minifigs
  SELECT record ->> 'setNum', value ->> 'figNum', value ->> 'qty' FROM set_records, json_each(record, '$.minifigs');

CREATE TEMP TABLE minifig_records AS SELECT jsonb(value) AS record FROM bundle, json_each(document, '$.minifigs');

INSERT INTO minifigs (figNum, name, imageUrl)
  SELECT record ->> 'figNum' AS figNum, record ->> 'name' AS name, record ->> 'imageUrl'
  FROM minifig_records ORDER BY length(name), figNum;

-- A 12-digit UPC is padded to 13 digits, as normalizeBarcode pads a scanned one.
INSERT INTO set_barcodes
  SELECT DISTINCT iif(length(value) = 12, '0' || value, value), record ->> 'setNum'
  FROM set_records, json_each(record, '$.barcodes');
INSERT INTO minifig_barcodes
  SELECT DISTINCT iif(length(value) = 12, '0' || value, value), record ->> 'figNum'
  FROM minifig_records, json_each(record, '$.barcodes');

INSERT INTO exchange_rates
  SELECT key, value FROM bundle, json_each(document, '$.rateTable.unitsPerEur') UNION SELECT 'EUR', 1`;
