import type { BuildState, Condition, OwnedBuildState } from '../item';
import type { ImportField } from './importFields';
import type { Cell, SourceRow } from './importFile';
import { MAX_ROW_COPY_COUNT } from './importLimits';
import type { Issue, SkipReason, WarningReason } from './importPlan';
import { getCellValue, type SheetReader } from './sheetReader';
import { parseFlag, type StatusMeaning } from './valueAliases';

export interface RowStatus {
  ownedCount: number;
  wishlistCount: number;
  /** The state of the owned copies. */
  buildState: OwnedBuildState;
  condition: Condition;
}

/** Returns null for an empty cell, and NaN for one that holds neither a whole number nor yes or no. */
function parseCount(cell: Cell): number | null {
  const text = getCellValue(cell);
  if (text === '') return null;
  const digits = /^(?:[x×]\s?)?\+?(\d+)(?:[.,]0{1,2})?\s?[x×]?$/i.exec(text)?.[1];
  return Number(digits ?? parseFlag(text));
}

function readCount(
  reader: SheetReader,
  row: SourceRow,
  field: ImportField,
): number | Issue<SkipReason> | null {
  let maxCount: number | null = null;
  for (const cell of reader.getCells(row, field)) {
    const count = parseCount(cell);
    if (count === null) continue;
    if (!(count <= MAX_ROW_COPY_COUNT)) return { reason: 'invalidQuantity', value: getCellValue(cell) };
    maxCount = Math.max(maxCount ?? 0, count);
  }
  return maxCount;
}

/** In a column named after a state, such as "Sealed", an empty cell means no. Returns null for other text. */
function readStateFlag(value: string, headerState: BuildState | undefined): StatusMeaning | null {
  const flag = headerState && (value === '' ? false : parseFlag(value));
  if (flag === undefined) return null;
  if (flag) return { buildState: headerState };
  return headerState === 'sealed' ? { isOpened: true } : { isUnbuilt: headerState === 'built' };
}

/** Merges the meanings of the field's columns. An earlier meaning takes precedence. */
function readMeaning(
  reader: SheetReader,
  row: SourceRow,
  field: 'buildState' | 'condition',
  warnings: Issue<WarningReason>[],
): StatusMeaning {
  const headers = reader.getHeaders(field);
  const meanings = reader.getCells(row, field).flatMap((cell, index) => {
    const value = getCellValue(cell);
    const flagMeaning = readStateFlag(value, reader.listStatusMeanings(headers[index] ?? '')[0]?.buildState);
    if (flagMeaning) return [flagMeaning];
    const valueMeanings = reader.listStatusMeanings(value);
    if (value !== '' && valueMeanings.length === 0) warnings.push({ reason: 'unknownStatus', value });
    return valueMeanings;
  });
  return meanings.reduce((merged, meaning) => ({ ...meaning, ...merged }), {});
}

function selectBuildState(meaning: StatusMeaning, hasBuiltDate: boolean, defaultState: BuildState) {
  if (meaning.buildState && meaning.buildState !== 'wanted') return meaning.buildState;
  if (meaning.isUnbuilt) return meaning.isOpened || hasBuiltDate ? 'disassembled' : 'sealed';
  if (hasBuiltDate) return 'built';
  // Marketplaces call a sealed set "new".
  if (meaning.condition === 'new' && !meaning.isOpened) return 'sealed';
  const contradictsDefault = defaultState === 'sealed' && meaning.isOpened === true;
  return defaultState === 'wanted' || contradictsDefault ? 'built' : defaultState;
}

/** Reads how many copies a row owns and has on the wishlist, and in which state. */
export function readRowStatus(
  reader: SheetReader,
  row: SourceRow,
  defaultState: BuildState,
  warnings: Issue<WarningReason>[],
): RowStatus | Issue<SkipReason> {
  const quantity = readCount(reader, row, 'quantity');
  if (typeof quantity === 'object' && quantity) return quantity;
  const ownedCount = readCount(reader, row, 'owned');
  if (typeof ownedCount === 'object' && ownedCount) return ownedCount;
  const wishlistCount = readCount(reader, row, 'wanted');
  if (typeof wishlistCount === 'object' && wishlistCount) return wishlistCount;

  const stateMeaning = readMeaning(reader, row, 'buildState', warnings);
  const meaning = { ...stateMeaning, ...readMeaning(reader, row, 'condition', warnings) };
  meaning.buildState = stateMeaning.buildState ?? meaning.buildState;
  const buildState = selectBuildState(meaning, reader.getValue(row, 'builtAt') !== '', defaultState);
  const isWishlistRow = meaning.buildState
    ? meaning.buildState === 'wanted'
    : defaultState === 'wanted' && !meaning.isOwned;

  const counts = { ownedCount: 0, wishlistCount: wishlistCount ?? 0 };
  if (ownedCount) counts.ownedCount = Math.max(ownedCount, quantity ?? 0);
  else if (wishlistCount || isWishlistRow)
    counts.wishlistCount = Math.max(wishlistCount ?? 0, quantity ?? 0, 1);
  else if (ownedCount === null) counts.ownedCount = quantity ?? (reader.hasField('owned') ? 0 : 1);
  if (meaning.isOwned === false || counts.ownedCount + counts.wishlistCount === 0)
    return { reason: 'notOwned', value: '' };

  const isNew = buildState === 'sealed' || counts.ownedCount === 0;
  return {
    ownedCount: counts.ownedCount,
    wishlistCount: counts.wishlistCount,
    buildState,
    condition: meaning.condition ?? (isNew ? 'new' : 'good'),
  };
}
