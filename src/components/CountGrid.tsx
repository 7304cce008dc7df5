import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../hooks/useSettings';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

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
    <Row wraps gap="none" style={styles.grid}>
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
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.lg },
  cell: { flexGrow: 1, minWidth: '29%', paddingHorizontal: 2 },
});
