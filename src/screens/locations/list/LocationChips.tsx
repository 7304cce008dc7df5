import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { countItems, type LocationNode } from '../../../domain/locationTree';
import { useFormatters } from '../../../hooks/useSettings';
import { describeItemCounts } from '../../../i18n/descriptions';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/tokens';
import { useOpenLocation } from '../useOpenLocation';

const MAX_CHIP_COUNT = 6;

/** Between rows, this gap is the part of a touch target that its chip leaves empty. */
const CHIP_GAP = spacing.sm;

interface CountChipProps {
  label: string;
  itemCount?: number;
  accessibilityLabel?: string;
  onPress: () => void;
}

function CountChip({ label, itemCount, accessibilityLabel = label, onPress }: CountChipProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <AppText variant="labelStrong" numberOfLines={1}>
          {label}
        </AppText>
        {!!itemCount && (
          <AppText variant="label" color="textMuted" style={styles.count}>
            {formatNumber(itemCount)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export function LocationChips({
  nodes,
  onShowAll,
}: {
  nodes: readonly LocationNode[];
  onShowAll: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLocation = useOpenLocation();
  const visibleNodes = nodes.length > MAX_CHIP_COUNT ? nodes.slice(0, MAX_CHIP_COUNT - 1) : nodes;
  const hiddenCount = nodes.length - visibleNodes.length;
  return (
    <View style={styles.row}>
      {visibleNodes.map((node, index) => (
        <CountChip
          key={index}
          label={node.name}
          itemCount={countItems(node)}
          accessibilityLabel={`${node.name}, ${describeItemCounts(t, node)}`}
          onPress={() => openLocation(node.id)}
        />
      ))}
      {hiddenCount > 0 && (
        <CountChip label={t('locations.moreCount', { count: hiddenCount })} onPress={onShowAll} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: MIN_TOUCH_SIZE - CHIP_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md - 1,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  count: { flexShrink: 0 },
}));
