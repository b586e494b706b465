import type { Translation } from '../translation';

export const fleet: Translation['fleet'] = {
  tabs: { Fleet: 'Parc', Earnings: 'Gains', Groups: 'Groupes' },
  header: {
    graph: 'Courbes du parc',
    alerts: 'Alertes',
    settings: 'Réglages',
    add: 'Ajouter un mineur',
    addTitle: 'Ajouter un mineur',
  },
  scan: 'Scanner le réseau',
  scanDescription: 'Trouve tous les mineurs de ce Wi-Fi.',
  addManually: 'Ajouter à la main',
  addManuallyDescription: 'Saisissez vous-même l’adresse d’un mineur.',
  empty: {
    title: 'Aucun mineur',
    message: 'Scannez votre Wi-Fi pour trouver vos mineurs, ou ajoutez-en un par son adresse.',
  },
  network: {
    noWifi: 'Pas de réseau local\u00a0: connectez-vous au Wi-Fi de vos mineurs',
    deniedTitle: 'Accès au réseau local désactivé',
    denied:
      'Hashhearth ne peut pas joindre vos mineurs sans votre autorisation dans les réglages du système.',
  },
  storage: {
    title: 'Les mesures ne sont pas enregistrées',
    message: 'L’historique et les alertes sont suspendus. Libérez de l’espace sur cet appareil.',
  },
  totals: {
    hashrate: 'Hashrate',
    algorithmHashrate: 'Hashrate · {{algorithm}}',
    efficiency: 'Efficacité',
    online: 'En ligne',
    power: 'Conso',
    cost: 'Coût/jour',
    hottest: 'Temp. max',
    setRate: 'Indiquer le prix du kWh',
    unknownPower_one:
      'La conso et le coût excluent {{count}} mineur qui n’indique pas sa consommation. Modifiez-le pour saisir ses watts.',
    unknownPower_other:
      'La conso et le coût excluent {{count}} mineurs qui n’indiquent pas leur consommation. Modifiez-les pour saisir leurs watts.',
  },
  view: { label: 'Affichage', list: 'Liste', grid: 'Grille' },
  sections: { attention: 'À vérifier', all: 'Tous les mineurs' },
  item: {
    best: 'record {{share}}',
    uptime: 'actif {{duration}}',
    lastSeen: 'vu\u00a0: {{time}}',
    neverSeen: 'jamais vu',
    bestLabel: 'Record',
    uptimeLabel: 'Actif',
  },
  search: {
    label: 'Chercher un mineur',
    placeholder: 'Nom, modèle ou IP',
    clear: 'Effacer la recherche',
    emptyTitle: 'Aucun résultat',
    emptyMessage: 'Rien dans votre parc ne correspond à «\u00a0{{query}}\u00a0».',
  },
  sort: {
    title: 'Trier par',
    button: 'Trier par\u00a0: {{order}}',
    orders: {
      type: 'Type',
      name: 'Nom',
      hashrate: 'Hashrate',
      temperature: 'Température',
      power: 'Consommation',
      bestShare: 'Meilleur share',
    },
  },
  delete: {
    title: 'Supprimer {{name}}\u00a0?',
    message:
      'Son historique et ses propres seuils d’alerte sont supprimés. Le mineur, lui, continue de tourner.',
    confirm: 'Supprimer le mineur',
    done: '{{name}} a été supprimé.',
  },
  alwaysOn: {
    exit: 'Quitter l’écran permanent',
    more_one: 'et {{count}} autre',
    more_other: 'et {{count}} autres',
    block: 'Bloc signalé',
  },
};
