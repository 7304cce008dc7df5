import { useTranslation } from 'react-i18next';
import type { OwnedMinifig, OwnedSet } from '../../domain/item';
import { roundApproximateAmount, type DisplayAmount } from '../../domain/money';
import { calculateGain, type ItemValuation } from '../../domain/valuation';
import { useFormatters } from '../../hooks/useSettings';
import { AmountCard, type AmountColumn } from './AmountCard';

interface ValueCardProps {
  item: OwnedSet | OwnedMinifig;
  valuation: ItemValuation;
  retailPrice?: DisplayAmount | null;
}

/** Paid, value and gain. An amount that has no exchange rate shows in the currency in which it was entered. */
export function ValueCard({ item, valuation, retailPrice }: ValueCardProps) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney, formatSignedPercent } = useFormatters();
  const { paid, value, estimate, isOwnValue } = valuation;
  const { currency } = item;
  const gain = calculateGain(paid, value);
  const toEnteredAmount = (cents: number | null) =>
    cents === null ? null : { cents, currency, isApproximate: false };
  const enteredPaid = toEnteredAmount(item.pricePaidCents);
  const enteredValue = toEnteredAmount(item.ownValueCents);
  if (!enteredPaid && !enteredValue && !value && !retailPrice) return null;

  const describePrice = (key: 'retailAmount' | 'resaleAmount', amount?: DisplayAmount | null) =>
    amount && t(`items.value.${key}`, { amount: formatAmount(roundApproximateAmount(amount)) });

  function describeConversion(): string | null {
    if ((enteredPaid && !paid) || (enteredValue && !value)) return t('items.value.noRate', { currency });
    const isConverted = paid?.isApproximate || (isOwnValue && value?.isApproximate);
    const amounts = [enteredPaid, enteredValue].filter((amount) => amount !== null).map(formatMoney);
    return isConverted ? t('items.value.converted', { amounts: amounts.join(' / ') }) : null;
  }

  const columns: AmountColumn[] = [
    {
      label: t('items.value.paid'),
      amount: paid ?? enteredPaid,
      caption: describePrice('retailAmount', retailPrice),
    },
    {
      label: t(value && !isOwnValue ? 'items.value.resaleValue' : 'items.value.ownValue'),
      amount: value ?? enteredValue,
      caption: isOwnValue ? describePrice('resaleAmount', estimate) : null,
    },
  ];
  if (gain) {
    columns.push({
      label: t(gain.cents < 0 ? 'items.value.loss' : 'items.value.gain'),
      amount: gain,
      isSigned: true,
      color: gain.cents < 0 ? 'danger' : 'success',
      caption: gain.ratio === null ? null : formatSignedPercent(gain.ratio),
    });
  }
  return <AmountCard columns={columns} note={describeConversion()} />;
}
