/** Column names equal the domain's field names. `*Key` and `searchText` columns are derived on write. */
export const INITIAL_SCHEMA = `
CREATE TABLE collections (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  colorHex TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE locations (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  parentId TEXT REFERENCES locations (id) DEFERRABLE INITIALLY DEFERRED CHECK (parentId <> id),
  icon TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  nameKey TEXT NOT NULL,
  nameSortKey TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX locations_by_sibling_name ON locations (coalesce(parentId, ''), nameKey);
CREATE INDEX locations_by_parent ON locations (parentId);

CREATE TABLE owned_sets (
  id TEXT PRIMARY KEY,
  setNum TEXT NOT NULL COLLATE NOCASE CHECK (setNum <> ''),
  isCustom INTEGER NOT NULL CHECK (isCustom IN (0, 1)),
  name TEXT NOT NULL CHECK (name <> ''),
  year INTEGER,
  themeId INTEGER,
  numParts INTEGER CHECK (numParts >= 0),
  imageUrl TEXT,
  collectionId TEXT NOT NULL REFERENCES collections (id),
  locationId TEXT REFERENCES locations (id),
  buildState TEXT NOT NULL CHECK (buildState IN ('sealed', 'built', 'disassembled', 'storage', 'wanted')),
  builtAt TEXT CHECK (builtAt IS date(builtAt)),
  condition TEXT NOT NULL CHECK (condition IN ('new', 'good', 'fair', 'poor')),
  hasInstructions INTEGER NOT NULL CHECK (hasInstructions IN (0, 1)),
  hasBox INTEGER NOT NULL CHECK (hasBox IN (0, 1)),
  purchaseDate TEXT CHECK (purchaseDate IS date(purchaseDate)),
  pricePaidCents INTEGER CHECK (pricePaidCents BETWEEN 0 AND 999999999),
  ownValueCents INTEGER CHECK (ownValueCents BETWEEN 0 AND 999999999),
  currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
  createdAt TEXT NOT NULL,
  nameSortKey TEXT NOT NULL,
  numberSortKey TEXT NOT NULL,
  searchText TEXT NOT NULL,
  notes TEXT NOT NULL CHECK (length(notes) <= 5000)
) STRICT;
CREATE INDEX owned_sets_by_number ON owned_sets (setNum, buildState);
CREATE INDEX owned_sets_by_collection ON owned_sets (collectionId, buildState, themeId);
CREATE INDEX owned_sets_by_date_added ON owned_sets (collectionId, createdAt);
CREATE INDEX owned_sets_by_location ON owned_sets (locationId, buildState, collectionId);

CREATE TABLE minifig_checks (
  ownedSetId TEXT NOT NULL REFERENCES owned_sets (id) ON DELETE CASCADE,
  figNum TEXT NOT NULL,
  presentCount INTEGER NOT NULL,
  requiredCount INTEGER NOT NULL CHECK (requiredCount > 0),
  PRIMARY KEY (ownedSetId, figNum),
  CHECK (presentCount BETWEEN 0 AND requiredCount)
) STRICT, WITHOUT ROWID;
CREATE INDEX minifig_checks_by_figure ON minifig_checks (figNum);
CREATE INDEX minifig_checks_missing ON minifig_checks (ownedSetId) WHERE presentCount < requiredCount;

CREATE TABLE owned_minifigs (
  id TEXT PRIMARY KEY,
  figNum TEXT COLLATE NOCASE,
  name TEXT NOT NULL CHECK (name <> ''),
  imageUrl TEXT,
  collectionId TEXT NOT NULL REFERENCES collections (id),
  locationId TEXT REFERENCES locations (id),
  condition TEXT NOT NULL CHECK (condition IN ('new', 'good', 'fair', 'poor')),
  pricePaidCents INTEGER CHECK (pricePaidCents BETWEEN 0 AND 999999999),
  ownValueCents INTEGER CHECK (ownValueCents BETWEEN 0 AND 999999999),
  currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
  createdAt TEXT NOT NULL,
  nameSortKey TEXT NOT NULL,
  numberSortKey TEXT NOT NULL,
  searchText TEXT NOT NULL,
  notes TEXT NOT NULL CHECK (length(notes) <= 5000)
) STRICT;
CREATE INDEX owned_minifigs_by_number ON owned_minifigs (figNum);
CREATE INDEX owned_minifigs_by_collection ON owned_minifigs (collectionId);
CREATE INDEX owned_minifigs_by_location ON owned_minifigs (locationId);

-- ownerId refers to one of two tables, so the delete triggers below replace a foreign key.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL,
  filePath TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX photos_by_owner ON photos (ownerId, createdAt);

CREATE TABLE retire_notices (
  id TEXT PRIMARY KEY,
  setNum TEXT NOT NULL COLLATE NOCASE UNIQUE,
  retireDate TEXT NOT NULL CHECK (retireDate IS date(retireDate)),
  isSeen INTEGER NOT NULL CHECK (isSeen IN (0, 1)),
  createdAt TEXT NOT NULL
) STRICT;

-- State of this installation that must commit together with user data. Backups exclude it.
CREATE TABLE app_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

-- The items that the user changed since the last backup. Columns copied from the catalog do not count.
CREATE TABLE changed_items (itemId TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TRIGGER owned_set_inserted AFTER INSERT ON owned_sets BEGIN
  INSERT INTO changed_items VALUES (NEW.id) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER owned_set_updated AFTER UPDATE OF collectionId, locationId, buildState, condition, notes
ON owned_sets BEGIN
  INSERT INTO changed_items VALUES (NEW.id) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER owned_set_deleted AFTER DELETE ON owned_sets BEGIN
  INSERT INTO changed_items VALUES (OLD.id) ON CONFLICT DO NOTHING;
  DELETE FROM photos WHERE ownerId = OLD.id;
END;
CREATE TRIGGER owned_minifig_inserted AFTER INSERT ON owned_minifigs BEGIN
  INSERT INTO changed_items VALUES (NEW.id) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER owned_minifig_updated AFTER UPDATE OF collectionId, locationId, condition, notes
ON owned_minifigs BEGIN
  INSERT INTO changed_items VALUES (NEW.id) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER owned_minifig_deleted AFTER DELETE ON owned_minifigs BEGIN
  INSERT INTO changed_items VALUES (OLD.id) ON CONFLICT DO NOTHING;
  DELETE FROM photos WHERE ownerId = OLD.id;
END;
CREATE TRIGGER minifig_check_updated AFTER UPDATE OF presentCount ON minifig_checks
WHEN NEW.requiredCount = OLD.requiredCount AND NEW.presentCount <> OLD.presentCount BEGIN
  INSERT INTO changed_items VALUES (NEW.ownedSetId) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER photo_inserted AFTER INSERT ON photos BEGIN
  INSERT INTO changed_items VALUES (NEW.ownerId) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER photo_deleted AFTER DELETE ON photos BEGIN
  INSERT INTO changed_items VALUES (OLD.ownerId) ON CONFLICT DO NOTHING;
END`;
