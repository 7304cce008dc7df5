import type { Timestamp } from './dates';

export const MAX_BUNDLE_BYTES = 50_000_000;
export const MAX_UNCOMPRESSED_BUNDLE_BYTES = 300_000_000;

const UPDATE_INTERVAL_MS = 7 * 24 * 60 * 60 * 1_000;

export type CatalogFailureReason =
  'offline' | 'unreachable' | 'timeout' | 'serverError' | 'corrupt' | 'tooLarge' | 'storage';

export type CatalogUpdateResult =
  { status: 'updated' | 'unchanged' } | { status: 'failed'; reason: CatalogFailureReason };

/** Carries a failure's reason from the client or the installer to the update's result. */
export class CatalogUpdateError extends Error {
  override name = 'CatalogUpdateError';

  constructor(
    readonly reason: CatalogFailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function assertBundleSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new CatalogUpdateError('tooLarge', `Bundle size ${byteCount} exceeds ${maxByteCount} bytes.`);
  }
}

/** A `lastCatalogUpdate` in the future came from a wrong clock, and must not postpone the check. */
export function isCatalogCheckDue(lastCatalogUpdate: Timestamp | null, now: Date): boolean {
  if (lastCatalogUpdate === null) return true;
  const ageMs = now.getTime() - Date.parse(lastCatalogUpdate);
  return ageMs >= UPDATE_INTERVAL_MS || ageMs < 0;
}
