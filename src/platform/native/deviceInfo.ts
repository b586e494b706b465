import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { DeviceInfo } from '../adapters';

export const deviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? '—',
  getLocales: () => getLocales().map((locale) => locale.languageTag),
  openSystemSettings: () => void Linking.openSettings(),
};
