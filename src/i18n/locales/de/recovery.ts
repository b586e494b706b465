import type { Translation } from '../translation';

export const recovery: Translation['recovery'] = {
  title: 'Auto-Neustart',
  optIn: {
    label: 'Miner automatisch neu starten',
    description:
      'Startet einen Miner neu, der hängt oder zu heiß ist: bis zu 3 Versuche im Abstand von einer Minute, länger, solange er noch hochfährt.',
    perPhone:
      'Dieser Schalter gilt nur für dieses Gerät und wird nie synchronisiert. Nutze ihn auf nur einem Gerät, damit nie zwei denselben Miner neu starten.',
  },
  foreground: {
    title: 'Pünktliche Versuche nur bei offener App',
    message:
      'Ist die App geschlossen, entscheidet dein Gerät, wann Hashhearth läuft. Der nächste Versuch kann viel später kommen oder gar nicht.',
    action: 'Daueranzeige',
  },
  policy: {
    heading: 'Je Miner-Typ',
    inactive: 'Ohne Wirkung, solange Auto-Neustart aus ist.',
    reboot: {
      axeos: 'AxeOS-Miner neu starten',
      json_asic: 'Kompakt-ASICs neu starten',
      cgminer: 'CGMiner-ASICs neu starten',
    },
    downclock: 'Bei wiederholter Überhitzung drosseln',
    downclockText:
      'Senkt beim zweiten Mal innerhalb einer Stunde die Frequenz um eine Stufe und die Spannung passend dazu. Du kannst das rückgängig machen.',
    downclockNeedsReboot: 'Dafür müssen Neustarts an sein.',
    freqStepMHz: 'Frequenzschritt',
    freqFloorMHz: 'Mindestfrequenz',
    voltFloorMv: 'Mindestspannung',
    floorHint: 'Liegt das Minimum des Miners höher, gilt dieses.',
  },
  safeguards: {
    heading: 'Schutzregeln',
    excused:
      'Startet nie einen Miner neu, der pausiert ist, hochfährt, keinen Pool hat oder als ausgeschaltet markiert ist.',
    protection: 'Wartet, solange der Überhitzungsschutz des Miners aktiv ist.',
    outage:
      'Wartet, wenn die meisten deiner Miner zugleich stoppen. Meist ist dann das Internet ausgefallen.',
    limit: 'Greift je Miner höchstens 6-mal in 24 Stunden ein.',
    alerts: 'Hält jeden Eingriff unter „Alarme“ fest.',
  },
  status: {
    waiting: 'Wartet',
    attempt: 'Versuch {{attempt}}/{{limit}}',
    gaveUp: 'Erfolglos',
    paused: 'Pausiert',
    unsupported: 'Nicht möglich',
  },
  disabled: {
    opted_out: 'Kann diesen Miner für dich neu starten, wenn er hängt oder zu heiß ist.',
    type_disabled: 'Neustarts sind für diesen Miner-Typ aus.',
    suspended: 'Du hast diesen Miner als ausgeschaltet markiert.',
    unsupported: 'Hashhearth kann diesen Miner nicht neu starten.',
  },
  ready: 'Startet diesen Miner neu, wenn er hängt oder zu heiß wird.',
  pending: {
    stuck: 'Er hängt, ein Neustart steht an.',
    overheat: 'Er ist zu heiß, ein Neustart steht an.',
  },
  rebooted: {
    stuck: 'Neu gestartet, weil er hing. Lass die App für die nächste Prüfung offen.',
    overheat: 'Neu gestartet, weil er zu heiß war. Lass die App für die nächste Prüfung offen.',
  },
  holds: {
    booting: 'Wartet, bis er hochgefahren ist.',
    no_reply: 'Wartet auf seine Antwort.',
    pool_down: 'Er hat keinen Pool, ein Neustart würde nicht helfen.',
    overheat_protection: 'Kein Neustart, solange sein Überhitzungsschutz aktiv ist.',
    restart_interval: 'Er wurde gerade neu gestartet, der nächste Versuch muss warten.',
    fleet_outage:
      'Die meisten deiner Miner haben zugleich gestoppt, deshalb wird keiner neu gestartet. Prüfe deine Internetverbindung.',
  },
  recovered_one: 'Läuft wieder nach {{count}} Neustart · {{time}}',
  recovered_other: 'Läuft wieder nach {{count}} Neustarts · {{time}}',
  runLimit: 'Er brauchte {{limit}}-mal in 24 Stunden Hilfe. Auto-Neustart pausiert bis {{time}}.',
  gaveUp_one: '{{count}} Neustart hat nicht geholfen.',
  gaveUp_other: '{{count}} Neustarts haben nicht geholfen.',
  failures: {
    unauthorized: 'Neustart fehlgeschlagen: Er braucht Passwort, Key oder Einmalcode.',
    identity_mismatch:
      'Neustart fehlgeschlagen: Unter seiner Adresse ist vielleicht ein anderes Gerät.',
    no_reply: 'Neustart fehlgeschlagen: Er hat nicht geantwortet.',
    rejected: 'Neustart fehlgeschlagen: Er hat abgelehnt.',
  },
  reset: {
    text: 'Es passiert nichts mehr, bis er eine Stunde stabil läuft oder du das zurücksetzt.',
    action: 'Zurücksetzen',
  },
  tuning: {
    label: 'Zum Abkühlen gedrosselt',
    original: 'Vorher lief er mit {{freqMHz}}\u00a0MHz und {{voltageMv}}\u00a0mV.',
    restore: 'Tuning zurücksetzen',
    keep: 'Gedrosselt lassen',
    restored: 'Das ursprüngliche Tuning ist wieder aktiv.',
  },
};
