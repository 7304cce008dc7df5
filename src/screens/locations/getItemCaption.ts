import type { ItemSummary } from '../../domain/itemList';

/** Names the descendant of `locationId` that holds `item`, or the collection of an item that is directly there. */
export function getItemCaption(item: ItemSummary, locationId: string | null) {
  return item.locationName !== null && item.locationId !== locationId
    ? { caption: item.locationName, captionIcon: 'map-marker-alt' as const }
    : { caption: item.collectionName, captionIcon: 'layer-group' as const };
}
