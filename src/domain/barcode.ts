const UPC_PATTERN = /^\d{12}$/;

/** Returns the catalog's key for a scanned code: a 13-digit EAN, or the first field of a Data Matrix code. */
export function normalizeBarcode(code: string): string {
  const [firstField = ''] = code.trim().split(/\s+/);
  return UPC_PATTERN.test(firstField) ? `0${firstField}` : firstField;
}
