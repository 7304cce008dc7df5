export const MAX_BUNDLE_BYTES = 50_000_000;
export const MAX_UNCOMPRESSED_BUNDLE_BYTES = 300_000_000;

export type CatalogFailureReason =
  'offline' | 'unreachable' | 'timeout' | 'serverError' | 'corrupt' | 'tooLarge' | 'storage';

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
