import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLocationPath, parseLocationPath } from '../../domain/location';
import { searchLocations, type LocationNode } from '../../domain/locationTree';
import { validateName } from '../../domain/names';
import { createNameKey } from '../../domain/text';
import { useCreateLocationPath, useLocationTree } from '../../hooks/useLocations';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button, IconButton } from '../Button';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { FieldError, SearchField } from '../TextField';
import { Sheet } from '../sheets/Sheet';
import { useSheetControls } from '../sheets/SheetHost';
import { SheetList } from '../sheets/SheetList';

const MAX_INDENTED_DEPTH = 4;

export interface LocationChoice {
  id: string | null;
  name: string;
}

interface LocationPickerSheetProps {
  title: string;
  subtitle?: string;
  selectedId?: string | null;
  excludedIds?: readonly string[];
  /** The label of the choice whose ID is null. The default is "Unassigned". */
  noneLabel?: string;
  onSelect: (choice: LocationChoice) => void;
}

/** Picks a location, or creates one from a typed name or path. */
export function LocationPickerSheet(props: LocationPickerSheetProps) {
  const { t } = useTranslation();
  const {
    title,
    subtitle,
    selectedId,
    excludedIds = [],
    noneLabel = t('common.unassigned'),
    onSelect,
  } = props;
  const { closeSheet } = useSheetControls();
  const treeQuery = useLocationTree();
  const createLocationPath = useCreateLocationPath();
  const [query, setQuery] = useState('');

  const allNodes = treeQuery.data?.nodes ?? [];
  const typedNames = parseLocationPath(query);
  const typedPath = formatLocationPath(typedNames);
  const isSearching = typedNames.length > 0;
  const nameError = typedNames.map((name) => validateName(name, [])).find(Boolean);
  const isNewPath =
    isSearching && allNodes.every(({ path }) => createNameKey(path) !== createNameKey(typedPath));
  const nodes = searchLocations(allNodes, typedPath).filter(({ id }) => !excludedIds.includes(id));
  const rows = [...(isSearching ? [] : [null]), ...nodes].map((node) => ({ node }));

  function selectChoice(choice: LocationChoice) {
    closeSheet();
    onSelect(choice);
  }

  function createTypedPath() {
    createLocationPath.run(typedNames, (id) => selectChoice({ id, name: typedNames.at(-1) ?? typedPath }));
  }

  function renderRow({ node }: { node: LocationNode | null }) {
    const choice = { id: node?.id ?? null, name: node?.name ?? noneLabel };
    const depth = node && !isSearching ? Math.min(node.depth, MAX_INDENTED_DEPTH) : 0;
    const addInsideButton = node && (
      <IconButton
        isPlain
        icon="plus"
        accessibilityLabel={t('common.locationPicker.addInside', { name: node.name })}
        onPress={() => setQuery(formatLocationPath([node.path, '']))}
      />
    );
    return (
      <View style={{ paddingLeft: depth * spacing.lg }}>
        <ListRow
          icon={node?.icon ?? 'inbox'}
          iconColor={node ? 'accentText' : 'textMuted'}
          title={node && isSearching ? node.path : choice.name}
          isSelected={choice.id === selectedId}
          action={addInsideButton}
          onPress={() => selectChoice(choice)}
        />
      </View>
    );
  }

  return (
    <Sheet title={title} subtitle={subtitle} hasOwnList>
      <SearchField
        label={t('common.locationPicker.search')}
        autoCapitalize="sentences"
        value={query}
        onChangeText={setQuery}
      />
      {nameError && <FieldError message={t(`common.errors.${nameError}`)} />}
      {isNewPath && !nameError && (
        <Button
          icon="plus"
          variant={nodes.length === 0 ? 'primary' : 'secondary'}
          label={t('common.locationPicker.create', { path: typedPath })}
          onPress={createTypedPath}
        />
      )}
      {!isNewPath && (
        <AppText variant="caption" color="textMuted" style={{ flexShrink: 0 }}>
          {t('common.locationPicker.hint')}
        </AppText>
      )}
      <QueryView query={treeQuery}>
        {() => (
          <SheetList data={rows} keyExtractor={({ node }) => node?.id ?? 'none'} renderRow={renderRow} />
        )}
      </QueryView>
    </Sheet>
  );
}
