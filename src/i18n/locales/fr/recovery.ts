import type { Translation } from '../translation';

export const recovery: Translation['recovery'] = {
  title: 'Relance auto',
  optIn: {
    label: 'Relancer les mineurs automatiquement',
    description:
      'Redémarre un mineur bloqué ou trop chaud\u00a0: jusqu’à 3 tentatives, à une minute d’écart, ou plus s’il démarre encore.',
    perPhone:
      'Cet interrupteur ne vaut que pour cet appareil et n’est jamais synchronisé. Activez-le sur un seul, pour que deux appareils ne redémarrent jamais le même mineur.',
  },
  foreground: {
    title: 'Les tentatives exigent l’app ouverte',
    message:
      'Quand l’app est fermée, votre appareil décide quand Hashhearth s’exécute. La tentative suivante peut venir bien plus tard, ou jamais.',
    action: 'Écran permanent',
  },
  policy: {
    heading: 'Par type de mineur',
    inactive: 'Sans effet tant que la relance auto est désactivée.',
    reboot: {
      axeos: 'Redémarrer les mineurs AxeOS',
      json_asic: 'Redémarrer les ASIC compacts',
      cgminer: 'Redémarrer les ASIC CGMiner',
    },
    downclock: 'Ralentir si la surchauffe persiste',
    downclockText:
      'À la deuxième fois en une heure, baisse sa fréquence d’un palier et sa tension en conséquence. Vous pouvez l’annuler.',
    downclockNeedsReboot: 'Les redémarrages doivent être activés.',
    freqStepMHz: 'Palier de fréquence',
    freqFloorMHz: 'Fréquence minimale',
    voltFloorMv: 'Tension minimale',
    floorHint: 'Si le minimum du mineur est plus élevé, c’est lui qui s’applique.',
  },
  safeguards: {
    heading: 'Garde-fous',
    excused:
      'Ne redémarre jamais un mineur en pause, en démarrage, sans pool ou marqué comme éteint.',
    protection: 'Attend tant que la protection thermique du mineur est active.',
    outage:
      'Attend si la plupart de vos mineurs s’arrêtent ensemble, signe en général d’une coupure d’Internet.',
    limit: 'Intervient au plus 6 fois par mineur en 24 heures.',
    alerts: 'Note tout ce qu’elle fait dans Alertes.',
  },
  status: {
    waiting: 'En attente',
    attempt: 'Essai {{attempt}} sur {{limit}}',
    gaveUp: 'Abandon',
    paused: 'En pause',
    unsupported: 'Indisponible',
  },
  disabled: {
    opted_out: 'Peut redémarrer ce mineur pour vous s’il est bloqué ou trop chaud.',
    type_disabled: 'Les redémarrages sont désactivés pour ce type de mineur.',
    suspended: 'Vous avez marqué ce mineur comme éteint.',
    unsupported: 'Hashhearth ne peut pas redémarrer ce mineur.',
  },
  ready: 'Redémarre ce mineur s’il se bloque ou chauffe trop.',
  pending: {
    stuck: 'Il est bloqué, un redémarrage est prévu.',
    overheat: 'Il est trop chaud, un redémarrage est prévu.',
  },
  rebooted: {
    stuck: 'Redémarré car il était bloqué. Gardez l’app ouverte pour le prochain contrôle.',
    overheat: 'Redémarré car il était trop chaud. Gardez l’app ouverte pour le prochain contrôle.',
  },
  holds: {
    booting: 'En attente de la fin de son démarrage.',
    no_reply: 'En attente de sa réponse.',
    pool_down: 'Il n’a pas de pool, un redémarrage n’y changerait rien.',
    overheat_protection: 'Pas de redémarrage tant que sa protection thermique est active.',
    restart_interval: 'Il vient de redémarrer\u00a0: la tentative suivante doit attendre.',
    fleet_outage:
      'La plupart de vos mineurs se sont arrêtés ensemble\u00a0: aucun n’est redémarré. Vérifiez votre connexion Internet.',
  },
  recovered_one: 'Reparti après {{count}} redémarrage · {{time}}',
  recovered_other: 'Reparti après {{count}} redémarrages · {{time}}',
  runLimit:
    'Il a fallu intervenir {{limit}} fois en 24 heures. La relance auto reprend le {{time}}.',
  gaveUp_one: '{{count}} redémarrage n’a pas suffi.',
  gaveUp_other: '{{count}} redémarrages n’ont pas suffi.',
  failures: {
    unauthorized:
      'Redémarrage impossible\u00a0: il lui faut son mot de passe, sa clé ou un code à usage unique.',
    identity_mismatch:
      'Redémarrage impossible\u00a0: l’appareil à son adresse n’est peut-être pas le même.',
    no_reply: 'Redémarrage impossible\u00a0: il n’a pas répondu.',
    rejected: 'Redémarrage impossible\u00a0: il a refusé.',
  },
  reset: {
    text: 'Plus rien ne se passe avant une heure de bon fonctionnement ou une réinitialisation.',
    action: 'Réinitialiser',
  },
  tuning: {
    label: 'Ralenti pour refroidir',
    original: 'Il tournait avant à {{freqMHz}}\u00a0MHz et {{voltageMv}}\u00a0mV.',
    restore: 'Rétablir le tuning',
    keep: 'Le laisser ralenti',
    restored: 'Le tuning d’origine est rétabli.',
  },
};
