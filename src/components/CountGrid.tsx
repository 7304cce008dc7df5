import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../hooks/useSettings';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Column } from './Stack';

const COUNT_NAMES = [
  'setCount',
  'minifigCount',
  'wishlistSetCount',
  'collectionCount',
  'locationCount',
  'photoCount',
] as const;

/** Shows each count that `counts` defines above its label, up to three in a row. */
export function CountGrid({ counts }: { counts: Partial<Record<(typeof COUNT_NAMES)[number], number>> }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.grid}>
      {COUNT_NAMES.map((name) => {
        const count = counts[name];
        if (count === undefined) return null;
        const label = t(`backup.counts.${name}`, { count });
        return (
          <Column
            key={name}
            accessible
            accessibilityLabel={`${formatNumber(count)} ${label}`}
            gap="none"
            align="center"
            style={styles.cell}
          >
            <AppText variant="heading" color={count > 0 ? 'text' : 'textMuted'}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Column>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  cell: { width: '33.3%' },
});
