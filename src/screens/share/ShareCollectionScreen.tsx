import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { ItemImage } from '../../components/items/ItemImage';
import { getItemImageProps } from '../../components/items/itemPresentation';
import { PictureFrame, PictureText, PictureTitle } from '../../components/sharing/PictureFrame';
import { ShareBody } from '../../components/sharing/ShareBody';
import type { ItemFilter } from '../../domain/itemList';
import { countItems } from '../../domain/locationTree';
import type { ValueTotals } from '../../domain/valuation';
import { useScopeName } from '../../hooks/useCollectionName';
import { useItems, useValueTotals } from '../../hooks/useItems';
import { describeItemCounts, joinDetails } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/types';
import { createCollectionText } from '../../services/reports/shareText';

const ITEMS_PER_PAGE = 16;

/** In points. A row of a PictureFrame holds four cells. */
const CELL_SIZE = 71;

/** Omits the user's photos, which could reveal a location. */
function ItemGrid({ filter, pageIndex }: { filter: ItemFilter; pageIndex: number }) {
  const { data: items = [] } = useItems(filter, 'name', ITEMS_PER_PAGE, pageIndex * ITEMS_PER_PAGE);
  return (
    <Row align="flex-start" wraps>
      {items.map((item) => (
        <Column key={item.id} gap="xs" style={styles.cell}>
          <ItemImage {...getItemImageProps(item)} photoPath={null} size={CELL_SIZE} />
          <PictureText variant="caption" isCentered numberOfLines={2} style={styles.name}>
            {item.name}
          </PictureText>
        </Column>
      ))}
    </Row>
  );
}

export function ShareCollectionScreen({ route }: ScreenProps<'ShareCollection'>) {
  const { t } = useTranslation();
  const filter = { collectionId: route.params.collectionId ?? undefined };
  const title = useScopeName(filter.collectionId);
  const totalsQuery = useValueTotals(filter);

  function renderBody(totals: ValueTotals) {
    const pageCount = Math.max(1, Math.ceil(countItems(totals) / ITEMS_PER_PAGE));
    const counts = joinDetails([
      describeItemCounts(t, totals),
      totals.pieceCount && t('common.pieceCount', { count: totals.pieceCount }),
    ]);
    return (
      <ShareBody
        pageCount={pageCount}
        createText={(context) => createCollectionText(context, filter, [title, counts])}
        renderPage={(pageIndex) => (
          <PictureFrame footnote={pageCount > 1 ? `${pageIndex + 1} / ${pageCount}` : undefined}>
            <Column gap="xs">
              <PictureTitle text={title} />
              <PictureText variant="label" color="textMuted">
                {counts}
              </PictureText>
            </Column>
            <ItemGrid filter={filter} pageIndex={pageIndex} />
          </PictureFrame>
        )}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('reports.share.collectionTitle')} />
      <QueryView query={totalsQuery}>{renderBody}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ cell: { width: CELL_SIZE }, name: { fontSize: 10.5 } });
