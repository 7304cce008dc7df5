import { normalizeSearchText } from '../text';

/** Returns the key on which spellings are equal: "Set-Nr.", "set nr" and "SetNr" give "setnr". */
export function createAliasKey(text: string): string {
  return normalizeSearchText(text.replace(/#/g, 'no').replace(/(n)\s*[°º]/gi, '$1o')).replace(/ /g, '');
}

/** Returns the keys of a comma-separated list of aliases, in order. */
export function parseAliases(aliases: string): string[] {
  return aliases.split(',').map(createAliasKey);
}

/** Indexes `[value, aliases]` pairs by alias key. */
export function indexAliases<Value>(entries: readonly (readonly [Value, string])[]): Map<string, Value> {
  return new Map(entries.flatMap(([value, aliases]) => parseAliases(aliases).map((key) => [key, value])));
}
