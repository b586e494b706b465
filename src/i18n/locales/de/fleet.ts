import type { Translation } from '../translation';

export const fleet: Translation['fleet'] = {
  tabs: { Fleet: 'Flotte', Earnings: 'Erträge', Groups: 'Gruppen' },
  header: {
    graph: 'Flottenverlauf',
    alerts: 'Alarme',
    settings: 'Einstellungen',
    add: 'Miner hinzufügen',
    addTitle: 'Miner hinzufügen',
  },
  scan: 'Netzwerk scannen',
  scanDescription: 'Findet alle Miner in diesem WLAN.',
  addManually: 'Manuell hinzufügen',
  addManuallyDescription: 'Gib die Adresse eines Miners selbst ein.',
  empty: {
    title: 'Noch keine Miner',
    message: 'Scanne dein WLAN nach Minern oder füge einen über seine Adresse hinzu.',
  },
  network: {
    noWifi: 'Kein lokales Netzwerk – verbinde dich mit dem WLAN deiner Miner',
    deniedTitle: 'Kein Zugriff aufs lokale Netzwerk',
    denied: 'Hashhearth erreicht deine Miner erst, wenn du es in den Systemeinstellungen erlaubst.',
  },
  storage: {
    title: 'Messwerte werden nicht gespeichert',
    message: 'Verlauf und Alarme pausieren. Gib Speicher auf diesem Gerät frei.',
  },
  totals: {
    hashrate: 'Hashrate',
    algorithmHashrate: 'Hashrate · {{algorithm}}',
    efficiency: 'Effizienz',
    online: 'Online',
    power: 'Verbrauch',
    cost: 'Pro Tag',
    hottest: 'Max. Temp',
    setRate: 'Strompreis eingeben',
    unknownPower_one:
      'In Verbrauch und Kosten fehlt {{count}} Miner, der keinen Verbrauch meldet. Bearbeite ihn, um die Watt einzutragen.',
    unknownPower_other:
      'In Verbrauch und Kosten fehlen {{count}} Miner, die keinen Verbrauch melden. Bearbeite sie, um die Watt einzutragen.',
  },
  view: { label: 'Ansicht', list: 'Liste', grid: 'Raster' },
  sections: { attention: 'Probleme', all: 'Alle Miner' },
  item: {
    best: 'Best {{share}}',
    uptime: 'seit {{duration}}',
    lastSeen: 'zuletzt {{time}}',
    neverSeen: 'noch nie erreicht',
    bestLabel: 'Best',
    uptimeLabel: 'Seit',
  },
  search: {
    label: 'Miner suchen',
    placeholder: 'Name, Modell, Adresse',
    clear: 'Suche löschen',
    emptyTitle: 'Keine Treffer',
    emptyMessage: 'Nichts in deiner Flotte passt zu „{{query}}“.',
  },
  sort: {
    title: 'Sortieren nach',
    button: 'Sortieren nach: {{order}}',
    orders: {
      type: 'Typ',
      name: 'Name',
      hashrate: 'Hashrate',
      temperature: 'Temperatur',
      power: 'Verbrauch',
      bestShare: 'Best Share',
    },
  },
  delete: {
    title: '{{name}} löschen?',
    message:
      'Sein Verlauf und seine eigenen Alarmgrenzen werden entfernt. Der Miner selbst läuft weiter.',
    confirm: 'Miner löschen',
    done: '{{name}} wurde gelöscht.',
  },
  alwaysOn: {
    exit: 'Daueranzeige beenden',
    more_one: 'und {{count}} weiterer',
    more_other: 'und {{count}} weitere',
    block: 'Block gemeldet',
  },
};
