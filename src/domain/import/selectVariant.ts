import type { SetIdentity } from '../ownedItemFactory';
import { foldText } from '../text';

/** Words that catalogs add to a name or omit from it. */
const STOP_WORDS = new Set([
  'lego',
  'minifigure',
  'minifigures',
  'series',
  'the',
  'of',
  'and',
  'all',
  'sets',
]);

/** A name matches when it shares more than half of its words. */
const MIN_SIMILARITY = 0.5;

const MIN_SERIES_VARIANT_COUNT = 6;

/** True for the variants of a blind bag, which are different figures and not editions of one set. */
export function isSeries(variants: readonly SetIdentity[]): boolean {
  return variants.length >= MIN_SERIES_VARIANT_COUNT;
}

function splitWords(name: string): string[] {
  return foldText(name)
    .replace(/['’]/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !STOP_WORDS.has(word));
}

/** Returns the Dice coefficient of two word lists, and 1 for lists that differ only in spacing. */
function calculateSimilarity(words: readonly string[], otherWords: readonly string[]): number {
  if (words.length === 0) return 0;
  if (words.join('') === otherWords.join('')) return 1;
  const sharedCount = new Set(words.filter((word) => otherWords.includes(word))).size;
  return (2 * sharedCount) / (words.length + otherWords.length);
}

export function compareNames(name: string, otherName: string): number {
  return calculateSimilarity(splitWords(name), splitWords(otherName));
}

/** Returns the variants whose name is closest to `name`, or none when no name is close. */
export function findVariantsByName(variants: readonly SetIdentity[], name: string): SetIdentity[] {
  const exactMatches = variants.filter((variant) => variant.name === name);
  if (exactMatches.length > 0 || name === '') return exactMatches;
  const similarities = variants.map((variant) => compareNames(name, variant.name));
  const bestSimilarity = Math.max(...similarities);
  if (bestSimilarity <= MIN_SIMILARITY) return [];
  return variants.filter((_, index) => similarities[index] === bestSimilarity);
}
