import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CatalogMinifig } from '../../domain/catalog';
import { useMinifigSeries, useOwnedFigNums } from '../../hooks/useOwnership';
import { joinDetails } from '../../i18n/descriptions';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { useCardStyles } from '../Card';
import { Touchable } from '../Touchable';
import { ItemImage } from '../items/ItemImage';
import { Sheet } from '../sheets/Sheet';
import { useSheetControls } from '../sheets/SheetHost';

/** Below this width, in units of the font size, the grid has two columns. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 340;

interface MinifigPickerSheetProps {
  minifigs: readonly CatalogMinifig[];
  onSelect: (minifig: CatalogMinifig) => void;
}

export function MinifigPickerSheet({ minifigs, onSelect }: MinifigPickerSheetProps) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const { closeSheet } = useSheetControls();
  const { width, fontScale } = useWindowDimensions();
  const figNums = minifigs.map(({ figNum }) => figNum);
  const { data: ownedFigNums = [] } = useOwnedFigNums(figNums);
  const { data: series } = useMinifigSeries(figNums[0] ?? '');
  const columnCount = Math.min(minifigs.length, width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3);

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
      <View style={styles.grid}>
        {minifigs.map((minifig) => {
          const { figNum, name, imageUrl } = minifig;
          const isOwned = ownedFigNums.includes(figNum);
          return (
            <View key={figNum} style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
              <Touchable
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
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: 6, paddingVertical: 10 },
});
