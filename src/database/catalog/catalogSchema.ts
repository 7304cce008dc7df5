/** The catalog file is attached to the collection database under the schema name `catalog`. */
export const CATALOG_SCHEMA = `
CREATE TABLE catalog_info (version TEXT NOT NULL, updatedAt TEXT NOT NULL, setCount INTEGER NOT NULL) STRICT;

CREATE TABLE themes (id INTEGER PRIMARY KEY, name TEXT NOT NULL, parentId INTEGER, rootId INTEGER NOT NULL) STRICT;

-- One row for each theme and each of its ancestors, the theme itself included.
CREATE TABLE theme_ancestors (
  ancestorId INTEGER NOT NULL,
  themeId INTEGER NOT NULL,
  PRIMARY KEY (ancestorId, themeId)
) STRICT, WITHOUT ROWID;

CREATE TABLE sets (
  setNum TEXT PRIMARY KEY COLLATE NOCASE,
  name TEXT NOT NULL,
  year INTEGER NOT NULL,
  themeId INTEGER NOT NULL,
  numParts INTEGER NOT NULL CHECK (numParts >= 0),
  imageUrl TEXT,
  retailPriceCents TEXT NOT NULL, -- JSON object: cents by currency code
  retireDate TEXT CHECK (retireDate IS date(retireDate)),
  resaleSealedUsdCents INTEGER,
  resaleUsedUsdCents INTEGER
) STRICT;

CREATE TABLE minifigs (figNum TEXT PRIMARY KEY COLLATE NOCASE, name TEXT NOT NULL, imageUrl TEXT) STRICT;

CREATE TABLE set_minifigs (
  setNum TEXT NOT NULL COLLATE NOCASE,
  figNum TEXT NOT NULL,
  quantity INTEGER NOT NULL CHECK (quantity > 0),
  PRIMARY KEY (setNum, figNum)
) STRICT, WITHOUT ROWID;

CREATE TABLE set_barcodes (
  barcode TEXT NOT NULL,
  setNum TEXT NOT NULL COLLATE NOCASE,
  PRIMARY KEY (barcode, setNum)
) STRICT, WITHOUT ROWID;

CREATE TABLE minifig_barcodes (
  barcode TEXT NOT NULL,
  figNum TEXT NOT NULL,
  PRIMARY KEY (barcode, figNum)
) STRICT, WITHOUT ROWID;

CREATE TABLE exchange_rates (currency TEXT PRIMARY KEY, unitsPerEur REAL NOT NULL CHECK (unitsPerEur > 0)) STRICT`;
