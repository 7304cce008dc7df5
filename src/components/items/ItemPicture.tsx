import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getThumbnailUrl } from '../../domain/catalog';
import type { ItemKind } from '../../domain/item';
import { useAppContext } from '../../hooks/useAppContext';
import { getPhotoUri } from '../../services/photos/photoFiles';
import { selectPlaceholder } from '../../theme/placeholders';
import { PICTURE_BACKGROUND } from '../../theme/tokens';
import { MinifigPlaceholder } from './MinifigPlaceholder';

export interface PictureSource {
  kind?: ItemKind;
  /** The set number, figure number or name that selects the placeholder. */
  seed: string;
  imageUrl: string | null;
  photoPath?: string | null;
  /** Loads the full picture and not its thumbnail. */
  isLarge?: boolean;
}

/** Fills its parent with the catalog picture, or else the user's first photo, and a placeholder until one loads. */
export function ItemPicture({ kind = 'set', seed, imageUrl, photoPath, isLarge }: PictureSource) {
  const context = useAppContext();
  // The state holds URIs and not flags, so that it stays valid when a list recycles the row.
  const [failedUris, setFailedUris] = useState<readonly string[]>([]);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);

  const photoUri = photoPath && getPhotoUri(context, photoPath);
  const thumbnailUrl = imageUrl && getThumbnailUrl(imageUrl);
  const catalogUris = isLarge ? [imageUrl, thumbnailUrl] : [thumbnailUrl, imageUrl];
  const uri = [...catalogUris, photoUri].find((candidate) => candidate && !failedUris.includes(candidate));
  const placeholder = selectPlaceholder(seed);

  return (
    <>
      {uri === loadedUri ? (
        <View style={styles.panel} />
      ) : (
        <View testID="item-placeholder" style={styles.inset}>
          {kind === 'set' ? (
            <Image
              aria-hidden
              source={placeholder.image}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <MinifigPlaceholder placeholder={placeholder} />
          )}
        </View>
      )}
      {!!uri && (
        <Image
          aria-hidden
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          contentFit={uri === photoUri ? 'cover' : 'contain'}
          onLoad={() => setLoadedUri(uri)}
          onError={() => setFailedUris((uris) => [...uris.slice(-2), uri])}
          style={uri === photoUri ? StyleSheet.absoluteFill : styles.inset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { ...StyleSheet.absoluteFill, backgroundColor: PICTURE_BACKGROUND },
  inset: { position: 'absolute', top: '7%', right: '7%', bottom: '7%', left: '7%' },
});
