import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextButton } from '../../../components/Button';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import { useListProps } from '../../../components/useListProps';
import { countItems, type LocationTree } from '../../../domain/locationTree';
import { spacing } from '../../../theme/tokens';
import { ReorderSheet } from '../edit/ReorderSheet';
import { LocationCard, type LocationSummary } from './LocationCard';

const MIN_CARD_WIDTH = 360;
const CARD_MARGIN = spacing.md / 2;
const LIST_PADDING = spacing.lg - CARD_MARGIN;

/** Shows a card for the unassigned items, if any, and then one for each top-level location. */
export function LocationCardList({ tree: { roots, unassignedCounts } }: { tree: LocationTree }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const listProps = useListProps<LocationSummary>(LIST_PADDING);
  const listWidth = useWindowDimensions().width - 2 * LIST_PADDING;
  const columnCount = Math.max(1, Math.floor(listWidth / MIN_CARD_WIDTH));
  const cardWidth = listWidth / columnCount - 2 * CARD_MARGIN;

  const locations: LocationSummary[] = [...roots];
  if (countItems(unassignedCounts) > 0) {
    locations.unshift({
      ...unassignedCounts,
      id: null,
      name: t('common.unassigned'),
      icon: 'inbox',
      children: [],
    });
  }

  return (
    <FlashList
      data={locations}
      numColumns={columnCount}
      keyExtractor={({ id }) => id ?? 'unassigned'}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <LocationCard location={item} width={cardWidth} />
        </View>
      )}
      ListFooterComponent={
        roots.length > 1 ? (
          <TextButton
            label={t('locations.reorder.title')}
            onPress={() => openSheet(<ReorderSheet parentId={null} locations={roots} />)}
          />
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CARD_MARGIN },
});
