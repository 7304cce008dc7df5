import { z } from 'zod';
import { ITEM_LAYOUTS, ITEM_SORTS } from './itemList';

export const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_MODES = ['light', 'dark', 'system'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const ACCENT_HEXES = [
  '#F59E0B',
  '#EF4444',
  '#EC4899',
  '#8B5CF6',
  '#3B82F6',
  '#14B8A6',
  '#22C55E',
] as const;
export type AccentHex = (typeof ACCENT_HEXES)[number];

/** The key in `layoutByCollection` of the view that shows every collection. */
export const ALL_COLLECTIONS_KEY = 'all';

export const FALLBACK_CURRENCY = 'USD';

export interface SettingsDefaults {
  language: Language;
  currency: string;
}

/** Each field has its own fallback, so that an invalid stored value resets only itself. */
function createSettingsSchema({ language, currency }: SettingsDefaults) {
  const optionalTimestamp = z.iso.datetime().nullable().catch(null);
  const optionalId = z.string().nullable().catch(null);
  return z.object({
    accentHex: z.enum(ACCENT_HEXES).catch(ACCENT_HEXES[0]),
    themeMode: z.enum(THEME_MODES).catch('system'),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .catch(currency),
    language: z.enum(LANGUAGES).catch(language),
    isAnalyticsEnabled: z.boolean().catch(false),
    lastBackupAt: optionalTimestamp,
    lastCatalogUpdate: optionalTimestamp,
    isOnboardingComplete: z.boolean().catch(false),
    /** Null shows every collection. */
    openCollectionId: optionalId,
    layoutByCollection: z.record(z.string(), z.enum(ITEM_LAYOUTS)).catch({}),
    itemSort: z.enum(ITEM_SORTS).catch('dateAdded'),
    lastLocationId: optionalId,
    previousRandomSetId: optionalId,
  });
}

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;

export function parseSettings(storedValue: unknown, defaults: SettingsDefaults): Settings {
  const schema = createSettingsSchema(defaults);
  return schema.safeParse(storedValue).data ?? schema.parse({});
}

export function selectLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}
