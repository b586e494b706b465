import type { Translation } from '../translation';

export const onboarding: Translation['onboarding'] = {
  notNow: 'Ahora no',
  headline: 'Tus mineros,\nen tu wifi,\ny solo ahí.',
  privacyTitle: 'Sin cuenta, sin rastreo',
  privacyText: 'Las lecturas se quedan en este dispositivo.',
  networkTitle: 'Acceso a la red local',
  networkText: 'Para encontrar y consultar tus mineros.',
  notificationsTitle: 'Notificaciones',
  notificationsText: 'De calor, caídas y bloques encontrados.',
  scanNetwork: 'Escanear la red',
  addManually: 'Añadir a mano',
  renderError: {
    title: 'No se pudo mostrar esta pantalla',
    message: 'Tus datos están a salvo y tus mineros se siguen comprobando.',
  },
  startupError: {
    title: 'No se pueden abrir tus datos',
    unreadableData:
      'No se ha borrado nada. Libera espacio o reinicia este dispositivo y vuelve a intentarlo.',
    newerData:
      'Los guardó una versión más reciente de Hashhearth. No se ha borrado nada. Actualiza la app para abrirlos.',
  },
};
