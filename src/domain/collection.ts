import type { Timestamp } from './dates';

export const COLLECTION_COLORS = [
  '#F59E0B',
  '#3B82F6',
  '#22C55E',
  '#EC4899',
  '#8B5CF6',
  '#14B8A6',
  '#EF4444',
] as const;

export interface Collection {
  id: string;
  name: string;
  colorHex: string;
  createdAt: Timestamp;
}

/** Returns the first color that no collection uses, and cycles once all are in use. */
export function selectCollectionColor(collections: readonly Collection[]): string {
  const unusedColor = COLLECTION_COLORS.find((color) =>
    collections.every(({ colorHex }) => colorHex !== color),
  );
  return (
    unusedColor ?? COLLECTION_COLORS[collections.length % COLLECTION_COLORS.length] ?? COLLECTION_COLORS[0]
  );
}
