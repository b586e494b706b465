import type { Translation } from '../translation';

export const recovery: Translation['recovery'] = {
  title: 'Autorreinício',
  optIn: {
    label: 'Reiniciar mineradores automaticamente',
    description:
      'Reinicia um minerador travado ou quente demais: até 3 tentativas, com um minuto de intervalo, ou mais se ele ainda estiver iniciando.',
    perPhone:
      'Esta opção vale só para este dispositivo e nunca é sincronizada. Use-a em apenas um, para que dois nunca reiniciem o mesmo minerador.',
  },
  foreground: {
    title: 'As tentativas precisam do app aberto',
    message:
      'Com o app fechado, seu dispositivo decide quando o Hashhearth roda. A próxima tentativa pode vir muito depois, ou nem vir.',
    action: 'Tela sempre ativa',
  },
  policy: {
    heading: 'Por tipo de minerador',
    inactive: 'Sem efeito enquanto o autorreinício estiver desativado.',
    reboot: {
      axeos: 'Reiniciar mineradores AxeOS',
      json_asic: 'Reiniciar ASICs compactos',
      cgminer: 'Reiniciar ASICs CGMiner',
    },
    downclock: 'Desacelerar se continuar superaquecendo',
    downclockText:
      'Na segunda vez em uma hora, reduz a frequência em um passo e ajusta a tensão. Você pode desfazer.',
    downclockNeedsReboot: 'Precisa dos reinícios ativados.',
    freqStepMHz: 'Passo de frequência',
    freqFloorMHz: 'Frequência mínima',
    voltFloorMv: 'Tensão mínima',
    floorHint: 'Se o mínimo do próprio minerador for mais alto, vale o dele.',
  },
  safeguards: {
    heading: 'Proteções',
    excused: 'Nunca reinicia um minerador pausado, iniciando, sem pool ou marcado como desligado.',
    protection: 'Espera enquanto a proteção térmica do minerador estiver ativa.',
    outage:
      'Espera quando a maioria dos seus mineradores para ao mesmo tempo, o que costuma ser queda da internet.',
    limit: 'Intervém no máximo 6 vezes por minerador em 24 horas.',
    alerts: 'Registra tudo o que faz em Alertas.',
  },
  status: {
    waiting: 'Aguardando',
    attempt: 'Tentativa {{attempt}}/{{limit}}',
    gaveUp: 'Desistiu',
    paused: 'Pausado',
    unsupported: 'Indisponível',
  },
  disabled: {
    opted_out: 'Pode reiniciar este minerador por você quando ele travar ou esquentar demais.',
    type_disabled: 'Os reinícios estão desativados para este tipo de minerador.',
    suspended: 'Você marcou este minerador como desligado.',
    unsupported: 'O Hashhearth não consegue reiniciar este minerador.',
  },
  ready: 'Reinicia este minerador se ele travar ou esquentar demais.',
  pending: {
    stuck: 'Ele está travado e será reiniciado.',
    overheat: 'Ele está quente demais e será reiniciado.',
  },
  rebooted: {
    stuck: 'Reiniciado porque estava travado. Deixe o app aberto para a próxima verificação.',
    overheat:
      'Reiniciado porque estava quente demais. Deixe o app aberto para a próxima verificação.',
  },
  holds: {
    booting: 'Aguardando ele terminar de iniciar.',
    no_reply: 'Aguardando ele responder.',
    pool_down: 'Ele está sem pool, e reiniciar não ajudaria.',
    overheat_protection: 'Sem reinício enquanto a proteção térmica dele estiver ativa.',
    restart_interval: 'Ele acabou de ser reiniciado, então a próxima tentativa precisa esperar.',
    fleet_outage:
      'A maioria dos seus mineradores parou ao mesmo tempo, então nenhum é reiniciado. Verifique sua conexão com a internet.',
  },
  recovered_one: 'Recuperado após {{count}} reinício · {{time}}',
  recovered_other: 'Recuperado após {{count}} reinícios · {{time}}',
  runLimit: 'Ele precisou de ajuda {{limit}} vezes em 24 horas. O autorreinício volta em {{time}}.',
  gaveUp_one: '{{count}} reinício não resolveu.',
  gaveUp_other: '{{count}} reinícios não resolveram.',
  failures: {
    unauthorized:
      'Não foi possível reiniciar: ele precisa da senha, da chave ou de um código de uso único.',
    identity_mismatch: 'Não foi possível reiniciar: o dispositivo no endereço dele pode ser outro.',
    no_reply: 'Não foi possível reiniciar: ele não respondeu.',
    rejected: 'Não foi possível reiniciar: ele recusou.',
  },
  reset: {
    text: 'Nada mais acontece até ele rodar bem por uma hora ou você redefinir.',
    action: 'Redefinir',
  },
  tuning: {
    label: 'Desacelerado para esfriar',
    original: 'Antes ele rodava a {{freqMHz}}\u00a0MHz e {{voltageMv}}\u00a0mV.',
    restore: 'Restaurar tuning',
    keep: 'Manter mais lento',
    restored: 'O tuning original foi restaurado.',
  },
};
