import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CheckIndicator } from '../../components/Indicators';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ItemImage } from '../../components/items/ItemImage';
import { rowStyles } from '../../components/rowStyles';
import type { WishlistEntry } from '../../domain/wishlist';
import { useEntryDetails } from './useEntryDetails';

interface GiftCandidateRowProps {
  entry: WishlistEntry;
  showsCollection: boolean;
  isChecked: boolean;
  onToggle: () => void;
}

export function GiftCandidateRow({ entry, showsCollection, isChecked, onToggle }: GiftCandidateRowProps) {
  const details = useEntryDetails(entry, showsCollection);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={`${entry.name}, ${details}`}
      onPress={() => onToggle()}
      style={rowStyles.row}
    >
      <CheckIndicator isChecked={isChecked} />
      <ItemImage seed={entry.setNum} imageUrl={entry.imageUrl} size={48} />
      <Column fills gap="xs">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {entry.name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {details}
        </AppText>
      </Column>
      {entry.isFavorite && <Icon name="star" size={14} color="accentText" />}
    </Touchable>
  );
}
