import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { GroupedRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { CONTENT_STYLE, Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/TextField';
import { searchThemes } from '../../domain/themeProgress';
import { useThemeProgress } from '../../hooks/useThemeProgress';
import { spacing } from '../../theme/tokens';
import { ThemeRow } from './ThemeRow';

/** The top-level themes in name order. A search also finds sub-themes. */
export function AllThemesScreen() {
  const { t } = useTranslation();
  const themesQuery = useThemeProgress();
  const [query, setQuery] = useState('');
  const allThemes = themesQuery.data ?? [];
  const themes =
    query.trim() === ''
      ? allThemes.filter(({ parentId }) => parentId === null)
      : searchThemes(allThemes, query);

  const noResults = (
    <EmptyState icon="search" title={t('explore.themes.noResultTitle')}>
      <Button variant="secondary" label={t('explore.themes.all')} onPress={() => setQuery('')} />
    </EmptyState>
  );

  return (
    <Screen>
      <ScreenHeader title={t('explore.themes.all')} />
      <View style={[CONTENT_STYLE, { paddingBottom: spacing.md }]}>
        <SearchField label={t('explore.themes.find')} value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        data={themes}
        scrollResetKey={query}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === themes.length - 1}>
            <ThemeRow theme={item} />
          </GroupedRow>
        )}
        ListEmptyComponent={<QueryView query={themesQuery}>{() => noResults}</QueryView>}
      />
    </Screen>
  );
}
