// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '../domain/settings';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';
import type { Translation } from './locales/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS: Record<Language, Translation> = { en, de, es, fr, pt };

function getLanguageCode(localeTag: string): string | undefined {
  return localeTag.toLowerCase().split('-')[0];
}

/** The first of the device's locales that the app has, else English. */
export function resolveLanguage(deviceLocales: string[]): Language {
  const deviceLanguages = deviceLocales.map(getLanguageCode);
  const supported = deviceLanguages.flatMap((code) => LANGUAGES.filter((item) => item === code));
  return supported[0] ?? 'en';
}

/** The locale of month names: the device's variant of `language` ("en-GB"), if it lists one. */
export function resolveDateLocale(language: Language, deviceLocales: string[]): string {
  return deviceLocales.find((tag) => getLanguageCode(tag) === language) ?? language;
}

export function createTranslator(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    showSupportNotice: false,
    // Nothing renders HTML, and names from users and devices must appear as typed.
    interpolation: { escapeValue: false },
  });
  return instance;
}
