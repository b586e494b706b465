import type { Translation } from '../translation';

export const alerts: Translation['alerts'] = {
  title: 'Alarme',
  export: 'Alarme exportieren',
  exportFailed: 'Export fehlgeschlagen. Versuch es noch einmal.',
  filter: 'Nach Art filtern',
  allKinds: 'Alle',
  kinds: {
    offline: 'Offline',
    high_temp: 'Hitze',
    low_hash: 'Hashrate',
    best_share: 'Best Share',
    block_found: 'Blöcke',
    recovery: 'Neustart',
    pool_changed: 'Pool',
  },
  deletedMiner: 'Gelöschter Miner',
  unread: 'Neu',
  showOlder: 'Ältere zeigen (noch {{remaining}})',
  empty: {
    title: 'Keine Alarme',
    message:
      'Wenn ein Miner offline geht, heiß läuft, langsamer wird oder etwas findet, steht es hier.',
    filteredTitle: 'Keine Alarme dieser Art',
    filteredMessage: 'Wähle einen anderen Filter, um den Rest zu sehen.',
    showAll: 'Alle Alarme zeigen',
    reviewLimits: 'Alarmgrenzen prüfen',
  },
  loadFailed: {
    title: 'Alarme nicht geladen',
    message: 'Der Speicher dieses Geräts hat nicht geantwortet.',
  },
  clear: {
    action: 'Verlauf löschen',
    title: 'Alle Alarme löschen?',
    message:
      'Das entfernt alle Alarme jeder Art endgültig von diesem Gerät. Gefundene Blöcke bleiben auf ihren goldenen Karten.',
    confirm: 'Alle löschen',
  },
  mute: {
    heading: 'Stumm',
    oneHour: '1 h',
    eightHours: '8 h',
    indefinitely: 'Dauerhaft',
    mutedUntil: 'Stumm bis {{time}}',
    muted: 'Stummgeschaltet',
  },
  permission: {
    title: 'Mitteilungen sind aus',
    message: 'Alarme werden hier weiter erfasst, aber dein Gerät bleibt still.',
    allow: 'Mitteilungen einschalten',
  },
  channels: { problems: 'Miner-Probleme', achievements: 'Best Shares und Blöcke' },
  summary: {
    title_one: '{{count}} neuer Alarm',
    title_other: '{{count}} neue Alarme',
    more_one: 'und {{count}} weiterer',
    more_other: 'und {{count}} weitere',
  },
  unreachable: {
    title: 'Deine Miner sind nicht erreichbar',
    body: 'Alle antworten auf einmal nicht mehr. Vielleicht ist dein Gerät in einem anderen Netzwerk, oder Strom oder Router sind ausgefallen.',
  },
  offline: {
    title: '{{name}} ist offline',
    no_reply: 'Seit {{duration}} keine Antwort.',
    invalid_reply: 'Seit {{duration}} keine lesbare Antwort.',
    other_device: 'Unter seiner Adresse antwortet ein anderes Gerät.',
  },
  highTemp: { title: '{{name}} läuft heiß', body: '{{temp}}, über deiner Grenze von {{limit}}.' },
  lowHash: {
    title: '{{name}} ist langsamer geworden',
    body: '{{rate}}, unter {{percent}} seines Mittels von {{average}}.',
  },
  stuck: {
    title: '{{name}} hängt',
    no_hashrate: 'Er antwortet, hasht aber nicht mehr.',
    boot_loop: 'Er startet ständig neu, ohne zu hashen.',
    frozen_uptime: 'Seine Laufzeit zählt nicht mehr weiter.',
    frozen_reading: 'Seine Messwerte sind eingefroren, ohne neue Shares.',
    regulator: 'Er meldet einen Fehler am Spannungsregler.',
    overheat_protection: 'Sein Überhitzungsschutz hat ihn gestoppt.',
    hardware: 'Er meldet einen Hardwarefehler.',
  },
  poolDown: {
    title: '{{name}} erreicht seinen Pool nicht',
    body: 'Er hasht nicht. Prüfe den Pool und deine Internetverbindung.',
  },
  bestShare: { title: 'Neuer Rekord auf {{name}}', body: '{{share}}, bisher {{previous}}.' },
  recovery: {
    rebooting: {
      title: '{{name}} wird neu gestartet',
      stuck: 'Er hängt. Das ist Versuch {{attempt}}.',
      overheat: 'Er ist zu heiß. Das ist Versuch {{attempt}}.',
    },
    recovered: {
      title: '{{name}} läuft wieder',
      body_one: 'Hasht wieder nach {{count}} Neustart.',
      body_other: 'Hasht wieder nach {{count}} Neustarts.',
    },
    gave_up: {
      title: 'Auto-Neustart bei {{name}} erfolglos',
      body_one: '{{count}} Neustart hat nicht geholfen. Sieh bitte nach dem Miner.',
      body_other: '{{count}} Neustarts haben nicht geholfen. Sieh bitte nach dem Miner.',
    },
    run_limit: {
      title: 'Auto-Neustart für {{name}} pausiert',
      body_one: 'Er brauchte {{count}}-mal in 24 Stunden Hilfe. Sieh bitte nach dem Miner.',
      body_other: 'Er brauchte {{count}}-mal in 24 Stunden Hilfe. Sieh bitte nach dem Miner.',
    },
    downclocked: {
      title: '{{name}} zum Abkühlen gedrosselt',
      frequency: 'Von {{fromMHz}} auf {{toMHz}} MHz.',
      both: 'Von {{fromMHz}} auf {{toMHz}} MHz und von {{fromMv}} auf {{toMv}} mV.',
    },
    action_failed: {
      reboot: 'Neustart von {{name}} fehlgeschlagen',
      downclock: 'Drosseln von {{name}} fehlgeschlagen',
      unauthorized: 'Er braucht sein Passwort oder seinen Key.',
      identity_mismatch:
        'Unter seiner Adresse antwortet ein anderes Gerät, deshalb wurde nichts gesendet.',
      no_reply: 'Er hat nicht geantwortet.',
      rejected: 'Er hat die Anfrage abgelehnt.',
    },
  },
  pool: {
    changed: '{{name}} hat den Pool gewechselt',
    workerChanged: '{{name}} hat den Worker gewechselt',
    fallback: '{{name}} läuft auf dem Fallback-Pool',
    workerAtPool: '{{worker}} bei {{pool}}',
    current: 'Jetzt {{current}}.',
    previousAndCurrent: 'Vorher {{previous}}, jetzt {{current}}.',
  },
  poolNotice: {
    changed: {
      title: 'Pool oder Worker geändert',
      message:
        'Diese App hat das nicht geändert. Wenn du es auch nicht warst, gehen deine Erträge womöglich an jemand anderen.',
      accept: 'Änderung annehmen',
    },
    fallback: {
      title: 'Auf dem Fallback-Pool',
      message: 'Der Miner nutzt seinen Haupt-Pool nicht. Prüfe, ob der Fallback an dich auszahlt.',
      accept: 'Fallback annehmen',
    },
    before: 'Vorher',
    now: 'Jetzt',
    edit: 'Pool ändern',
  },
  csv: {
    columns: {
      time: 'Zeit (UTC)',
      miner: 'Miner',
      type: 'Typ',
      kind: 'Art',
      title: 'Alarm',
      message: 'Details',
      notified: 'Benachrichtigt',
    },
    deletedMiner: '{{name}} (gelöschter Miner)',
    yes: 'Ja',
    no: 'Nein',
  },
};
