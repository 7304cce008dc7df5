import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetControls } from '../../components/sheets/SheetHost';
import type { GiftFlags, WishlistEntry } from '../../domain/wishlist';
import { useDeleteItems } from '../../hooks/useItemEdits';
import { useUpdateGiftFlags } from '../../hooks/useWishlist';

export function WishlistEntrySheet({ entry }: { entry: WishlistEntry }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const updateGiftFlags = useUpdateGiftFlags();
  const deleteItems = useDeleteItems();
  const [flags, setFlags] = useState<GiftFlags>(entry);

  function saveFlags(changes: Partial<GiftFlags>) {
    updateGiftFlags.run({ id: entry.id, ...changes }, () =>
      setFlags((previousFlags) => ({ ...previousFlags, ...changes })),
    );
  }

  return (
    <Sheet title={entry.name}>
      <RowGroup>
        <SwitchRow
          icon="star"
          title={t('wishlist.favorite')}
          subtitle={t('wishlist.favoriteHint')}
          isOn={flags.isFavorite}
          onChange={(isFavorite) => saveFlags({ isFavorite })}
        />
        <SwitchRow
          icon="gift"
          iconColor="info"
          title={t('wishlist.reserved')}
          subtitle={t('wishlist.reservedHint')}
          isOn={flags.isReserved}
          onChange={(isReserved) => saveFlags({ isReserved })}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          isDestructive
          icon="trash"
          title={t('wishlist.remove')}
          trailing={null}
          onPress={() => deleteItems([entry.id], closeSheet)}
        />
      </RowGroup>
    </Sheet>
  );
}
