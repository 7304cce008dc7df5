import { useDeferredValue } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';
import { selectPlaceholder } from '../../theme/placeholders';
import { radius } from '../../theme/tokens';
import { ItemPicture, type PictureSource } from './ItemPicture';

interface ItemImageProps extends PictureSource {
  /** Draws a rounded square of this size. Without it, `style` gives the size. */
  size?: number;
  /** Omits the placeholder's background, for a parent that paints it. */
  isUntinted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * A tinted frame with an item's picture. Pictures are most of a list's rendering cost, so they follow the text in a
 * render that a keystroke can interrupt. Until then, a recycled row hides the picture of its previous item.
 */
export function ItemImage({ size, isUntinted, style, ...source }: ItemImageProps) {
  const deferredSource = useDeferredValue<PictureSource | null>(source, null);
  const { tintStyle } = selectPlaceholder(source.seed);
  return (
    <View
      style={[
        styles.frame,
        !isUntinted && tintStyle,
        !!size && { width: size, height: size, borderRadius: radius.input },
        style,
      ]}
    >
      <View style={[StyleSheet.absoluteFill, !shallow(source, deferredSource) && styles.hidden]}>
        {deferredSource && <ItemPicture {...deferredSource} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  hidden: { opacity: 0 },
});
