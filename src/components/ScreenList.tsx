import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { spacing } from '../theme/tokens';
import { CONTENT_STYLE } from './Screen';
import { useListProps } from './useListProps';

export interface ScreenListProps<Item> extends FlashListProps<Item> {
  hasFloatingButton?: boolean;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
}

/** A virtualized list as the body of a screen, with the padding and the maximum width of a ScrollBody. */
export function ScreenList<Item>({ hasFloatingButton, scrollResetKey, ...props }: ScreenListProps<Item>) {
  const listProps = useListProps(spacing.lg, hasFloatingButton);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View style={[CONTENT_STYLE, { flex: 1, paddingHorizontal: 0 }]}>
      <FlashList ref={listRef} {...listProps} {...props} />
    </View>
  );
}
