import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';

interface PhotoImageProps {
  uri: string;
  contentFit: 'cover' | 'contain';
  onLoad?: (aspectRatio: number) => void;
}

/** Fills its parent with the photo, or with a notice when its file is missing or unreadable. */
export function PhotoImage({ uri, contentFit, onLoad }: PhotoImageProps) {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === failedUri) {
    return (
      <Column gap="xs" align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name="image" size={20} color="textMuted" />
        <AppText variant="caption" color="textMuted" isCentered>
          {t('items.photos.missing')}
        </AppText>
      </Column>
    );
  }
  return (
    <Image
      testID="photo"
      source={{ uri }}
      contentFit={contentFit}
      // A zoomed photo needs its full resolution.
      allowDownscaling={contentFit === 'cover'}
      onLoad={({ source }) => onLoad?.(source.width / source.height)}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
