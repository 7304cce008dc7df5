import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { CONTENT_STYLE, Screen } from '../../components/Screen';
import { FindField } from '../../components/find/FindField';
import type { ThemeProgress } from '../../domain/themeProgress';
import { useBuildQueueTotals } from '../../hooks/useBuildQueue';
import { useThemeProgress } from '../../hooks/useThemeProgress';
import { CatalogSearchResults } from './CatalogSearchResults';
import { ThemeOverview } from './ThemeOverview';

export function ExploreScreen() {
  const { t } = useTranslation();
  const themesQuery = useThemeProgress();
  const queueQuery = useBuildQueueTotals();
  const [query, setQuery] = useState('');

  function renderBody(themes: ThemeProgress[]) {
    if (query.trim() !== '') return <CatalogSearchResults query={query} themes={themes} />;
    return (
      <QueryView query={queueQuery}>
        {({ setCount }) => <ThemeOverview themes={themes} queuedSetCount={setCount} />}
      </QueryView>
    );
  }

  return (
    <Screen>
      <View style={[CONTENT_STYLE, { paddingHorizontal: 0 }]}>
        <TabHeader title={t('common.tabs.explore')} subtitle={t('explore.subtitle')} />
        <FindField label={t('explore.search.placeholder')} query={query} onChangeQuery={setQuery} />
      </View>
      <QueryView query={themesQuery}>{renderBody}</QueryView>
    </Screen>
  );
}
