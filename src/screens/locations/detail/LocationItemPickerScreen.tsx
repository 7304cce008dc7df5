import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenHeader } from '../../../components/Headers';
import { BottomBar, Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { SearchField } from '../../../components/TextField';
import { ItemList } from '../../../components/items/ItemList';
import { countItems, type LocationNode } from '../../../domain/locationTree';
import { useMoveItems } from '../../../hooks/useItemEdits';
import { useItemSelection } from '../../../hooks/useItemSelection';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { LocationView } from '../LocationView';

function ItemPicker({ node, hasUnassignedItems }: { node: LocationNode; hasUnassignedItems: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useItemSelection();
  const { moveToLocation } = useMoveItems();
  const [query, setQuery] = useState('');
  const [isUnassignedOnly, setIsUnassignedOnly] = useState(hasUnassignedItems);
  const filter = {
    searchQuery: query.trim(),
    locationId: isUnassignedOnly ? null : undefined,
  };
  const selectedIds = selection.selectedIds ?? new Set<string>();
  const count = selectedIds.size;

  return (
    <>
      <ScreenHeader isModal title={t('locations.picker.title', { name: node.name })} />
      <Column gap="xs" style={{ paddingHorizontal: spacing.lg }}>
        <SearchField label={t('locations.picker.search')} value={query} onChangeText={setQuery} />
        <Row wraps justify="space-between" gap="none">
          <Row>
            <Chip
              label={t('common.unassigned')}
              isSelected={isUnassignedOnly}
              onPress={() => setIsUnassignedOnly(true)}
            />
            <Chip
              label={t('common.all')}
              isSelected={!isUnassignedOnly}
              onPress={() => setIsUnassignedOnly(false)}
            />
          </Row>

          <TextButton
            label={t('collection.selection.selectAll')}
            onPress={() => selection.selectAll(filter)}
          />
        </Row>
      </Column>
      <ItemList
        filter={filter}
        sort="name"
        layout="list"
        selection={{ ...selection, selectedIds }}
        selectionBar={
          <BottomBar>
            {count > 0 && <TextButton label={t('locations.selectNone')} onPress={selection.endSelection} />}
            <Button
              label={
                count > 0 ? t('locations.picker.confirm', { count }) : t('locations.picker.noneSelected')
              }
              isDisabled={count === 0}
              onPress={() => moveToLocation([...selectedIds], node, () => navigation.goBack())}
            />
          </BottomBar>
        }
        emptyState={
          <EmptyState icon="search" title={t('collection.find.noResultTitle')}>
            {isUnassignedOnly ? (
              <Button
                variant="secondary"
                label={t('locations.picker.searchAll')}
                onPress={() => setIsUnassignedOnly(false)}
              />
            ) : (
              <Button
                variant="secondary"
                label={t('collection.find.searchCatalog')}
                onPress={() => navigation.navigate('Add', { tab: 'search', query, locationId: node.id })}
              />
            )}
          </EmptyState>
        }
      />
    </>
  );
}

/** Moves items that the user already owns to a location. */
export function LocationItemPickerScreen({ route }: ScreenProps<'LocationItemPicker'>) {
  return (
    <Screen>
      <LocationView locationId={route.params.locationId}>
        {(node, tree) => (
          <ItemPicker node={node} hasUnassignedItems={countItems(tree.unassignedCounts) > 0} />
        )}
      </LocationView>
    </Screen>
  );
}
