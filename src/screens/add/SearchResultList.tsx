import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { GroupedRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList } from '../../components/ScreenList';
import { Column } from '../../components/Stack';
import { MAX_CATALOG_RESULT_COUNT, type FinishedSearch } from '../../hooks/useCatalogSearch';
import type { NewItemDefaults } from '../../services/items/itemForm';
import { spacing } from '../../theme/tokens';
import { ManualEntryRows } from './ManualEntryRows';

interface SearchResultListProps<Result> {
  search: FinishedSearch<Result>;
  options: NewItemDefaults;
  getKey: (result: Result) => string;
  renderRow: (result: Result) => ReactNode;
}

export function SearchResultList<Result>({
  search,
  options,
  getKey,
  renderRow,
}: SearchResultListProps<Result>) {
  const { t } = useTranslation();
  const { query, results } = search;
  const stateName = query === '' ? 'intro' : 'noResult';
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
        <EmptyState
          icon="search"
          title={t(`add.search.${stateName}Title`)}
          message={t(`add.search.${stateName}Message`)}
        />
      }
      ListFooterComponent={
        <Column style={{ paddingTop: spacing.md }}>
          {results.length === MAX_CATALOG_RESULT_COUNT && (
            <AppText variant="caption" color="textMuted" isCentered>
              {t('add.search.truncated', { count: results.length })}
            </AppText>
          )}
          <ManualEntryRows options={options} typedText={query} />
        </Column>
      }
    />
  );
}
