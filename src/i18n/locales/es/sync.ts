import type { Translation } from '../translation';

export const sync: Translation['sync'] = {
  heading: 'Sincronización',
  icloud: {
    label: 'Sincronizar con iCloud',
    description: 'Comparte tu flota con tus otros iPhone y iPad a través de tu iCloud.',
    unreachable:
      'No se puede acceder a iCloud. Comprueba que has iniciado sesión. Tus cambios se conservan y se enviarán más tarde.',
    full: 'El MB de la app en iCloud está lleno, así que los cambios hechos aquí no se envían. Usa un archivo de flota.',
  },
  directory: {
    label: 'Sincronizar por carpeta',
    description:
      'Comparte tu flota mediante una carpeta de tu nube. Elige la misma en cada dispositivo Android.',
    unreachable:
      'No se puede acceder a la carpeta. Vuelve a elegirla si se ha movido. Tus cambios se conservan y se enviarán más tarde.',
    full: 'Tu flota supera el límite de 1 MB de la sincronización, así que los cambios hechos aquí no se envían.',
  },
  contents:
    'Allí se guardan los nombres, direcciones y modelos de tus mineros, los límites de alerta y las reglas de reinicio. Las contraseñas, las lecturas y el interruptor de autorreinicio se quedan en este dispositivo.',
  lastSync: 'Última vez',
  never: 'Aún no',
  syncing: 'Sincronizando…',
  noOtherDevices: 'Aún no hay otro dispositivo. Activa también allí la sincronización.',
  otherDevices_one: 'Compartida con {{count}} dispositivo más.',
  otherDevices_other: 'Compartida con {{count}} dispositivos más.',
  syncNow: 'Sincronizar ahora',
  changeLocation: 'Elegir otra carpeta',
  storageFailed:
    'No se pudo guardar en este dispositivo. No se ha perdido nada y se volverá a intentar.',
  minerLimit_one: 'No se añadió {{count}} minero de otro dispositivo: el límite es {{limit}}.',
  minerLimit_other:
    'No se añadieron {{count}} mineros de otros dispositivos: el límite es {{limit}}.',
  skipped: {
    empty:
      'Los datos de otro dispositivo están vacíos y se han omitido. Abre Hashhearth allí para arreglarlo.',
    oversized: 'Los datos de otro dispositivo superan 1 MB y se han omitido.',
    damaged:
      'Los datos de otro dispositivo están dañados y se han omitido. Abre Hashhearth allí para arreglarlo.',
    newer_format:
      'Otro dispositivo tiene una versión más reciente de Hashhearth. Actualiza esta para recibir sus cambios.',
  },
  file: {
    heading: 'Archivo de flota',
    description:
      'iOS y Android no se sincronizan entre sí. Un archivo de flota lleva tus mineros, límites de alerta y reglas de reinicio de uno a otro, y sirve de copia de seguridad. No contiene contraseñas.',
    export: 'Exportar archivo',
    import: 'Importar archivo',
    exportFailed: 'No se pudo exportar el archivo. Inténtalo de nuevo.',
    readFailed: 'No se pudo abrir ese archivo. No se cambió nada.',
    problems: {
      empty: 'Ese archivo está vacío. No se cambió nada.',
      oversized: 'Ese archivo supera el límite de 1 MB. No se cambió nada.',
      not_json: 'Ese archivo está dañado o no es un archivo de flota en UTF-8. No se cambió nada.',
      other_format: 'Eso no es un archivo de flota de Hashhearth. No se cambió nada.',
      newer_format:
        'Ese archivo es de una versión más reciente de Hashhearth. Actualiza la app para importarlo. No se cambió nada.',
      invalid_record:
        'A ese archivo le falta un valor en {{path}}, o no es válido. No se cambió nada.',
      miner_limit: 'Con ese archivo tu flota pasaría de {{limit}} mineros. No se cambió nada.',
    },
    upToDate: 'Nada que importar: todo lo del archivo ya está aquí, o aquí es más reciente.',
    previewTitle: '¿Importar este archivo?',
    resultTitle: 'Archivo de flota importado',
    changes: {
      addedCount: 'Mineros añadidos',
      updatedCount: 'Mineros actualizados',
      deletedCount: 'Mineros eliminados',
      ruleCount: 'Límites y reglas cambiados',
    },
    restore_one: 'Recuperar {{count}} minero eliminado',
    restore_other: 'Recuperar {{count}} mineros eliminados',
    restoreNote:
      'Figuran en el archivo, pero se eliminaron después. El historial y las contraseñas no se recuperan.',
    deletionNote: 'Un minero eliminado en el otro dispositivo pierde también aquí su historial.',
    confirm: 'Importar',
  },
};
