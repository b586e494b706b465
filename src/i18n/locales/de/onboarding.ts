import type { Translation } from '../translation';

export const onboarding: Translation['onboarding'] = {
  notNow: 'Nicht jetzt',
  headline: 'Deine Miner,\nin deinem WLAN,\nsonst nirgends.',
  privacyTitle: 'Kein Konto, kein Tracking',
  privacyText: 'Messwerte bleiben auf diesem Gerät.',
  networkTitle: 'Zugriff aufs lokale Netzwerk',
  networkText: 'Um deine Miner zu finden und abzufragen.',
  notificationsTitle: 'Mitteilungen',
  notificationsText: 'Bei Hitze, Ausfällen und Blockfunden.',
  scanNetwork: 'Netzwerk scannen',
  addManually: 'Manuell hinzufügen',
  renderError: {
    title: 'Diese Ansicht lässt sich nicht anzeigen',
    message: 'Deine Daten sind sicher, und deine Miner werden weiter geprüft.',
  },
  startupError: {
    title: 'Deine Daten lassen sich nicht öffnen',
    unreadableData:
      'Es wurde nichts gelöscht. Gib Speicher frei oder starte dieses Gerät neu und versuch es dann noch einmal.',
    newerData:
      'Sie stammen von einer neueren Version von Hashhearth. Es wurde nichts gelöscht. Aktualisiere die App, um sie zu öffnen.',
  },
};
