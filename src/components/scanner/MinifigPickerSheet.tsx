import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CatalogMinifig } from '../../domain/catalog';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useMinifigSeries, useOwnedFigNums } from '../../hooks/useOwnership';
import { joinDetails } from '../../i18n/descriptions';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { useCardStyles } from '../Card';
import { Touchable } from '../Touchable';
import { TileGrid } from '../detail/TileGrid';
import { ItemImage } from '../items/ItemImage';
import { Sheet } from '../sheets/Sheet';
import { useSheetControls } from '../sheets/SheetHost';

interface MinifigPickerSheetProps {
  minifigs: readonly CatalogMinifig[];
  onSelect: (minifig: CatalogMinifig) => void;
}

export function MinifigPickerSheet({ minifigs, onSelect }: MinifigPickerSheetProps) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const { closeSheet } = useSheetControls();
  const figNums = minifigs.map(({ figNum }) => figNum);
  const { data: ownedFigNums = [] } = useOwnedFigNums(figNums);
  const { data: series } = useMinifigSeries(figNums[0] ?? '');
  const columnCount = Math.min(minifigs.length, useIsNarrowScreen() ? 2 : 3);

  function selectMinifig(minifig: CatalogMinifig) {
    closeSheet();
    onSelect(minifig);
  }

  return (
    <Sheet
      title={t('add.picker.minifigTitle')}
      subtitle={joinDetails([series?.name, t('add.picker.sharedMinifigCode')])}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />}
    >
      <TileGrid columnCount={columnCount}>
        {minifigs.map((minifig) => {
          const { figNum, name, imageUrl } = minifig;
          const isOwned = ownedFigNums.includes(figNum);
          return (
            <Touchable
              key={figNum}
              accessibilityLabel={isOwned ? `${name}, ${t('common.owned')}` : name}
              onPress={() => selectMinifig(minifig)}
              style={[cardStyles.card, styles.tile]}
            >
              <ItemImage kind="minifig" seed={figNum} imageUrl={imageUrl} size={64} />
              <AppText variant="captionStrong" isCentered numberOfLines={3}>
                {name}
              </AppText>
              {isOwned && <Badge icon="check" color="success" label={t('common.owned')} />}
            </Touchable>
          );
        })}
      </TileGrid>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: 6, paddingVertical: 10 },
});
