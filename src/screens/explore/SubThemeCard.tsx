import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { ThemeProgress } from '../../domain/themeProgress';
import { radius, spacing } from '../../theme/tokens';
import { useOpenTheme } from './useOpenTheme';

export function SubThemeCard({ theme }: { theme: ThemeProgress }) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const openTheme = useOpenTheme();
  const { id, name, ownedSetCount, setCount } = theme;
  const progressLabel = t('explore.themes.progress', { ownedSetCount, setCount });
  return (
    <Touchable
      accessibilityLabel={`${name}, ${progressLabel}`}
      onPress={() => openTheme(id)}
      style={[cardStyles.card, styles.card]}
    >
      <Column gap="none">
        <AppText variant="labelStrong">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {progressLabel}
        </AppText>
      </Column>
      <Icon name="chevron-right" size={10} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
});
