import type { Translation } from '../translation';

export const thresholds: Translation['thresholds'] = {
  title: 'Limites de alerta',
  minerType: 'Tipo de minerador',
  events: 'Avisar sobre',
  secondsUnit: 's',
  maxTempC: {
    label: 'Temperatura máxima',
    hint: 'Alerta após três leituras seguidas acima disso.',
  },
  minHashPct: {
    label: 'Hashrate mínimo',
    hint: 'Em relação à média de 1 hora do próprio minerador.',
  },
  offlineAfterS: {
    label: 'Offline após',
    hint: 'Quanto tempo um minerador pode ficar sem responder.',
  },
  bestShareAlert: {
    label: 'Novo melhor share',
    description: 'Quando um minerador bate o próprio recorde.',
    on: 'com recordes',
    off: 'sem recordes',
  },
  blockAlert: {
    label: 'Bloco encontrado',
    description: 'Um bloco é registrado e comemorado mesmo com isto desativado.',
    on: 'com blocos',
    off: 'sem blocos',
  },
  poolChangeAlert: {
    label: 'Troca de pool',
    description: 'Quando a pool ou o worker muda fora deste app, ou uma pool reserva assume.',
  },
  overrides: { heading: 'Mineradores com limites próprios', add: 'Limites para um minerador' },
  useTypeDefault: 'Usar padrão do tipo',
  typeDefault: '{{type}}: {{value}}',
  defaultOn: 'Padrão (sim)',
  defaultOff: 'Padrão (não)',
};
