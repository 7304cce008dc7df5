/** Expo derives the code from the native exception's class name. The message may be localized. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** Some modules return a file URI on one platform and a plain path on the other. */
export function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/')
    ? `file://${pathOrUri.split('/').map(encodeURIComponent).join('/')}`
    : pathOrUri;
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');
}
