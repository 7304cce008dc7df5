import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ItemFormValues } from '../../domain/itemFormSchemas';
import { TextButton } from '../Button';
import { CurrencyPickerSheet } from '../pickers/CurrencyPickerSheet';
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
  const { field } = useController<ItemFormValues, 'currency'>({ name: 'currency' });

  function promptCurrency() {
    openSheet(
      <CurrencyPickerSheet
        subtitle={t('items.editor.currencyHint')}
        selectedCurrency={field.value}
        onSelect={field.onChange}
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
