import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { CalendarDate } from '../domain/dates';
import { getToday, type AppContext } from '../services/AppContext';
import { useAppContext } from './useAppContext';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/**
 * For a rendered value that depends on the current time, which React Compiler would otherwise compute only once.
 * `getValue` runs on each render, and when the app returns from the background.
 */
export function useClockValue<Value extends string | boolean>(
  getValue: (context: AppContext) => Value,
): Value {
  const context = useAppContext();
  return useSyncExternalStore(subscribeToAppState, () => getValue(context));
}

export function useToday(): CalendarDate {
  return useClockValue(getToday);
}
