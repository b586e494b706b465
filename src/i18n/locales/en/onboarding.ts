export const onboarding = {
  notNow: 'Not now',
  headline: 'Your miners,\non your Wi-Fi,\nand nowhere else.',
  privacyTitle: 'No account, no tracking',
  privacyText: 'Readings stay on this device.',
  networkTitle: 'Local network access',
  networkText: 'To find and talk to your miners.',
  notificationsTitle: 'Notifications',
  notificationsText: 'For heat, outages and found blocks.',
  scanNetwork: 'Scan network',
  addManually: 'Add manually',
  renderError: {
    title: 'This screen couldn’t be shown',
    message: 'Your data is safe, and your miners are still being checked.',
  },
  startupError: {
    title: 'Can’t open your data',
    unreadableData:
      'Nothing has been deleted. Free up some storage or restart this device, then try again.',
    newerData:
      'It was saved by a newer version of Hashhearth. Nothing has been deleted. Update the app to open it.',
  },
} as const;
