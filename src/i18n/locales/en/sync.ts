export const sync = {
  heading: 'Sync',
  icloud: {
    label: 'Sync with iCloud',
    description: 'Shares your fleet with your other iPhones and iPads, through your iCloud.',
    unreachable:
      'Can’t reach iCloud. Check that you’re signed in. Your changes are kept and will be sent later.',
    full: 'The app’s 1 MB in iCloud is full, so changes made here aren’t being sent. Use a fleet file instead.',
  },
  directory: {
    label: 'Sync through a folder',
    description:
      'Shares your fleet through a folder in your cloud storage. Pick the same one on each Android device.',
    unreachable:
      'Can’t reach the sync folder. Choose it again if it has moved. Your changes are kept and will be sent later.',
    full: 'Your fleet is over the 1 MB that sync can carry, so changes made here aren’t being sent.',
  },
  contents:
    'Stored there: your miners’ names, addresses and models, alert limits and recovery rules. Passwords, readings and the auto-recovery switch stay on this device.',
  lastSync: 'Last sync',
  never: 'Not yet',
  syncing: 'Syncing…',
  noOtherDevices: 'No other device yet. Turn on sync there too.',
  otherDevices_one: 'Shared with {{count}} other device.',
  otherDevices_other: 'Shared with {{count}} other devices.',
  syncNow: 'Sync now',
  changeLocation: 'Choose another folder',
  storageFailed: 'Couldn’t save on this device. Nothing was lost, and sync will try again.',
  minerLimit_one: '{{count}} miner from another device wasn’t added: the limit is {{limit}}.',
  minerLimit_other: '{{count}} miners from other devices weren’t added: the limit is {{limit}}.',
  skipped: {
    empty: 'Another device’s sync data is empty and was skipped. Open Hashhearth there to fix it.',
    oversized: 'Another device’s sync data is over 1 MB and was skipped.',
    damaged:
      'Another device’s sync data is damaged and was skipped. Open Hashhearth there to fix it.',
    newer_format:
      'Another device has a newer version of Hashhearth. Update this one to get its changes.',
  },
  file: {
    heading: 'Fleet file',
    description:
      'iOS and Android don’t sync with each other. A fleet file carries your miners, alert limits and recovery rules between them, and works as a backup. It holds no passwords.',
    export: 'Export fleet file',
    import: 'Import fleet file',
    exportFailed: 'Couldn’t export the file. Please try again.',
    readFailed: 'Couldn’t open that file. Nothing was changed.',
    problems: {
      empty: 'That file is empty. Nothing was changed.',
      oversized: 'That file is over the limit of 1 MB. Nothing was changed.',
      not_json:
        'That file is damaged, or isn’t a fleet file saved as UTF-8 text. Nothing was changed.',
      other_format: 'That isn’t a Hashhearth fleet file. Nothing was changed.',
      newer_format:
        'That file is from a newer version of Hashhearth. Update the app to import it. Nothing was changed.',
      invalid_record: 'That file has a missing or invalid value at {{path}}. Nothing was changed.',
      miner_limit: 'That file would take your fleet past {{limit}} miners. Nothing was changed.',
    },
    upToDate: 'Nothing to import: everything in that file is already here, or newer here.',
    previewTitle: 'Import this file?',
    resultTitle: 'Fleet file imported',
    changes: {
      addedCount: 'Miners added',
      updatedCount: 'Miners updated',
      deletedCount: 'Miners deleted',
      ruleCount: 'Limits and rules changed',
    },
    restore_one: 'Bring back {{count}} deleted miner',
    restore_other: 'Bring back {{count}} deleted miners',
    restoreNote: 'In this file, but deleted since. History and passwords are not restored.',
    deletionNote: 'A miner that was deleted on the other device loses its history here too.',
    confirm: 'Import',
  },
} as const;
