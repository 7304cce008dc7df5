import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getItemImageProps } from '../../../components/items/itemPresentation';
import { LocationPickerSheet, type LocationChoice } from '../../../components/pickers/LocationPickerSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import type { ItemSummary } from '../../../domain/itemList';
import type { ScannedItem } from '../../../domain/locationAudit';
import type { LocationNode } from '../../../domain/locationTree';
import { formatSetNumber } from '../../../domain/setNumber';
import { useMoveItems } from '../../../hooks/useItemEdits';
import type { LocationAudit } from '../../../hooks/useLocationAudit';
import { useLocationTree } from '../../../hooks/useLocations';
import { joinDetails } from '../../../i18n/descriptions';

interface Fix {
  label: string;
  onPress: () => void;
}

/** One difference between the records and what the user saw. */
export interface Finding {
  key: string;
  name: string;
  details: string;
  image: ReturnType<typeof getItemImageProps>;
  fix: Fix;
  /** Offers the other fixes. */
  onPress?: () => void;
}

export interface FindingGroup {
  title: string;
  hint?: string;
  findings: Finding[];
  fixAll?: Fix;
}

function describeNumber({ kind, number }: Pick<ItemSummary, 'kind' | 'number'>): string {
  return kind === 'set' && number ? formatSetNumber(number) : '';
}

/** Returns the groups that have findings, each finding with its one-tap fix. */
export function useAuditFindings(node: LocationNode, { report, toggleItem }: LocationAudit): FindingGroup[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { moveToLocation } = useMoveItems();
  const { data: tree } = useLocationTree();
  const unassigned = { id: null, name: t('common.unassigned') };

  function createMove(label: string, items: readonly ItemSummary[], destination: LocationChoice): Fix {
    return {
      label,
      onPress: () =>
        moveToLocation(
          items.map(({ id }) => id),
          destination,
        ),
    };
  }

  function promptMissingFix(item: ItemSummary) {
    const title = t('collection.selection.moveToLocation');
    const picker = (
      <LocationPickerSheet
        title={title}
        selectedId={item.locationId}
        onSelect={(location) => moveToLocation([item.id], location)}
      />
    );
    openSheet(
      <OptionSheet
        title={item.name}
        options={[
          { icon: 'check', title: t('locations.audit.markFound'), onPress: () => toggleItem(item) },
          { icon: 'map-marker-alt', title, onPress: () => openSheet(picker) },
        ]}
      />,
    );
  }

  function openEditor({ kind, number }: ScannedItem) {
    if (kind === 'set')
      navigation.navigate('ItemEditor', { mode: 'catalog', setNum: number, locationId: node.id });
    else navigation.navigate('MinifigEditor', { mode: 'new', figNum: number, locationId: node.id });
  }

  function describeOwnedItem(item: ItemSummary) {
    const path = item.locationId === null ? unassigned.name : tree?.nodesById.get(item.locationId)?.path;
    const details = joinDetails([describeNumber(item), item.locationId !== node.id && path]);
    return { key: item.id, name: item.name, details, image: getItemImageProps(item) };
  }

  const { missingItems, misplacedItems, unownedItems } = report;
  const groups: FindingGroup[] = [
    {
      title: t('locations.audit.misplaced'),
      fixAll: createMove(t('locations.audit.moveAllHere'), misplacedItems, node),
      findings: misplacedItems.map((item) => ({
        ...describeOwnedItem(item),
        fix: createMove(t('locations.audit.moveHere'), [item], node),
      })),
    },
    {
      title: t('locations.audit.unowned'),
      findings: unownedItems.map((item) => ({
        key: item.number,
        name: item.name,
        details: describeNumber(item),
        image: { kind: item.kind, seed: item.number, imageUrl: item.imageUrl, photoPath: null },
        fix: { label: t('common.add'), onPress: () => openEditor(item) },
      })),
    },
    {
      title: t('locations.audit.missing'),
      hint: t('locations.audit.missingHint'),
      fixAll: createMove(t('locations.audit.unassignAll'), missingItems, unassigned),
      findings: missingItems.map((item) => ({
        ...describeOwnedItem(item),
        fix: createMove(t('locations.audit.unassign'), [item], unassigned),
        onPress: () => promptMissingFix(item),
      })),
    },
  ];
  return groups.filter(({ findings }) => findings.length > 0);
}
