import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { ItemImage } from '../../components/items/ItemImage';
import { PictureFrame, PictureText, PictureTitle } from '../../components/sharing/PictureFrame';
import type { GiftList } from '../../domain/giftList';
import type { WishlistEntry } from '../../domain/wishlist';
import { useAppContext } from '../../hooks/useAppContext';
import { joinDetails } from '../../i18n/descriptions';
import { describeGiftEntry } from '../../services/wishlist/giftListText';
import { radius, spacing } from '../../theme/tokens';

/** A page with more entries than this has smaller pictures. */
const MAX_ENTRIES_WITH_LARGE_PICTURES = 5;

interface EntryProps {
  giftList: GiftList;
  entry: WishlistEntry;
  /** Null shows the picture at full width, above the text. */
  pictureSize: number | null;
}

/** Omits the user's photo, which could reveal a location. */
function GiftEntry({ giftList, entry, pictureSize }: EntryProps) {
  const { details, recipient, retirement } = describeGiftEntry(useAppContext(), giftList, entry);
  const image = { seed: entry.setNum, imageUrl: entry.imageUrl };
  const isFullWidth = pictureSize === null;
  return (
    <Column>
      {isFullWidth && <ItemImage {...image} isLarge style={styles.fullWidthPicture} />}
      <Row gap="md">
        {!isFullWidth && <ItemImage {...image} size={pictureSize} />}
        <Column fills style={styles.text}>
          <PictureText variant={isFullWidth ? 'heading' : 'bodyStrong'} numberOfLines={isFullWidth ? 4 : 2}>
            {entry.name}
          </PictureText>
          <PictureText variant={isFullWidth ? 'body' : 'label'} color="textMuted" numberOfLines={2}>
            {details}
          </PictureText>
          {!!(recipient || retirement) && (
            <View style={styles.annotations}>
              {!!recipient && (
                <PictureText variant="captionStrong" color="accentText" numberOfLines={1}>
                  {recipient}
                </PictureText>
              )}
              {!!retirement && (
                <PictureText variant="captionStrong" color="danger">
                  {retirement}
                </PictureText>
              )}
            </View>
          )}
        </Column>
        {entry.isFavorite && <Icon name="star" color="accentText" />}
      </Row>
    </Column>
  );
}

interface GiftListPictureProps {
  giftList: GiftList;
  pages: readonly WishlistEntry[][];
  pageIndex: number;
}

export function GiftListPicture({ giftList, pages, pageIndex }: GiftListPictureProps) {
  const { t } = useTranslation();
  const entries = pages[pageIndex] ?? [];
  const rowPictureSize = entries.length > MAX_ENTRIES_WITH_LARGE_PICTURES ? 52 : 76;
  const hasFavorite = entries.some(({ isFavorite }) => isFavorite);
  const footnote = [
    hasFavorite && `★ ${t('wishlist.favorite')}`,
    pages.length > 1 && `${pageIndex + 1} / ${pages.length}`,
  ];
  return (
    <PictureFrame footnote={joinDetails(footnote)}>
      <Row gap="md">
        <Column fills style={styles.text}>
          <PictureTitle text={giftList.title} />
          <PictureText variant="label">
            {t('common.setCount', { count: giftList.entries.length })}
          </PictureText>
        </Column>
        <IconTile name="gift" size={44} />
      </Row>
      <Column style={styles.entries}>
        {entries.map((entry) => (
          <GiftEntry
            key={entry.id}
            giftList={giftList}
            entry={entry}
            pictureSize={entries.length === 1 ? null : rowPictureSize}
          />
        ))}
      </Column>
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  fullWidthPicture: { height: 220, borderRadius: radius.card },
  text: { gap: 2 },
  annotations: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, columnGap: spacing.sm },
  entries: { gap: 10 },
});
