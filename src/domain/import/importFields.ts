export const IMPORT_FIELDS = [
  'setNum',
  'variant',
  'name',
  'quantity',
  'owned',
  'wanted',
  'collection',
  'location',
  'buildState',
  'condition',
  'pricePaid',
  'ownValue',
  'currency',
  'purchaseDate',
  'builtAt',
  'dateAdded',
  'hasInstructions',
  'hasBox',
  'notes',
  'figNum',
  'kind',
  'isCustom',
  'year',
  'numParts',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column, or null for a column that is ignored. */
export type ColumnMapping = readonly (ImportField | null)[];

/** Several columns can hold these fields, such as a flag and a count for "owned", or "Sealed" and "Built". */
export const REPEATABLE_FIELDS: readonly ImportField[] = ['owned', 'wanted', 'buildState', 'notes'];

export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return isExclusive && currentField === field ? null : currentField;
  });
}

export function hasNumberColumn(mapping: ColumnMapping): boolean {
  return mapping.includes('setNum') || mapping.includes('figNum');
}
