import type { Translation } from '../translation';

export const scan: Translation['scan'] = {
  title: 'Escanear la red',
  subnet: 'Subred',
  start: 'Escanear',
  stop: 'Detener',
  subnetErrors: {
    malformed: 'Escribe una subred como 192.168.1.0/24.',
    not_local: 'Esa subred está en internet. Hashhearth solo escanea redes domésticas.',
    too_large: 'Esa subred es demasiado grande. El límite es una /22, con 1022 direcciones.',
  },
  unknownSubnetTitle: '¿En qué red están tus mineros?',
  unknownSubnetText:
    'Este dispositivo no ha indicado su dirección. Escribe arriba tu subred para escanearla.',
  phases: {
    scanning: 'Escaneando',
    slowScanning: 'Escaneo lento',
    stopped: 'Detenido',
    finished: 'Terminado',
  },
  progress: '{{done}} de {{total}} direcciones revisadas',
  found: 'Encontrados · {{foundCount}}',
  selectAll: 'Todos',
  selectNone: 'Ninguno',
  tags: {
    added: 'Añadido',
    moved: 'Nueva IP',
    needsPassword: 'Pide contraseña',
    needsKey: 'Pide clave',
  },
  missingOne: '¿Falta alguno?',
  slowScan: 'Escanear más despacio',
  addManually: 'Añadir a mano',
  addSelected: 'Añadir ({{selectedCount}})',
  emptyTitle: 'No se han encontrado mineros',
  emptyText:
    'Comprueba que estén encendidos y en esta wifi. En una red de invitados los dispositivos no se ven entre sí.',
  noWifiTitle: 'No estás en una red local',
  noWifiText: 'Conéctate a la wifi de tus mineros para escanearla.',
  deniedTitle: 'Sin acceso a la red local',
  deniedText:
    'Permite «Red local» para Hashhearth en los ajustes del sistema para encontrar tus mineros.',
  added_one: '{{count}} minero añadido.',
  added_other: '{{count}} mineros añadidos.',
  moved: 'Dirección actualizada.',
  hotModel: '{{name}} trabaja caliente por diseño, así que su límite de temperatura es {{limit}}.',
  hotModels:
    'Algunos de estos mineros trabajan calientes por diseño, así que tienen límites de temperatura más altos.',
  limitReached: 'Hashhearth monitoriza hasta {{limit}} mineros.',
  findIt: 'Buscarlo',
  findMiner: 'Buscar {{name}} en la red',
  searching: 'Buscando…',
  foundAt: '{{name}} encontrado en {{host}}.',
  notFound: '{{name}} no responde en ninguna dirección de esta red.',
};
