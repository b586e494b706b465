import { createStore } from 'zustand/vanilla';

import { createFormatter } from '../i18n/formatter';
import { createTranslator, resolveDateLocale, resolveLanguage } from '../i18n';
import type { ServiceContext } from './serviceContext';
import type { SettingsService } from './settingsService';

/** The user's language and units, for screens and for text that is produced without them. */
export function createLocaleService({
  platform,
  settings,
}: ServiceContext & { settings: SettingsService }) {
  function readPreferences() {
    const { language: chosenLanguage, temperatureUnit, currency } = settings.store.getState();
    const deviceLocales = platform.device.getLocales();
    const language = chosenLanguage ?? resolveLanguage(deviceLocales);
    return {
      language,
      locale: deviceLocales[0] ?? 'en-US',
      dateLocale: resolveDateLocale(language, deviceLocales),
      temperatureUnit,
      currency,
    };
  }

  function buildState(preferences: ReturnType<typeof readPreferences>) {
    const i18n = createTranslator(preferences.language);
    const t = i18n.getFixedT(preferences.language);
    return { preferences, i18n, t, formatter: createFormatter({ ...preferences, t }) };
  }

  const store = createStore(() => buildState(readPreferences()));

  function refreshLocale(): void {
    const preferences = readPreferences();
    const hasChanged = JSON.stringify(preferences) !== JSON.stringify(store.getState().preferences);
    if (hasChanged) store.setState(buildState(preferences));
  }
  settings.store.subscribe(refreshLocale);

  return { store, refreshLocale };
}
