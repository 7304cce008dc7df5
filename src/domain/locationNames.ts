import { MAX_NAME_LENGTH } from './limits';
import { hasPathSeparator } from './location';
import { validateName, type NameError } from './names';
import { createNameKey } from './text';

export const MAX_NUMBERED_LOCATION_COUNT = 200;

export type LocationNameError = NameError | 'nameHasSeparator';

/** A separator is refused because a typed or imported path would split the name in two. */
export function validateLocationName(
  name: string,
  siblingNames: readonly string[],
): LocationNameError | null {
  return hasPathSeparator(name) ? 'nameHasSeparator' : validateName(name, siblingNames);
}

/** Returns null unless `text` is a whole number from 1 to MAX_NUMBERED_LOCATION_COUNT. */
export function parseLocationCount(text: string): number | null {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return count >= 1 && count <= MAX_NUMBERED_LOCATION_COUNT ? count : null;
}

/**
 * Numbers `name` from 1, or from the number that it ends in ("A08" gives "A08", "A09", "A10"), and skips the
 * names in `siblingNames`.
 */
export function createNumberedNames(name: string, count: number, siblingNames: readonly string[]): string[] {
  const trimmedName = name.trim();
  const digits = /\d{1,9}$/.exec(trimmedName)?.[0];
  const prefix = digits ? trimmedName.slice(0, -digits.length) : `${trimmedName} `;
  const siblingKeys = new Set(siblingNames.map(createNameKey));
  const names: string[] = [];
  for (let number = Number(digits ?? 1); names.length < count; number += 1) {
    const candidate = prefix + String(number).padStart(digits?.length ?? 1, '0');
    if (!siblingKeys.has(createNameKey(candidate))) names.push(candidate);
  }
  return names;
}

/** Returns "Name (2)", or the same with the next number whose name key is not in `reservedKeys`. */
export function createUniqueName(name: string, reservedKeys: ReadonlySet<string>): string {
  for (let number = 2; ; number += 1) {
    const suffix = ` (${number})`;
    // The replacement drops the first half of a surrogate pair that the truncation split.
    const stem = name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\ud800-\udbff]$/, '');
    if (!reservedKeys.has(createNameKey(stem + suffix))) return stem + suffix;
  }
}
