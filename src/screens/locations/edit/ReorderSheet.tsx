import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { Sheet } from '../../../components/sheets/Sheet';
import { useSheetControls } from '../../../components/sheets/SheetHost';
import { SheetList } from '../../../components/sheets/SheetList';
import type { Location } from '../../../domain/location';
import { useAppContext } from '../../../hooks/useAppContext';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useReorderLocations } from '../../../hooks/useLocations';

/** Up to this many rows, the sheet fits its content. A longer list is virtualized. */
const MAX_STATIC_ROW_COUNT = 8;

interface ReorderSheetProps {
  parentId: string | null;
  /** The children of `parentId`, in display order. */
  locations: readonly Location[];
}

export function ReorderSheet({ parentId, locations }: ReorderSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const { closeSheet } = useSheetControls();
  const isNarrow = useIsNarrowScreen();
  const reorderLocations = useReorderLocations();
  const [orderedLocations, setOrderedLocations] = useState(locations);
  const lastIndex = orderedLocations.length - 1;

  function moveToIndex(location: Location, targetIndex: number) {
    haptics.playFeedback('selection');
    const others = orderedLocations.filter(({ id }) => id !== location.id);
    setOrderedLocations([...others.slice(0, targetIndex), location, ...others.slice(targetIndex)]);
  }

  function renderButtons(location: Location, index: number) {
    const moves = [
      { icon: 'angle-double-up', labelKey: 'moveFirst', targetIndex: 0 },
      { icon: 'arrow-up', labelKey: 'moveUp', targetIndex: Math.max(0, index - 1) },
      { icon: 'arrow-down', labelKey: 'moveDown', targetIndex: Math.min(lastIndex, index + 1) },
    ] as const;
    return moves.map(({ icon, labelKey, targetIndex }) => (
      <IconButton
        key={icon}
        isPlain
        icon={icon}
        accessibilityLabel={t(`locations.reorder.${labelKey}`, { name: location.name })}
        isDisabled={targetIndex === index}
        onPress={() => moveToIndex(location, targetIndex)}
      />
    ));
  }

  const saveOrder = (orderedIds: string[] | null) =>
    reorderLocations.run({ parentId, orderedIds }, closeSheet);
  const footer = (
    <Row wraps>
      <Button
        fills
        variant="secondary"
        label={t('locations.reorder.byName')}
        onPress={() => saveOrder(null)}
      />
      <Button
        fills
        label={t('common.save')}
        onPress={() => saveOrder(orderedLocations.map(({ id }) => id))}
      />
    </Row>
  );

  const renderRow = (location: Location, index: number) => (
    <ListRow
      key={location.id}
      icon={isNarrow ? undefined : location.icon}
      title={location.name}
      action={<Row gap="none">{renderButtons(location, index)}</Row>}
    />
  );
  const isVirtualized = locations.length > MAX_STATIC_ROW_COUNT;

  return (
    <Sheet title={t('locations.reorder.title')} hasOwnList={isVirtualized} footer={footer}>
      {isVirtualized ? (
        <SheetList
          isAboveFooter
          data={orderedLocations}
          keyExtractor={({ id }) => id}
          renderRow={renderRow}
        />
      ) : (
        <RowGroup>{orderedLocations.map(renderRow)}</RowGroup>
      )}
    </Sheet>
  );
}
