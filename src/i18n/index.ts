// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '../domain/settings';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the device's locales that the app has, else English. */
export function resolveLanguage(deviceLocales: string[]): Language {
  const deviceLanguages = deviceLocales.map((tag) => tag.toLowerCase().split('-')[0]);
  const supported = deviceLanguages.flatMap((code) => LANGUAGES.filter((item) => item === code));
  return supported[0] ?? 'en';
}

export function createTranslator(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // Nothing renders HTML, and names from users and devices must appear as typed.
    interpolation: { escapeValue: false },
  });
  return instance;
}
