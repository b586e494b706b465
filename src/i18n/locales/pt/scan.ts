import type { Translation } from '../translation';

export const scan: Translation['scan'] = {
  title: 'Escanear a rede',
  subnet: 'Sub-rede',
  start: 'Escanear',
  stop: 'Parar',
  subnetErrors: {
    malformed: 'Digite uma sub-rede como 192.168.1.0/24.',
    not_local: 'Essa sub-rede fica na internet. O Hashhearth só escaneia redes domésticas.',
    too_large: 'Essa sub-rede é grande demais. O limite é uma /22, com 1.022 endereços.',
  },
  unknownSubnetTitle: 'Em qual rede estão seus mineradores?',
  unknownSubnetText:
    'Este dispositivo não informou o próprio endereço. Digite sua sub-rede acima para escaneá-la.',
  phases: {
    scanning: 'Escaneando',
    slowScanning: 'Busca lenta',
    stopped: 'Interrompido',
    finished: 'Concluído',
  },
  progress: '{{done}} de {{total}} endereços verificados',
  found: 'Encontrados · {{foundCount}}',
  selectAll: 'Todos',
  selectNone: 'Nenhum',
  tags: {
    added: 'Adicionado',
    moved: 'Novo IP',
    needsPassword: 'Pede senha',
    needsKey: 'Pede chave',
  },
  missingOne: 'Falta algum?',
  slowScan: 'Escanear mais devagar',
  addManually: 'Adicionar manualmente',
  addSelected: 'Adicionar ({{selectedCount}})',
  emptyTitle: 'Nenhum minerador encontrado',
  emptyText:
    'Veja se estão ligados e neste Wi-Fi. Em uma rede de visitantes, os dispositivos não se enxergam.',
  noWifiTitle: 'Fora de uma rede local',
  noWifiText: 'Conecte-se ao Wi-Fi dos seus mineradores para escaneá-lo.',
  deniedTitle: 'Sem acesso à rede local',
  deniedText:
    'Permita “Rede Local” para o Hashhearth nos ajustes do sistema para encontrar seus mineradores.',
  added_one: '{{count}} minerador adicionado.',
  added_other: '{{count}} mineradores adicionados.',
  moved: 'Endereço atualizado.',
  hotModel: '{{name}} trabalha quente por projeto, então o limite de temperatura dele é {{limit}}.',
  hotModels:
    'Alguns destes mineradores trabalham quentes por projeto, então receberam limites de temperatura mais altos.',
  limitReached: 'O Hashhearth monitora até {{limit}} mineradores.',
  findIt: 'Procurar',
  findMiner: 'Procurar {{name}} na rede',
  searching: 'Procurando…',
  foundAt: '{{name}} encontrado em {{host}}.',
  notFound: '{{name}} não respondeu em nenhum endereço desta rede.',
};
