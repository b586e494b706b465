import type { Translation } from '../translation';

export const thresholds: Translation['thresholds'] = {
  title: 'Seuils d’alerte',
  minerType: 'Type de mineur',
  events: 'M’alerter pour',
  secondsUnit: 's',
  maxTempC: {
    label: 'Température maximale',
    hint: 'Alerte après trois mesures de suite au-dessus.',
  },
  minHashPct: {
    label: 'Hashrate minimal',
    hint: 'Par rapport à la moyenne du mineur sur 1 heure.',
  },
  offlineAfterS: {
    label: 'Hors ligne après',
    hint: 'Durée pendant laquelle un mineur peut ne pas répondre.',
  },
  bestShareAlert: {
    label: 'Nouveau meilleur share',
    description: 'Quand un mineur bat son propre record.',
    on: 'avec records',
    off: 'sans records',
  },
  blockAlert: {
    label: 'Bloc trouvé',
    description: 'Un bloc est enregistré et fêté même sans cette alerte.',
    on: 'avec blocs',
    off: 'sans blocs',
  },
  poolChangeAlert: {
    label: 'Changement de pool',
    description:
      'Quand le pool ou le worker change hors de cette app, ou qu’un pool de secours prend le relais.',
  },
  overrides: { heading: 'Mineurs à seuils propres', add: 'Seuils pour un mineur' },
  useTypeDefault: 'Valeur du type',
  typeDefault: '{{type}}\u00a0: {{value}}',
  defaultOn: 'Selon le type (oui)',
  defaultOff: 'Selon le type (non)',
};
