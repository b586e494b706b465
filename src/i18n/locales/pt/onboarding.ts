import type { Translation } from '../translation';

export const onboarding: Translation['onboarding'] = {
  notNow: 'Agora não',
  headline: 'Sua mineração,\nno seu Wi-Fi,\ne só nele.',
  privacyTitle: 'Sem conta, sem rastreamento',
  privacyText: 'As leituras ficam neste dispositivo.',
  networkTitle: 'Acesso à rede local',
  networkText: 'Para encontrar e consultar seus mineradores.',
  notificationsTitle: 'Notificações',
  notificationsText: 'De calor, quedas e blocos encontrados.',
  scanNetwork: 'Escanear a rede',
  addManually: 'Adicionar manualmente',
  renderError: {
    title: 'Não foi possível mostrar esta tela',
    message: 'Seus dados estão seguros e seus mineradores continuam sendo verificados.',
  },
  startupError: {
    title: 'Não foi possível abrir seus dados',
    unreadableData: 'Nada foi apagado. Libere espaço ou reinicie este dispositivo e tente de novo.',
    newerData:
      'Eles foram salvos por uma versão mais nova do Hashhearth. Nada foi apagado. Atualize o app para abri-los.',
  },
};
