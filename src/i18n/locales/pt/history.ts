import type { Translation } from '../translation';

export const history: Translation['history'] = {
  title: 'Gráfico da frota',
  rangeLabel: 'Período',
  ranges: { '15m': '15m', '1h': '1h', '24h': '24h', '7d': '7d', '30d': '30d', '1y': '1a' },
  rangeNames: {
    '15m': 'Últimos 15 minutos',
    '1h': 'Última hora',
    '24h': 'Últimas 24 horas',
    '7d': 'Últimos 7 dias',
    '30d': 'Últimos 30 dias',
    '1y': 'Último ano',
  },
  algorithmLabel: 'Algoritmo',
  hashrate: 'Hashrate',
  temperature: 'O mais quente por tipo',
  average: 'Média {{range}}',
  expected: 'Nominal',
  noReadingAtCursor: 'Sem leituras',
  noHashrate: 'Sem leituras de hashrate neste período.',
  noTemperature: 'Sem leituras de temperatura neste período.',
  gapNote: 'Hachurado: sem leituras porque o app estava fechado ou longe dos seus mineradores',
  alertLegend: 'Alertas',
  summary: {
    hashrate: 'Gráfico de hashrate. {{range}}: de {{min}} a {{max}}, {{mean}} em média.',
    temperature: 'Gráfico de temperatura. {{range}}.',
    type: '{{type}}: de {{min}} a {{max}}.',
    gaps_one: '{{count}} intervalo sem leituras.',
    gaps_other: '{{count}} intervalos sem leituras.',
    alerts_one: '{{count}} marca de alerta.',
    alerts_other: '{{count}} marcas de alerta.',
  },
  noMiners: {
    title: 'Nada para mostrar ainda',
    message: 'Adicione um minerador para ver aqui o hashrate e a temperatura dele.',
  },
  noReadings: {
    title: 'Sem leituras neste período',
    message: 'O gráfico é preenchido enquanto o app está aberto e alcança seus mineradores.',
    showYear: 'Ver o último ano',
  },
  error: {
    title: 'Não foi possível carregar o histórico',
    message: 'Suas leituras continuam salvas neste dispositivo.',
  },
};
