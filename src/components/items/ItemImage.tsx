import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getThumbnailUrl } from '../../domain/catalog';
import type { ItemKind } from '../../domain/item';
import { useAppContext } from '../../hooks/useAppContext';
import { getPhotoUri } from '../../services/photos/photoFiles';
import { getPlaceholderBackground, selectPlaceholder } from '../../theme/placeholders';
import { PICTURE_BACKGROUND, radius } from '../../theme/tokens';
import { MinifigPlaceholder } from './MinifigPlaceholder';

interface ItemImageProps {
  kind?: ItemKind;
  /** The set number, figure number or name that selects the placeholder. */
  seed: string;
  imageUrl: string | null;
  photoPath?: string | null;
  /** Draws a rounded square of this size. Without it, `style` gives the size. */
  size?: number;
  /** Loads the full picture and not its thumbnail. */
  isLarge?: boolean;
  /** Omits the placeholder's background, for a parent that paints it. */
  isUntinted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the catalog picture, or else the user's first photo, and a placeholder until one of them loads. */
export function ItemImage(props: ItemImageProps) {
  const { kind = 'set', seed, imageUrl, photoPath, size, isLarge, isUntinted, style } = props;
  const context = useAppContext();
  // The state holds URIs and not flags, so that it stays valid when a list recycles the row.
  const [failedUris, setFailedUris] = useState<readonly string[]>([]);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);

  const photoUri = photoPath && getPhotoUri(context, photoPath);
  const thumbnailUrl = imageUrl && getThumbnailUrl(imageUrl);
  const catalogUris = isLarge ? [imageUrl, thumbnailUrl] : [thumbnailUrl, imageUrl];
  const uri = [...catalogUris, photoUri].find((candidate) => candidate && !failedUris.includes(candidate));
  const isLoaded = uri === loadedUri;
  const placeholder = selectPlaceholder(seed);
  const tint = isUntinted ? undefined : getPlaceholderBackground(placeholder);
  const backgroundColor = isLoaded ? PICTURE_BACKGROUND : tint;

  return (
    <View
      testID={isLoaded ? 'item-picture' : 'item-placeholder'}
      style={[
        styles.frame,
        { backgroundColor },
        !!size && { width: size, height: size, borderRadius: radius.input },
        style,
      ]}
    >
      {!isLoaded && (
        <View aria-hidden style={styles.inset}>
          {kind === 'set' ? (
            <Image source={placeholder.image} contentFit="contain" style={StyleSheet.absoluteFill} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  inset: { position: 'absolute', top: '7%', right: '7%', bottom: '7%', left: '7%' },
});
