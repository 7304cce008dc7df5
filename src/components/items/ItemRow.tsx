import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CheckIndicator } from '../Indicators';
import { Touchable } from '../Touchable';
import { rowStyles } from '../rowStyles';
import { BuildStateBadge } from './BuildStateBadge';
import { ItemImage } from './ItemImage';
import {
  areItemPropsEqual,
  describeItem,
  getItemImageProps,
  getItemTouchableProps,
  type ItemViewProps,
} from './itemPresentation';

/** A longer caption, such as a full path, takes the room of the badge's label. */
const MAX_SHORT_CAPTION_LENGTH = 20;

export const ItemRow = memo(function ItemRow(props: ItemViewProps) {
  const { item, caption, captionIcon, isSelected } = props;
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const isBadgeCompact = isSelected !== undefined || caption.length > MAX_SHORT_CAPTION_LENGTH || isNarrow;
  return (
    <Touchable {...getItemTouchableProps(t, props)} style={rowStyles.row}>
      {isSelected !== undefined && <CheckIndicator isChecked={isSelected} />}
      <ItemImage {...getItemImageProps(item)} size={56} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {item.name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {describeItem(t, item)}
        </AppText>
        <View style={styles.caption}>
          <Icon name={captionIcon} size={11} color="accentText" />
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {caption}
          </AppText>
        </View>
      </View>
      {item.buildState && <BuildStateBadge buildState={item.buildState} isCompact={isBadgeCompact} />}
    </Touchable>
  );
}, areItemPropsEqual);

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
