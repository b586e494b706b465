export const thresholds = {
  title: 'Alert limits',
  minerType: 'Miner type',
  events: 'Alert me about',
  secondsUnit: 's',
  maxTempC: {
    label: 'Maximum temperature',
    hint: 'Alerts after three readings in a row above this.',
  },
  minHashPct: {
    label: 'Minimum hashrate',
    hint: 'As a share of the miner’s own 1-hour average.',
  },
  offlineAfterS: {
    label: 'Offline after',
    hint: 'How long a miner may go without answering.',
  },
  bestShareAlert: {
    label: 'New best share',
    description: 'When a miner beats its own record.',
    on: 'best shares on',
    off: 'best shares off',
  },
  blockAlert: {
    label: 'Block found',
    description: 'A block is recorded and celebrated even with this off.',
    on: 'blocks on',
    off: 'blocks off',
  },
  poolChangeAlert: {
    label: 'Pool change',
    description: 'When a pool or worker changes outside this app, or a fallback pool takes over.',
  },
  overrides: {
    heading: 'Miners with their own limits',
    add: 'Set limits for one miner',
  },
  useTypeDefault: 'Use type default',
  typeDefault: '{{type}}: {{value}}',
  defaultOn: 'Type default (on)',
  defaultOff: 'Type default (off)',
} as const;
