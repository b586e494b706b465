import type { Translation } from '../translation';

export const history: Translation['history'] = {
  title: 'Courbes du parc',
  rangeLabel: 'Période',
  ranges: { '15m': '15m', '1h': '1h', '24h': '24h', '7d': '7j', '30d': '30j', '1y': '1a' },
  rangeNames: {
    '15m': '15 dernières minutes',
    '1h': 'Dernière heure',
    '24h': '24 dernières heures',
    '7d': '7 derniers jours',
    '30d': '30 derniers jours',
    '1y': '12 derniers mois',
  },
  algorithmLabel: 'Algorithme',
  hashrate: 'Hashrate',
  temperature: 'Le plus chaud par type',
  average: 'Moyenne {{range}}',
  expected: 'Nominal',
  noReadingAtCursor: 'Aucune mesure',
  noHashrate: 'Aucune mesure de hashrate sur cette période.',
  noTemperature: 'Aucune mesure de température sur cette période.',
  gapNote: 'Hachures\u00a0: aucune mesure, l’app étant fermée ou loin de vos mineurs',
  alertLegend: 'Alertes',
  summary: {
    hashrate: 'Courbe du hashrate. {{range}}\u00a0: de {{min}} à {{max}}, {{mean}} en moyenne.',
    temperature: 'Courbe de température. {{range}}.',
    type: '{{type}}\u00a0: de {{min}} à {{max}}.',
    gaps_one: '{{count}} intervalle sans mesure.',
    gaps_other: '{{count}} intervalles sans mesure.',
    alerts_one: '{{count}} repère d’alerte.',
    alerts_other: '{{count}} repères d’alerte.',
  },
  noMiners: {
    title: 'Rien à tracer pour l’instant',
    message: 'Ajoutez un mineur pour voir ici son hashrate et sa température.',
  },
  noReadings: {
    title: 'Aucune mesure sur cette période',
    message: 'Les courbes se remplissent tant que l’app est ouverte et joint vos mineurs.',
    showYear: 'Voir les 12 derniers mois',
  },
  error: {
    title: 'Impossible de charger l’historique',
    message: 'Vos mesures sont toujours sur cet appareil.',
  },
};
