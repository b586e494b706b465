import type { Translation } from '../translation';

export const recovery: Translation['recovery'] = {
  title: 'Autorreinicio',
  optIn: {
    label: 'Reiniciar mineros automáticamente',
    description:
      'Reinicia un minero colgado o demasiado caliente: hasta 3 intentos, con un minuto entre ellos, o más si aún está arrancando.',
    perPhone:
      'Este interruptor es solo de este dispositivo y nunca se sincroniza. Úsalo en uno solo, para que dos no reinicien el mismo minero.',
  },
  foreground: {
    title: 'Los reintentos necesitan la app abierta',
    message:
      'Con la app cerrada, tu dispositivo decide cuándo funciona Hashhearth. El siguiente intento puede llegar mucho más tarde, o no llegar.',
    action: 'Pantalla fija',
  },
  policy: {
    heading: 'Por tipo de minero',
    inactive: 'No tienen efecto con el autorreinicio desactivado.',
    reboot: {
      axeos: 'Reiniciar mineros AxeOS',
      json_asic: 'Reiniciar ASIC compactos',
      cgminer: 'Reiniciar ASIC CGMiner',
    },
    downclock: 'Bajar el ritmo si se sigue calentando',
    downclockText:
      'La segunda vez en una hora, baja un paso su frecuencia y ajusta su voltaje. Puedes deshacerlo.',
    downclockNeedsReboot: 'Necesita los reinicios activados.',
    freqStepMHz: 'Paso de frecuencia',
    freqFloorMHz: 'Frecuencia mínima',
    voltFloorMv: 'Voltaje mínimo',
    floorHint: 'Si el mínimo del propio minero es más alto, se aplica ese.',
  },
  safeguards: {
    heading: 'Protecciones',
    excused: 'Nunca reinicia un minero en pausa, arrancando, sin pool o marcado como apagado.',
    protection: 'Espera mientras esté activa la protección térmica del minero.',
    outage:
      'Espera si la mayoría de tus mineros se paran a la vez, lo que suele ser una caída de internet.',
    limit: 'Interviene como mucho 6 veces por minero en 24 horas.',
    alerts: 'Registra todo lo que hace en Alertas.',
  },
  status: {
    waiting: 'En espera',
    attempt: 'Intento {{attempt}} de {{limit}}',
    gaveUp: 'Sin éxito',
    paused: 'En pausa',
    unsupported: 'No disponible',
  },
  disabled: {
    opted_out: 'Puede reiniciar este minero por ti si se cuelga o se calienta demasiado.',
    type_disabled: 'Los reinicios están desactivados para este tipo de minero.',
    suspended: 'Has marcado este minero como apagado.',
    unsupported: 'Hashhearth no puede reiniciar este minero.',
  },
  ready: 'Reinicia este minero si se cuelga o se calienta demasiado.',
  pending: {
    stuck: 'Está colgado y toca reiniciarlo.',
    overheat: 'Está demasiado caliente y toca reiniciarlo.',
  },
  rebooted: {
    stuck: 'Reiniciado porque estaba colgado. Deja la app abierta para la siguiente comprobación.',
    overheat:
      'Reiniciado porque estaba demasiado caliente. Deja la app abierta para la siguiente comprobación.',
  },
  holds: {
    booting: 'Esperando a que termine de arrancar.',
    no_reply: 'Esperando a que responda.',
    pool_down: 'No tiene pool y reiniciarlo no serviría.',
    overheat_protection: 'No se reinicia mientras esté activa su protección térmica.',
    restart_interval: 'Se acaba de reiniciar, así que el siguiente intento debe esperar.',
    fleet_outage:
      'La mayoría de tus mineros se han parado a la vez, así que no se reinicia ninguno. Revisa tu conexión a internet.',
  },
  recovered_one: 'Recuperado tras {{count}} reinicio · {{time}}',
  recovered_other: 'Recuperado tras {{count}} reinicios · {{time}}',
  runLimit: 'Necesitó ayuda {{limit}} veces en 24 horas. El autorreinicio vuelve el {{time}}.',
  gaveUp_one: '{{count}} reinicio no ha servido.',
  gaveUp_other: '{{count}} reinicios no han servido.',
  failures: {
    unauthorized: 'No se pudo reiniciar: necesita su contraseña, clave o código de un solo uso.',
    identity_mismatch: 'No se pudo reiniciar: el dispositivo de su dirección puede ser otro.',
    no_reply: 'No se pudo reiniciar: no ha respondido.',
    rejected: 'No se pudo reiniciar: lo ha rechazado.',
  },
  reset: {
    text: 'No se hará nada más hasta que funcione bien una hora o lo restablezcas.',
    action: 'Restablecer',
  },
  tuning: {
    label: 'Más lento para enfriarse',
    original: 'Antes iba a {{freqMHz}}\u00a0MHz y {{voltageMv}}\u00a0mV.',
    restore: 'Restaurar tuning',
    keep: 'Dejarlo más lento',
    restored: 'Se ha restaurado el tuning original.',
  },
};
