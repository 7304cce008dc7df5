import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SearchSheet } from '../../components/form/SearchSheet';
import { ItemImage } from '../../components/items/ItemImage';
import type { CatalogMinifig } from '../../domain/catalog';
import { useMinifigSearch } from '../../hooks/useCatalogSearch';

interface MinifigSearchSheetProps {
  initialQuery: string;
  onSelect: (minifig: CatalogMinifig) => void;
}

export function MinifigSearchSheet({ initialQuery, onSelect }: MinifigSearchSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const searchQuery = useMinifigSearch(query);
  const hasNoMatch = !!searchQuery.data?.query;
  return (
    <SearchSheet
      title={t('items.minifig.findInCatalog')}
      field={{ label: t('items.minifig.searchLabel'), autoFocus: true, value: query, onChangeText: setQuery }}
      entries={searchQuery.data?.results ?? []}
      getRowProps={({ figNum, name, imageUrl }) => ({
        title: name,
        isTitleStrong: true,
        subtitle: figNum,
        leading: <ItemImage kind="minifig" seed={figNum} imageUrl={imageUrl} size={48} />,
      })}
      emptyState={
        <QueryView query={searchQuery}>
          {() => (
            <EmptyState
              icon="search"
              title={t(hasNoMatch ? 'collection.noMatchTitle' : 'items.minifig.searchTitle')}
              message={t(hasNoMatch ? 'items.minifig.noMatchMessage' : 'items.minifig.searchMessage')}
            />
          )}
        </QueryView>
      }
      onSelect={({ isOwned, ...minifig }) => onSelect(minifig)}
    />
  );
}
