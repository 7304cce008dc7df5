import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { BarChart } from '../../components/charts/BarChart';
import { ItemImage } from '../../components/items/ItemImage';
import { PictureText } from '../../components/sharing/PictureFrame';
import { toCalendarDate } from '../../domain/dates';
import type { YearSummary } from '../../domain/stats';
import { useFormatters } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';
import { createThemedStyles } from '../../theme/ThemeContext';
import { applyOpacity } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';

/** The content of the year's picture. It belongs inside a PictureFrame. */
export function YearSummaryContent({ year, summary }: { year: number; summary: YearSummary }) {
  const { addedPieceCount, addedSetCount, addedSetCountByMonth, builtSetCount, biggestBuild } = summary;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatDate, formatMonth } = useFormatters();
  // The first count above 0 is the headline, so a year in which sets were only built does not lead with 0 pieces.
  const [headline, ...otherCounts] = [
    { count: addedPieceCount, label: t('stats.year.piecesAdded', { count: addedPieceCount }) },
    { count: addedSetCount, label: t('stats.year.setsAdded', { count: addedSetCount }) },
    { count: builtSetCount, label: t('stats.year.setsBuilt', { count: builtSetCount }) },
  ].filter(({ count }) => count > 0);
  const bars = addedSetCountByMonth.map((count, index) => ({
    count,
    label: formatMonth(toCalendarDate(new Date(year, index))),
  }));
  if (!headline) return null;

  return (
    <Column>
      <Column gap="none" align="center" style={styles.headline}>
        <PictureText color="textMuted">{joinDetails([t('stats.year.title'), year])}</PictureText>
        <PictureText
          variant="display"
          color="accentText"
          style={headline.count < 1e6 ? styles.hugeCount : styles.largeCount}
        >
          {formatNumber(headline.count)}
        </PictureText>
        <PictureText variant="section">{headline.label}</PictureText>
      </Column>
      {otherCounts.length > 0 && (
        <Row gap="md" align="stretch">
          {otherCounts.map(({ count, label }) => (
            <Column key={label} accessible fills gap="none" style={styles.panel}>
              <PictureText variant="title">{formatNumber(count)}</PictureText>
              <PictureText variant="caption" color="textMuted">
                {label}
              </PictureText>
            </Column>
          ))}
        </Row>
      )}
      {biggestBuild && (
        <Row accessible gap="md" style={styles.panel}>
          <ItemImage seed={biggestBuild.setNum} imageUrl={biggestBuild.imageUrl} size={76} />
          <Column fills gap="xs">
            <PictureText variant="caption" color="textMuted">
              {t('stats.year.biggestBuild')}
            </PictureText>
            <PictureText variant="section" numberOfLines={3}>
              {biggestBuild.name}
            </PictureText>
            <PictureText variant="caption" color="textMuted">
              {joinDetails([
                t('common.pieceCount', { count: biggestBuild.numParts }),
                biggestBuild.builtAt && formatDate(biggestBuild.builtAt),
              ])}
            </PictureText>
          </Column>
        </Row>
      )}
      {addedSetCount > 0 && (
        <View style={[styles.panel, styles.chart]}>
          <PictureText variant="caption" color="textMuted">
            {t('stats.year.byMonth')}
          </PictureText>
          <BarChart bars={bars} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  headline: { paddingVertical: spacing.lg },
  hugeCount: { fontSize: 64, letterSpacing: -2 },
  largeCount: { fontSize: 48, letterSpacing: -1.5 },
  panel: {
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.1),
    backgroundColor: applyOpacity(colors.background, 0.45),
  },
  chart: { gap: spacing.sm },
}));
