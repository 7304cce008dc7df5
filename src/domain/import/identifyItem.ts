import type { CatalogMinifig } from '../catalog';
import { MAX_NAME_LENGTH } from '../limits';
import { getCustomSetIdentity, type SetIdentity } from '../ownedItemFactory';
import { getBaseNumber, hasVariantSuffix, normalizeSetNumber } from '../setNumber';
import type { Issue, ItemIdentity, SkipReason, WarningReason } from './importPlan';
import { isCatalogFigNum, isMinifigNumber } from './itemNumber';
import type { ItemReference } from './readRow';
import { compareNames, findVariantsByName, isSeries } from './selectVariant';

/** The catalog records that a file refers to. Keys are lowercase. */
export interface CatalogExcerpt {
  variantsByBaseNumber: ReadonlyMap<string, readonly SetIdentity[]>;
  minifigsByNumber: ReadonlyMap<string, CatalogMinifig>;
}

interface Identification {
  identity: ItemIdentity;
  warning?: Issue<WarningReason>;
}

/** What Excel makes of a number such as 6848-1. */
const MONTH_YEAR_PATTERN = /^(jan|ene|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]?-\d+$/i;

export function getBaseNumberKey(number: string): string {
  return getBaseNumber(number).toLowerCase();
}

function identifyCatalogSet(set: SetIdentity, warningReason?: WarningReason): Identification {
  const warning = warningReason && { reason: warningReason, value: `${set.setNum} ${set.name}` };
  return { identity: { kind: 'set', set }, warning };
}

function identifyCustomSet(setNum: string, reference: ItemReference): Identification | Issue<SkipReason> {
  const { number, name, year, numParts, isCustom } = reference;
  if (name === '') return { reason: 'unknownNumber', value: number };
  if (name.length > MAX_NAME_LENGTH) return { reason: 'nameTooLong', value: name };
  return {
    identity: { kind: 'set', set: { ...getCustomSetIdentity(setNum, name), year, numParts } },
    warning: isCustom ? undefined : { reason: 'customSet', value: number },
  };
}

/** Catalogs number their variants differently, so a name that belongs to another variant outranks the suffix. */
function matchSuffixedNumber(variants: readonly SetIdentity[], { number, name }: ItemReference) {
  const numberedVariant = variants.find(({ setNum }) => setNum.toLowerCase() === number.toLowerCase());
  if (numberedVariant && (variants.length === 1 || name === '' || name === numberedVariant.name)) {
    return identifyCatalogSet(numberedVariant);
  }
  const [namedVariant, ...otherVariants] = findVariantsByName(variants, name);
  const isNameDecisive =
    namedVariant &&
    otherVariants.length === 0 &&
    namedVariant !== numberedVariant &&
    (!numberedVariant || compareNames(name, numberedVariant.name) < 0.5);
  if (isNameDecisive) return identifyCatalogSet(namedVariant, 'variantByName');
  return numberedVariant && identifyCatalogSet(numberedVariant);
}

function matchBaseNumber(variants: readonly SetIdentity[], { name, year }: ItemReference) {
  const namedVariants = variants.length > 1 ? findVariantsByName(variants, name) : variants;
  if (isSeries(variants) && name !== '' && namedVariants.length !== 1) return undefined;

  const nameCandidates = namedVariants.length > 0 ? namedVariants : variants;
  const yearCandidates = nameCandidates.filter((variant) => variant.year === year);
  const candidates = yearCandidates.length > 0 && !isSeries(variants) ? yearCandidates : nameCandidates;
  const variant = candidates.find(({ setNum }) => setNum.endsWith('-1')) ?? candidates[0];
  return variant && identifyCatalogSet(variant, candidates.length > 1 ? 'assumedVariant' : undefined);
}

/** A name that shares no word with the catalog's suggests a mistyped number or another brand's set. */
function checkName(match: Identification, { name }: ItemReference): Identification {
  const { identity } = match;
  if (identity.kind !== 'set' || name === '' || name === identity.set.name) return match;
  return compareNames(name, identity.set.name) > 0 ? match : identifyCatalogSet(identity.set, 'nameDiffers');
}

function identifyMinifig({ number, name }: ItemReference, catalog: CatalogExcerpt) {
  const catalogMinifig = catalog.minifigsByNumber.get(number.toLowerCase());
  if (!catalogMinifig && name === '') {
    return { reason: number === '' ? 'missingNumber' : 'unknownNumber', value: number } as const;
  }
  if (name.length > MAX_NAME_LENGTH && name !== catalogMinifig?.name) {
    return { reason: 'nameTooLong', value: name } as const;
  }
  const minifig = catalogMinifig
    ? { ...catalogMinifig, name: name || catalogMinifig.name }
    : { figNum: isCatalogFigNum(number) ? number : null, name, imageUrl: null };
  return { identity: { kind: 'minifig', minifig } } as const;
}

/** Finds the catalog item that a row means, or describes a custom one. */
export function identifyItem(
  reference: ItemReference,
  catalog: CatalogExcerpt,
  hasBrickLinkNumbers: boolean,
): Identification | Issue<SkipReason> {
  const { kind, number, isCustom } = reference;
  if (kind === 'part') return { reason: 'part', value: number };
  const variants = catalog.variantsByBaseNumber.get(getBaseNumberKey(number)) ?? [];
  if (kind === 'minifig' || (!isCustom && variants.length === 0 && isMinifigNumber(number))) {
    return identifyMinifig(reference, catalog);
  }
  if (number === '') return { reason: 'missingNumber', value: '' };
  // BrickLink gives a series' suffixes to its random bag and its complete set, not to the figures.
  if (hasBrickLinkNumbers && isSeries(variants)) return { reason: 'seriesNumber', value: number };

  const hasSuffix = hasVariantSuffix(number);
  const match = isCustom
    ? undefined
    : (hasSuffix ? matchSuffixedNumber : matchBaseNumber)(variants, reference);
  if (match) return match.warning ? match : checkName(match, reference);

  const setNum = normalizeSetNumber(number);
  const isPlausible = isCustom || (/\d/.test(number) && !MONTH_YEAR_PATTERN.test(number));
  if (setNum === null || !isPlausible || setNum.length > MAX_NAME_LENGTH) {
    return { reason: 'invalidNumber', value: number };
  }
  // A custom set in a catalog series keeps the bare number, because "-1" is another figure's.
  return identifyCustomSet(variants.length > 0 ? number : setNum, reference);
}
