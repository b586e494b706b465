import type { Translation } from '../translation';

export const alerts: Translation['alerts'] = {
  title: 'Alertas',
  export: 'Exportar alertas',
  exportFailed: 'Não foi possível exportar os alertas. Tente de novo.',
  filter: 'Filtrar por categoria',
  allKinds: 'Todos',
  kinds: {
    offline: 'Offline',
    high_temp: 'Calor',
    low_hash: 'Hashrate',
    best_share: 'Melhor share',
    block_found: 'Blocos',
    recovery: 'Reinícios',
    pool_changed: 'Pool',
  },
  deletedMiner: 'Minerador excluído',
  unread: 'Novo',
  showOlder: 'Ver anteriores (mais {{remaining}})',
  empty: {
    title: 'Nenhum alerta',
    message:
      'Quando um minerador ficar offline, esquentar, perder ritmo ou encontrar algo, aparece aqui.',
    filteredTitle: 'Nenhum alerta desta categoria',
    filteredMessage: 'Escolha outro filtro para ver o resto.',
    showAll: 'Ver todos os alertas',
    reviewLimits: 'Revisar os limites',
  },
  loadFailed: {
    title: 'Não foi possível carregar os alertas',
    message: 'O armazenamento deste dispositivo não respondeu.',
  },
  clear: {
    action: 'Limpar histórico',
    title: 'Apagar todos os alertas?',
    message:
      'Isso apaga deste dispositivo todos os alertas, de todas as categorias, e não pode ser desfeito. Os blocos encontrados continuam nos cartões dourados.',
    confirm: 'Apagar tudo',
  },
  mute: {
    heading: 'Silenciar',
    oneHour: '1 h',
    eightHours: '8 h',
    indefinitely: 'Sem prazo',
    mutedUntil: 'Silenciado até {{time}}',
    muted: 'Silenciado',
  },
  permission: {
    title: 'Notificações desativadas',
    message: 'Os alertas continuam sendo registrados aqui, mas seu dispositivo não avisa.',
    allow: 'Ativar notificações',
  },
  channels: { problems: 'Problemas nos mineradores', achievements: 'Melhores shares e blocos' },
  summary: {
    title_one: '{{count}} alerta novo',
    title_other: '{{count}} alertas novos',
    more_one: 'e mais {{count}}',
    more_other: 'e mais {{count}}',
  },
  unreachable: {
    title: 'Seus mineradores não respondem',
    body: 'Todos pararam de responder ao mesmo tempo. Seu dispositivo pode estar em outra rede, ou a luz ou o roteador caiu.',
  },
  offline: {
    title: '{{name}} está offline',
    no_reply: 'Sem resposta há {{duration}}.',
    invalid_reply: 'Sem resposta legível há {{duration}}.',
    other_device: 'Outro dispositivo responde no endereço dele.',
  },
  highTemp: {
    title: '{{name}} está esquentando',
    body: '{{temp}}, acima do seu limite de {{limit}}.',
  },
  lowHash: {
    title: '{{name}} perdeu ritmo',
    body: '{{rate}}, abaixo de {{percent}} da média de {{average}}.',
  },
  stuck: {
    title: '{{name}} travou',
    no_hashrate: 'Ele responde, mas parou de minerar.',
    boot_loop: 'Ele fica reiniciando sem minerar.',
    frozen_uptime: 'O uptime dele parou de contar.',
    frozen_reading: 'As leituras estão congeladas, sem novos shares.',
    regulator: 'Ele informa uma falha no regulador de tensão.',
    overheat_protection: 'A proteção térmica dele o parou.',
    hardware: 'Ele informa uma falha de hardware.',
  },
  poolDown: {
    title: '{{name}} não alcança a pool',
    body: 'Ele não está minerando. Verifique a pool e sua conexão com a internet.',
  },
  bestShare: { title: 'Novo recorde de {{name}}', body: '{{share}}, antes {{previous}}.' },
  recovery: {
    rebooting: {
      title: 'Reiniciando {{name}}',
      stuck: 'Ele está travado. Esta é a tentativa {{attempt}}.',
      overheat: 'Ele está quente demais. Esta é a tentativa {{attempt}}.',
    },
    recovered: {
      title: '{{name}} se recuperou',
      body_one: 'Voltou a minerar após {{count}} reinício.',
      body_other: 'Voltou a minerar após {{count}} reinícios.',
    },
    gave_up: {
      title: 'O autorreinício desistiu de {{name}}',
      body_one: '{{count}} reinício não resolveu. Verifique o minerador.',
      body_other: '{{count}} reinícios não resolveram. Verifique o minerador.',
    },
    run_limit: {
      title: 'Autorreinício pausado para {{name}}',
      body_one: 'Ele precisou de ajuda {{count}} vez em 24 horas. Verifique o minerador.',
      body_other: 'Ele precisou de ajuda {{count}} vezes em 24 horas. Verifique o minerador.',
    },
    downclocked: {
      title: '{{name}} foi desacelerado para esfriar',
      frequency: 'De {{fromMHz}} para {{toMHz}} MHz.',
      both: 'De {{fromMHz}} para {{toMHz}} MHz e de {{fromMv}} para {{toMv}} mV.',
    },
    action_failed: {
      reboot: 'Não foi possível reiniciar {{name}}',
      downclock: 'Não foi possível desacelerar {{name}}',
      unauthorized: 'Ele precisa da senha ou da chave.',
      identity_mismatch: 'Outro dispositivo responde no endereço dele, então nada foi enviado.',
      no_reply: 'Ele não respondeu.',
      rejected: 'Ele recusou o pedido.',
    },
  },
  pool: {
    changed: '{{name}} trocou de pool',
    workerChanged: '{{name}} trocou de worker',
    fallback: '{{name}} está na pool reserva',
    workerAtPool: '{{worker}} em {{pool}}',
    current: 'Agora {{current}}.',
    previousAndCurrent: 'Antes {{previous}}, agora {{current}}.',
  },
  poolNotice: {
    changed: {
      title: 'A pool ou o worker mudou',
      message:
        'Este app não fez a mudança. Se você também não, suas recompensas podem estar indo para outra pessoa.',
      accept: 'Aceitar mudança',
    },
    fallback: {
      title: 'Na pool reserva',
      message: 'O minerador não está usando a pool principal. Confira se a reserva paga a você.',
      accept: 'Aceitar reserva',
    },
    before: 'Antes',
    now: 'Agora',
    edit: 'Trocar pool',
  },
  csv: {
    columns: {
      time: 'Hora (UTC)',
      miner: 'Minerador',
      type: 'Tipo',
      kind: 'Categoria',
      title: 'Alerta',
      message: 'Detalhes',
      notified: 'Notificado',
    },
    deletedMiner: '{{name}} (minerador excluído)',
    yes: 'Sim',
    no: 'Não',
  },
};
