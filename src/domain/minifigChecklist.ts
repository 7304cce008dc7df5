import type { CatalogMinifig } from './catalog';
import type { MinifigCheck } from './item';

export type ChecklistEntry = MinifigCheck & CatalogMinifig;

/** Counts copies, so a figure that is required twice and absent counts as 2. */
export function countMissingMinifigs(checks: readonly MinifigCheck[]): number {
  return checks.reduce((total, check) => total + check.requiredCount - check.presentCount, 0);
}
