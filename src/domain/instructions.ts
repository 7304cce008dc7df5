import { getBaseNumber } from './setNumber';
import type { Language } from './settings';

const SITE_LOCALES: Record<Language, string> = { en: 'en-us', de: 'de-de', es: 'es-es', fr: 'fr-fr' };

export function getInstructionsUrl(setNum: string, language: Language): string {
  const number = encodeURIComponent(getBaseNumber(setNum));
  return `https://www.lego.com/${SITE_LOCALES[language]}/service/building-instructions/${number}`;
}
