import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { DonutChart } from '../../components/charts/DonutChart';
import type { Stats } from '../../domain/stats';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useFormatters } from '../../hooks/useSettings';
import { CHART_COLORS, radius, spacing } from '../../theme/tokens';

const CHART_ORDER = ['built', 'sealed', 'disassembled', 'storage'] as const;

export function CountTiles({
  totals,
  containedMinifigCount,
}: Pick<Stats, 'totals' | 'containedMinifigCount'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const tiles = [
    { unit: 'sets', icon: 'cubes', color: 'accentText', count: totals.setCount },
    { unit: 'pieces', icon: 'puzzle-piece', color: 'info', count: totals.pieceCount },
    { unit: 'minifigs', icon: 'user', color: 'success', count: totals.minifigCount + containedMinifigCount },
  ] as const;
  return (
    <Row align="stretch" wraps>
      {tiles.map(({ unit, icon, color, count }) => {
        const label = t(`stats.units.${unit}`, { count });
        return (
          <Card
            key={unit}
            accessible
            accessibilityLabel={`${formatNumber(count)} ${label}`}
            style={[styles.tile, !isNarrow && styles.evenTile]}
          >
            <IconTile name={icon} color={color} />
            <Column gap="none">
              <AppText variant={isNarrow ? 'bodyStrong' : 'heading'}>{formatNumber(count)}</AppText>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
            </Column>
          </Card>
        );
      })}
    </Row>
  );
}

export function BuildStateCard({
  totals,
  setCountByBuildState,
}: Pick<Stats, 'totals' | 'setCountByBuildState'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const segments = CHART_ORDER.map((buildState) => ({
    label: t(`common.buildState.${buildState}`),
    color: CHART_COLORS[buildState],
    count: setCountByBuildState[buildState],
  }));
  return (
    <Card style={styles.chartCard}>
      <DonutChart segments={segments}>
        <AppText variant={totals.setCount < 10_000 ? 'heading' : 'section'} allowFontScaling={false}>
          {formatNumber(totals.setCount)}
        </AppText>
        <AppText variant="caption" color="textMuted" allowFontScaling={false}>
          {t('stats.setUnit', { count: totals.setCount })}
        </AppText>
      </DonutChart>
      <Column gap="sm" style={styles.legend}>
        {segments.map(({ label, color, count }) => (
          <Row key={label} accessible>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="label" style={styles.legendLabel}>
              {label}
            </AppText>
            <AppText variant="bodyStrong">{formatNumber(count)}</AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 76, gap: spacing.sm, padding: spacing.md },
  evenTile: { minWidth: 108 },
  chartCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  legend: { flexGrow: 1 },
  legendLabel: { flexGrow: 1 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
