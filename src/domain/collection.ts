import type { Timestamp } from './dates';
import { ACCENT_HEXES } from './settings';

export interface Collection {
  id: string;
  name: string;
  colorHex: string;
  createdAt: Timestamp;
}

/** Returns the first color that no collection uses, and cycles once all are in use. */
export function selectCollectionColor(collections: readonly Collection[]): string {
  const unusedColor = ACCENT_HEXES.find((color) => collections.every(({ colorHex }) => colorHex !== color));
  return unusedColor ?? ACCENT_HEXES[collections.length % ACCENT_HEXES.length] ?? ACCENT_HEXES[0];
}
