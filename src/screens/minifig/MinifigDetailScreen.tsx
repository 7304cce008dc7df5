import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { ItemQueryView } from '../../components/detail/ItemQueryView';
import {
  AddNextButtons,
  ItemMenuButton,
  NotesSection,
  PlacementCard,
  StoredPhotos,
} from '../../components/detail/OwnedItemParts';
import { RelatedItems } from '../../components/detail/RelatedItems';
import { ValueCard } from '../../components/detail/ValueCard';
import { useMinifigDetails } from '../../hooks/useItemDetails';
import { joinDetails } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/types';

export function MinifigDetailScreen({ route, navigation }: ScreenProps<'MinifigDetail'>) {
  const { id, nextAddParams } = route.params;
  const { t } = useTranslation();
  return (
    <ItemQueryView key={id} query={useMinifigDetails(id)}>
      {({ minifig, valuation, containingSetIds, photos }) => (
        <DetailLayout
          image={{
            kind: 'minifig',
            seed: minifig.figNum ?? minifig.name,
            imageUrl: minifig.imageUrl,
            photoPath: photos[0]?.filePath,
          }}
          name={minifig.name}
          description={
            minifig.figNum ? joinDetails([t('common.minifig'), minifig.figNum]) : t('common.customMinifig')
          }
          badges={<Badge label={t(`common.condition.${minifig.condition}`)} />}
          headerActions={<ItemMenuButton item={minifig} />}
          footer={nextAddParams && <AddNextButtons params={nextAddParams} />}
        >
          <PlacementCard item={minifig} />
          <Button
            variant="secondary"
            icon="pen"
            label={t('common.edit')}
            onPress={() => navigation.navigate('MinifigEditor', { mode: 'edit', id })}
          />
          {valuation && <ValueCard item={minifig} valuation={valuation} />}
          <RelatedItems title={t('items.minifig.inYourSets')} filter={{ ids: containingSetIds }} />
          <StoredPhotos ownerId={id} photos={photos} />
          <NotesSection notes={minifig.notes} />
          {!!minifig.figNum && (
            <RelatedItems
              title={t('items.detail.otherCopies')}
              filter={{ kind: 'minifig', number: minifig.figNum }}
              excludedId={id}
            />
          )}
        </DetailLayout>
      )}
    </ItemQueryView>
  );
}
