import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `onBackPress` is not null, it handles Android's back button in place of the navigator. */
export function useBackButton(onBackPress: (() => void) | null): void {
  useEffect(() => {
    if (!onBackPress) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [onBackPress]);
}
