import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton, TextButton } from '../../components/Button';
import { useCardStyles } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ItemImage } from '../../components/items/ItemImage';
import { RetirementBadge, useRetirementHint } from '../../components/items/RetirementBadge';
import { rowStyles } from '../../components/rowStyles';
import { abbreviateText } from '../../domain/text';
import type { WishlistEntry } from '../../domain/wishlist';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme/tokens';
import { useEntryDetails } from './useEntryDetails';

interface WishlistCardProps {
  entry: WishlistEntry;
  showsCollection: boolean;
  onMarkOwned: () => void;
  onOpenActions: () => void;
}

export function WishlistCard({ entry, showsCollection, onMarkOwned, onOpenActions }: WishlistCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardStyles = useCardStyles();
  const isNarrow = useIsNarrowScreen();
  const details = useEntryDetails(entry, showsCollection);
  const retirementHint = useRetirementHint(entry.retireDate);
  const { id, name, setNum, imageUrl, photoPath, owningCollection } = entry;
  const badges = [
    entry.isFavorite && ({ icon: 'star', color: 'accentText', label: t('wishlist.favorite') } as const),
    entry.isReserved && ({ icon: 'gift', color: 'info', label: t('wishlist.reserved') } as const),
    owningCollection &&
      ({
        icon: 'check',
        color: 'success',
        label:
          owningCollection.id === entry.collectionId
            ? t('wishlist.alreadyOwned')
            : t('wishlist.ownedIn', { name: abbreviateText(owningCollection.name) }),
      } as const),
  ].filter((badge) => !!badge);

  // On a narrow screen the row is outside the Touchable, whose label already includes each badge.
  const badgeRow = (!!retirementHint || badges.length > 0) && (
    <Row aria-hidden={isNarrow} wraps gap="xs" style={isNarrow ? styles.fullWidthBadges : styles.badges}>
      <RetirementBadge retireDate={entry.retireDate} />
      {badges.map((badge) => (
        <Badge key={badge.icon} {...badge} />
      ))}
    </Row>
  );

  return (
    <View style={[cardStyles.card, styles.card]}>
      <Row gap="none" align="stretch">
        <Touchable
          accessibilityLabel={[name, details, retirementHint?.label, ...badges.map(({ label }) => label)]
            .filter(Boolean)
            .join(', ')}
          onPress={() => navigation.navigate('SetDetail', { id })}
          style={[rowStyles.row, rowStyles.beforeActions]}
        >
          <ItemImage seed={setNum} imageUrl={imageUrl} photoPath={photoPath} size={isNarrow ? 52 : 76} />
          <Column fills gap="xs">
            <AppText variant="bodyStrong" numberOfLines={3}>
              {name}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={3}>
              {details}
            </AppText>
            {!isNarrow && badgeRow}
          </Column>
        </Touchable>
        <Column gap="none" align="flex-end" justify="space-between" style={styles.actions}>
          <TextButton
            label={t('wishlist.markOwned')}
            accessibilityLabel={t('wishlist.markOwnedNamed', { name })}
            onPress={onMarkOwned}
          />
          <IconButton
            isPlain
            icon="ellipsis-h"
            accessibilityLabel={t('wishlist.moreActions', { name })}
            onPress={onOpenActions}
          />
        </Column>
      </Row>
      {isNarrow && badgeRow}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  badges: { marginTop: spacing.xs },
  fullWidthBadges: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  actions: { paddingVertical: 2, paddingLeft: spacing.sm, paddingRight: 10 },
});
