import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { Stats } from '../../domain/stats';
import { useFormatters } from '../../hooks/useSettings';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

export function TopThemes({ topThemes }: Pick<Stats, 'topThemes'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const [largestTheme] = topThemes;
  if (!largestTheme) return null;
  return (
    <>
      <SectionHeader title={t('stats.topThemes')} />
      <Card style={styles.card}>
        {topThemes.map(({ themeId, name, setCount }) => (
          <Touchable
            key={themeId}
            accessibilityLabel={`${name}, ${t('common.setCount', { count: setCount })}`}
            onPress={() => navigation.navigate('ThemeDetail', { themeId })}
            style={styles.row}
          >
            <AppText variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <Column fills>
              <ProgressBar fraction={setCount / largestTheme.setCount} accessibilityLabel={name} />
            </Column>
            <AppText variant="bodyStrong" style={styles.count}>
              {formatNumber(setCount)}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: '38%' },
  count: { minWidth: 40, textAlign: 'right' },
});
