import type { CalendarDate } from '../dates';
import type { BuildState, Condition, OwnedMinifig } from '../item';
import type { SetIdentity } from '../ownedItemFactory';
import type { ColumnMapping } from './importFields';
import type { DecimalSeparator } from './parseAmount';
import type { DateOrder, DateReadings } from './parseDate';

export interface ImportOptions {
  sheetIndex: number;
  mapping: ColumnMapping;
  /** Receives the rows that name no collection. */
  collectionId: string;
  defaultBuildState: BuildState;
  /** Applies to the amounts that name no currency. */
  currency: string;
  /** The user's answers; null until given. */
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator | null;
  shouldSkipExistingCopies: boolean;
}

export type SkipReason =
  | 'missingNumber'
  | 'invalidNumber'
  | 'unknownNumber'
  | 'seriesNumber'
  | 'invalidQuantity'
  | 'invalidAmount'
  | 'ambiguousAmount'
  | 'invalidCurrency'
  | 'nameTooLong'
  | 'notesTooLong'
  | 'tooManyCells'
  | 'notOwned'
  | 'part'
  | 'alreadyInCollection';

/** The row is imported, but not exactly as written. */
export type WarningReason =
  | 'customSet'
  | 'assumedVariant'
  | 'variantByName'
  | 'nameDiffers'
  | 'invalidValue'
  | 'invalidDate'
  | 'unknownStatus'
  | 'mixedCurrencies'
  | 'partlyInCollection';

export interface Issue<Reason> {
  reason: Reason;
  /** The text that the message quotes. */
  value: string;
}

export interface RowIssue<Reason = SkipReason | WarningReason> extends Issue<Reason> {
  rowNumber: number;
  /** The row's number and name, as written. */
  label: string;
}

/** What a row says about each of its copies. */
export interface CopyDetails {
  /** Empty for the target collection. */
  collectionName: string;
  locationPath: readonly string[];
  condition: Condition;
  pricePaidCents: number | null;
  ownValueCents: number | null;
  currency: string;
  purchaseDate: CalendarDate | null;
  builtAt: CalendarDate | null;
  dateAdded: CalendarDate | null;
  hasInstructions: boolean;
  hasBox: boolean;
  notes: string;
}

type MinifigIdentity = Pick<OwnedMinifig, 'figNum' | 'name' | 'imageUrl'>;

export type ItemIdentity = { kind: 'set'; set: SetIdentity } | { kind: 'minifig'; minifig: MinifigIdentity };

/** Equal copies that one row adds. A row that is both owned and on the wishlist gives two entries. */
export interface ImportEntry {
  rowNumber: number;
  identity: ItemIdentity;
  buildState: BuildState;
  copyCount: number;
  details: CopyDetails;
}

/** An ambiguous value of the file. The import cannot start until the matching option is set. */
export type ImportQuestion =
  | { option: 'dateOrder'; rowNumber: number; value: string; readings: DateReadings }
  | { option: 'decimalSeparator'; rowNumber: number; value: string };

export interface ImportCounts {
  ownedSetCount: number;
  wishlistSetCount: number;
  minifigCount: number;
}

export interface ImportPlan extends ImportCounts {
  entries: ImportEntry[];
  skippedRows: RowIssue<SkipReason>[];
  warnings: RowIssue<WarningReason>[];
  questions: ImportQuestion[];
  newCollectionNames: string[];
  /** Why the import cannot start. */
  blocker: 'noNumberColumn' | 'tooManyCopies' | 'unansweredQuestion' | null;
}

/** The rows that one import created. */
export interface ImportedIds {
  itemIds: readonly string[];
  locationIds: readonly string[];
  collectionIds: readonly string[];
}

export function countCopies({ ownedSetCount, wishlistSetCount, minifigCount }: ImportCounts): number {
  return ownedSetCount + wishlistSetCount + minifigCount;
}
