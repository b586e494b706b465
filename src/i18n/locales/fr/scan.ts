import type { Translation } from '../translation';

export const scan: Translation['scan'] = {
  title: 'Scanner le réseau',
  subnet: 'Sous-réseau',
  start: 'Scanner',
  stop: 'Arrêter',
  subnetErrors: {
    malformed: 'Saisissez un sous-réseau comme 192.168.1.0/24.',
    not_local: 'Ce sous-réseau est sur Internet. Hashhearth ne scanne que les réseaux domestiques.',
    too_large: 'Ce sous-réseau est trop grand. La limite est un /22, soit 1\u00a0022 adresses.',
  },
  unknownSubnetTitle: 'Sur quel réseau sont vos mineurs\u00a0?',
  unknownSubnetText:
    'Cet appareil n’a pas indiqué son adresse. Saisissez votre sous-réseau ci-dessus pour le scanner.',
  phases: {
    scanning: 'Scan en cours',
    slowScanning: 'Scan lent',
    stopped: 'Arrêté',
    finished: 'Terminé',
  },
  progress: '{{done}} adresses testées sur {{total}}',
  found: 'Trouvés · {{foundCount}}',
  selectAll: 'Tous',
  selectNone: 'Aucun',
  tags: {
    added: 'Ajouté',
    moved: 'Nouvelle IP',
    needsPassword: 'Mot de passe',
    needsKey: 'Clé requise',
  },
  missingOne: 'Il en manque un\u00a0?',
  slowScan: 'Scanner plus lentement',
  addManually: 'Ajouter à la main',
  addSelected: 'Ajouter ({{selectedCount}})',
  emptyTitle: 'Aucun mineur trouvé',
  emptyText:
    'Vérifiez qu’ils sont allumés et sur ce Wi-Fi. Sur un réseau invité, les appareils ne se voient pas.',
  noWifiTitle: 'Pas de réseau local',
  noWifiText: 'Connectez-vous au Wi-Fi de vos mineurs pour le scanner.',
  deniedTitle: 'Accès au réseau local désactivé',
  deniedText:
    'Autorisez «\u00a0Réseau local\u00a0» pour Hashhearth dans les réglages du système afin de trouver vos mineurs.',
  added_one: '{{count}} mineur ajouté.',
  added_other: '{{count}} mineurs ajoutés.',
  moved: 'Adresse mise à jour.',
  hotModel:
    '{{name}} chauffe par conception\u00a0: son seuil de température est donc de {{limit}}.',
  hotModels:
    'Certains de ces mineurs chauffent par conception\u00a0: leurs seuils de température sont donc plus élevés.',
  limitReached: 'Hashhearth surveille jusqu’à {{limit}} mineurs.',
  findIt: 'Le chercher',
  findMiner: 'Chercher {{name}} sur le réseau',
  searching: 'Recherche…',
  foundAt: '{{name}} trouvé à l’adresse {{host}}.',
  notFound: '{{name}} ne répond nulle part sur ce réseau.',
};
