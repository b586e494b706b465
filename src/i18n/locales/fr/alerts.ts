import type { Translation } from '../translation';

export const alerts: Translation['alerts'] = {
  title: 'Alertes',
  export: 'Exporter les alertes',
  exportFailed: 'Export des alertes impossible. Veuillez réessayer.',
  filter: 'Filtrer par catégorie',
  allKinds: 'Toutes',
  kinds: {
    offline: 'Hors ligne',
    high_temp: 'Chauffe',
    low_hash: 'Hashrate',
    best_share: 'Records',
    block_found: 'Blocs',
    recovery: 'Relances',
    pool_changed: 'Pool',
  },
  deletedMiner: 'Mineur supprimé',
  unread: 'Nouveau',
  showOlder: 'Plus anciennes ({{remaining}})',
  empty: {
    title: 'Aucune alerte',
    message:
      'Quand un mineur passe hors ligne, chauffe, ralentit ou trouve quelque chose, vous le voyez ici.',
    filteredTitle: 'Aucune alerte de ce genre',
    filteredMessage: 'Choisissez un autre filtre pour voir le reste.',
    showAll: 'Voir toutes les alertes',
    reviewLimits: 'Revoir les seuils',
  },
  loadFailed: {
    title: 'Impossible de charger vos alertes',
    message: 'Le stockage de cet appareil n’a pas répondu.',
  },
  clear: {
    action: 'Effacer l’historique',
    title: 'Effacer toutes les alertes\u00a0?',
    message:
      'Toutes les alertes, de toutes catégories, sont définitivement effacées de cet appareil. Les blocs trouvés restent sur leurs cartes dorées.',
    confirm: 'Tout effacer',
  },
  mute: {
    heading: 'Silence',
    oneHour: '1 h',
    eightHours: '8 h',
    indefinitely: 'Sans limite',
    mutedUntil: 'Silence jusqu’à {{time}}',
    muted: 'En silence',
  },
  permission: {
    title: 'Notifications désactivées',
    message: 'Les alertes sont toujours notées ici, mais votre appareil reste muet.',
    allow: 'Activer les notifications',
  },
  channels: { problems: 'Problèmes des mineurs', achievements: 'Meilleurs shares et blocs' },
  summary: {
    title_one: '{{count}} nouvelle alerte',
    title_other: '{{count}} nouvelles alertes',
    more_one: 'et {{count}} autre',
    more_other: 'et {{count}} autres',
  },
  unreachable: {
    title: 'Vos mineurs sont injoignables',
    body: 'Tous ont cessé de répondre en même temps. Votre appareil est peut-être sur un autre réseau, ou le courant ou la box sont coupés.',
  },
  offline: {
    title: '{{name}} est hors ligne',
    no_reply: 'Aucune réponse depuis {{duration}}.',
    invalid_reply: 'Aucune réponse lisible depuis {{duration}}.',
    other_device: 'Un autre appareil répond à son adresse.',
  },
  highTemp: { title: '{{name}} chauffe', body: '{{temp}}, au-dessus de votre seuil de {{limit}}.' },
  lowHash: {
    title: '{{name}} a ralenti',
    body: '{{rate}}, moins de {{percent}} de sa moyenne de {{average}}.',
  },
  stuck: {
    title: '{{name}} est bloqué',
    no_hashrate: 'Il répond, mais ne mine plus.',
    boot_loop: 'Il redémarre en boucle sans miner.',
    frozen_uptime: 'Son uptime n’avance plus.',
    frozen_reading: 'Ses mesures sont figées, sans nouveaux shares.',
    regulator: 'Il signale un défaut du régulateur de tension.',
    overheat_protection: 'Sa protection thermique l’a arrêté.',
    hardware: 'Il signale une panne matérielle.',
  },
  poolDown: {
    title: '{{name}} ne joint pas son pool',
    body: 'Il ne mine pas. Vérifiez le pool et votre connexion Internet.',
  },
  bestShare: {
    title: 'Nouveau record pour {{name}}',
    body: '{{share}}, contre {{previous}} avant.',
  },
  recovery: {
    rebooting: {
      title: 'Redémarrage de {{name}}',
      stuck: 'Il est bloqué. Tentative {{attempt}}.',
      overheat: 'Il est trop chaud. Tentative {{attempt}}.',
    },
    recovered: {
      title: '{{name}} est reparti',
      body_one: 'Il mine de nouveau après {{count}} redémarrage.',
      body_other: 'Il mine de nouveau après {{count}} redémarrages.',
    },
    gave_up: {
      title: 'Relance auto abandonnée pour {{name}}',
      body_one: '{{count}} redémarrage n’a pas suffi. Vérifiez le mineur.',
      body_other: '{{count}} redémarrages n’ont pas suffi. Vérifiez le mineur.',
    },
    run_limit: {
      title: 'Relance auto suspendue pour {{name}}',
      body_one: 'Il a fallu intervenir {{count}} fois en 24 heures. Vérifiez le mineur.',
      body_other: 'Il a fallu intervenir {{count}} fois en 24 heures. Vérifiez le mineur.',
    },
    downclocked: {
      title: '{{name}} a été ralenti pour refroidir',
      frequency: 'De {{fromMHz}} à {{toMHz}} MHz.',
      both: 'De {{fromMHz}} à {{toMHz}} MHz, et de {{fromMv}} à {{toMv}} mV.',
    },
    action_failed: {
      reboot: 'Impossible de redémarrer {{name}}',
      downclock: 'Impossible de ralentir {{name}}',
      unauthorized: 'Il lui faut son mot de passe ou sa clé.',
      identity_mismatch: 'Un autre appareil répond à son adresse\u00a0: rien n’a été envoyé.',
      no_reply: 'Il n’a pas répondu.',
      rejected: 'Il a refusé la demande.',
    },
  },
  pool: {
    changed: '{{name}} a changé de pool',
    workerChanged: '{{name}} a changé de worker',
    fallback: '{{name}} est sur son pool de secours',
    workerAtPool: '{{worker}} sur {{pool}}',
    current: 'Maintenant\u00a0: {{current}}.',
    previousAndCurrent: 'Avant\u00a0: {{previous}}. Maintenant\u00a0: {{current}}.',
  },
  poolNotice: {
    changed: {
      title: 'Pool ou worker modifié',
      message:
        'Ce changement ne vient pas de cette app. S’il ne vient pas de vous non plus, vos gains vont peut-être à quelqu’un d’autre.',
      accept: 'Accepter',
    },
    fallback: {
      title: 'Sur le pool de secours',
      message:
        'Le mineur n’utilise pas son pool principal. Vérifiez que le pool de secours vous paie bien.',
      accept: 'Accepter',
    },
    before: 'Avant',
    now: 'Maintenant',
    edit: 'Changer de pool',
  },
  csv: {
    columns: {
      time: 'Heure (UTC)',
      miner: 'Mineur',
      type: 'Type',
      kind: 'Catégorie',
      title: 'Alerte',
      message: 'Détails',
      notified: 'Notifiée',
    },
    deletedMiner: '{{name}} (mineur supprimé)',
    yes: 'Oui',
    no: 'Non',
  },
};
