import type { Translation } from '../translation';

export const phone: Translation['phone'] = {
  background: {
    heading: 'Em segundo plano',
    lastCheck: 'Última consulta',
    never: 'Ainda não',
    timing:
      'Com o app fechado, seu dispositivo decide quando ele pode consultar seus mineradores. Pode ser a cada 15 minutos ou com horas de intervalo, então os alertas podem atrasar.',
    skipped: {
      no_wifi: 'Ignorada: este dispositivo não estava em uma rede local.',
      permission_denied: 'Ignorada: o acesso à rede local estava desativado.',
    },
    restricted:
      'Este dispositivo não deixa o Hashhearth rodar em segundo plano, então você só recebe alertas com o app aberto.',
  },
  liveSummary: {
    heading: 'Visão rápida',
    live_activity: {
      label: 'Atividade ao Vivo',
      description:
        'Mostra sua frota na Tela Bloqueada por até 8 horas. É atualizada sempre que o app consulta seus mineradores.',
      startFailed:
        'Não foi possível iniciar. Permita as Atividades ao Vivo do Hashhearth nos ajustes do sistema.',
    },
    ongoing_notification: {
      label: 'Notificação fixa',
      description:
        'Mantém um resumo silencioso da frota nas notificações. É atualizada sempre que o app consulta seus mineradores.',
      startFailed:
        'Não foi possível mostrar. Permita as notificações do Hashhearth nos ajustes do sistema.',
    },
    widgetLabel: 'Widget da tela inicial',
    widgetHint: 'Toque e segure a tela inicial, abra a lista de widgets e escolha o Hashhearth.',
  },
  widget: {
    title: 'Resumo da frota',
    empty: 'Sem mineradores. Toque para adicionar.',
    hashrate: 'Hashrate',
    online: 'Online',
    hottest: 'Temp. máx',
    cost: 'Custo/dia',
    updated: 'Atualizado {{time}}',
    stale: 'De {{dateTime}}',
    noReading: 'Ainda sem leitura',
  },
};
