import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { CollectionPickerSheet } from '../../components/pickers/CollectionPickerSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { countItems } from '../../domain/locationTree';
import { listMilestones, type Stats } from '../../domain/stats';
import { useCollections } from '../../hooks/useCollections';
import { useStats } from '../../hooks/useStats';
import { BuildStateCard, CountTiles } from './CountCards';
import { Highlights } from './Highlights';
import { MilestoneGrid, NextMilestoneCard } from './Milestones';
import { TopThemes } from './TopThemes';
import { ValueCard } from './ValueCard';

/** Mounts its children in a background render, so that off-screen sections do not delay the first frame. */
function DeferredContent({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) && children;
}

function StatsBody({ stats, collectionId }: { stats: Stats; collectionId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const milestones = listMilestones(stats.totals);

  if (countItems(stats.totals) === 0) {
    return (
      <EmptyState illustration="stack" title={t('stats.emptyTitle')} message={t('stats.emptyMessage')}>
        <Button
          icon="plus"
          label={t('collection.addSet')}
          onPress={() => navigation.navigate('Add', { collectionId })}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ValueCard {...stats} />
      <CountTiles {...stats} />
      {stats.totals.setCount > 0 && <BuildStateCard {...stats} />}
      <NextMilestoneCard milestones={milestones} />
      <TopThemes {...stats} />
      <DeferredContent>
        <RowGroup>
          <ListRow
            icon="calendar-alt"
            title={t('stats.year.title')}
            subtitle={t('stats.year.hint')}
            onPress={() => navigation.navigate('YearSummary', { collectionId })}
          />
          <ListRow
            icon="file-pdf"
            title={t('reports.insurance.title')}
            subtitle={t('reports.insurance.hint')}
            onPress={() => navigation.navigate('InsuranceReport', { collectionId })}
          />
        </RowGroup>
        <Highlights {...stats} />
        <MilestoneGrid milestones={milestones} />
      </DeferredContent>
    </>
  );
}

export function StatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { data: collections = [] } = useCollections();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const collection = collections.find(({ id }) => id === selectedId);
  const collectionId = collection?.id;
  const statsQuery = useStats({ collectionId });
  const hasItems = !!statsQuery.data && countItems(statsQuery.data.totals) > 0;
  const scopeName = collection?.name ?? t('common.allCollections');

  function promptCollection() {
    openSheet(
      <CollectionPickerSheet
        title={t('common.collection')}
        selectedId={collectionId ?? null}
        onSelect={({ id }) => setSelectedId(id)}
        onSelectAll={() => setSelectedId(null)}
      />,
    );
  }

  return (
    <Screen hasPattern={statsQuery.isSuccess && !hasItems}>
      <TabHeader
        isSingleColumn
        title={t('common.tabs.stats')}
        subtitle={scopeName}
        titleAction={
          collections.length > 1
            ? { accessibilityLabel: t('stats.switch', { name: scopeName }), onPress: promptCollection }
            : undefined
        }
        actions={
          hasItems && (
            <IconButton
              icon="file-pdf"
              accessibilityLabel={t('reports.insurance.title')}
              onPress={() => navigation.navigate('InsuranceReport', { collectionId })}
            />
          )
        }
      />

      <ScrollBody>
        <QueryView query={statsQuery}>
          {(stats) => <StatsBody stats={stats} collectionId={collectionId} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
