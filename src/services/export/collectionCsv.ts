import Papa from 'papaparse';
import type { Collection } from '../../domain/collection';
import { toCalendarDate } from '../../domain/dates';
import { encodeLocationPath, FORMULA_PATTERN } from '../../domain/import/csvEscaping';
import type { OwnedMinifig, OwnedSet } from '../../domain/item';
import type { Location } from '../../domain/location';
import type { Language } from '../../domain/settings';

const COLUMNS = [
  'set_number',
  'name',
  'quantity',
  'collection',
  'location',
  'build_state',
  'condition',
  'price_paid',
  'own_value',
  'currency',
  'purchase_date',
  'built_date',
  'date_added',
  'instructions',
  'box',
  'notes',
  'type',
  'fig_number',
  'custom',
  'year',
  'pieces',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Excel converts a number such as 6848-1 to January 6848. */
const DATE_LIKE_PATTERN = /^(\d{1,2}|19\d\d|[2-9]\d{3})-([1-9]|1[0-2])$/;

const LINE_END = '\r\n';

interface CsvWriterOptions {
  collections: readonly Collection[];
  locations: readonly Location[];
  language: Language;
}

function listPathNames(locationsById: ReadonlyMap<string | null, Location>, id: string): string[] {
  const names: string[] = [];
  for (let location = locationsById.get(id); location; location = locationsById.get(location.parentId)) {
    names.push(location.name);
  }
  return names.reverse();
}

const formatFlag = (flag: boolean) => (flag ? 'yes' : 'no');

/** Writes one row for each copy, with the separators that Excel expects in `language`. */
export function createCsvWriter({ collections, locations, language }: CsvWriterOptions) {
  const [delimiter, decimalSeparator] = language === 'en' ? [',', '.'] : [';', ','];
  const collectionNames = new Map(collections.map(({ id, name }) => [id, name]));
  const locationsById = new Map(locations.map((location) => [location.id, location]));
  const paths = new Map<string | null, string>(
    locations.map(({ id }) => [id, encodeLocationPath(listPathNames(locationsById, id))]),
  );
  const formatCents = (cents: number | null) =>
    cents === null ? null : (cents / 100).toFixed(2).replace('.', decimalSeparator);

  const toItemRow = (item: OwnedSet | OwnedMinifig): CsvRow => ({
    name: item.name,
    quantity: 1,
    collection: collectionNames.get(item.collectionId),
    location: paths.get(item.locationId),
    condition: item.condition,
    price_paid: formatCents(item.pricePaidCents),
    own_value: formatCents(item.ownValueCents),
    currency: item.currency,
    date_added: toCalendarDate(item.createdAt),
    notes: item.notes,
  });
  const toSetRow = (set: OwnedSet): CsvRow =>
    Object.assign(toItemRow(set), {
      type: 'set',
      set_number: DATE_LIKE_PATTERN.test(set.setNum) ? `'${set.setNum}` : set.setNum,
      build_state: set.buildState,
      purchase_date: set.purchaseDate,
      built_date: set.builtAt,
      instructions: formatFlag(set.hasInstructions),
      box: formatFlag(set.hasBox),
      custom: formatFlag(set.isCustom),
      year: set.year,
      pieces: set.numParts,
    });
  const toMinifigRow = (minifig: OwnedMinifig): CsvRow => ({
    ...toItemRow(minifig),
    type: 'minifig',
    fig_number: minifig.figNum,
  });

  const parts = [BYTE_ORDER_MARK, COLUMNS.join(delimiter), LINE_END];
  function appendRows(data: CsvRow[]): void {
    if (data.length === 0) return;
    const csv = Papa.unparse(
      { fields: [...COLUMNS], data },
      { delimiter, header: false, escapeFormulae: FORMULA_PATTERN },
    );
    // Unlike concatenation, join copies the text, which releases the fragments that it was built from.
    parts.push([csv, LINE_END].join(''));
  }

  return {
    appendSets: (sets: readonly OwnedSet[]) => appendRows(sets.map(toSetRow)),
    appendMinifigs: (minifigs: readonly OwnedMinifig[]) => appendRows(minifigs.map(toMinifigRow)),
    getText: () => parts.join(''),
  };
}
