import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { CONTENT_STYLE } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { SearchField } from '../../components/TextField';
import { CatalogSetRow } from '../../components/items/CatalogSetRow';
import { ItemImage } from '../../components/items/ItemImage';
import type { ItemKind } from '../../domain/item';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useMinifigSearch, useSetSearch } from '../../hooks/useCatalogSearch';
import { joinDetails } from '../../i18n/descriptions';
import type { NewItemDefaults } from '../../services/items/itemForm';
import { spacing } from '../../theme/tokens';
import { SearchResultList } from './SearchResultList';
import { useEditorNavigation } from './useEditorNavigation';

interface ResultsProps {
  options: NewItemDefaults;
  query: string;
}

function SetResults({ options, query }: ResultsProps) {
  const editors = useEditorNavigation(options);
  return (
    <QueryView query={useSetSearch(query)}>
      {(search) => (
        <SearchResultList
          search={search}
          options={options}
          getKey={({ setNum }) => setNum}
          renderRow={(listing) => (
            <CatalogSetRow
              catalogSet={listing}
              isOwned={listing.isOwned}
              onPress={() => editors.openCatalogSet(listing.setNum)}
            />
          )}
        />
      )}
    </QueryView>
  );
}

function MinifigResults({ options, query }: ResultsProps) {
  const { t } = useTranslation();
  const editors = useEditorNavigation(options);
  return (
    <QueryView query={useMinifigSearch(query)}>
      {(search) => (
        <SearchResultList
          search={search}
          options={options}
          getKey={({ figNum }) => figNum}
          renderRow={({ figNum, name, imageUrl, isOwned }) => (
            <ListRow
              isTitleStrong
              title={name}
              subtitle={joinDetails([figNum, isOwned && t('common.owned')])}
              leading={<ItemImage kind="minifig" seed={figNum} imageUrl={imageUrl} size={56} />}
              trailing={isOwned && <Badge icon="check" color="success" />}
              onPress={() => editors.openMinifig({ figNum })}
            />
          )}
        />
      )}
    </QueryView>
  );
}

export function SearchTab({
  options,
  query,
  onChangeQuery,
}: ResultsProps & { onChangeQuery: (query: string) => void }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ItemKind>('set');
  const Results = kind === 'set' ? SetResults : MinifigResults;
  return (
    <>
      <Column gap="xs" style={[CONTENT_STYLE, { paddingBottom: options.isWish ? spacing.md : spacing.xs }]}>
        <SearchField
          autoFocus
          label={t(kind === 'set' ? 'add.search.label' : 'items.minifig.searchLabel')}
          maxLength={MAX_NAME_LENGTH}
          value={query}
          onChangeText={onChangeQuery}
        />
        {!options.isWish && (
          <Row>
            <Chip label={t('add.search.sets')} isSelected={kind === 'set'} onPress={() => setKind('set')} />
            <Chip
              label={t('add.search.minifigs')}
              isSelected={kind === 'minifig'}
              onPress={() => setKind('minifig')}
            />
          </Row>
        )}
      </Column>
      <Results options={options} query={query} />
    </>
  );
}
