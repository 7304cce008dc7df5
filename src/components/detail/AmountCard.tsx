import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roundApproximateAmount, type DisplayAmount } from '../../domain/money';
import { useFormatters } from '../../hooks/useSettings';
import type { ColorName } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';

export interface AmountColumn {
  label: string;
  amount: DisplayAmount | null;
  isSigned?: boolean;
  color?: ColorName;
  caption?: string | null;
}

function AmountView({ label, amount, isSigned, color, caption }: AmountColumn) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const format = isSigned ? formatSignedMoney : formatMoney;
  return (
    <Column accessible gap="none" style={styles.column}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <Row gap="xs" align="baseline">
        {amount?.isApproximate && (
          <AppText variant="caption" color="textMuted">
            {t('items.value.approximate')}
          </AppText>
        )}
        <AppText variant="heading" color={amount ? color : 'textMuted'} style={styles.amount}>
          {amount ? format(roundApproximateAmount(amount)) : '–'}
        </AppText>
      </Row>
      {!!caption && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </Column>
  );
}

export function AmountCard({ columns, note }: { columns: readonly AmountColumn[]; note?: string | null }) {
  return (
    <Card>
      <Row wraps gap="md" align="flex-start">
        {columns.map((column) => (
          <AmountView key={column.label} {...column} />
        ))}
      </Row>
      {!!note && (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
  amount: { fontSize: 19, marginVertical: spacing.xs / 2 },
});
