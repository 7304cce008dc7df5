import type { Timestamp } from './dates';

export const LOCATION_ICONS = [
  'map-marker-alt',
  'couch',
  'bed',
  'child',
  'home',
  'warehouse',
  'door-closed',
  'briefcase',
  'archive',
  'box',
  'boxes',
  'layer-group',
  'border-all',
  'desktop',
  'star',
  'car',
  'toolbox',
  'gift',
] as const;

export type LocationIcon = (typeof LOCATION_ICONS)[number];

export const DEFAULT_LOCATION_ICON: LocationIcon = 'map-marker-alt';

export interface Location {
  id: string;
  name: string;
  parentId: string | null;
  icon: LocationIcon;
  /** 0 on every sibling until the user reorders them; equal values sort by name. */
  sortOrder: number;
  lastCheckedAt: Timestamp | null;
}

const PATH_SEPARATOR_PATTERN = /[>›]/;

export function hasPathSeparator(name: string): boolean {
  return PATH_SEPARATOR_PATTERN.test(name);
}

export function formatLocationPath(names: readonly string[]): string {
  return names.join(' › ');
}

/** Splits "Attic > Bin 3" or "Attic › Bin 3" into its names. */
export function parseLocationPath(path: string): string[] {
  return path
    .split(PATH_SEPARATOR_PATTERN)
    .map((name) => name.trim())
    .filter(Boolean);
}

/** Returns the sortOrder of a new sibling: last after a manual reorder, and otherwise 0, to sort by name. */
export function getNextSortOrder(siblings: readonly Location[]): number {
  const maxSortOrder = siblings.reduce((maximum, { sortOrder }) => Math.max(maximum, sortOrder), 0);
  return maxSortOrder === 0 ? 0 : maxSortOrder + 1;
}
