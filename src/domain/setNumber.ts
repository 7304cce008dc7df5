const SET_NUMBER_PATTERN = /^[0-9A-Za-z]+(-[0-9]+)?$/;
const VARIANT_SUFFIX_PATTERN = /-[0-9]+$/;

/** Removes surrounding spaces and a leading `#`. */
export function cleanSetNumberInput(input: string): string {
  return input.trim().replace(/^#\s*/, '');
}

/** Returns the number with its variant suffix, or null when `input` is not a valid set number. */
export function normalizeSetNumber(input: string): string | null {
  const setNum = cleanSetNumberInput(input);
  if (!SET_NUMBER_PATTERN.test(setNum)) return null;
  return hasVariantSuffix(setNum) ? setNum : `${setNum}-1`;
}

export function hasVariantSuffix(setNum: string): boolean {
  return VARIANT_SUFFIX_PATTERN.test(setNum);
}

export function getBaseNumber(setNum: string): string {
  return setNum.replace(VARIANT_SUFFIX_PATTERN, '');
}

/** Returns the number as printed on the box: the default suffix `-1` is omitted. */
export function formatSetNumber(setNum: string): string {
  return setNum.replace(/-1$/, '');
}
