import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Ajustes',
  electricity: 'Electricidad',
  rate: 'Precio por kWh',
  currency: 'Moneda',
  currencyError: 'Usa de 1 a {{max}} caracteres, como USD o €.',
  monitoring: 'Monitorización',
  pollInterval: 'Intervalo de consulta',
  seconds: 'segundos',
  thresholds: 'Límites de alerta',
  recovery: 'Autorreinicio',
  alwaysOn: 'Pantalla fija',
  alwaysOnText:
    'Mantiene la pantalla encendida para monitorizar sin cortes. Mejor con el cargador.',
  general: 'General',
  temperatureUnit: 'Temperatura',
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
  language: 'Idioma',
  deviceLanguage: 'El del dispositivo',
  sound: 'Sonido de celebración',
  about: 'Acerca de',
  version: 'Versión',
  privacy: 'Privacidad',
  privacyText:
    'Sin cuenta, sin analíticas, sin rastreo. Hashhearth solo habla con los mineros de tu propia red.',
  numberErrors: {
    ambiguous: 'Pueden ser miles o decimales. Escríbelo sin separador de miles.',
    integer: 'Escribe un número entero entre {{min}} y {{max}}.',
    decimal: 'Escribe un número entre {{min}} y {{max}}.',
  },
};
