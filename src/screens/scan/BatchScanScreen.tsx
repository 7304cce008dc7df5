import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GroupedRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { LoadingIndicator } from '../../components/QueryView';
import { BottomBar, Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { useDiscardGuard } from '../../components/sheets/useDiscardGuard';
import type { BatchDestination } from '../../domain/batchScan';
import { useSaveBatch } from '../../hooks/useBatchScan';
import { useDefaultCollection } from '../../hooks/useCollections';
import { useLocationPath } from '../../hooks/useLocations';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toastStore';
import { BatchEntryRow } from './BatchEntryRow';
import { BatchScanHeader } from './BatchScanHeader';
import { useBatchLookup } from './useBatchLookup';

function BatchScanContent({
  initialDestination,
  onSaved,
}: {
  initialDestination: BatchDestination;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const [destination, setDestination] = useState(initialDestination);
  const changeDestination = (changes: Partial<BatchDestination>) =>
    setDestination((previous) => ({ ...previous, ...changes }));
  const { entries, removeEntry, lookup } = useBatchLookup(destination, changeDestination);
  const path = useLocationPath(destination.locationId);
  const saveBatch = useSaveBatch();
  const allowLeaving = useDiscardGuard(entries.length > 0);

  function saveEntries() {
    saveBatch.run({ ...destination, entries }, () => {
      showToast({ message: t('add.batch.saved', { count: entries.length, path }) });
      allowLeaving();
      onSaved();
    });
  }

  return (
    <>
      <ScreenList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <BatchEntryRow entry={item} destination={destination} onRemove={() => removeEntry(item.id)} />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <BatchScanHeader
            destination={destination}
            onChangeDestination={changeDestination}
            lookup={lookup}
          />
        }
        ListEmptyComponent={
          <EmptyState icon="boxes" title={t('add.batch.emptyTitle')} message={t('add.batch.emptyMessage')} />
        }
      />
      {entries.length > 0 && (
        <BottomBar>
          <Button
            icon="check"
            label={t('add.batch.save', { count: entries.length })}
            isBusy={saveBatch.isPending}
            onPress={saveEntries}
          />
        </BottomBar>
      )}
    </>
  );
}

export function BatchScanScreen({ route, navigation }: ScreenProps<'BatchScan'>) {
  const { t } = useTranslation();
  const defaultCollection = useDefaultCollection();
  const collectionId = route.params?.collectionId ?? defaultCollection?.id;
  const locationId = route.params?.locationId ?? null;
  return (
    <Screen>
      <ScreenHeader isModal title={t('add.batch.title')} />
      {collectionId ? (
        <BatchScanContent
          initialDestination={{ locationId, collectionId }}
          onSaved={() => navigation.goBack()}
        />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
