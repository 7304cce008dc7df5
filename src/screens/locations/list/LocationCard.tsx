import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useCardStyles } from '../../../components/Card';
import { Icon, IconTile, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { ItemImage } from '../../../components/items/ItemImage';
import { getItemImageProps } from '../../../components/items/itemPresentation';
import { countItems, type ItemCounts, type LocationNode } from '../../../domain/locationTree';
import { useItems } from '../../../hooks/useItems';
import { useFormatters } from '../../../hooks/useSettings';
import { describeItemCounts } from '../../../i18n/descriptions';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';
import { useOpenLocation } from '../useOpenLocation';
import { LocationChips } from './LocationChips';

const PICTURE_SIZE = 58;
const CARD_PADDING = 14;

/** A top-level location, or "Unassigned" when `id` is null. */
export interface LocationSummary extends ItemCounts {
  id: string | null;
  name: string;
  icon: IconName;
  children: readonly LocationNode[];
}

interface LocationCardProps {
  location: LocationSummary;
  width: number;
}

/** Shows the newest items. When they do not all fit, the last slot counts the others. */
function RecentItemPictures({ location, width }: LocationCardProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const slotCount = Math.round((width - 2 * CARD_PADDING) / (PICTURE_SIZE + spacing.sm));
  const { data: items } = useItems({ locationId: location.id }, 'dateAdded', slotCount);
  const itemCount = countItems(location);
  const pictureCount = itemCount > slotCount ? slotCount - 1 : itemCount;
  return (
    <View>
      <Row style={styles.pictures}>
        {Array.from({ length: pictureCount }, (_, index) => {
          const item = items?.[index];
          return item ? (
            <ItemImage key={index} {...getItemImageProps(item)} style={styles.picture} />
          ) : (
            <View key={index} testID="picture-skeleton" style={[styles.picture, styles.skeleton]} />
          );
        })}
        {itemCount > pictureCount && (
          <AppText
            variant="bodyStrong"
            color="textMuted"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.remainder}
          >
            +{formatNumber(itemCount - pictureCount)}
          </AppText>
        )}
      </Row>
      <View style={styles.baseline} />
    </View>
  );
}

export function LocationCard({ location, width }: LocationCardProps) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const openLocation = useOpenLocation();
  const { id, name, icon, children } = location;
  const description = describeItemCounts(t, location);
  return (
    <View style={[cardStyles.card, styles.card]}>
      <Touchable
        accessibilityLabel={`${name}, ${description}`}
        onPress={() => openLocation(id)}
        style={styles.summary}
      >
        <Row gap="md">
          <IconTile name={icon} color={id === null ? 'textMuted' : 'accentText'} />
          <Column fills gap="none">
            <AppText variant="section" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="label" color="textMuted">
              {description}
            </AppText>
          </Column>
          <Icon name="chevron-right" size={12} color="textMuted" />
        </Row>
        {countItems(location) > 0 && <RecentItemPictures location={location} width={width} />}
      </Touchable>
      {children.length > 0 && (
        <View style={styles.chips}>
          <LocationChips nodes={children} onShowAll={() => openLocation(id)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  summary: { gap: spacing.md, padding: CARD_PADDING },
  // A picture replaces its skeleton on load, which would cancel a press that started on the skeleton.
  pictures: { height: PICTURE_SIZE, paddingLeft: spacing.xs, pointerEvents: 'none' },
  picture: {
    flexShrink: 1,
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
  skeleton: { backgroundColor: colors.track },
  remainder: { flexGrow: 1, flexShrink: 0, fontSize: 14 },
  baseline: { height: 5, borderRadius: radius.pill, backgroundColor: colors.switchTrack },
  // Each chip's touch target is taller than the chip, and supplies part of the spacing.
  chips: { marginTop: -6, paddingHorizontal: CARD_PADDING, paddingBottom: 10 },
}));
