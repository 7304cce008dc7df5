import { useTranslation } from 'react-i18next';
import { CollectionSwatch } from '../../components/pickers/CollectionPickerSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useCollections } from '../../hooks/useCollections';
import { useWishlist } from '../../hooks/useWishlist';

interface WishlistSwitcherSheetProps {
  /** Null means every collection. */
  selectedId: string | null;
  onSelect: (collectionId: string | null) => void;
}

export function WishlistSwitcherSheet({ selectedId, onSelect }: WishlistSwitcherSheetProps) {
  const { t } = useTranslation();
  const { data: collections = [] } = useCollections();
  const { data: entries = [] } = useWishlist(null);
  const createOption = (id: string | null, title: string) => ({
    title,
    subtitle: t('common.setCount', {
      count: entries.filter(({ collectionId }) => id === null || collectionId === id).length,
    }),
    isSelected: id === selectedId,
    onPress: () => onSelect(id),
  });
  return (
    <OptionSheet
      title={t('wishlist.title')}
      options={[
        { ...createOption(null, t('common.allCollections')), icon: 'layer-group', iconColor: 'textMuted' },
        ...collections.map(({ id, name, colorHex }) => ({
          ...createOption(id, name),
          leading: <CollectionSwatch colorHex={colorHex} />,
        })),
      ]}
    />
  );
}
