import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ItemImage } from '../../components/items/ItemImage';
import { rowStyles } from '../../components/rowStyles';
import type { ThemeProgress } from '../../domain/themeProgress';
import { useFormatters } from '../../hooks/useSettings';
import { useOpenTheme } from './useOpenTheme';

export function ThemeRow({ theme }: { theme: ThemeProgress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const openTheme = useOpenTheme();
  const { name, parentName, ownedSetCount, setCount } = theme;
  const progressLabel = t('explore.themes.progress', { ownedSetCount, setCount });
  return (
    <Touchable
      accessibilityLabel={[name, parentName, progressLabel].filter(Boolean).join(', ')}
      onPress={() => openTheme(theme.id)}
      style={rowStyles.row}
    >
      <ItemImage seed={name} imageUrl={theme.imageUrl} size={46} />
      <Column fills gap="sm">
        <Row justify="space-between">
          <Column fills gap="none">
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            {!!parentName && (
              <AppText variant="caption" color="textMuted">
                {parentName}
              </AppText>
            )}
          </Column>
          <AppText variant="label" color="textMuted">
            <AppText variant="labelStrong" style={{ fontWeight: '700' }}>
              {formatNumber(ownedSetCount)}
            </AppText>
            {` / ${formatNumber(setCount)}`}
          </AppText>
        </Row>
        {ownedSetCount > 0 && (
          <ProgressBar fraction={ownedSetCount / setCount} accessibilityLabel={progressLabel} />
        )}
      </Column>
      <Icon name="chevron-right" size={12} color="textMuted" />
    </Touchable>
  );
}
