import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { TabHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen, ScrollBody } from '../../../components/Screen';
import { FindResults } from '../../../components/find/FindResults';
import { FindScope } from '../../../components/find/FindScope';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import { countItems, sumItemCounts, type ItemCounts, type LocationTree } from '../../../domain/locationTree';
import { useLocationTree } from '../../../hooks/useLocations';
import { describeItemCounts, joinDetails } from '../../../i18n/descriptions';
import { NewLocationSheet } from '../edit/NewLocationSheet';
import { useOpenLocation } from '../useOpenLocation';
import { LocationCardList } from './LocationCardList';

function NoLocations({ unassignedCounts, onAdd }: { unassignedCounts: ItemCounts; onAdd: () => void }) {
  const { t } = useTranslation();
  const openLocation = useOpenLocation();
  return (
    <ScrollBody>
      <EmptyState
        illustration="shelf"
        title={t('locations.emptyTitle')}
        message={t('locations.emptyMessage')}
      >
        <Button icon="plus" label={t('locations.addFirst')} onPress={onAdd} />
        {countItems(unassignedCounts) > 0 && (
          <RowGroup>
            <ListRow
              icon="inbox"
              iconColor="textMuted"
              title={t('common.unassigned')}
              subtitle={describeItemCounts(t, unassignedCounts)}
              onPress={() => openLocation(null)}
            />
          </RowGroup>
        )}
      </EmptyState>
    </ScrollBody>
  );
}

function LabelMenuButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const menu = (
    <OptionSheet
      title={t('locations.labels.title')}
      subtitle={t('locations.labels.purpose')}
      options={[
        {
          icon: 'qrcode',
          title: t('locations.labels.scan'),
          onPress: () => navigation.navigate('LabelScan'),
        },
        {
          icon: 'print',
          title: t('locations.labels.printMany'),
          onPress: () => navigation.navigate('LocationLabels', { locationId: null }),
        },
      ]}
    />
  );
  return (
    <IconButton
      icon="qrcode"
      accessibilityLabel={t('locations.labels.title')}
      onPress={() => openSheet(menu)}
    />
  );
}

function LocationsContent({ tree }: { tree: LocationTree }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const hasLocations = tree.nodes.length > 0;
  const itemCount = countItems(sumItemCounts([...tree.roots, tree.unassignedCounts]));
  const promptNewLocation = () => openSheet(<NewLocationSheet parent={null} />);

  return (
    <>
      <TabHeader
        title={t('common.tabs.locations')}
        subtitle={joinDetails([
          t('locations.locationCount', { count: tree.nodes.length }),
          itemCount > 0 && t('common.itemCount', { count: itemCount }),
        ])}
        actions={
          <>
            {hasLocations && <LabelMenuButton />}
            <IconButton
              icon="plus"
              accessibilityLabel={t('locations.form.newTitle')}
              onPress={promptNewLocation}
            />
          </>
        }
      />
      {hasLocations ? (
        <FindScope label={t('locations.find')} renderResults={(query) => <FindResults query={query} />}>
          <LocationCardList tree={tree} />
        </FindScope>
      ) : (
        <NoLocations unassignedCounts={tree.unassignedCounts} onAdd={promptNewLocation} />
      )}
    </>
  );
}

export function LocationsScreen() {
  const treeQuery = useLocationTree();
  return (
    <Screen hasPattern={treeQuery.data?.nodes.length === 0}>
      <QueryView query={treeQuery}>{(tree) => <LocationsContent tree={tree} />}</QueryView>
    </Screen>
  );
}
