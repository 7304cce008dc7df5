import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import { ItemImage } from '../../components/items/ItemImage';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetControls } from '../../components/sheets/SheetHost';
import type { ChecklistEntry } from '../../domain/minifigChecklist';
import { useSetDetails, useUpdatePresentCount } from '../../hooks/useItemDetails';

/** Each step is saved at once, so that closing the sheet in any way loses nothing. */
export function MinifigCountSheet({ entry }: { entry: ChecklistEntry }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const updatePresentCount = useUpdatePresentCount();
  const checklist = useSetDetails(entry.ownedSetId).data?.checklist;
  const { presentCount, requiredCount } = checklist?.find(({ figNum }) => figNum === entry.figNum) ?? entry;
  const changeCount = (step: number) =>
    updatePresentCount.run({ ...entry, presentCount: presentCount + step });
  return (
    <Sheet
      title={entry.name}
      subtitle={entry.figNum}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <Column align="center" gap="lg">
        <ItemImage isLarge kind="minifig" seed={entry.figNum} imageUrl={entry.imageUrl} size={150} />
        <Row gap="lg">
          <IconButton
            icon="minus"
            accessibilityLabel={t('items.checklist.decrease')}
            isDisabled={presentCount === 0}
            onPress={() => changeCount(-1)}
          />
          <AppText variant="section" accessibilityLiveRegion="polite" isCentered>
            {t('items.checklist.count', { presentCount, requiredCount })}
          </AppText>
          <IconButton
            icon="plus"
            accessibilityLabel={t('items.checklist.increase')}
            isDisabled={presentCount === requiredCount}
            onPress={() => changeCount(1)}
          />
        </Row>
      </Column>
    </Sheet>
  );
}
