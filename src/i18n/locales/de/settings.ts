import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Einstellungen',
  electricity: 'Strom',
  rate: 'Preis pro kWh',
  currency: 'Währung',
  currencyError: 'Verwende 1 bis {{max}} Zeichen, etwa EUR oder €.',
  monitoring: 'Überwachung',
  pollInterval: 'Abfrageintervall',
  seconds: 'Sekunden',
  thresholds: 'Alarmgrenzen',
  recovery: 'Auto-Neustart',
  alwaysOn: 'Daueranzeige',
  alwaysOnText:
    'Der Bildschirm bleibt an, damit die Überwachung keine Lücken hat. Am besten am Ladegerät.',
  general: 'Allgemein',
  temperatureUnit: 'Temperatur',
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
  language: 'Sprache',
  deviceLanguage: 'Wie das Gerät',
  sound: 'Ton bei Blockfund',
  about: 'Über die App',
  version: 'Version',
  privacy: 'Datenschutz',
  privacyText:
    'Kein Konto, keine Analyse, kein Tracking. Hashhearth spricht nur mit Minern in deinem eigenen Netzwerk.',
  numberErrors: {
    ambiguous:
      'Das können Tausender oder Nachkommastellen sein. Gib die Zahl ohne Tausendertrennzeichen ein.',
    integer: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
    decimal: 'Gib eine Zahl von {{min}} bis {{max}} ein.',
  },
};
