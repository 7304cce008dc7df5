import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useAppContext } from './useAppContext';
import { useReportFailure } from './useAsyncAction';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppContext().settings, (settings) => settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useAppContext();
  const reportFailure = useReportFailure('common.errors.saveFailed');
  return (changes) => void settings.updateSettings(changes).catch(reportFailure);
}

export function useFormatters(): Formatters {
  const language = useSetting('language');
  return createFormatters(language);
}
