import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { COLUMN_STYLE, Screen } from '../../components/Screen';
import { FindScope } from '../../components/find/FindScope';
import { useBuildQueueTotals } from '../../hooks/useBuildQueue';
import { useThemeProgress } from '../../hooks/useThemeProgress';
import { CatalogSearchResults } from './CatalogSearchResults';
import { ThemeOverview } from './ThemeOverview';

export function ExploreScreen() {
  const { t } = useTranslation();
  const themesQuery = useThemeProgress();
  const queueQuery = useBuildQueueTotals();

  const renderResults = (query: string) => (
    <CatalogSearchResults query={query} themes={themesQuery.data ?? []} />
  );

  return (
    <Screen>
      <View style={[COLUMN_STYLE, { flex: 1 }]}>
        <TabHeader title={t('common.tabs.explore')} subtitle={t('explore.subtitle')} />
        <FindScope label={t('explore.search.placeholder')} renderResults={renderResults}>
          <QueryView query={themesQuery}>
            {(themes) => (
              <QueryView query={queueQuery}>
                {({ setCount }) => <ThemeOverview themes={themes} queuedSetCount={setCount} />}
              </QueryView>
            )}
          </QueryView>
        </FindScope>
      </View>
    </Screen>
  );
}
