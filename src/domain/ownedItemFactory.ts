import type { CatalogSet } from './catalog';
import type { OwnedMinifig, OwnedSet } from './item';

type RequiredFields = 'id' | 'collectionId' | 'currency' | 'createdAt';

export type SetIdentity = Pick<
  OwnedSet,
  'setNum' | 'isCustom' | 'name' | 'year' | 'themeId' | 'numParts' | 'imageUrl'
>;

const ITEM_DEFAULTS = { locationId: null, pricePaidCents: null, ownValueCents: null, notes: '' } as const;

/** The state of a newly purchased set. */
const SET_DEFAULTS = {
  buildState: 'sealed',
  builtAt: null,
  condition: 'new',
  hasInstructions: true,
  hasBox: true,
  purchaseDate: null,
  isFavorite: false,
  isReserved: false,
} as const;

export function getCatalogSetIdentity({
  setNum,
  name,
  year,
  themeId,
  numParts,
  imageUrl,
}: CatalogSet): SetIdentity {
  return { setNum, isCustom: false, name, year, themeId, numParts, imageUrl };
}

export function getSetIdentity({
  setNum,
  isCustom,
  name,
  year,
  themeId,
  numParts,
  imageUrl,
}: OwnedSet): SetIdentity {
  return { setNum, isCustom, name, year, themeId, numParts, imageUrl };
}

export function getCustomSetIdentity(setNum: string, name: string): SetIdentity {
  return { setNum, isCustom: true, name, year: null, themeId: null, numParts: null, imageUrl: null };
}

export function buildOwnedSet(
  identity: SetIdentity,
  fields: Pick<OwnedSet, RequiredFields> & Partial<OwnedSet>,
): OwnedSet {
  // Object.assign is faster than spreads here, which matters for a large import.
  return Object.assign({ ...ITEM_DEFAULTS }, SET_DEFAULTS, identity, fields);
}

export function buildOwnedMinifig(
  fields: Pick<OwnedMinifig, RequiredFields | 'name'> & Partial<OwnedMinifig>,
): OwnedMinifig {
  return { ...ITEM_DEFAULTS, figNum: null, imageUrl: null, condition: 'new', ...fields };
}
