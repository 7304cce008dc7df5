import { createStore, type StoreApi } from 'zustand/vanilla';
import { FALLBACK_CURRENCY, parseSettings, selectLanguage, type Settings } from '../domain/settings';
import type { Services } from '../platform/Services';

export const SETTINGS_STORAGE_KEY = 'settings';

export interface SettingsStore extends Pick<
  StoreApi<Settings>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Reads the stored settings. Until it resolves, the state holds the device's defaults. */
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once. The promise settles when they are stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

function parseStoredJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '{}');
  } catch {
    return {};
  }
}

export function createSettingsStore({
  device,
  settingsStorage,
}: Pick<Services, 'device' | 'settingsStorage'>): SettingsStore {
  const { languageCodes, currencyCode } = device.getLocale();
  const defaults = { language: selectLanguage(languageCodes), currency: currencyCode ?? FALLBACK_CURRENCY };
  const { setState, ...store } = createStore<Settings>(() => parseSettings({}, defaults));

  return {
    ...store,
    async loadSettings() {
      setState(parseSettings(parseStoredJson(await settingsStorage.getItem(SETTINGS_STORAGE_KEY)), defaults));
    },
    async updateSettings(changes) {
      setState(changes);
      await settingsStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
}
