import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ItemFormValues } from '../../domain/itemFormSchemas';
import { useExchangeRates } from '../../hooks/useCatalog';
import { useSetting } from '../../hooks/useSettings';
import { getCurrencyName } from '../../i18n/currencyNames';
import { TextButton } from '../Button';
import { OptionSheet } from '../sheets/OptionSheet';
import { useOpenSheet } from '../sheets/SheetHost';
import { FieldPair } from './FieldPair';
import { FormTextField } from './FormTextField';

const AMOUNT_FIELDS = [
  { name: 'pricePaidCents', labelKey: 'items.editor.pricePaid' },
  { name: 'ownValueCents', labelKey: 'items.value.ownValue' },
] as const;

/** The price paid and the own value, with the currency that both share. */
export function AmountFields() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { data: rates = {} } = useExchangeRates();
  const language = useSetting('language');
  const displayCurrency = useSetting('currency');
  const { field } = useController<ItemFormValues, 'currency'>({ name: 'currency' });

  function promptCurrency() {
    const currencies = new Set([field.value, displayCurrency, ...Object.keys(rates)]);
    const options = [...currencies].map((currency) => ({
      title: `${currency} · ${getCurrencyName(currency, language)}`,
      isSelected: currency === field.value,
      onPress: () => field.onChange(currency),
    }));
    openSheet(
      <OptionSheet
        title={t('items.editor.currency')}
        subtitle={t('items.editor.currencyHint')}
        options={options}
      />,
    );
  }

  return (
    <FieldPair>
      {AMOUNT_FIELDS.map(({ name, labelKey }) => (
        <FormTextField
          key={name}
          name={name}
          label={t(labelKey)}
          placeholder={t('items.editor.optional')}
          keyboardType="decimal-pad"
          trailing={
            <TextButton
              label={field.value}
              accessibilityLabel={`${t('items.editor.currency')}, ${field.value}, ${t(labelKey)}`}
              onPress={promptCurrency}
            />
          }
        />
      ))}
    </FieldPair>
  );
}
