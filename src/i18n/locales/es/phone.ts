import type { Translation } from '../translation';

export const phone: Translation['phone'] = {
  background: {
    heading: 'En segundo plano',
    lastCheck: 'Última consulta',
    never: 'Aún no',
    timing:
      'Con la app cerrada, tu dispositivo decide cuándo puede consultar tus mineros. Puede ser cada 15 minutos o cada varias horas, así que las alertas pueden llegar tarde.',
    skipped: {
      no_wifi: 'Omitida: este dispositivo no estaba en una red local.',
      permission_denied: 'Omitida: el acceso a la red local estaba desactivado.',
    },
    restricted:
      'Este dispositivo no deja que Hashhearth funcione en segundo plano, así que solo recibes alertas con la app abierta.',
  },
  liveSummary: {
    heading: 'De un vistazo',
    live_activity: {
      label: 'Actividad en vivo',
      description:
        'Muestra tu flota en la pantalla bloqueada hasta 8 horas. Se actualiza cada vez que la app consulta tus mineros.',
      startFailed:
        'No se pudo iniciar. Permite las actividades en vivo de Hashhearth en los ajustes del sistema.',
    },
    ongoing_notification: {
      label: 'Notificación fija',
      description:
        'Mantiene un resumen silencioso de tu flota en las notificaciones. Se actualiza cada vez que la app consulta tus mineros.',
      startFailed:
        'No se pudo mostrar. Permite las notificaciones de Hashhearth en los ajustes del sistema.',
    },
    widgetLabel: 'Widget de inicio',
    widgetHint:
      'Mantén pulsada la pantalla de inicio, abre la lista de widgets y elige Hashhearth.',
  },
  widget: {
    title: 'Resumen de la flota',
    empty: 'Aún no hay mineros. Toca para añadir uno.',
    hashrate: 'Hashrate',
    online: 'En línea',
    hottest: 'Temp. máx',
    cost: 'Al día',
    updated: 'Actualizado {{time}}',
    stale: 'Del {{dateTime}}',
    noReading: 'Aún sin lecturas',
  },
};
