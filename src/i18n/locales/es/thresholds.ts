import type { Translation } from '../translation';

export const thresholds: Translation['thresholds'] = {
  title: 'Límites de alerta',
  minerType: 'Tipo de minero',
  events: 'Avisarme de',
  secondsUnit: 's',
  maxTempC: { label: 'Temperatura máxima', hint: 'Avisa tras tres lecturas seguidas por encima.' },
  minHashPct: {
    label: 'Hashrate mínimo',
    hint: 'Respecto a la media de 1 hora del propio minero.',
  },
  offlineAfterS: {
    label: 'Offline tras',
    hint: 'Cuánto tiempo puede estar un minero sin responder.',
  },
  bestShareAlert: {
    label: 'Nuevo mejor share',
    description: 'Cuando un minero bate su propio récord.',
    on: 'con mejor share',
    off: 'sin mejor share',
  },
  blockAlert: {
    label: 'Bloque encontrado',
    description: 'Un bloque se registra y se celebra aunque lo desactives.',
    on: 'con bloques',
    off: 'sin bloques',
  },
  poolChangeAlert: {
    label: 'Cambio de pool',
    description:
      'Cuando el pool o el worker cambian fuera de esta app, o entra un pool de respaldo.',
  },
  overrides: { heading: 'Mineros con límites propios', add: 'Límites para un minero' },
  useTypeDefault: 'Usar los del tipo',
  typeDefault: '{{type}}: {{value}}',
  defaultOn: 'Según el tipo (sí)',
  defaultOff: 'Según el tipo (no)',
};
