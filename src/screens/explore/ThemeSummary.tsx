import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { ItemImage } from '../../components/items/ItemImage';
import type { ThemeProgress } from '../../domain/themeProgress';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { SubThemeCard } from './SubThemeCard';

interface ThemeSummaryProps {
  theme: ThemeProgress;
  subThemes: readonly ThemeProgress[];
}

export function ThemeSummary({ theme, subThemes }: ThemeSummaryProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { ownedSetCount, setCount } = theme;
  const progressLabel = t('explore.themes.progress', { ownedSetCount, setCount });
  return (
    <>
      <HeroCard gradient="blue">
        <Row gap="lg">
          <ItemImage seed={theme.name} imageUrl={theme.imageUrl} size={64} />
          <Column fills gap="sm">
            {!!theme.parentName && <AppText variant="label">{theme.parentName}</AppText>}
            <AppText variant={isNarrow ? 'section' : 'heading'}>{progressLabel}</AppText>
            <ProgressBar fraction={ownedSetCount / setCount} accessibilityLabel={theme.name} />
          </Column>
        </Row>
      </HeroCard>
      {subThemes.length > 0 && (
        <ChipRow>
          {subThemes.map((subTheme) => (
            <SubThemeCard key={subTheme.id} theme={subTheme} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
