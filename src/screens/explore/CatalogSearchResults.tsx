import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { FindOverlay } from '../../components/find/FindOverlay';
import type { CatalogListing } from '../../domain/catalogListing';
import { searchThemes, type ThemeProgress } from '../../domain/themeProgress';
import { MAX_CATALOG_RESULT_COUNT, useSetSearch, type FinishedSearch } from '../../hooks/useCatalogSearch';
import { spacing } from '../../theme/tokens';
import { CatalogListingList } from './CatalogListingList';
import { ThemeRow } from './ThemeRow';

const MAX_THEME_RESULT_COUNT = 2;

/** While the field is blank, the invisible list holds the themes and sets of this query, for the first keystroke to recycle. */
const PRELOAD_QUERY = 'city';

function NoResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialFields = /^\S*\d\S*$/.test(query) ? { setNum: query } : { name: query };
  return (
    <EmptyState
      icon="search"
      title={t('explore.search.noResultTitle')}
      message={t('explore.search.noResultMessage', { query })}
    >
      <Button
        variant="secondary"
        icon="pen"
        label={t('explore.search.addCustomSet')}
        onPress={() => navigation.navigate('ItemEditor', { mode: 'custom', ...initialFields })}
      />
    </EmptyState>
  );
}

interface ResultListProps {
  search: FinishedSearch<CatalogListing>;
  themes: readonly ThemeProgress[];
}

function ResultList({ search: { query, results: listings }, themes }: ResultListProps) {
  const { t } = useTranslation();
  const matchingThemes = searchThemes(themes, query || PRELOAD_QUERY).slice(0, MAX_THEME_RESULT_COUNT);

  const header = matchingThemes.length > 0 && (
    <Column gap="sm" style={styles.themes}>
      <SectionHeader title={t('explore.themes.title')} />
      <RowGroup>
        {matchingThemes.map((theme, index) => (
          // Updating a row costs less than replacing it.
          <ThemeRow key={index} theme={theme} />
        ))}
      </RowGroup>
      <SectionHeader title={t('explore.search.sets')} />
    </Column>
  );
  const footer = listings.length === MAX_CATALOG_RESULT_COUNT && (
    <AppText variant="label" color="textMuted" isCentered style={styles.footer}>
      {t('explore.search.truncated', { resultCount: MAX_CATALOG_RESULT_COUNT })}
    </AppText>
  );

  return (
    <CatalogListingList
      listings={listings}
      scrollResetKey={query}
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      ListFooterComponent={footer || null}
      ListEmptyComponent={<NoResults query={query} />}
    />
  );
}

export function CatalogSearchResults({ query, themes }: { query: string; themes: readonly ThemeProgress[] }) {
  const searchQuery = useSetSearch(query, PRELOAD_QUERY);
  return (
    <FindOverlay query={query} loadedQuery={searchQuery.data?.query}>
      <QueryView query={searchQuery}>{(search) => <ResultList search={search} themes={themes} />}</QueryView>
    </FindOverlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  themes: { paddingBottom: spacing.sm },
  footer: { padding: spacing.lg },
});
