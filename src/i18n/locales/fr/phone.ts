import type { Translation } from '../translation';

export const phone: Translation['phone'] = {
  background: {
    heading: 'En arrière-plan',
    lastCheck: 'Dernier relevé',
    never: 'Aucun',
    timing:
      'Quand l’app est fermée, votre appareil décide quand elle peut interroger vos mineurs. Cela va de 15 minutes à plusieurs heures\u00a0: les alertes peuvent donc arriver en retard.',
    skipped: {
      no_wifi: 'Ignoré\u00a0: cet appareil n’était pas sur un réseau local.',
      permission_denied: 'Ignoré\u00a0: l’accès au réseau local était désactivé.',
    },
    restricted:
      'Cet appareil ne laisse pas Hashhearth tourner en arrière-plan. Vous ne recevez donc d’alertes que si l’app est ouverte.',
  },
  liveSummary: {
    heading: 'En un coup d’œil',
    live_activity: {
      label: 'Activité en direct',
      description:
        'Affiche votre parc sur l’écran verrouillé pendant 8 heures au plus. Mise à jour à chaque relevé de vos mineurs.',
      startFailed:
        'Démarrage impossible. Autorisez les activités en direct pour Hashhearth dans les réglages du système.',
    },
    ongoing_notification: {
      label: 'Notification permanente',
      description:
        'Garde un résumé silencieux de votre parc dans vos notifications. Mise à jour à chaque relevé de vos mineurs.',
      startFailed:
        'Affichage impossible. Autorisez les notifications pour Hashhearth dans les réglages du système.',
    },
    widgetLabel: 'Widget d’accueil',
    widgetHint:
      'Appuyez longuement sur l’écran d’accueil, ouvrez la liste des widgets et choisissez Hashhearth.',
  },
  widget: {
    title: 'Résumé du parc',
    empty: 'Aucun mineur. Touchez pour en ajouter.',
    hashrate: 'Hashrate',
    online: 'En ligne',
    hottest: 'Temp. max',
    cost: 'Coût/jour',
    updated: 'Relevé à {{time}}',
    stale: 'Au {{dateTime}}',
    noReading: 'Aucune mesure',
  },
};
