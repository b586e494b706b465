import type { Translation } from '../translation';

export const onboarding: Translation['onboarding'] = {
  notNow: 'Plus tard',
  headline: 'Vos mineurs,\nvotre Wi-Fi,\net c’est tout.',
  privacyTitle: 'Ni compte, ni pistage',
  privacyText: 'Les mesures restent sur cet appareil.',
  networkTitle: 'Accès au réseau local',
  networkText: 'Pour trouver et interroger vos mineurs.',
  notificationsTitle: 'Notifications',
  notificationsText: 'Pour la chauffe, les pannes et les blocs trouvés.',
  scanNetwork: 'Scanner le réseau',
  addManually: 'Ajouter à la main',
  renderError: {
    title: 'Impossible d’afficher cet écran',
    message: 'Vos données sont intactes et vos mineurs sont toujours surveillés.',
  },
  startupError: {
    title: 'Impossible d’ouvrir vos données',
    unreadableData:
      'Rien n’a été supprimé. Libérez de l’espace ou redémarrez cet appareil, puis réessayez.',
    newerData:
      'Elles viennent d’une version plus récente de Hashhearth. Rien n’a été supprimé. Mettez l’app à jour pour les ouvrir.',
  },
};
