import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppContext } from '../../hooks/useAppContext';
import { useExchangeRates } from '../../hooks/useCatalog';
import { useSetting } from '../../hooks/useSettings';
import { getCurrencyName } from '../../i18n/currencyNames';
import { createThemedStyles } from '../../theme/ThemeContext';
import { getTint } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { OptionSheet } from '../sheets/OptionSheet';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

function CurrencyTile({ currency }: { currency: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <AppText variant="captionStrong" color="info">
        {currency}
      </AppText>
    </View>
  );
}

interface CurrencyPickerSheetProps {
  subtitle?: string;
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

export function CurrencyPickerSheet({ subtitle, selectedCurrency, onSelect }: CurrencyPickerSheetProps) {
  const { t } = useTranslation();
  const { settings } = useAppContext();
  const language = useSetting('language');
  const displayCurrency = useSetting('currency');
  const { data: rates } = useExchangeRates();
  // These are offered even without a rate. The order stays fixed while the sheet closes.
  const [firstCurrencies] = useState([
    selectedCurrency,
    displayCurrency,
    settings.getInitialState().currency,
  ]);

  const commonCurrencies = COMMON_CURRENCIES.filter((currency) => rates?.[currency]);
  const currencies = new Set([...firstCurrencies, ...commonCurrencies, ...Object.keys(rates ?? {})]);
  const options = [...currencies].map((currency) => ({
    leading: <CurrencyTile currency={currency} />,
    title: getCurrencyName(currency, language),
    subtitle: rates && !rates[currency] ? t('settings.noExchangeRate') : undefined,
    isSelected: currency === selectedCurrency,
    onPress: () => onSelect(currency),
  }));
  return <OptionSheet title={t('settings.currency')} subtitle={subtitle} options={options} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 46,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: getTint(colors, 'info'),
  },
}));
