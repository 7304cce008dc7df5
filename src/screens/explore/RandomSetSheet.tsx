import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/QueryView';
import { Touchable } from '../../components/Touchable';
import { useOpenItem } from '../../components/items/useOpenItem';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetControls } from '../../components/sheets/SheetHost';
import type { ItemSummary } from '../../domain/itemList';
import { useRandomSet } from '../../hooks/useBuildQueue';
import { useSetBuildState } from '../../hooks/useItemEdits';
import { useLocationPath } from '../../hooks/useLocations';
import { showToast } from '../../store/toastStore';
import { RandomSetCard } from './RandomSetCard';

/** An undefined `collectionId` selects from every collection. */
export function RandomSetSheet({ collectionId }: { collectionId?: string }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const { item, remainingFrameCount, isError, selectAgain } = useRandomSet(collectionId);
  const setBuildState = useSetBuildState();
  const openItem = useOpenItem();
  const locationPath = useLocationPath(item?.locationId ?? null);
  const title = t('explore.queue.randomSetTitle');

  function markBuilt({ id, name }: ItemSummary) {
    setBuildState.run({ ids: [id], buildState: 'built' }, () => {
      closeSheet();
      showToast({ message: t('explore.queue.markedBuilt', { name }) });
    });
  }

  function openDetail(selectedItem: ItemSummary) {
    closeSheet();
    openItem(selectedItem);
  }

  if (isError || item === null) {
    return (
      <Sheet title={title}>
        {isError ? (
          <ErrorState title={t('common.errors.loadTitle')} onRetry={selectAgain} />
        ) : (
          <EmptyState
            icon="cubes"
            title={t('explore.queue.emptyTitle')}
            message={t('explore.queue.emptyMessage')}
          />
        )}
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button
        icon="check"
        label={t('explore.queue.markBuilt')}
        isDisabled={!item}
        onPress={() => item && markBuilt(item)}
      />
      <Button
        variant="secondary"
        icon="dice"
        label={t('explore.queue.selectAgain')}
        isDisabled={!item}
        onPress={selectAgain}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer}>
      <Touchable
        accessibilityLabel={item ? `${title}: ${item.name}` : t('explore.queue.selecting')}
        accessibilityHint={item ? locationPath : undefined}
        onPress={item && (() => openDetail(item))}
      >
        <RandomSetCard item={item} frameIndex={remainingFrameCount} />
      </Touchable>
    </Sheet>
  );
}
