import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Ajustes',
  electricity: 'Energia',
  rate: 'Preço do kWh',
  currency: 'Moeda',
  currencyError: 'Use de 1 a {{max}} caracteres, como USD ou R$.',
  monitoring: 'Monitoramento',
  pollInterval: 'Intervalo de consulta',
  seconds: 'segundos',
  thresholds: 'Limites de alerta',
  recovery: 'Autorreinício',
  alwaysOn: 'Tela sempre ativa',
  alwaysOnText:
    'Mantém a tela ligada para monitorar sem interrupções. De preferência no carregador.',
  general: 'Geral',
  temperatureUnit: 'Temperatura',
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
  language: 'Idioma',
  deviceLanguage: 'O do dispositivo',
  sound: 'Som de comemoração',
  about: 'Sobre',
  version: 'Versão',
  privacy: 'Privacidade',
  privacyText:
    'Sem conta, sem métricas, sem rastreamento. O Hashhearth só se comunica com os mineradores da sua própria rede.',
  numberErrors: {
    ambiguous: 'Podem ser milhares ou decimais. Digite sem separador de milhar.',
    integer: 'Digite um número inteiro de {{min}} a {{max}}.',
    decimal: 'Digite um número de {{min}} a {{max}}.',
  },
};
