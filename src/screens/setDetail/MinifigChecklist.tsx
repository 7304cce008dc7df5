import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { countMissingMinifigs, type ChecklistEntry } from '../../domain/minifigChecklist';
import { useAppContext } from '../../hooks/useAppContext';
import { useUpdatePresentCount } from '../../hooks/useItemDetails';
import { MinifigCountSheet } from './MinifigCountSheet';
import { MinifigSection, MinifigTileContent, useMinifigTileStyles } from './MinifigTile';

/** A press toggles a single figure, and opens the counter of one that the set has several times. */
function ChecklistTile({ entry }: { entry: ChecklistEntry }) {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const styles = useMinifigTileStyles();
  const openSheet = useOpenSheet();
  const updatePresentCount = useUpdatePresentCount();
  const { name, presentCount, requiredCount } = entry;
  const isComplete = presentCount === requiredCount;
  const isSingle = requiredCount === 1;
  const color = isComplete ? 'success' : 'danger';
  const openCounter = () => openSheet(<MinifigCountSheet entry={entry} />);

  function togglePresence() {
    haptics.playFeedback('selection');
    updatePresentCount.run({ ...entry, presentCount: 1 - presentCount });
  }

  return (
    <Touchable
      role={isSingle ? 'checkbox' : 'button'}
      aria-checked={isSingle ? isComplete : undefined}
      accessibilityLabel={
        isSingle ? name : `${name}, ${t('items.checklist.count', { presentCount, requiredCount })}`
      }
      onPress={isSingle ? togglePresence : openCounter}
      onLongPress={openCounter}
      style={[styles.tile, !isComplete && styles.incompleteTile]}
    >
      <MinifigTileContent minifig={entry} />
      <Row gap="xs">
        <Icon name={isComplete ? 'check-circle' : 'times-circle'} size={15} color={color} />
        {!isSingle && (
          <AppText variant="captionStrong" color={color}>
            {presentCount}/{requiredCount}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

export function MinifigChecklist({ entries }: { entries: readonly ChecklistEntry[] }) {
  const { t } = useTranslation();
  const missingCount = countMissingMinifigs(entries);
  const badge =
    missingCount > 0 ? (
      <Badge color="danger" label={t('items.checklist.missing', { count: missingCount })} />
    ) : (
      <Badge color="success" icon="check" label={t('items.checklist.complete')} />
    );
  const tiles = entries.map((entry) => <ChecklistTile key={entry.figNum} entry={entry} />);
  return <MinifigSection tiles={tiles} badge={badge} />;
}
