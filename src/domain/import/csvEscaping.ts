/**
 * Matches text that a spreadsheet would run as a formula. Export puts an apostrophe before it, and also before
 * such text that has apostrophes already, so that import can always remove exactly one.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Writes "Attic > Bin 3". A backslash escapes a separator that is part of a name. */
export function encodeLocationPath(names: readonly string[]): string {
  return names.map((name) => name.replace(/[\\>›]/g, '\\$&')).join(' > ');
}

export function decodeLocationPath(path: string): string[] {
  return (path.match(/(?:\\[\\>›]|[^>›])+/g) ?? [])
    .map((name) => name.replace(/\\([\\>›])/g, '$1').trim())
    .filter(Boolean);
}
