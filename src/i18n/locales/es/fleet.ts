import type { Translation } from '../translation';

export const fleet: Translation['fleet'] = {
  tabs: { Fleet: 'Flota', Earnings: 'Ingresos', Groups: 'Grupos' },
  header: {
    graph: 'Gráfica de la flota',
    alerts: 'Alertas',
    settings: 'Ajustes',
    add: 'Añadir minero',
    addTitle: 'Añadir minero',
  },
  scan: 'Escanear la red',
  scanDescription: 'Encuentra todos los mineros de esta wifi.',
  addManually: 'Añadir a mano',
  addManuallyDescription: 'Escribe tú la dirección de un minero.',
  empty: {
    title: 'Aún no hay mineros',
    message: 'Escanea tu wifi para encontrar tus mineros o añade uno por su dirección.',
  },
  network: {
    noWifi: 'No estás en una red local: conéctate a la wifi de tus mineros',
    deniedTitle: 'Sin acceso a la red local',
    denied: 'Hashhearth no llega a tus mineros hasta que lo permitas en los ajustes del sistema.',
  },
  storage: {
    title: 'No se están guardando las lecturas',
    message: 'El historial y las alertas están en pausa. Libera espacio en este dispositivo.',
  },
  totals: {
    hashrate: 'Hashrate',
    algorithmHashrate: 'Hashrate · {{algorithm}}',
    efficiency: 'Eficiencia',
    online: 'En línea',
    power: 'Consumo',
    cost: 'Al día',
    hottest: 'Temp. máx',
    setRate: 'Indica tu precio de la luz',
    unknownPower_one:
      'El consumo y el coste no incluyen {{count}} minero que no informa de su consumo. Edítalo para indicar sus vatios.',
    unknownPower_other:
      'El consumo y el coste no incluyen {{count}} mineros que no informan de su consumo. Edítalos para indicar sus vatios.',
  },
  view: { label: 'Vista', list: 'Lista', grid: 'Cuadrícula' },
  sections: { attention: 'Con problemas', all: 'Todos los mineros' },
  item: {
    best: 'mejor {{share}}',
    uptime: 'activo {{duration}}',
    lastSeen: 'visto: {{time}}',
    neverSeen: 'aún sin ver',
    bestLabel: 'Mejor',
    uptimeLabel: 'Activo',
  },
  search: {
    label: 'Buscar mineros',
    placeholder: 'Nombre, modelo o IP',
    clear: 'Borrar búsqueda',
    emptyTitle: 'Sin resultados',
    emptyMessage: 'Nada en tu flota coincide con «{{query}}».',
  },
  sort: {
    title: 'Ordenar por',
    button: 'Ordenar por: {{order}}',
    orders: {
      type: 'Tipo',
      name: 'Nombre',
      hashrate: 'Hashrate',
      temperature: 'Temperatura',
      power: 'Consumo',
      bestShare: 'Mejor share',
    },
  },
  delete: {
    title: '¿Eliminar {{name}}?',
    message: 'Se borran su historial y sus límites de alerta propios. El minero sigue funcionando.',
    confirm: 'Eliminar minero',
    done: '{{name}} se ha eliminado.',
  },
  alwaysOn: {
    exit: 'Salir de la pantalla fija',
    more_one: 'y {{count}} más',
    more_other: 'y {{count}} más',
    block: 'Bloque notificado',
  },
};
