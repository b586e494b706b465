import type { Translation } from '../translation';

export const phone: Translation['phone'] = {
  background: {
    heading: 'Im Hintergrund',
    lastCheck: 'Letzte Abfrage',
    never: 'Noch keine',
    timing:
      'Ist die App geschlossen, entscheidet dein Gerät, wann sie deine Miner abfragen darf. Das kann alle 15 Minuten oder erst nach Stunden sein, Alarme kommen also nicht garantiert pünktlich.',
    skipped: {
      no_wifi: 'Übersprungen: Dieses Gerät war in keinem lokalen Netzwerk.',
      permission_denied: 'Übersprungen: Der Zugriff aufs lokale Netzwerk war aus.',
    },
    restricted:
      'Dieses Gerät lässt Hashhearth nicht im Hintergrund laufen. Alarme bekommst du deshalb nur bei geöffneter App.',
  },
  liveSummary: {
    heading: 'Auf einen Blick',
    live_activity: {
      label: 'Live-Aktivität',
      description:
        'Zeigt deine Flotte bis zu 8 Stunden auf dem Sperrbildschirm. Wird bei jeder Abfrage deiner Miner aktualisiert.',
      startFailed:
        'Start fehlgeschlagen. Erlaube Live-Aktivitäten für Hashhearth in den Systemeinstellungen.',
    },
    ongoing_notification: {
      label: 'Dauerhafte Mitteilung',
      description:
        'Zeigt eine lautlose Übersicht deiner Flotte in den Mitteilungen. Wird bei jeder Abfrage deiner Miner aktualisiert.',
      startFailed:
        'Anzeige fehlgeschlagen. Erlaube Mitteilungen für Hashhearth in den Systemeinstellungen.',
    },
    widgetLabel: 'Homescreen-Widget',
    widgetHint: 'Halte den Homescreen gedrückt, öffne die Widget-Liste und wähle Hashhearth.',
  },
  widget: {
    title: 'Flottenübersicht',
    empty: 'Noch keine Miner. Zum Hinzufügen tippen.',
    hashrate: 'Hashrate',
    online: 'Online',
    hottest: 'Max. Temp',
    cost: 'Pro Tag',
    updated: 'Stand {{time}}',
    stale: 'Vom {{dateTime}}',
    noReading: 'Noch kein Messwert',
  },
};
