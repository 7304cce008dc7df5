import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { OwnedMinifig, OwnedSet, Photo } from '../../domain/item';
import { useAppContext } from '../../hooks/useAppContext';
import { useCollectionName } from '../../hooks/useCollectionName';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLocationPath } from '../../hooks/useLocations';
import { useAddItemPhotos } from '../../hooks/usePhotos';
import type { RootParamList } from '../../navigation/types';
import { getPhotoUri } from '../../services/photos/photoFiles';
import { AppText } from '../AppText';
import { Button, IconButton, TextButton } from '../Button';
import { Card, RowGroup } from '../Card';
import { SectionHeader } from '../Headers';
import { ListRow } from '../ListRow';
import { useItemActions } from '../items/useItemActions';
import { PhotoSection } from '../photos/PhotoSection';
import { usePhotoPrompt } from '../photos/usePhotoPrompt';
import { OptionSheet, type SheetOption } from '../sheets/OptionSheet';
import { useOpenSheet } from '../sheets/SheetHost';

// The parts that the detail screens of a set and of a loose minifigure share.

interface ItemProps {
  item: OwnedSet | OwnedMinifig;
}

export function PlacementCard({ item }: ItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { promptLocation } = useItemActions([item.id]);
  const isNarrow = useIsNarrowScreen();
  const { locationId } = item;
  const moveItem = () => promptLocation(locationId);
  return (
    <RowGroup>
      <ListRow
        isTitleStrong
        icon="map-marker-alt"
        title={useLocationPath(locationId)}
        subtitle={useCollectionName(item.collectionId)}
        action={
          isNarrow ? (
            <IconButton
              isPlain
              icon="arrows-alt"
              color="accentText"
              accessibilityLabel={t('common.move')}
              onPress={moveItem}
            />
          ) : (
            <TextButton label={t('common.move')} onPress={moveItem} />
          )
        }
        onPress={() => navigation.navigate('LocationDetail', { locationId })}
      />
    </RowGroup>
  );
}

/** `options` precede the actions that every item has. */
export function ItemMenuButton({ item, options = [] }: ItemProps & { options?: readonly SheetOption[] }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { promptCollection, promptDeletion } = useItemActions([item.id]);
  const allOptions: SheetOption[] = [
    ...options,
    {
      icon: 'layer-group',
      title: t('collection.selection.moveToCollection'),
      onPress: () => promptCollection(item.collectionId),
    },
    {
      icon: 'trash-alt',
      title: t('common.delete'),
      isDestructive: true,
      onPress: () => promptDeletion(t('items.detail.deleteTitle', { name: item.name })),
    },
  ];
  return (
    <IconButton
      icon="ellipsis-h"
      accessibilityLabel={t('common.more')}
      onPress={() => openSheet(<OptionSheet title={item.name} options={allOptions} />)}
    />
  );
}

export function StoredPhotos({ ownerId, photos }: { ownerId: string; photos: readonly Photo[] }) {
  const context = useAppContext();
  const navigation = useNavigation();
  const addPhotos = useAddItemPhotos();
  const prompt = usePhotoPrompt((pickedPhotos) => addPhotos.run({ ownerId, photos: pickedPhotos }));
  return (
    <PhotoSection
      photos={photos.map(({ id, filePath }) => ({ id, uri: getPhotoUri(context, filePath) }))}
      prompt={prompt}
      pressAction="open"
      onPress={(_photo, index) => navigation.navigate('PhotoGallery', { ownerId, initialIndex: index })}
    />
  );
}

export function NotesSection({ notes }: { notes: string }) {
  const { t } = useTranslation();
  if (notes === '') return null;
  return (
    <>
      <SectionHeader title={t('items.notes')} />
      <Card>
        <AppText selectable>{notes}</AppText>
      </Card>
    </>
  );
}

/** The footer of an item that was just added from the Add screen. */
export function AddNextButtons({ params }: { params: RootParamList['Add'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button fills variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button
        fills
        icon="plus"
        label={t('items.detail.addNext')}
        onPress={() => navigation.dispatch(StackActions.replace('Add', params))}
      />
    </>
  );
}
