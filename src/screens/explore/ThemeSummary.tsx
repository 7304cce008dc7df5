import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { ItemImage } from '../../components/items/ItemImage';
import type { ThemeProgress } from '../../domain/themeProgress';
import { useFormatters } from '../../hooks/useSettings';
import { useOpenTheme } from './ThemeRow';

interface ThemeSummaryProps {
  theme: ThemeProgress;
  subThemes: readonly ThemeProgress[];
}

export function ThemeSummary({ theme, subThemes }: ThemeSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const openTheme = useOpenTheme();
  const { ownedSetCount, setCount } = theme;
  const progressLabel = t('explore.themes.progress', { ownedSetCount, setCount });
  return (
    <>
      <HeroCard gradient="blue">
        <Row gap="lg">
          <ItemImage seed={theme.name} imageUrl={theme.imageUrl} size={64} />
          <Column fills gap="sm">
            {!!theme.parentName && <AppText variant="label">{theme.parentName}</AppText>}
            <AppText variant="heading">{progressLabel}</AppText>
            <ProgressBar fraction={ownedSetCount / setCount} accessibilityLabel={theme.name} />
          </Column>
        </Row>
      </HeroCard>
      {subThemes.length > 0 && (
        <ChipRow>
          {subThemes.map((subTheme) => (
            <Chip
              key={subTheme.id}
              label={`${subTheme.name} · ${formatNumber(subTheme.ownedSetCount)} / ${formatNumber(subTheme.setCount)}`}
              trailingIcon="chevron-right"
              isSelected={false}
              onPress={() => openTheme(subTheme.id)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
