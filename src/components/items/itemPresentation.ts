import type { TFunction } from 'i18next';
import { shallow } from 'zustand/shallow';
import type { ItemSummary } from '../../domain/itemList';
import { formatSetNumber } from '../../domain/setNumber';
import { joinDetails } from '../../i18n/descriptions';
import type { IconName } from '../Icon';

/** The props that ItemCard and ItemRow share. */
export interface ItemViewProps {
  item: ItemSummary;
  /** Where the item is: a location's name or path, or a collection's name. */
  caption: string;
  captionIcon: IconName;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (item: ItemSummary) => void;
  onLongPress?: (item: ItemSummary) => void;
}

/** Compares the item by value, because each query returns new objects for the rows that did not change. */
export function areItemPropsEqual(
  { item, ...props }: ItemViewProps,
  { item: nextItem, ...nextProps }: ItemViewProps,
): boolean {
  return shallow(item, nextItem) && shallow(props, nextProps);
}

function describeItemNumber(t: TFunction, { kind, number }: ItemSummary): string {
  if (number === null) return t('common.customMinifig');
  return kind === 'set' ? formatSetNumber(number) : t('common.minifig');
}

function describeMatchedMinifig(t: TFunction, { matchedMinifigName }: ItemSummary): string | null {
  return matchedMinifigName && t('collection.find.withMinifig', { name: matchedMinifigName });
}

/** Returns, for example, "10281 · 878 pcs", or "75192 · with Chewbacca" for a search result. */
export function describeItem(t: TFunction, item: ItemSummary): string {
  return joinDetails([
    describeItemNumber(t, item),
    describeMatchedMinifig(t, item) ??
      (item.numParts && t('common.shortPieceCount', { count: item.numParts })),
  ]);
}

export function getItemImageProps({ kind, number, name, imageUrl, photoPath }: ItemSummary) {
  return { kind, seed: number ?? name, imageUrl, photoPath };
}

export function getItemTouchableProps(
  t: TFunction,
  { item, caption, isSelected, onPress, onLongPress }: ItemViewProps,
) {
  const buildStateLabel = item.buildState && t(`common.buildState.${item.buildState}`);
  return {
    role: isSelected === undefined ? ('button' as const) : ('checkbox' as const),
    'aria-checked': isSelected,
    accessibilityLabel: [
      item.name,
      describeItemNumber(t, item),
      describeMatchedMinifig(t, item),
      caption,
      buildStateLabel,
    ]
      .filter(Boolean)
      .join(', '),
    onPress: () => onPress(item),
    onLongPress: onLongPress && (() => onLongPress(item)),
  };
}
