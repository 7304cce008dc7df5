import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { countItems } from '../../../domain/locationTree';
import type { ValueTotals } from '../../../domain/valuation';
import { useValueTotals } from '../../../hooks/useItems';
import { useFormatters } from '../../../hooks/useSettings';
import { spacing } from '../../../theme/tokens';

function Total({ value, label }: { value: string; label: string }) {
  return (
    <Column accessible gap="none" align="center" style={styles.total}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Column>
  );
}

function TotalsContent({ totals }: { totals: ValueTotals }) {
  const { t } = useTranslation();
  const { formatNumber, formatRoundedMoney } = useFormatters();
  const { minifigCount, pieceCount, value, unvaluedItemCount } = totals;
  const itemCount = countItems(totals);
  return (
    <>
      <Row wraps gap="md">
        <Total
          value={formatNumber(itemCount)}
          label={t(minifigCount > 0 ? 'locations.totals.items' : 'locations.totals.sets', {
            count: itemCount,
          })}
        />
        <Total value={formatNumber(pieceCount)} label={t('locations.totals.pieces', { count: pieceCount })} />
        <Total
          value={unvaluedItemCount < itemCount ? formatRoundedMoney(value) : '–'}
          label={t(value.isApproximate ? 'locations.totals.approximateValue' : 'locations.totals.value')}
        />
      </Row>
      {unvaluedItemCount > 0 && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('locations.totals.unvalued', { count: unvaluedItemCount })}
        </AppText>
      )}
    </>
  );
}

export function LocationTotals({ locationId }: { locationId: string | null }) {
  const { data: totals } = useValueTotals({ locationId });
  return <HeroCard style={styles.card}>{totals && <TotalsContent totals={totals} />}</HeroCard>;
}

const styles = StyleSheet.create({
  card: { minHeight: 76, justifyContent: 'center', gap: spacing.sm },
  total: { flexGrow: 1, minWidth: '25%' },
});
