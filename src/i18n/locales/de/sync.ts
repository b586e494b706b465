import type { Translation } from '../translation';

export const sync: Translation['sync'] = {
  heading: 'Sync',
  icloud: {
    label: 'Über iCloud abgleichen',
    description: 'Teilt deine Flotte über deine iCloud mit deinen anderen iPhones und iPads.',
    unreachable:
      'iCloud ist nicht erreichbar. Prüfe, ob du angemeldet bist. Deine Änderungen bleiben erhalten und werden später gesendet.',
    full: 'Das 1 MB der App in iCloud ist voll, deshalb werden Änderungen von hier nicht gesendet. Nutze stattdessen eine Flottendatei.',
  },
  directory: {
    label: 'Über Ordner abgleichen',
    description:
      'Teilt deine Flotte über einen Ordner in deinem Cloud-Speicher. Wähle auf jedem Android-Gerät denselben.',
    unreachable:
      'Der Sync-Ordner ist nicht erreichbar. Wähle ihn neu, falls er verschoben wurde. Deine Änderungen bleiben erhalten und werden später gesendet.',
    full: 'Deine Flotte überschreitet das Sync-Limit von 1 MB, deshalb werden Änderungen von hier nicht gesendet.',
  },
  contents:
    'Dort gespeichert: Namen, Adressen und Modelle deiner Miner, Alarmgrenzen und Neustart-Regeln. Passwörter, Messwerte und der Schalter für Auto-Neustart bleiben auf diesem Gerät.',
  lastSync: 'Letzter Abgleich',
  never: 'Noch keiner',
  syncing: 'Abgleich läuft…',
  noOtherDevices: 'Noch kein anderes Gerät. Schalte Sync auch dort ein.',
  otherDevices_one: 'Mit {{count}} anderen Gerät geteilt.',
  otherDevices_other: 'Mit {{count}} anderen Geräten geteilt.',
  syncNow: 'Jetzt abgleichen',
  changeLocation: 'Anderen Ordner wählen',
  storageFailed:
    'Speichern auf diesem Gerät fehlgeschlagen. Nichts ging verloren, der Abgleich wird wiederholt.',
  minerLimit_one:
    '{{count}} Miner von einem anderen Gerät wurde nicht hinzugefügt: Das Limit ist {{limit}}.',
  minerLimit_other:
    '{{count}} Miner von anderen Geräten wurden nicht hinzugefügt: Das Limit ist {{limit}}.',
  skipped: {
    empty:
      'Die Sync-Daten eines anderen Geräts sind leer und wurden übersprungen. Öffne dort Hashhearth, um das zu beheben.',
    oversized: 'Die Sync-Daten eines anderen Geräts sind größer als 1 MB und wurden übersprungen.',
    damaged:
      'Die Sync-Daten eines anderen Geräts sind beschädigt und wurden übersprungen. Öffne dort Hashhearth, um das zu beheben.',
    newer_format:
      'Ein anderes Gerät hat eine neuere Version von Hashhearth. Aktualisiere die App hier, um seine Änderungen zu erhalten.',
  },
  file: {
    heading: 'Flottendatei',
    description:
      'iOS und Android gleichen sich nicht miteinander ab. Eine Flottendatei überträgt Miner, Alarmgrenzen und Neustart-Regeln zwischen ihnen und dient als Backup. Sie enthält keine Passwörter.',
    export: 'Datei exportieren',
    import: 'Datei importieren',
    exportFailed: 'Export fehlgeschlagen. Versuch es noch einmal.',
    readFailed: 'Die Datei lässt sich nicht öffnen. Es wurde nichts geändert.',
    problems: {
      empty: 'Die Datei ist leer. Es wurde nichts geändert.',
      oversized: 'Die Datei ist größer als 1 MB. Es wurde nichts geändert.',
      not_json:
        'Die Datei ist beschädigt oder keine Flottendatei in UTF-8. Es wurde nichts geändert.',
      other_format: 'Das ist keine Flottendatei von Hashhearth. Es wurde nichts geändert.',
      newer_format:
        'Die Datei stammt von einer neueren Version von Hashhearth. Aktualisiere die App, um sie zu importieren. Es wurde nichts geändert.',
      invalid_record:
        'In der Datei fehlt bei {{path}} ein Wert, oder er ist ungültig. Es wurde nichts geändert.',
      miner_limit:
        'Mit dieser Datei hätte deine Flotte mehr als {{limit}} Miner. Es wurde nichts geändert.',
    },
    upToDate: 'Nichts zu importieren: Alles in der Datei ist hier schon vorhanden oder neuer.',
    previewTitle: 'Datei importieren?',
    resultTitle: 'Flottendatei importiert',
    changes: {
      addedCount: 'Neue Miner',
      updatedCount: 'Geänderte Miner',
      deletedCount: 'Gelöschte Miner',
      ruleCount: 'Geänderte Grenzen und Regeln',
    },
    restore_one: '{{count}} gelöschten Miner zurückholen',
    restore_other: '{{count}} gelöschte Miner zurückholen',
    restoreNote:
      'In dieser Datei, aber inzwischen gelöscht. Verlauf und Passwörter kommen nicht zurück.',
    deletionNote: 'Ein auf dem anderen Gerät gelöschter Miner verliert auch hier seinen Verlauf.',
    confirm: 'Importieren',
  },
};
