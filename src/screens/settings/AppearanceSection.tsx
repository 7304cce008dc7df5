import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, RowGroup } from '../../components/Card';
import { ColorPicker } from '../../components/ColorPicker';
import { SectionHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CurrencyPickerSheet } from '../../components/pickers/CurrencyPickerSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { LANGUAGES, THEME_MODES } from '../../domain/settings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n';
import { spacing } from '../../theme/tokens';

export function AppearanceSection() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const updateSettings = useUpdateSettings();
  const themeMode = useSetting('themeMode');
  const accentHex = useSetting('accentHex');
  const selectedLanguage = useSetting('language');
  const currency = useSetting('currency');

  function openLanguageSheet() {
    const options = LANGUAGES.map((language) => ({
      title: LANGUAGE_NAMES[language],
      isSelected: language === selectedLanguage,
      onPress: () => updateSettings({ language }),
    }));
    openSheet(<OptionSheet title={t('settings.language')} options={options} />);
  }

  function openCurrencySheet() {
    openSheet(
      <CurrencyPickerSheet
        subtitle={t('settings.currencyHint')}
        selectedCurrency={currency}
        onSelect={(newCurrency) => updateSettings({ currency: newCurrency })}
      />,
    );
  }

  return (
    <>
      <SectionHeader title={t('settings.appearance')} />
      <Card style={{ gap: spacing.sm, paddingBottom: spacing.sm }}>
        <SegmentedControl
          options={THEME_MODES.map((mode) => ({ value: mode, label: t(`settings.themeMode.${mode}`) }))}
          value={themeMode}
          onChange={(mode) => updateSettings({ themeMode: mode })}
        />
        <View style={{ marginHorizontal: -spacing.sm }}>
          <ColorPicker
            colorHex={accentHex}
            onChange={(colorHex) => updateSettings({ accentHex: colorHex })}
          />
        </View>
      </Card>
      <RowGroup>
        <ListRow
          icon="language"
          iconColor="info"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[selectedLanguage]}
          onPress={openLanguageSheet}
        />
        <ListRow
          icon="coins"
          iconColor="info"
          title={t('settings.currency')}
          value={currency}
          onPress={openCurrencySheet}
        />
      </RowGroup>
    </>
  );
}
