import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useAppContext } from '../../hooks/useAppContext';
import { useExchangeRates } from '../../hooks/useCatalog';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { getCurrencyName } from '../../i18n/currencyNames';
import { createThemedStyles } from '../../theme/ThemeContext';
import { getTint } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';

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

export function CurrencySheet() {
  const { t } = useTranslation();
  const { settings } = useAppContext();
  const updateSettings = useUpdateSettings();
  const language = useSetting('language');
  const selectedCurrency = useSetting('currency');
  const { data: rates } = useExchangeRates();
  // The order stays fixed while the sheet closes. The device's currency is offered even without a rate.
  const [firstCurrencies] = useState([selectedCurrency, settings.getInitialState().currency]);

  const commonCurrencies = COMMON_CURRENCIES.filter((currency) => rates?.[currency]);
  const currencies = new Set([...firstCurrencies, ...commonCurrencies, ...Object.keys(rates ?? {})]);
  const options = [...currencies].map((currency) => ({
    leading: <CurrencyTile currency={currency} />,
    title: getCurrencyName(currency, language),
    subtitle: rates && !rates[currency] ? t('settings.noExchangeRate') : undefined,
    isSelected: currency === selectedCurrency,
    onPress: () => updateSettings({ currency }),
  }));
  return (
    <OptionSheet title={t('settings.currency')} subtitle={t('settings.currencyHint')} options={options} />
  );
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
