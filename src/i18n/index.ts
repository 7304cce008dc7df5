import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../domain/settings';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { getNumberFormat } from './numberFormats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};

interface StringTree {
  [key: string]: string | StringTree;
}

/** Spanish and French put exact millions in the plural category "many", whose wording here equals "other". */
function addManyPlurals(strings: StringTree): StringTree {
  const result: StringTree = {};
  for (const [key, value] of Object.entries(strings)) {
    result[key] = typeof value === 'string' ? value : addManyPlurals(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}

export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: en },
    de: { translation: de },
    es: { translation: addManyPlurals(es) },
    fr: { translation: addManyPlurals(fr) },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text verbatim. Code that writes HTML or XML escapes the finished string.
  interpolation: { escapeValue: false },
});

// The built-in formatter constructs and keeps an Intl.NumberFormat for each distinct count.
i18n.services.formatter?.add('number', (value: number, language = 'en') =>
  getNumberFormat(language, 'decimal').format(value),
);

/** For code outside React. Components call `useTranslation`. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
