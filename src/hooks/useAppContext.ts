import { createContext, useContext } from 'react';
import type { AppContext } from '../services/AppContext';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = useContext(AppReactContext);
  if (!context) throw new Error('useAppContext requires an AppReactContext provider.');
  return context;
}
