import type { CatalogMinifig, CatalogSet } from './catalog';
import type { OwnedSet } from './item';

/** A catalog set with what the user's collections hold of it. */
export interface CatalogListing extends CatalogSet {
  isOwned: boolean;
  wishlistRows: Pick<OwnedSet, 'id' | 'collectionId'>[];
}

export const OWNERSHIP_FILTERS = ['all', 'owned', 'notOwned'] as const;
export type OwnershipFilter = (typeof OWNERSHIP_FILTERS)[number];

export interface MinifigListing extends CatalogMinifig {
  isOwned: boolean;
}
