import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { ItemQueryView } from '../../components/detail/ItemQueryView';
import { RelatedItems } from '../../components/detail/RelatedItems';
import { RetirementBadge } from '../../components/items/RetirementBadge';
import { useOpenItem } from '../../components/items/useOpenItem';
import { useDefaultCollection } from '../../hooks/useCollections';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useCatalogSetDetails } from '../../hooks/useItemDetails';
import { useWish } from '../../hooks/useItemForms';
import { useAddToWishlist } from '../../hooks/useWishlist';
import { describeSet } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/types';
import type { CatalogSetDetails } from '../../services/items/itemDetails';
import { CatalogMinifigs, CatalogPrices, InstructionsButton } from './CatalogSetParts';

function CatalogSetView({ catalogSet, catalogMinifigs }: CatalogSetDetails) {
  const { setNum, imageUrl, retireDate } = catalogSet;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const openItem = useOpenItem();
  const addToWishlist = useAddToWishlist();
  const collection = useDefaultCollection();
  const { data: wish } = useWish(setNum, collection?.id ?? '');

  const footer = (
    <>
      {!wish && (
        <Button
          fills
          variant="secondary"
          icon={isNarrow ? undefined : 'heart'}
          label={t('items.detail.addWish')}
          onPress={() => collection && addToWishlist.run({ catalogSet, collectionId: collection.id })}
        />
      )}
      <Button
        fills
        icon={isNarrow ? undefined : 'plus'}
        label={t('common.add')}
        onPress={() => navigation.navigate('ItemEditor', { mode: 'catalog', setNum })}
      />
    </>
  );

  return (
    <DetailLayout
      image={{ seed: setNum, imageUrl }}
      name={catalogSet.name}
      description={describeSet(t, catalogSet)}
      badges={retireDate && <RetirementBadge retireDate={retireDate} />}
      footer={footer}
    >
      {wish && (
        <Banner
          icon="heart"
          color="danger"
          title={t('items.detail.onWishlist')}
          message={collection?.name}
          onPress={() => openItem({ id: wish.id, kind: 'set' })}
        />
      )}
      <CatalogPrices catalogSet={catalogSet} />
      <Row>
        <InstructionsButton setNum={setNum} variant="secondary" />
      </Row>
      <RelatedItems title={t('items.detail.ownedCopies')} filter={{ kind: 'set', number: setNum }} />
      <CatalogMinifigs minifigs={catalogMinifigs} />
    </DetailLayout>
  );
}

export function CatalogSetDetailScreen({ route }: ScreenProps<'CatalogSetDetail'>) {
  return (
    <ItemQueryView query={useCatalogSetDetails(route.params.setNum)}>
      {(details) => <CatalogSetView {...details} />}
    </ItemQueryView>
  );
}
