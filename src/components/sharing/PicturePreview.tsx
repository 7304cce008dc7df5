import { useState, type PropsWithChildren, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { PICTURE_WIDTH } from './PictureFrame';

interface PicturePreviewProps {
  /** Receives the view to capture, which has neither the preview's scale nor its rounded corners. */
  pictureRef: RefObject<View | null>;
}

/** Shows a PictureFrame, scaled down when the screen is too narrow for it. */
export function PicturePreview({ pictureRef, children }: PropsWithChildren<PicturePreviewProps>) {
  const { width } = useWindowDimensions();
  const [pictureHeight, setPictureHeight] = useState(0);
  const scale = Math.min(1, (width - 2 * spacing.lg) / PICTURE_WIDTH);
  // A transform does not change the layout, so negative margins remove the space that it frees.
  const scaling = { transform: [{ scale }], marginVertical: (pictureHeight * (scale - 1)) / 2 };
  return (
    <View
      onLayout={({ nativeEvent }) => setPictureHeight(nativeEvent.layout.height)}
      style={[styles.preview, scaling]}
    >
      <View ref={pictureRef} collapsable={false}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { width: PICTURE_WIDTH, alignSelf: 'center', borderRadius: radius.hero, overflow: 'hidden' },
});
