import type { CatalogMinifig } from './catalog';
import type { ItemSummary } from './itemList';
import type { SetMatch } from './scanResult';

export type ScannedProduct = { kind: 'set'; match: SetMatch } | { kind: 'minifig'; minifig: CatalogMinifig };

export type OwnedCopy = Pick<ItemSummary, 'id' | 'collectionId' | 'collectionName' | 'locationId'>;

export interface BatchEntry {
  /** The ID of `ownedCopy`, or the ID that the new item will have. */
  id: string;
  product: ScannedProduct;
  /** The copy to move, or null to add one. */
  ownedCopy: OwnedCopy | null;
}

export interface BatchDestination {
  locationId: string | null;
  /** Receives the new items. A moved copy stays in its own collection. */
  collectionId: string;
}

export type BatchDecision =
  | { kind: 'accept'; ownedCopy: OwnedCopy | null }
  /** `copies` has one element for each combination of collection and location. */
  | { kind: 'askMove'; copies: OwnedCopy[] }
  | { kind: 'askRepeat' };

export function getProductSummary(product: ScannedProduct) {
  const { name, imageUrl } = product.kind === 'set' ? product.match : product.minifig;
  const number = product.kind === 'set' ? product.match.setNum : product.minifig.figNum;
  return { kind: product.kind, number, name, imageUrl };
}

/** Decides which physical copy a scan of `product` means. `copies` are all the owned copies of it. */
export function decideBatchScan(
  product: ScannedProduct,
  copies: readonly OwnedCopy[],
  entries: readonly BatchEntry[],
  destination: BatchDestination,
): BatchDecision {
  const listedIds = new Set(entries.map(({ id }) => id));
  const unlistedCopies = copies.filter(({ id }) => !listedIds.has(id));
  const unassignedCopies = unlistedCopies.filter(({ locationId }) => locationId === null);
  const ownedCopy =
    unassignedCopies.find(({ collectionId }) => collectionId === destination.collectionId) ??
    unassignedCopies[0] ??
    unlistedCopies.find(({ locationId }) => locationId === destination.locationId);
  if (ownedCopy) return { kind: 'accept', ownedCopy };

  if (unlistedCopies.length > 0) {
    const copiesByGroup = new Map(
      unlistedCopies.map((copy) => [`${copy.collectionId} ${copy.locationId}`, copy]),
    );
    return { kind: 'askMove', copies: [...copiesByGroup.values()] };
  }

  // The camera can pass over one box twice, so a second copy is never added without a question.
  const { number } = getProductSummary(product);
  const isListed = entries.some((entry) => getProductSummary(entry.product).number === number);
  return isListed ? { kind: 'askRepeat' } : { kind: 'accept', ownedCopy: null };
}
