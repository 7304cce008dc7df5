const ASCII_PATTERN = /^[ -~]*$/;
const NUMBER_WIDTH = 12;
const MAX_QUOTED_LENGTH = 60;

/** Lowercases `text` and removes its accents. */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  // Unicode normalization dominates a catalog install, and almost every name is ASCII.
  if (ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/ø/g, 'o');
}

/** Folds `text` and deletes its punctuation, so that "X-Wing" matches "xwing". The result has no LIKE wildcard. */
export function normalizeSearchText(text: string): string {
  return foldText(text)
    .replace(/[!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u203a\u2122]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Returns a key whose binary order is the natural order: "Bin 2" precedes "Bin 10". */
export function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Returns the key on which two names count as equal: case and surrounding spaces are ignored. */
export function createNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Returns a hash that is stable across launches and platforms. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1)
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_003;
  return hash;
}

/** Shortens `text` to one line, for quoting it inside a message. */
export function abbreviateText(text: string): string {
  const line = text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_QUOTED_LENGTH ? `${line}…` : line;
}
