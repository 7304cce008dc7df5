import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { IconButton } from '../../components/Button';
import { ScreenHeader } from '../../components/Headers';
import { Screen, useBottomInset } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { ItemQueryView } from '../../components/detail/ItemQueryView';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { PhotoReference } from '../../domain/itemFormSchemas';
import { useDeleteItemPhoto, useItemPhotos } from '../../hooks/usePhotos';
import type { RootParamList, ScreenProps } from '../../navigation/types';
import { DarkThemeScope } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { ZoomablePhoto } from './ZoomablePhoto';

function Gallery({
  photos,
  ownerId,
  initialIndex,
}: RootParamList['PhotoGallery'] & { photos: PhotoReference[] }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const deletePhoto = useDeleteItemPhoto();
  const bottomInset = useBottomInset();
  const pagerRef = useRef<FlatList<PhotoReference>>(null);
  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const index = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const photo = photos[index];
  const isZoomed = zoomedId === photo?.id;
  const showPhoto = (nextIndex: number) => pagerRef.current?.scrollToIndex({ index: nextIndex });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A new width remounts the pages, unzoomed.
    if (layout.width !== size.width) setZoomedId(null);
    setSize(layout);
  }

  function confirmDeletion() {
    if (!photo) return;
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t('items.photos.deleteTitle')}
        message={t('items.photos.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deletePhoto.run({ ownerId, photo })}
      />,
    );
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t('items.photos.position', { number: index + 1, total: photos.length })}
        actions={
          <IconButton
            icon="trash-alt"
            accessibilityLabel={t('items.photos.delete')}
            onPress={confirmDeletion}
          />
        }
      />
      <Column fills onLayout={handleLayout}>
        <FlatList
          // A new width, after a rotation, needs a new scroll offset for the same page.
          key={size.width}
          ref={pagerRef}
          testID="photo-pager"
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          data={photos}
          // Each mounted page holds a decoded photo of up to 16 MB.
          initialNumToRender={1}
          windowSize={3}
          initialScrollIndex={index}
          getItemLayout={(_data, itemIndex) => ({
            index: itemIndex,
            length: size.width,
            offset: size.width * itemIndex,
          })}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setScrolledIndex(Math.round(nativeEvent.contentOffset.x / size.width))
          }
          renderItem={({ item }) => (
            <ZoomablePhoto
              uri={item.uri}
              width={size.width}
              height={size.height}
              isZoomed={item.id === zoomedId}
              onZoomChange={(isItemZoomed) => setZoomedId(isItemZoomed ? item.id : null)}
            />
          )}
        />
      </Column>
      <Row
        justify="center"
        gap="xl"
        style={{ paddingTop: spacing.md, paddingBottom: bottomInset + spacing.md }}
      >
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              accessibilityLabel={t('items.photos.previous')}
              isDisabled={isZoomed || index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              accessibilityLabel={t('items.photos.next')}
              isDisabled={isZoomed || index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </>
        )}
      </Row>
    </Screen>
  );
}

export function PhotoGalleryScreen({ route }: ScreenProps<'PhotoGallery'>) {
  return (
    <DarkThemeScope>
      <StatusBar style="light" />
      <ItemQueryView query={useItemPhotos(route.params.ownerId)}>
        {(photos) => <Gallery {...route.params} photos={photos} />}
      </ItemQueryView>
    </DarkThemeScope>
  );
}
