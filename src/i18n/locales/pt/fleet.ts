import type { Translation } from '../translation';

export const fleet: Translation['fleet'] = {
  tabs: { Fleet: 'Frota', Earnings: 'Ganhos', Groups: 'Grupos' },
  header: {
    graph: 'Gráfico da frota',
    alerts: 'Alertas',
    settings: 'Ajustes',
    add: 'Adicionar minerador',
    addTitle: 'Adicionar minerador',
  },
  scan: 'Escanear a rede',
  scanDescription: 'Encontra todos os mineradores neste Wi-Fi.',
  addManually: 'Adicionar manualmente',
  addManuallyDescription: 'Digite o endereço de um minerador.',
  empty: {
    title: 'Nenhum minerador ainda',
    message: 'Escaneie seu Wi-Fi para encontrar seus mineradores ou adicione um pelo endereço.',
  },
  network: {
    noWifi: 'Fora de uma rede local: conecte-se ao Wi-Fi dos seus mineradores',
    deniedTitle: 'Sem acesso à rede local',
    denied:
      'O Hashhearth só alcança seus mineradores depois que você permitir nos ajustes do sistema.',
  },
  storage: {
    title: 'As leituras não estão sendo salvas',
    message: 'O histórico e os alertas estão parados. Libere espaço neste dispositivo.',
  },
  totals: {
    hashrate: 'Hashrate',
    algorithmHashrate: 'Hashrate · {{algorithm}}',
    efficiency: 'Eficiência',
    online: 'Online',
    power: 'Consumo',
    cost: 'Custo/dia',
    hottest: 'Temp. máx',
    setRate: 'Informe o preço do kWh',
    unknownPower_one:
      'O consumo e o custo não incluem {{count}} minerador que não informa o consumo. Edite-o para informar os watts.',
    unknownPower_other:
      'O consumo e o custo não incluem {{count}} mineradores que não informam o consumo. Edite-os para informar os watts.',
  },
  view: { label: 'Exibição', list: 'Lista', grid: 'Grade' },
  sections: { attention: 'Com problemas', all: 'Todos os mineradores' },
  item: {
    best: 'melhor {{share}}',
    uptime: 'ativo {{duration}}',
    lastSeen: 'visto: {{time}}',
    neverSeen: 'ainda não visto',
    bestLabel: 'Melhor',
    uptimeLabel: 'Ativo',
  },
  search: {
    label: 'Buscar mineradores',
    placeholder: 'Nome, modelo ou IP',
    clear: 'Limpar busca',
    emptyTitle: 'Nenhum resultado',
    emptyMessage: 'Nada na sua frota corresponde a “{{query}}”.',
  },
  sort: {
    title: 'Ordenar por',
    button: 'Ordenar por: {{order}}',
    orders: {
      type: 'Tipo',
      name: 'Nome',
      hashrate: 'Hashrate',
      temperature: 'Temperatura',
      power: 'Consumo',
      bestShare: 'Melhor share',
    },
  },
  delete: {
    title: 'Excluir {{name}}?',
    message:
      'O histórico e os limites de alerta dele são removidos. O minerador continua funcionando.',
    confirm: 'Excluir minerador',
    done: '{{name}} foi excluído.',
  },
  alwaysOn: {
    exit: 'Sair da tela sempre ativa',
    more_one: 'e mais {{count}}',
    more_other: 'e mais {{count}}',
    block: 'Bloco informado',
  },
};
