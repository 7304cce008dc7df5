import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { ShareBody } from '../../components/sharing/ShareBody';
import { paginateGiftEntries } from '../../domain/giftList';
import type { ScreenProps } from '../../navigation/types';
import { createGiftListText } from '../../services/wishlist/giftListText';
import { GiftListPicture } from './GiftListPicture';

export function GiftListPreviewScreen({ route }: ScreenProps<'GiftListPreview'>) {
  const { t } = useTranslation();
  const giftList = route.params;
  const pages = paginateGiftEntries(giftList.entries);
  return (
    <Screen>
      <ScreenHeader title={t('wishlist.gift.preview')} />
      <ShareBody
        pageCount={pages.length}
        renderPage={(pageIndex) => (
          <GiftListPicture giftList={giftList} pages={pages} pageIndex={pageIndex} />
        )}
        createText={(context) => createGiftListText(context, giftList)}
      />
    </Screen>
  );
}
