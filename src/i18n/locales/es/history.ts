import type { Translation } from '../translation';

export const history: Translation['history'] = {
  title: 'Gráfica de la flota',
  rangeLabel: 'Periodo',
  ranges: { '15m': '15m', '1h': '1h', '24h': '24h', '7d': '7d', '30d': '30d', '1y': '1a' },
  rangeNames: {
    '15m': 'Últimos 15 minutos',
    '1h': 'Última hora',
    '24h': 'Últimas 24 horas',
    '7d': 'Últimos 7 días',
    '30d': 'Últimos 30 días',
    '1y': 'Último año',
  },
  algorithmLabel: 'Algoritmo',
  hashrate: 'Hashrate',
  temperature: 'El más caliente por tipo',
  average: 'Media {{range}}',
  expected: 'Nominal',
  noReadingAtCursor: 'Sin lecturas',
  noHashrate: 'Sin lecturas de hashrate en este periodo.',
  noTemperature: 'Sin lecturas de temperatura en este periodo.',
  gapNote: 'Rayado: sin lecturas porque la app estaba cerrada o lejos de tus mineros',
  alertLegend: 'Alertas',
  summary: {
    hashrate: 'Gráfica de hashrate. {{range}}: de {{min}} a {{max}}, {{mean}} de media.',
    temperature: 'Gráfica de temperatura. {{range}}.',
    type: '{{type}}: de {{min}} a {{max}}.',
    gaps_one: '{{count}} hueco sin lecturas.',
    gaps_other: '{{count}} huecos sin lecturas.',
    alerts_one: '{{count}} marca de alerta.',
    alerts_other: '{{count}} marcas de alerta.',
  },
  noMiners: {
    title: 'Aún no hay nada que mostrar',
    message: 'Añade un minero y aquí verás su hashrate y su temperatura.',
  },
  noReadings: {
    title: 'Sin lecturas en este periodo',
    message: 'La gráfica se llena mientras la app está abierta y llega a tus mineros.',
    showYear: 'Ver el último año',
  },
  error: {
    title: 'No se pudo cargar el historial',
    message: 'Tus lecturas siguen guardadas en este dispositivo.',
  },
};
