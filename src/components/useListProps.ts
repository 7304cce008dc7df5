import { useKeyboardState } from 'react-native-keyboard-controller';
import { spacing } from '../theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { useBottomInset } from './Screen';

/** Returns the FlashList props of a screen's list. The window does not shrink for the keyboard, so the list pads itself. */
export function useListProps(paddingHorizontal: number, hasFloatingButton = false) {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const clearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl;
  const paddingBottom = Math.max(useBottomInset(), keyboardHeight) + clearance;
  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    // A new sort or filter must not scroll to keep the previous first row in view.
    maintainVisibleContentPosition: { disabled: true },
    contentContainerStyle: { paddingHorizontal, paddingBottom },
  } as const;
}
