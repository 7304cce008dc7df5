import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * While `onBackPress` is not null, it handles Android's back button in place of the navigator. The caller that
 * became active last has priority.
 */
export function useBackButton(onBackPress: (() => void) | null): void {
  const isActive = onBackPress !== null;
  const handleBackPress = useEffectEvent(() => {
    onBackPress?.();
    return true;
  });

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
