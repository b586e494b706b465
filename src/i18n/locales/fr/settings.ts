import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Réglages',
  electricity: 'Électricité',
  rate: 'Prix du kWh',
  currency: 'Devise',
  currencyError: 'Utilisez 1 à {{max}} caractères, comme EUR ou €.',
  monitoring: 'Surveillance',
  pollInterval: 'Intervalle des relevés',
  seconds: 'secondes',
  thresholds: 'Seuils d’alerte',
  recovery: 'Relance auto',
  alwaysOn: 'Écran permanent',
  alwaysOnText:
    'Garde l’écran allumé pour une surveillance sans interruption. De préférence sur chargeur.',
  general: 'Général',
  temperatureUnit: 'Température',
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
  language: 'Langue',
  deviceLanguage: 'Celle de l’appareil',
  sound: 'Son de célébration',
  about: 'À propos',
  version: 'Version',
  privacy: 'Confidentialité',
  privacyText:
    'Ni compte, ni statistiques, ni pistage. Hashhearth ne communique qu’avec les mineurs de votre propre réseau.',
  numberErrors: {
    ambiguous:
      'Il peut s’agir de milliers ou de décimales. Saisissez le nombre sans séparateur de milliers.',
    integer: 'Saisissez un nombre entier de {{min}} à {{max}}.',
    decimal: 'Saisissez un nombre de {{min}} à {{max}}.',
  },
};
