import type { Collection } from '../collection';
import { MAX_NOTES_LENGTH } from '../limits';
import { createNameKey } from '../text';
import { createExistingCopyCounter, type ExistingCopies } from './existingCopies';
import { identifyItem, type CatalogExcerpt } from './identifyItem';
import { hasNumberColumn } from './importFields';
import { MAX_IMPORT_COPY_COUNT } from './importLimits';
import {
  countCopies,
  type ImportCounts,
  type ImportEntry,
  type ImportOptions,
  type ImportPlan,
  type Issue,
  type ItemIdentity,
} from './importPlan';
import type { RowContent } from './readRow';
import type { ParsedRow, ParsedSheet } from './readSheetRows';

const MIN_TRANSLATED_NAME_COUNT = 5;

interface PlanInput {
  sheet: ParsedSheet;
  hasBrickLinkNumbers: boolean;
  options: ImportOptions;
  catalog: CatalogExcerpt;
  collections: readonly Collection[];
  existingCopies: readonly ExistingCopies[];
}

function listRowEntries(
  { rowNumber, reference }: ParsedRow,
  identity: ItemIdentity,
  { status, details }: RowContent,
  isPriceExplicit: boolean,
): ImportEntry[] {
  const { buildState, ownedCount, wishlistCount } = status;
  const ownedEntry = { rowNumber, identity, buildState, copyCount: ownedCount, details };
  if (identity.kind === 'minifig') {
    // The catalog does not know other sites' figure IDs, so the notes keep them.
    const foreignNumber = identity.minifig.figNum === null ? reference.number : '';
    const notes = [details.notes, foreignNumber].filter(Boolean).join('\n').slice(0, MAX_NOTES_LENGTH);
    return ownedCount > 0 ? [{ ...ownedEntry, details: { ...details, notes } }] : [];
  }
  if (wishlistCount === 0) return [ownedEntry];
  const wishlistEntry: ImportEntry = {
    ...ownedEntry,
    buildState: 'wanted',
    copyCount: wishlistCount,
    details: isPriceExplicit && ownedCount === 0 ? details : { ...details, pricePaidCents: null },
  };
  return ownedCount > 0 ? [ownedEntry, wishlistEntry] : [wishlistEntry];
}

function countEntries(entries: readonly ImportEntry[]): ImportCounts {
  const counts = { ownedSetCount: 0, wishlistSetCount: 0, minifigCount: 0 };
  for (const { identity, buildState, copyCount } of entries) {
    if (identity.kind === 'minifig') counts.minifigCount += copyCount;
    else if (buildState === 'wanted') counts.wishlistSetCount += copyCount;
    else counts.ownedSetCount += copyCount;
  }
  return counts;
}

/** Returns the collections that `entries` name and that do not exist, each in its first spelling. */
export function listNewCollectionNames(
  entries: readonly ImportEntry[],
  collections: readonly Collection[],
): string[] {
  const knownKeys = new Set(['', ...collections.map(({ name }) => createNameKey(name))]);
  return [...new Set(entries.map(({ details }) => details.collectionName))].filter((name) => {
    const isNew = !knownKeys.has(createNameKey(name));
    knownKeys.add(createNameKey(name));
    return isNew;
  });
}

/** When many names differ from the catalog's, the sheet is in another language and the difference means nothing. */
function omitTranslatedNames(warnings: ImportPlan['warnings'], entryCount: number): ImportPlan['warnings'] {
  const otherWarnings = warnings.filter(({ reason }) => reason !== 'nameDiffers');
  const differenceCount = warnings.length - otherWarnings.length;
  const isTranslated = differenceCount >= MIN_TRANSLATED_NAME_COUNT && differenceCount > entryCount / 4;
  return isTranslated ? otherWarnings : warnings;
}

function findBlocker({ sheet, options }: PlanInput, counts: ImportCounts): ImportPlan['blocker'] {
  if (!hasNumberColumn(options.mapping)) return 'noNumberColumn';
  if (countCopies(counts) > MAX_IMPORT_COPY_COUNT) return 'tooManyCopies';
  return sheet.questions.some(({ option }) => options[option] === null) ? 'unansweredQuestion' : null;
}

/** Decides what an import adds and skips. */
export function buildImportPlan(input: PlanInput): ImportPlan {
  const { sheet, options, catalog, collections, existingCopies } = input;
  const targetName = collections.find(({ id }) => id === options.collectionId)?.name ?? '';
  const countExistingCopies = createExistingCopyCounter(existingCopies, targetName);
  const entries: ImportEntry[] = [];
  const skippedRows: ImportPlan['skippedRows'] = [];
  const warnings: ImportPlan['warnings'] = [];

  for (const row of hasNumberColumn(options.mapping) ? sheet.rows : []) {
    const { rowNumber, reference, content } = row;
    const locate = <Reason>(issue: Issue<Reason>) => ({
      rowNumber,
      label: `${reference.number} ${reference.name}`.trim(),
      ...issue,
    });
    const identification = identifyItem(reference, catalog, input.hasBrickLinkNumbers);
    if ('reason' in identification) {
      skippedRows.push(locate(identification));
      continue;
    }
    if ('reason' in content) {
      skippedRows.push(locate(content));
      continue;
    }

    const rowEntries = listRowEntries(row, identification.identity, content, sheet.isPriceExplicit);
    let existingCount = 0;
    const previousEntryCount = entries.length;
    for (const entry of rowEntries) {
      const matchedCount = countExistingCopies(entry);
      existingCount += matchedCount;
      entry.copyCount -= matchedCount;
      if (entry.copyCount > 0) entries.push(entry);
    }
    if (entries.length === previousEntryCount) {
      skippedRows.push(locate({ reason: existingCount > 0 ? 'alreadyInCollection' : 'notOwned', value: '' }));
      continue;
    }
    if (identification.warning) warnings.push(locate(identification.warning));
    if (existingCount > 0)
      warnings.push(locate({ reason: 'partlyInCollection', value: String(existingCount) }));
    warnings.push(...content.warnings.map(locate));
  }

  const counts = countEntries(entries);
  return {
    ...counts,
    entries,
    skippedRows,
    warnings: omitTranslatedNames(warnings, entries.length),
    questions: sheet.questions,
    newCollectionNames: listNewCollectionNames(entries, collections),
    blocker: findBlocker(input, counts),
  };
}
