import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { OWNERSHIP_FILTERS, type OwnershipFilter } from '../../domain/catalogListing';
import { listChildThemes, type ThemeProgress } from '../../domain/themeProgress';
import { useThemeProgress, useThemeSets } from '../../hooks/useThemeProgress';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { CatalogListingList } from './CatalogListingList';
import { ThemeSummary } from './ThemeSummary';

function ThemeSets({ theme, subThemes }: { theme: ThemeProgress; subThemes: readonly ThemeProgress[] }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<OwnershipFilter>('all');
  const query = useThemeSets(theme.id, filter);

  const header = (
    <Column style={{ paddingBottom: spacing.md }}>
      <ThemeSummary theme={theme} subThemes={subThemes} />
      <SegmentedControl
        options={OWNERSHIP_FILTERS.map((value) => ({ value, label: t(`explore.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </Column>
  );
  const isComplete = theme.ownedSetCount === theme.setCount;
  const emptyState = (
    <EmptyState
      icon={isComplete ? 'trophy' : 'cubes'}
      title={t(isComplete ? 'explore.filters.allOwned' : 'explore.filters.noneOwned')}
    >
      <Button variant="secondary" label={t('explore.filters.showAll')} onPress={() => setFilter('all')} />
    </EmptyState>
  );

  return (
    <CatalogListingList
      listings={query.data ?? []}
      themeId={theme.id}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      onEndReachedThreshold={2}
    />
  );
}

export function ThemeDetailScreen({ route, navigation }: ScreenProps<'ThemeDetail'>) {
  const { t } = useTranslation();
  const themesQuery = useThemeProgress();
  const theme = themesQuery.data?.find(({ id }) => id === route.params.themeId);

  function renderBody(themes: ThemeProgress[]) {
    if (theme) return <ThemeSets theme={theme} subThemes={listChildThemes(themes, theme.id)} />;
    return (
      <EmptyState icon="compass" title={t('explore.themes.missingTitle')}>
        <Button
          variant="secondary"
          label={t('explore.themes.all')}
          onPress={() => navigation.replace('AllThemes')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={theme?.name} />
      <QueryView query={themesQuery}>{renderBody}</QueryView>
    </Screen>
  );
}
