import type { CodeType } from './barcode';
import type { CatalogMinifig, CatalogSet } from './catalog';
import type { Timestamp } from './dates';
import { getCatalogSetIdentity, type SetIdentity } from './ownedItemFactory';

export interface SetMatch extends SetIdentity {
  /** Null for a set that only the user's own data contains. */
  catalogSet: CatalogSet | null;
}

/** `sets` and `minifigs` have at least one element. */
export type ScanResult =
  | { kind: 'sets'; sets: SetMatch[] }
  | { kind: 'minifigs'; minifigs: CatalogMinifig[] }
  | { kind: 'locationLabel'; locationId: string }
  | { kind: 'unknown'; codeType: CodeType };

export type NumberRejection = 'required' | 'invalid';

/** An `unlisted` number is well formed, and names no known set. */
export type NumberResult =
  | { kind: 'sets'; sets: SetMatch[] }
  | { kind: 'unlisted'; setNum: string }
  | { kind: 'rejected'; reason: NumberRejection };

/** The set number that the user entered for a barcode that the catalog lacks. */
export interface BarcodePairing {
  barcode: string;
  setNum: string;
  createdAt: Timestamp;
}

export function toSetMatch(catalogSet: CatalogSet): SetMatch {
  return { ...getCatalogSetIdentity(catalogSet), catalogSet };
}
