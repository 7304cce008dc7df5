const UPC_PATTERN = /^\d{12}$/;
const EAN_PATTERN = /^\d{13}$/;
const BOX_CODE_PATTERN = /^\d{7}$/;

/** Returns the catalog's key for a scanned code: a 13-digit EAN, or the first field of a Data Matrix code. */
export function normalizeBarcode(code: string): string {
  const [firstField = ''] = code.trim().split(/\s+/);
  return UPC_PATTERN.test(firstField) ? `0${firstField}` : firstField;
}

/** `barcode` is an EAN or a UPC, `boxCode` is the Data Matrix on a sealed box, and `other` is any other text. */
export type CodeType = 'barcode' | 'boxCode' | 'other';

export function classifyCode(code: string): CodeType {
  const key = normalizeBarcode(code);
  if (EAN_PATTERN.test(key)) return 'barcode';
  return BOX_CODE_PATTERN.test(key) ? 'boxCode' : 'other';
}
