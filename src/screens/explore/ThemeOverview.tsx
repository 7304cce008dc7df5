import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupedRow } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { ScreenList } from '../../components/ScreenList';
import { listChildThemes, type ThemeProgress } from '../../domain/themeProgress';
import { spacing } from '../../theme/tokens';
import { BuildQueueCard } from './BuildQueueCard';
import { ThemeRow } from './ThemeRow';

interface ThemeOverviewProps {
  themes: readonly ThemeProgress[];
  queuedSetCount: number;
}

/** The build queue's card, then the top-level themes in two sections: those with an owned set, and the rest. */
export function ThemeOverview({ themes, queuedSetCount }: ThemeOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rootThemes = listChildThemes(themes, null);
  const ownedThemeCount = rootThemes.filter(({ ownedSetCount }) => ownedSetCount > 0).length;
  const allThemesAction = { label: t('explore.themes.all'), onPress: () => navigation.navigate('AllThemes') };

  function renderItem({ item, index }: { item: ThemeProgress; index: number }) {
    const isFirst = index === 0 || index === ownedThemeCount;
    const isLast = index === rootThemes.length - 1 || index === ownedThemeCount - 1;
    const firstTitle = t(ownedThemeCount > 0 ? 'explore.themes.owned' : 'explore.themes.title');
    return (
      <>
        {isFirst && (
          <View style={styles.sectionHeader}>
            <SectionHeader
              title={index === 0 ? firstTitle : t('explore.themes.other')}
              action={index === 0 ? allThemesAction : undefined}
            />
          </View>
        )}
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          <ThemeRow theme={item} />
        </GroupedRow>
      </>
    );
  }

  return (
    <ScreenList
      data={rootThemes}
      keyExtractor={({ id }) => String(id)}
      renderItem={renderItem}
      ListHeaderComponent={<BuildQueueCard setCount={queuedSetCount} />}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  sectionHeader: { paddingVertical: 10 },
});
