import type { Translation } from '../translation';

export const alerts: Translation['alerts'] = {
  title: 'Alertas',
  export: 'Exportar alertas',
  exportFailed: 'No se pudieron exportar las alertas. Inténtalo de nuevo.',
  filter: 'Filtrar por clase',
  allKinds: 'Todas',
  kinds: {
    offline: 'Offline',
    high_temp: 'Calor',
    low_hash: 'Hashrate',
    best_share: 'Mejor share',
    block_found: 'Bloques',
    recovery: 'Reinicios',
    pool_changed: 'Pool',
  },
  deletedMiner: 'Minero eliminado',
  unread: 'Nueva',
  showOlder: 'Ver anteriores ({{remaining}} más)',
  empty: {
    title: 'Sin alertas',
    message:
      'Cuando un minero se desconecte, se caliente, baje el ritmo o encuentre algo, lo verás aquí.',
    filteredTitle: 'Sin alertas de esta clase',
    filteredMessage: 'Elige otro filtro para ver el resto.',
    showAll: 'Ver todas las alertas',
    reviewLimits: 'Revisar los límites',
  },
  loadFailed: {
    title: 'No se pudieron cargar las alertas',
    message: 'El almacenamiento de este dispositivo no ha respondido.',
  },
  clear: {
    action: 'Borrar historial',
    title: '¿Borrar todas las alertas?',
    message:
      'Se borran todas las alertas de este dispositivo, de cualquier clase, y no se puede deshacer. Los bloques encontrados siguen en sus tarjetas doradas.',
    confirm: 'Borrar todas',
  },
  mute: {
    heading: 'Silenciar',
    oneHour: '1 h',
    eightHours: '8 h',
    indefinitely: 'Sin límite',
    mutedUntil: 'Silenciadas hasta: {{time}}',
    muted: 'Silenciadas',
  },
  permission: {
    title: 'Notificaciones desactivadas',
    message: 'Las alertas se siguen registrando aquí, pero tu dispositivo no avisa.',
    allow: 'Activar notificaciones',
  },
  channels: { problems: 'Problemas de los mineros', achievements: 'Mejores shares y bloques' },
  summary: {
    title_one: '{{count}} alerta nueva',
    title_other: '{{count}} alertas nuevas',
    more_one: 'y {{count}} más',
    more_other: 'y {{count}} más',
  },
  unreachable: {
    title: 'Tus mineros no responden',
    body: 'Todos dejaron de responder a la vez. Puede que tu dispositivo esté en otra red, o que falle la luz o el router.',
  },
  offline: {
    title: '{{name}} está offline',
    no_reply: 'Sin respuesta desde hace {{duration}}.',
    invalid_reply: 'Sin respuesta legible desde hace {{duration}}.',
    other_device: 'Otro dispositivo responde en su dirección.',
  },
  highTemp: {
    title: '{{name}} se está calentando',
    body: '{{temp}}, por encima de tu límite de {{limit}}.',
  },
  lowHash: {
    title: '{{name}} ha bajado el ritmo',
    body: '{{rate}}, menos del {{percent}} de su media de {{average}}.',
  },
  stuck: {
    title: '{{name}} se ha colgado',
    no_hashrate: 'Responde, pero ha dejado de minar.',
    boot_loop: 'Se reinicia una y otra vez sin minar.',
    frozen_uptime: 'Su tiempo activo ha dejado de avanzar.',
    frozen_reading: 'Sus lecturas están congeladas, sin shares nuevos.',
    regulator: 'Informa de un fallo en el regulador de voltaje.',
    overheat_protection: 'Su protección térmica lo ha detenido.',
    hardware: 'Informa de un fallo de hardware.',
  },
  poolDown: {
    title: '{{name}} no conecta con su pool',
    body: 'No está minando. Revisa el pool y tu conexión a internet.',
  },
  bestShare: { title: 'Nuevo récord de {{name}}', body: '{{share}}, antes {{previous}}.' },
  recovery: {
    rebooting: {
      title: 'Reiniciando {{name}}',
      stuck: 'Está colgado. Es el intento {{attempt}}.',
      overheat: 'Está demasiado caliente. Es el intento {{attempt}}.',
    },
    recovered: {
      title: '{{name}} se ha recuperado',
      body_one: 'Vuelve a minar tras {{count}} reinicio.',
      body_other: 'Vuelve a minar tras {{count}} reinicios.',
    },
    gave_up: {
      title: 'El autorreinicio no pudo con {{name}}',
      body_one: '{{count}} reinicio no ha servido. Revisa el minero.',
      body_other: '{{count}} reinicios no han servido. Revisa el minero.',
    },
    run_limit: {
      title: 'Autorreinicio en pausa para {{name}}',
      body_one: 'Necesitó ayuda {{count}} vez en 24 horas. Revisa el minero.',
      body_other: 'Necesitó ayuda {{count}} veces en 24 horas. Revisa el minero.',
    },
    downclocked: {
      title: '{{name}} va más lento para enfriarse',
      frequency: 'De {{fromMHz}} a {{toMHz}} MHz.',
      both: 'De {{fromMHz}} a {{toMHz}} MHz y de {{fromMv}} a {{toMv}} mV.',
    },
    action_failed: {
      reboot: 'No se pudo reiniciar {{name}}',
      downclock: 'No se pudo bajar la frecuencia de {{name}}',
      unauthorized: 'Necesita su contraseña o su clave.',
      identity_mismatch: 'Otro dispositivo responde en su dirección, así que no se envió nada.',
      no_reply: 'No ha respondido.',
      rejected: 'Ha rechazado la petición.',
    },
  },
  pool: {
    changed: '{{name}} ha cambiado de pool',
    workerChanged: '{{name}} ha cambiado de worker',
    fallback: '{{name}} usa su pool de respaldo',
    workerAtPool: '{{worker}} en {{pool}}',
    current: 'Ahora {{current}}.',
    previousAndCurrent: 'Antes {{previous}}, ahora {{current}}.',
  },
  poolNotice: {
    changed: {
      title: 'Cambio de pool o de worker',
      message:
        'Esta app no hizo el cambio. Si tú tampoco, puede que tus recompensas vayan a otra persona.',
      accept: 'Aceptar cambio',
    },
    fallback: {
      title: 'En el pool de respaldo',
      message: 'El minero no usa su pool principal. Comprueba que el de respaldo te paga a ti.',
      accept: 'Aceptar respaldo',
    },
    before: 'Antes',
    now: 'Ahora',
    edit: 'Cambiar pool',
  },
  csv: {
    columns: {
      time: 'Hora (UTC)',
      miner: 'Minero',
      type: 'Tipo',
      kind: 'Clase',
      title: 'Alerta',
      message: 'Detalles',
      notified: 'Notificada',
    },
    deletedMiner: '{{name}} (minero eliminado)',
    yes: 'Sí',
    no: 'No',
  },
};
