import type { Translation } from '../translation';

export const thresholds: Translation['thresholds'] = {
  title: 'Alarmgrenzen',
  minerType: 'Miner-Typ',
  events: 'Alarm bei',
  secondsUnit: 's',
  maxTempC: { label: 'Höchsttemperatur', hint: 'Alarm nach drei Messwerten in Folge darüber.' },
  minHashPct: { label: 'Mindest-Hashrate', hint: 'Als Anteil am 1-Stunden-Mittel des Miners.' },
  offlineAfterS: { label: 'Offline nach', hint: 'So lange darf ein Miner ohne Antwort bleiben.' },
  bestShareAlert: {
    label: 'Neuer Best Share',
    description: 'Wenn ein Miner seinen eigenen Rekord bricht.',
    on: 'Best Shares an',
    off: 'Best Shares aus',
  },
  blockAlert: {
    label: 'Blockfund',
    description: 'Ein Block wird auch ohne Alarm gespeichert und gefeiert.',
    on: 'Blöcke an',
    off: 'Blöcke aus',
  },
  poolChangeAlert: {
    label: 'Pool-Wechsel',
    description:
      'Wenn sich Pool oder Worker außerhalb dieser App ändern oder ein Fallback-Pool übernimmt.',
  },
  overrides: { heading: 'Miner mit eigenen Grenzen', add: 'Grenzen für einen Miner' },
  useTypeDefault: 'Typ-Standard nutzen',
  typeDefault: '{{type}}: {{value}}',
  defaultOn: 'Standard (an)',
  defaultOff: 'Standard (aus)',
};
