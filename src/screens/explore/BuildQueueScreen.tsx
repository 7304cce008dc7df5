import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ScreenHeader, SectionHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { ItemList } from '../../components/items/ItemList';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { getBuildQueueFilter } from '../../domain/buildQueue';
import type { ItemSummary } from '../../domain/itemList';
import { useBuildQueueTotals } from '../../hooks/useBuildQueue';
import { useCollections } from '../../hooks/useCollections';
import { useItemSelection } from '../../hooks/useItemSelection';
import { useSetting } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/types';
import { RandomSetSheet } from './RandomSetSheet';

interface CollectionChipsProps {
  collectionId: string | undefined;
  onChange: (collectionId: string | undefined) => void;
}

function CollectionChips({ collectionId, onChange }: CollectionChipsProps) {
  const { t } = useTranslation();
  const { data: collections = [] } = useCollections();
  if (collections.length < 2) return null;
  return (
    <ChipRow>
      {[{ id: undefined, name: t('common.all') }, ...collections].map(({ id, name }) => (
        <Chip key={id ?? ''} label={name} isSelected={id === collectionId} onPress={() => onChange(id)} />
      ))}
    </ChipRow>
  );
}

export function BuildQueueScreen({ navigation }: ScreenProps<'BuildQueue'>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const selection = useItemSelection();
  const previousRandomSetId = useSetting('previousRandomSetId');
  const [collectionId, setCollectionId] = useState<string>();
  const { data: totals } = useBuildQueueTotals(collectionId);
  const { setCount = 0, pieceCount = 0 } = totals ?? {};

  function getCaption({ id, locationName }: ItemSummary) {
    const location = locationName ?? t('common.unassigned');
    return id === previousRandomSetId
      ? {
          caption: joinDetails([t('explore.queue.previousRandomSet'), location]),
          captionIcon: 'dice' as const,
        }
      : { caption: location, captionIcon: 'map-marker-alt' as const };
  }

  const header = (
    <>
      <CollectionChips collectionId={collectionId} onChange={setCollectionId} />
      {setCount > 0 && (
        <SectionHeader
          title={t('explore.queue.setCount', { count: setCount })}
          trailing={
            pieceCount > 0 && (
              <AppText variant="label" color="textMuted">
                {t('common.pieceCount', { count: pieceCount })}
              </AppText>
            )
          }
        />
      )}
    </>
  );

  return (
    <Screen hasPattern={totals?.setCount === 0}>
      <ScreenHeader title={t('explore.queue.title')} />
      <ItemList
        filter={getBuildQueueFilter(collectionId)}
        sort="dateAdded"
        layout="list"
        selection={selection}
        header={header}
        getCaption={getCaption}
        emptyState={
          <EmptyState
            illustration="stack"
            title={t('explore.queue.emptyTitle')}
            message={t('explore.queue.emptyMessage')}
          >
            <Button
              icon="plus"
              label={t('collection.addSet')}
              onPress={() => navigation.navigate('Add', { collectionId })}
            />
          </EmptyState>
        }
      />
      {setCount > 0 && !selection.selectedIds && (
        <FloatingButton
          showsLabel
          icon="dice"
          label={t('explore.queue.selectRandom')}
          onPress={() => openSheet(<RandomSetSheet collectionId={collectionId} />)}
        />
      )}
    </Screen>
  );
}
