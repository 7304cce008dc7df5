import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';
import { spacing } from '../theme/tokens';
import { COLUMN_STYLE } from './Screen';
import { useListProps, type ListOptions } from './useListProps';

export type ScreenListProps<Item> = FlashListProps<Item> & ListOptions;

/** A virtualized list as the body of a screen, with the padding and the maximum width of a ScrollBody. */
export function ScreenList<Item>({ hasFloatingButton, scrollResetKey, ...props }: ScreenListProps<Item>) {
  const listProps = useListProps<Item>(spacing.lg, { hasFloatingButton, scrollResetKey });
  return (
    <View style={[COLUMN_STYLE, { flex: 1 }]}>
      <FlashList {...listProps} {...props} />
    </View>
  );
}
