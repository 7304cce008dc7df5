import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { ValueChart } from '../../components/charts/ValueChart';
import { roundMoney } from '../../domain/money';
import type { Stats } from '../../domain/stats';
import type { Gain } from '../../domain/valuation';
import { useFormatters } from '../../hooks/useSettings';
import { describeOmissions, joinDetails } from '../../i18n/descriptions';
import { spacing } from '../../theme/tokens';

type ValueCardProps = Pick<Stats, 'totals' | 'valueHistory'>;

function GainBadge({ gain }: { gain: Gain }) {
  const { t } = useTranslation();
  const { formatSignedMoney, formatSignedPercent } = useFormatters();
  const label = joinDetails([
    formatSignedMoney(roundMoney(gain)),
    gain.ratio !== null && formatSignedPercent(gain.ratio),
  ]);
  return (
    <View accessible accessibilityLabel={t('stats.gainLabel', { gain: label })}>
      <Badge label={label} color={gain.cents < 0 ? 'danger' : 'success'} />
    </View>
  );
}

/** Like the chart, it keeps its size. The chart's label gives the same facts to a screen reader. */
function AxisText(props: ComponentProps<typeof AppText>) {
  return <AppText variant="caption" color="textMuted" allowFontScaling={false} {...props} />;
}

function ValueHistory({ totals, valueHistory }: ValueCardProps) {
  const { t } = useTranslation();
  const { formatMonthYear, formatAmount } = useFormatters();
  const [start, end] = [valueHistory[0], valueHistory.at(-1)].map(
    (point) => point && formatMonthYear(point.month),
  );
  const amounts = { value: formatAmount(totals.value), paid: formatAmount(totals.paid) };
  return (
    <>
      <ValueChart
        history={valueHistory}
        accessibilityLabel={t('stats.valueChartLabel', { start, end, ...amounts })}
      />
      <Row aria-hidden justify="space-between" gap="xs">
        <AxisText>{start}</AxisText>
        <AxisText>
          <AxisText color="accentText">—</AxisText>
          {`\u00a0${t('stats.value')}   - -\u00a0${t('stats.paid')}`}
        </AxisText>
        <AxisText>{end}</AxisText>
      </Row>
    </>
  );
}

export function ValueCard(props: ValueCardProps) {
  const { paid, value, gain } = props.totals;
  const { t } = useTranslation();
  const { formatAmount, formatRoundedMoney } = useFormatters();
  const hasAmounts = paid.cents + value.cents > 0;
  return (
    <HeroCard style={{ gap: spacing.sm }}>
      <Column gap="none">
        <Row justify="space-between" gap="xs" wraps>
          <AppText variant="caption" color="textMuted">
            {t(value.isApproximate ? 'stats.approximateCollectionValue' : 'stats.collectionValue')}
          </AppText>
          {gain && <GainBadge gain={gain} />}
        </Row>
        <AppText variant="display">{formatRoundedMoney(value)}</AppText>
        <AppText variant="caption" color="textMuted">
          {hasAmounts || props.totals.unconvertedPriceCount > 0
            ? joinDetails([
                paid.cents > 0 && t('stats.paidAmount', { amount: formatAmount(roundMoney(paid)) }),
                describeOmissions(t, props.totals),
              ])
            : t('stats.noAmounts')}
        </AppText>
      </Column>
      {hasAmounts && <ValueHistory {...props} />}
    </HeroCard>
  );
}
