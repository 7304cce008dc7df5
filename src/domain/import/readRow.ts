import type { ItemKind } from '../item';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_PIECE_COUNT } from '../limits';
import { decodeLocationPath, unescapeFormula } from './csvEscaping';
import type { ImportField } from './importFields';
import { getCellText, isBlankCell, type SourceRow } from './importFile';
import type { CopyDetails, ImportOptions, Issue, SkipReason, WarningReason } from './importPlan';
import { parseItemNumber } from './itemNumber';
import { selectDate } from './parseDate';
import { readRowAmounts } from './readRowAmounts';
import { readRowStatus, type RowStatus } from './readRowStatus';
import type { SheetReader } from './sheetReader';
import { parseFlag, parseKind } from './valueAliases';

/** What a row says about which item it is. */
export interface ItemReference {
  /** Null when only the number can tell. */
  kind: ItemKind | 'part' | null;
  number: string;
  name: string;
  isCustom: boolean;
  year: number | null;
  numParts: number | null;
}

export interface RowContent {
  status: RowStatus;
  details: CopyDetails;
  warnings: Issue<WarningReason>[];
}

function readName(reader: SheetReader, row: SourceRow, field: ImportField): string {
  const text = getCellText(reader.getCell(row, field));
  return text === '-' ? '' : unescapeFormula(text);
}

function readFlag(reader: SheetReader, row: SourceRow, field: ImportField): boolean | undefined {
  return reader.hasField(field) ? (parseFlag(reader.getValue(row, field)) ?? false) : undefined;
}

function readInteger(text: string, minimum: number, maximum: number): number | null {
  return /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum ? Number(text) : null;
}

/** In a sheet of minifigures (`isMinifigSheet`), a set number only says where the figure came from. */
export function readItemReference(
  reader: SheetReader,
  row: SourceRow,
  isMinifigSheet: boolean,
): ItemReference {
  const setNumber = parseItemNumber(reader.getValue(row, 'setNum'), reader.getValue(row, 'variant'));
  const figNum = unescapeFormula(reader.getValue(row, 'figNum'));
  const declaredKind = reader.hasField('kind') ? parseKind(reader.getValue(row, 'kind')) : undefined;
  const hasFigNum = declaredKind !== 'set' && (figNum !== '' || isMinifigSheet);
  // A collectible minifigure that is listed by its set number is a set in the catalog.
  const isSeriesSet = declaredKind === 'minifig' && /^\d/.test(setNumber.number);
  return {
    kind: hasFigNum ? 'minifig' : isSeriesSet ? 'set' : (declaredKind ?? null),
    number: hasFigNum ? figNum : setNumber.number,
    name: readName(reader, row, 'name') || setNumber.name,
    isCustom: readFlag(reader, row, 'isCustom') ?? false,
    year: readInteger(reader.getValue(row, 'year'), 1900, 2100),
    numParts: readInteger(reader.getValue(row, 'numParts'), 0, MAX_PIECE_COUNT),
  };
}

/** `options` holds the date order and the decimal separator that apply to the sheet. */
export function readRowContent(
  reader: SheetReader,
  row: SourceRow,
  options: ImportOptions,
): RowContent | Issue<SkipReason> {
  const warnings: Issue<WarningReason>[] = [];
  const status = readRowStatus(reader, row, options.defaultBuildState, warnings);
  if ('reason' in status) return status;
  const amounts = readRowAmounts(reader, row, options, warnings);
  if ('reason' in amounts) return amounts;

  const collectionName = readName(reader, row, 'collection');
  const locationText = readName(reader, row, 'location');
  if (locationText.length > MAX_NOTES_LENGTH) return { reason: 'nameTooLong', value: locationText };
  const locationPath = decodeLocationPath(locationText);
  const longName = [collectionName, ...locationPath].find((name) => name.length > MAX_NAME_LENGTH);
  if (longName) return { reason: 'nameTooLong', value: longName };
  const noteCells = reader.getCells(row, 'notes').filter((cell) => !isBlankCell(cell));
  const notes = noteCells.map((cell) => unescapeFormula(String(cell))).join('\n');
  if (notes.length > MAX_NOTES_LENGTH) return { reason: 'notesTooLong', value: '' };

  function readDateField(field: ImportField) {
    const value = reader.getValue(row, field);
    if (value === '') return null;
    const readings = reader.readDate(value);
    if (!readings.dayFirst && !readings.monthFirst) warnings.push({ reason: 'invalidDate', value });
    return selectDate(readings, options.dateOrder);
  }
  const purchaseDate = readDateField('purchaseDate');
  const details = {
    collectionName,
    locationPath,
    condition: status.condition,
    pricePaidCents: amounts.pricePaidCents,
    ownValueCents: amounts.ownValueCents,
    currency: amounts.currency,
    purchaseDate,
    builtAt: readDateField('builtAt'),
    dateAdded: readDateField('dateAdded') ?? purchaseDate,
    hasInstructions: readFlag(reader, row, 'hasInstructions') ?? true,
    hasBox: readFlag(reader, row, 'hasBox') ?? true,
    notes,
  };
  return { status, details, warnings };
}
