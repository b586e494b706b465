export const phone = {
  background: {
    heading: 'In the background',
    lastCheck: 'Last background check',
    never: 'Not yet',
    timing:
      'While the app is closed, your device decides when it may check your miners. That can be every 15 minutes or hours apart, so alerts aren’t guaranteed to arrive on time.',
    skipped: {
      no_wifi: 'Skipped: this device wasn’t on a local network.',
      permission_denied: 'Skipped: local network access was turned off.',
    },
    restricted:
      'This device doesn’t let Hashhearth run in the background, so you only get alerts while the app is open.',
  },
  liveSummary: {
    heading: 'At a glance',
    live_activity: {
      label: 'Live Activity',
      description:
        'Shows your fleet on the Lock Screen for up to 8 hours. It updates whenever the app checks your miners.',
      startFailed:
        'Couldn’t start it. Allow Live Activities for Hashhearth in the system settings.',
    },
    ongoing_notification: {
      label: 'Ongoing notification',
      description:
        'Keeps a silent fleet summary in your notifications. It updates whenever the app checks your miners.',
      startFailed: 'Couldn’t show it. Allow notifications for Hashhearth in the system settings.',
    },
    widgetLabel: 'Home screen widget',
    widgetHint: 'Touch and hold your home screen, open the widget list and choose Hashhearth.',
  },
  /** A small widget fits about 9 characters in a label and 20 in a line. */
  widget: {
    title: 'Fleet summary',
    empty: 'No miners yet. Tap to add one.',
    hashrate: 'Hashrate',
    online: 'Online',
    hottest: 'Hottest',
    cost: 'Cost/day',
    updated: 'Updated {{time}}',
    stale: 'As of {{dateTime}}',
    noReading: 'No reading yet',
  },
} as const;
