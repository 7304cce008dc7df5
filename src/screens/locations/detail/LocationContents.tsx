import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, TextButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { ScreenHeader } from '../../../components/Headers';
import {
  countItems,
  listAncestors,
  type LocationNode,
  type LocationTree,
} from '../../../domain/locationTree';
import { useItemSelection } from '../../../hooks/useItemSelection';
import { ActionTiles } from './ActionTiles';
import { ChildLocations } from './ChildLocations';
import { LocationItems } from './LocationItems';
import { LocationTitle } from './LocationTitle';
import { LocationTotals } from './LocationTotals';
import { useLocationMenus } from './useLocationMenus';

export function LocationContents({ node, tree }: { node: LocationNode; tree: LocationTree }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useItemSelection();
  const menus = useLocationMenus(node, selection.startSelection);
  const params = { locationId: node.id };
  const hasItems = countItems(node) > 0;
  const hasChildren = node.children.length > 0;
  const addSet = () => navigation.navigate('Add', params);

  const emptyState = (
    <EmptyState icon={node.icon} title={t('common.nothingYet')} message={t('locations.detail.emptyMessage')}>
      <Button icon="plus" label={t('locations.detail.addSet')} onPress={addSet} />
      <Button
        variant="secondary"
        icon="sign-in-alt"
        label={t('locations.move.itemsIn')}
        onPress={menus.pickItems}
      />
      {!hasChildren && <TextButton label={t('locations.detail.addChild')} onPress={menus.promptNewChild} />}
    </EmptyState>
  );

  return (
    <>
      <ScreenHeader
        actions={
          <IconButton icon="ellipsis-h" accessibilityLabel={t('common.more')} onPress={menus.openMoreMenu} />
        }
      />
      <LocationItems
        locationId={node.id}
        selection={selection}
        sectionTitle={hasItems ? t('locations.detail.items') : null}
        emptyState={emptyState}
      >
        <LocationTitle location={node} ancestors={listAncestors(tree, node)} />
        {hasItems && <LocationTotals locationId={node.id} />}
        <ActionTiles
          actions={[
            {
              icon: 'barcode',
              label: t('locations.detail.scanIn'),
              onPress: () => navigation.navigate('BatchScan', params),
            },
            { icon: 'arrows-alt', label: t('locations.detail.move'), onPress: menus.openMoveMenu },
            {
              icon: 'clipboard-check',
              label: t('locations.detail.audit'),
              onPress: () => navigation.navigate('LocationAudit', params),
            },
            {
              icon: 'qrcode',
              label: t('locations.detail.label'),
              onPress: () => navigation.navigate('LocationLabels', params),
            },
          ]}
        />
        {hasChildren && <ChildLocations parent={node} onAdd={menus.promptNewChild} />}
      </LocationItems>
      {hasItems && !selection.selectedIds && (
        <FloatingButton icon="plus" label={t('locations.detail.addSet')} onPress={addSet} />
      )}
    </>
  );
}
