export const recovery = {
  title: 'Auto-recovery',
  optIn: {
    label: 'Recover miners automatically',
    description:
      'Reboots a miner that is stuck or too hot: up to 3 tries, a minute apart, or longer while it is still starting.',
    perPhone:
      'This switch is for this device only and never syncs. Use it on just one, so that two never reboot the same miner.',
  },
  foreground: {
    title: 'Timed retries need the app open',
    message:
      'With the app closed, your device decides when Hashhearth runs. The next try can come much later, or not at all.',
    action: 'Always-on mode',
  },
  policy: {
    heading: 'Per miner type',
    inactive: 'These have no effect while auto-recovery is off.',
    reboot: {
      axeos: 'Reboot AxeOS miners',
      json_asic: 'Reboot Compact ASICs',
      cgminer: 'Reboot CGMiner ASICs',
    },
    downclock: 'Slow down if it keeps overheating',
    downclockText:
      'The second time within an hour, lowers its frequency by one step and its voltage to match. You can undo this.',
    downclockNeedsReboot: 'Needs reboots to be on.',
    freqStepMHz: 'Frequency step',
    freqFloorMHz: 'Lowest frequency',
    voltFloorMv: 'Lowest voltage',
    floorHint: 'If the miner’s own lowest setting is higher, that applies.',
  },
  safeguards: {
    heading: 'Safeguards',
    excused:
      'Never reboots a miner that is paused, starting, without a pool or marked as turned off.',
    protection: 'Waits while the miner’s own overheat protection is on.',
    outage:
      'Waits when most of your miners stop together, which usually means the internet is down.',
    limit: 'Steps in at most 6 times per miner in 24 hours.',
    alerts: 'Records everything it does in Alerts.',
  },
  status: {
    waiting: 'Waiting',
    attempt: 'Try {{attempt}} of {{limit}}',
    gaveUp: 'Gave up',
    paused: 'Paused',
    unsupported: 'Not available',
  },
  disabled: {
    opted_out: 'Can reboot this miner for you when it is stuck or too hot.',
    type_disabled: 'Reboots are turned off for this type of miner.',
    suspended: 'You marked this miner as turned off.',
    unsupported: 'Hashhearth can’t reboot this miner.',
  },
  ready: 'Reboots this miner if it gets stuck or too hot.',
  pending: {
    stuck: 'It is stuck, and a reboot is due.',
    overheat: 'It is too hot, and a reboot is due.',
  },
  rebooted: {
    stuck: 'Rebooted because it was stuck. Keep the app open for the next check.',
    overheat: 'Rebooted because it was too hot. Keep the app open for the next check.',
  },
  holds: {
    booting: 'Waiting for it to finish starting.',
    no_reply: 'Waiting for it to answer.',
    pool_down: 'It has no pool, and a reboot wouldn’t help.',
    overheat_protection: 'No reboot while its own overheat protection is on.',
    restart_interval: 'It was rebooted a moment ago, so the next try has to wait.',
    fleet_outage:
      'Most of your miners stopped together, so nothing is rebooted. Check your internet connection.',
  },
  recovered_one: 'Recovered after {{count}} reboot · {{time}}',
  recovered_other: 'Recovered after {{count}} reboots · {{time}}',
  runLimit: 'It needed help {{limit}} times in 24 hours. Auto-recovery resumes {{time}}.',
  gaveUp_one: '{{count}} reboot didn’t help.',
  gaveUp_other: '{{count}} reboots didn’t help.',
  failures: {
    unauthorized: 'Couldn’t reboot it: it needs its password, key or one-time code.',
    identity_mismatch: 'Couldn’t reboot it: the device at its address may be a different one.',
    no_reply: 'Couldn’t reboot it: it didn’t answer.',
    rejected: 'Couldn’t reboot it: it refused.',
  },
  reset: {
    text: 'Nothing more happens until it has run well for an hour, or you reset this.',
    action: 'Reset auto-recovery',
  },
  tuning: {
    label: 'Slowed to cool down',
    original: 'It ran at {{freqMHz}} MHz and {{voltageMv}} mV before.',
    restore: 'Restore tuning',
    keep: 'Keep it slower',
    restored: 'The original tuning is back.',
  },
} as const;
