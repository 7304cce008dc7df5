import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { GroupedRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScreenList } from '../../components/ScreenList';
import { Column } from '../../components/Stack';
import { MAX_CATALOG_RESULT_COUNT } from '../../hooks/useCatalogSearch';
import { spacing } from '../../theme/tokens';

interface SearchResultListProps<Result> {
  query: string;
  search: UseQueryResult<Result[]>;
  getKey: (result: Result) => string;
  renderRow: (result: Result) => ReactNode;
  footer: ReactNode;
}

export function SearchResultList<Result>({
  query,
  search,
  getKey,
  renderRow,
  footer,
}: SearchResultListProps<Result>) {
  const { t } = useTranslation();
  const results = search.data ?? [];
  // While the first results load, the previous data is the blank query's empty list.
  const stateName = query.trim() === '' || search.isPlaceholderData ? 'intro' : 'noResult';
  return (
    <ScreenList
      data={results}
      scrollResetKey={query}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === results.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      ListEmptyComponent={
        <QueryView query={search}>
          {() => (
            <EmptyState
              icon="search"
              title={t(`add.search.${stateName}Title`)}
              message={t(`add.search.${stateName}Message`)}
            />
          )}
        </QueryView>
      }
      ListFooterComponent={
        <Column style={{ paddingTop: spacing.md }}>
          {results.length === MAX_CATALOG_RESULT_COUNT && (
            <AppText variant="caption" color="textMuted" isCentered>
              {t('add.search.truncated', { count: results.length })}
            </AppText>
          )}
          {footer}
        </Column>
      }
    />
  );
}
