import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useCardStyles } from '../Card';
import { Icon } from '../Icon';
import { CheckIndicator } from '../Indicators';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { BuildStateBadge } from './BuildStateBadge';
import { ItemImage } from './ItemImage';
import {
  areItemPropsEqual,
  describeItem,
  getItemImageProps,
  getItemTouchableProps,
  type ItemViewProps,
} from './itemPresentation';

export const ItemCard = memo(function ItemCard(props: ItemViewProps) {
  const { item, caption, captionIcon, isSelected } = props;
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  return (
    <Touchable
      {...getItemTouchableProps(t, props)}
      style={[cardStyles.card, styles.card, isSelected && styles.selected]}
    >
      <ItemImage {...getItemImageProps(item)} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {describeItem(t, item)}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {item.name}
        </AppText>
        <Row gap="xs" style={styles.captionRow}>
          <Icon name={captionIcon} size={11} color="accentText" />
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
            {caption}
          </AppText>
          {item.buildState && <BuildStateBadge buildState={item.buildState} isCompact />}
        </Row>
      </View>
      {isSelected !== undefined && (
        <View style={styles.check}>
          <CheckIndicator isChecked={isSelected} />
        </View>
      )}
    </Touchable>
  );
}, areItemPropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  card: { margin: spacing.md / 2 },
  selected: { borderColor: colors.accent },
  image: { width: '100%', aspectRatio: 4 / 3 },
  text: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  captionRow: { minHeight: 21 },
  caption: { flex: 1 },
  check: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
