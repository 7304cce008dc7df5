import { hashText } from '../../domain/text';

/**
 * The catalog file is attached to the collection database under the schema name `catalog`. The columns with a
 * default are derived in JS.
 */
export const CATALOG_SCHEMA = `
CREATE TABLE catalog_info (
  version TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  setCount INTEGER NOT NULL CHECK (setCount > 0)
) STRICT;

CREATE TABLE themes (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  parentId INTEGER,
  rootId INTEGER NOT NULL,
  searchText TEXT NOT NULL DEFAULT ''
) STRICT;

-- One row for each theme and each of its ancestors, the theme itself included.
CREATE TABLE theme_ancestors (
  ancestorId INTEGER NOT NULL,
  themeId INTEGER NOT NULL,
  PRIMARY KEY (ancestorId, themeId)
) STRICT, WITHOUT ROWID;

CREATE TABLE sets (
  searchRank INTEGER PRIMARY KEY, -- Orders equally good matches: newest and largest first, 0 pieces last
  searchText TEXT NOT NULL DEFAULT '', -- Name, number without its suffix, and the names of all its themes
  searchName TEXT NOT NULL DEFAULT '',
  numberSortKey TEXT NOT NULL DEFAULT '',
  setNum TEXT NOT NULL COLLATE NOCASE UNIQUE CHECK (setNum <> ''),
  name TEXT NOT NULL CHECK (name <> ''),
  year INTEGER NOT NULL,
  themeId INTEGER NOT NULL,
  numParts INTEGER NOT NULL CHECK (numParts >= 0),
  imageUrl TEXT,
  retailPriceCents TEXT NOT NULL, -- JSON object: cents by currency code
  retireDate TEXT CHECK (retireDate IS date(retireDate)),
  resaleSealedUsdCents INTEGER,
  resaleUsedUsdCents INTEGER
) STRICT;

CREATE TABLE minifigs (
  searchRank INTEGER PRIMARY KEY, -- Orders equally good matches: shortest name first
  searchText TEXT NOT NULL DEFAULT '', -- Name and number
  searchName TEXT NOT NULL DEFAULT '',
  figNum TEXT NOT NULL COLLATE NOCASE UNIQUE,
  name TEXT NOT NULL,
  imageUrl TEXT
) STRICT;

-- The searchText of consecutive rows, concatenated. A search scans these, and reads only the rows of a match.
CREATE TABLE set_search_blocks (
  firstRank INTEGER PRIMARY KEY,
  lastRank INTEGER NOT NULL,
  blockText TEXT NOT NULL
) STRICT;
CREATE TABLE minifig_search_blocks (
  firstRank INTEGER PRIMARY KEY,
  lastRank INTEGER NOT NULL,
  blockText TEXT NOT NULL
) STRICT;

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

CREATE TABLE exchange_rates (currency TEXT PRIMARY KEY, unitsPerEur REAL NOT NULL CHECK (unitsPerEur > 0)) STRICT, WITHOUT ROWID`;

/** Created after the rows are complete, which is faster than maintaining them row by row. */
export const CATALOG_INDEXES = `
CREATE INDEX sets_by_search_name ON sets (searchName);
CREATE INDEX sets_by_theme ON sets (themeId, year DESC, numberSortKey, numParts, setNum);
CREATE INDEX sets_with_resale ON sets (setNum, resaleSealedUsdCents, resaleUsedUsdCents)
  WHERE coalesce(resaleSealedUsdCents, resaleUsedUsdCents) NOT NULL;
CREATE INDEX minifigs_by_search_name ON minifigs (searchName);
CREATE INDEX set_minifigs_by_figure ON set_minifigs (figNum);
CREATE INDEX theme_ancestors_by_theme ON theme_ancestors (themeId)`;

/** The `user_version` of a complete file. A file that an app with another schema built has another value. */
export const CATALOG_SCHEMA_VERSION = hashText(CATALOG_SCHEMA + CATALOG_INDEXES);
