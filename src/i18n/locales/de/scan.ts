import type { Translation } from '../translation';

export const scan: Translation['scan'] = {
  title: 'Netzwerk scannen',
  subnet: 'Subnetz',
  start: 'Scannen',
  stop: 'Stopp',
  subnetErrors: {
    malformed: 'Gib ein Subnetz wie 192.168.1.0/24 ein.',
    not_local: 'Dieses Subnetz liegt im Internet. Hashhearth scannt nur Heimnetze.',
    too_large: 'Dieses Subnetz ist zu groß. Die Grenze ist ein /22 mit 1.022 Adressen.',
  },
  unknownSubnetTitle: 'In welchem Netzwerk sind deine Miner?',
  unknownSubnetText:
    'Dieses Gerät hat seine Adresse nicht gemeldet. Gib oben dein Subnetz ein, um es zu scannen.',
  phases: {
    scanning: 'Scan läuft',
    slowScanning: 'Langsamer Scan',
    stopped: 'Gestoppt',
    finished: 'Fertig',
  },
  progress: '{{done}} von {{total}} Adressen geprüft',
  found: 'Gefunden · {{foundCount}}',
  selectAll: 'Alle wählen',
  selectNone: 'Abwählen',
  tags: {
    added: 'Vorhanden',
    moved: 'Neue IP',
    needsPassword: 'Passwort nötig',
    needsKey: 'Key nötig',
  },
  missingOne: 'Fehlt einer?',
  slowScan: 'Langsamer scannen',
  addManually: 'Manuell hinzufügen',
  addSelected: 'Hinzufügen ({{selectedCount}})',
  emptyTitle: 'Keine Miner gefunden',
  emptyText:
    'Prüfe, ob sie eingeschaltet und in diesem WLAN sind. Im Gastnetz sehen sich Geräte gegenseitig nicht.',
  noWifiTitle: 'Kein lokales Netzwerk',
  noWifiText: 'Verbinde dich mit dem WLAN deiner Miner, um es zu scannen.',
  deniedTitle: 'Kein Zugriff aufs lokale Netzwerk',
  deniedText:
    'Erlaube Hashhearth in den Systemeinstellungen „Lokales Netzwerk“, um deine Miner zu finden.',
  added_one: '{{count}} Miner hinzugefügt.',
  added_other: '{{count}} Miner hinzugefügt.',
  moved: 'Adresse aktualisiert.',
  hotModel:
    '{{name}} läuft bauartbedingt heiß, deshalb liegt seine Temperaturgrenze bei {{limit}}.',
  hotModels:
    'Einige dieser Miner laufen bauartbedingt heiß und haben deshalb höhere Temperaturgrenzen.',
  limitReached: 'Hashhearth überwacht bis zu {{limit}} Miner.',
  findIt: 'Suchen',
  findMiner: '{{name}} im Netzwerk suchen',
  searching: 'Suche läuft…',
  foundAt: '{{name}} unter {{host}} gefunden.',
  notFound: '{{name}} antwortet nirgends in diesem Netzwerk.',
};
