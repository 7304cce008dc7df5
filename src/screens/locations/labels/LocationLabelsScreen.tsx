import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GroupedRow } from '../../../components/Card';
import { ScreenHeader, SectionHeader } from '../../../components/Headers';
import { IconTile } from '../../../components/Icon';
import { CheckIndicator } from '../../../components/Indicators';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { Column } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import {
  flattenNodes,
  listChildren,
  type LocationNode,
  type LocationTree,
} from '../../../domain/locationTree';
import { toggleMember } from '../../../domain/toggleMember';
import { useLocationTree } from '../../../hooks/useLocations';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { LabelOutputBar } from './LabelOutputBar';
import { LabelPreview } from './LabelPreview';

const MAX_INDENTED_DEPTH = 4;

/** `nodes` is in display order. The first one is the least deep. */
function LabelChooser({ nodes, initialNodes }: Record<'nodes' | 'initialNodes', readonly LocationNode[]>) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialNodes.map(({ id }) => id)));
  const previewNode = nodes.find(({ id }) => selectedIds.has(id)) ?? nodes[0];
  const isAllSelected = selectedIds.size === nodes.length;
  const hasChoice = nodes.length > 1;

  function renderRow({ item, index }: { item: LocationNode; index: number }) {
    const depth = Math.min(item.depth - (nodes[0]?.depth ?? 0), MAX_INDENTED_DEPTH);
    return (
      <GroupedRow isFirst={index === 0} isLast={index === nodes.length - 1}>
        <Touchable
          role="checkbox"
          aria-checked={selectedIds.has(item.id)}
          accessibilityLabel={item.path}
          onPress={() => setSelectedIds(toggleMember(selectedIds, item.id))}
          style={[styles.row, { paddingLeft: spacing.md + depth * spacing.lg }]}
        >
          <IconTile name={item.icon} />
          <AppText numberOfLines={2} style={styles.name}>
            {item.name}
          </AppText>
          <CheckIndicator isChecked={selectedIds.has(item.id)} />
        </Touchable>
      </GroupedRow>
    );
  }

  const header = (
    <Column style={styles.header}>
      {previewNode && <LabelPreview locationId={previewNode.id} />}
      <AppText variant="label" color="textMuted">
        {t('locations.labels.purpose')} {t('locations.labels.durability')}
      </AppText>
      {hasChoice && (
        <SectionHeader
          title={t('common.tabs.locations')}
          action={{
            label: t(isAllSelected ? 'locations.selectNone' : 'collection.selection.selectAll'),
            onPress: () => setSelectedIds(new Set(isAllSelected ? [] : nodes.map(({ id }) => id))),
          }}
        />
      )}
    </Column>
  );

  return (
    <>
      <ScreenList
        data={hasChoice ? nodes : []}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListHeaderComponent={header}
      />
      <LabelOutputBar locationIds={selectedIds} />
    </>
  );
}

/** A room's label is usually printed with those of its bins, and a bin's with those of its siblings. */
function listRelatedNodes(node: LocationNode, tree: LocationTree): LocationNode[] {
  return flattenNodes(node.children.length > 0 ? [node] : listChildren(tree, node.parentId));
}

export function LocationLabelsScreen({ route }: ScreenProps<'LocationLabels'>) {
  const { t } = useTranslation();
  const { locationId } = route.params;
  const treeQuery = useLocationTree();
  return (
    <Screen>
      <ScreenHeader isModal title={t('locations.labels.title')} />
      <QueryView query={treeQuery}>
        {(tree) => {
          const node = locationId === null ? undefined : tree.nodesById.get(locationId);
          const nodes = node ? listRelatedNodes(node, tree) : tree.nodes;
          return <LabelChooser nodes={nodes} initialNodes={node ? [node] : nodes} />;
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  name: { flex: 1 },
});
