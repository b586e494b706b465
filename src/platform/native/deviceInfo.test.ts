import { deviceInfo } from './deviceInfo';

jest.mock('react-native', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-GB' }],
}));

describe('deviceInfo', () => {
  it('takes the version from the app config', () => {
    expect(deviceInfo.appVersion).toBe('2.3.4');
  });

  it('lists the language tags in the order of preference', () => {
    expect(deviceInfo.getLocales()).toEqual(['de-CH', 'en-GB']);
  });
});
