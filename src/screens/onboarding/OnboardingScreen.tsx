import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Wordmark } from '../../components/Brand';
import { Button, TextButton } from '../../components/Button';
import { useCardStyles } from '../../components/Card';
import { Illustration } from '../../components/EmptyState';
import { Screen, ScrollBody } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { LANGUAGES } from '../../domain/settings';
import { useCompleteOnboarding } from '../../hooks/useCollections';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { width, height } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const openSheet = useOpenSheet();
  const selectedLanguage = useSetting('language');
  const updateSettings = useUpdateSettings();
  const completeOnboarding = useCompleteOnboarding();

  function finishOnboarding(firstScreen?: 'Add' | 'Import' | 'Restore') {
    const routes = firstScreen
      ? [{ name: 'Tabs' as const }, { name: firstScreen }]
      : [{ name: 'Tabs' as const }];
    completeOnboarding.run(undefined, () => navigation.reset({ index: routes.length - 1, routes }));
  }

  function promptImportOrRestore() {
    openSheet(
      <OptionSheet
        title={t('onboarding.importOrRestore')}
        options={[
          {
            icon: 'file-import',
            title: t('onboarding.import'),
            subtitle: t('onboarding.importHint'),
            onPress: () => finishOnboarding('Import'),
          },
          {
            icon: 'history',
            title: t('onboarding.restore'),
            subtitle: t('onboarding.restoreHint'),
            onPress: () => finishOnboarding('Restore'),
          },
        ]}
      />,
    );
  }

  return (
    <Screen hasPattern>
      <ScrollBody style={styles.body}>
        <Column align="center" justify="flex-end" style={styles.introduction}>
          <Illustration name="shelf" size={Math.min(width * 0.74, height * (height < 700 ? 0.24 : 0.35))} />
          <Wordmark fontSize={40} />
          <AppText color="textMuted" isCentered style={isNarrow ? styles.narrowTagline : styles.tagline}>
            {t('onboarding.tagline')}
            {'\n'}
            {t('onboarding.privacy')}
          </AppText>
        </Column>
        <Row role="radiogroup" wraps style={styles.languages}>
          {LANGUAGES.map((language) => (
            <Touchable
              key={language}
              role="radio"
              aria-checked={language === selectedLanguage}
              accessibilityLabel={LANGUAGE_NAMES[language]}
              onPress={() => updateSettings({ language })}
              style={[
                cardStyles.card,
                styles.language,
                language === selectedLanguage && styles.selectedLanguage,
              ]}
            >
              <AppText variant="bodyStrong" color={language === selectedLanguage ? 'accentText' : 'text'}>
                {LANGUAGE_NAMES[language]}
              </AppText>
            </Touchable>
          ))}
        </Row>
        <Column gap="sm" justify="flex-end" style={styles.actions}>
          <Button icon="plus" label={t('onboarding.addFirstSet')} onPress={() => finishOnboarding('Add')} />
          <Row justify={isNarrow ? 'space-around' : 'space-between'} wraps>
            <TextButton
              color="textMuted"
              label={t('onboarding.importOrRestore')}
              onPress={promptImportOrRestore}
            />
            <TextButton color="textMuted" label={t('onboarding.skip')} onPress={finishOnboarding} />
          </Row>
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { maxWidth: 460, paddingHorizontal: spacing.xl, gap: spacing.xl },
  introduction: { flexGrow: 1 },
  tagline: { fontSize: 16, lineHeight: 24 },
  narrowTagline: { fontSize: 14, lineHeight: 21 },
  languages: { gap: 10 },
  language: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  selectedLanguage: { borderColor: colors.accent, borderWidth: 2 },
  actions: { flexGrow: 1 },
}));
