/**
 * The trailing columns let an aggregate read its index alone. No index is
 * partial on `buildState <> 'wanted'`, because SQLite would then read the whole table in that index's order.
 */
export const ADD_COVERING_INDEXES = `
DROP INDEX owned_sets_by_number;
CREATE INDEX owned_sets_by_number ON owned_sets (setNum, collectionId, buildState);

DROP INDEX owned_sets_by_collection;
CREATE INDEX owned_sets_by_collection ON owned_sets (collectionId, buildState, numParts);

DROP INDEX owned_sets_by_date_added;
CREATE INDEX owned_sets_by_date_added ON owned_sets (createdAt, builtAt, numParts, buildState, collectionId);

CREATE INDEX owned_sets_by_theme ON owned_sets (themeId, setNum, numParts, isCustom, buildState, collectionId);
CREATE INDEX wishes_by_number ON owned_sets (setNum) WHERE buildState = 'wanted';
CREATE INDEX wishes_by_name ON owned_sets (nameSortKey, numberSortKey) WHERE buildState = 'wanted';
CREATE INDEX owned_minifigs_by_date_added ON owned_minifigs (createdAt)`;
