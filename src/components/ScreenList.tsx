import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { CONTENT_STYLE, useBottomInset } from './Screen';
import { spacing } from '../theme/tokens';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  hasFloatingButton?: boolean;
}

/** A virtualized list as the body of a screen, with the padding and the maximum width of a ScrollBody. */
export function ScreenList<Item>({ hasFloatingButton, ...props }: ScreenListProps<Item>) {
  const paddingBottom = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl);
  return (
    <View style={[CONTENT_STYLE, { flex: 1, paddingHorizontal: 0 }]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A new sort or filter must not scroll to keep the previous first row in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        {...props}
      />
    </View>
  );
}
