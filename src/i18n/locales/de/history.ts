import type { Translation } from '../translation';

export const history: Translation['history'] = {
  title: 'Flottenverlauf',
  rangeLabel: 'Zeitraum',
  ranges: { '15m': '15m', '1h': '1h', '24h': '24h', '7d': '7T', '30d': '30T', '1y': '1J' },
  rangeNames: {
    '15m': 'Letzte 15 Minuten',
    '1h': 'Letzte Stunde',
    '24h': 'Letzte 24 Stunden',
    '7d': 'Letzte 7 Tage',
    '30d': 'Letzte 30 Tage',
    '1y': 'Letzte 12 Monate',
  },
  algorithmLabel: 'Algorithmus',
  hashrate: 'Hashrate',
  temperature: 'Heißester Miner je Typ',
  average: 'Ø {{range}}',
  expected: 'Soll',
  noReadingAtCursor: 'Keine Messwerte',
  noHashrate: 'Keine Hashrate-Werte in diesem Zeitraum.',
  noTemperature: 'Keine Temperaturwerte in diesem Zeitraum.',
  gapNote:
    'Schraffiert: keine Messwerte, weil die App geschlossen oder nicht bei deinen Minern war',
  alertLegend: 'Alarme',
  summary: {
    hashrate: 'Hashrate-Diagramm. {{range}}: von {{min}} bis {{max}}, im Mittel {{mean}}.',
    temperature: 'Temperatur-Diagramm. {{range}}.',
    type: '{{type}}: von {{min}} bis {{max}}.',
    gaps_one: '{{count}} Lücke ohne Messwerte.',
    gaps_other: '{{count}} Lücken ohne Messwerte.',
    alerts_one: '{{count}} Alarmmarke.',
    alerts_other: '{{count}} Alarmmarken.',
  },
  noMiners: {
    title: 'Noch nichts zu zeigen',
    message: 'Füge einen Miner hinzu, dann erscheinen hier Hashrate und Temperatur.',
  },
  noReadings: {
    title: 'Keine Messwerte in diesem Zeitraum',
    message: 'Der Verlauf füllt sich, solange die App offen ist und deine Miner erreicht.',
    showYear: 'Letzte 12 Monate zeigen',
  },
  error: {
    title: 'Verlauf nicht geladen',
    message: 'Deine Messwerte sind weiterhin auf diesem Gerät gespeichert.',
  },
};
