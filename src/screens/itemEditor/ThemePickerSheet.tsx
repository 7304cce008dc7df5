import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SearchSheet } from '../../components/form/SearchSheet';
import type { CatalogTheme } from '../../domain/catalog';
import { matchesSearchTerms, parseSearchTerms } from '../../domain/searchTerm';
import { normalizeSearchText } from '../../domain/text';
import { useThemes } from '../../hooks/useCatalog';

export function ThemePickerSheet({ onSelect }: { onSelect: (theme: CatalogTheme) => void }) {
  const { t } = useTranslation();
  const { data: themes = [] } = useThemes();
  const [query, setQuery] = useState('');
  const terms = parseSearchTerms(query);
  return (
    <SearchSheet
      title={t('common.theme')}
      field={{ label: t('items.editor.searchThemes'), value: query, onChangeText: setQuery }}
      entries={themes.filter(({ name }) => matchesSearchTerms(normalizeSearchText(name), terms))}
      // Theme names repeat, so the parent's name tells them apart.
      getRowProps={({ name, parentId }) => ({
        title: name,
        subtitle: themes.find(({ id }) => id === parentId)?.name,
      })}
      emptyState={
        <EmptyState
          icon="search"
          title={t('collection.noMatchTitle')}
          message={t('items.editor.noThemeMessage')}
        />
      }
      onSelect={onSelect}
    />
  );
}
