import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { spacing } from '../theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { ListCell } from './ListCell';
import { useBottomInset } from './Screen';

/** How far beyond the viewport a list renders rows once it has been scrolled, in points. */
const DRAW_DISTANCE = 250;

/** The props of every FlashList, on a screen or in a sheet. */
export const BASE_LIST_PROPS = {
  CellRendererComponent: ListCell,
  keyboardShouldPersistTaps: 'handled',
  // A new sort or filter must not scroll to keep the previous first row in view.
  maintainVisibleContentPosition: { disabled: true },
} as const;

export interface ListOptions {
  hasFloatingButton?: boolean;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
}

/** Returns the FlashList props of a screen's list. The window does not shrink for the keyboard, so the list pads itself. */
export function useListProps<Item>(
  paddingHorizontal: number,
  { hasFloatingButton, scrollResetKey }: ListOptions = {},
) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [hasScrolled, setHasScrolled] = useState(false);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const clearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl;
  const paddingBottom = Math.max(useBottomInset(), keyboardHeight) + clearance;

  const scrollToTop = useEffectEvent(() => {
    if (hasScrolled) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => scrollToTop(), [scrollResetKey]);

  return {
    ...BASE_LIST_PROPS,
    ref: listRef,
    // The next keystroke replaces most search results, so rows below the viewport wait for the first scroll.
    drawDistance: hasScrolled ? DRAW_DISTANCE : 0,
    onScroll: () => setHasScrolled(true),
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: { paddingHorizontal, paddingBottom },
  } as const;
}
