import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { fontFamilies } from '../../src/constants/theme';
import { WIDGET_NAME } from '../../src/widgets/widgetSnapshot';
import { PROJECT_ROOT, runExpoTool } from './expoTools';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hashhearth-prebuild-'));

const resolveOutput = (filePath: string) => path.join(outputDirectory, filePath);
const readOutput = (filePath: string) => readFileSync(resolveOutput(filePath), 'utf8');
const readInfoPlist = () => plist.parse(readOutput('ios/Hashhearth/Info.plist'));
const readEntitlements = (target: string) =>
  plist.parse(readOutput(`ios/${target}/${target}.entitlements`));

let manifest: AndroidConfig.Manifest.AndroidManifest;
const getApplication = () => AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

function listPermissions({ isRemoved }: { isRemoved: boolean }) {
  return (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), resolveOutput(name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), resolveOutput('node_modules'));
  runExpoTool('expo', ['prebuild', '--no-install'], outputDirectory);
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolveOutput('android/app/src/main/AndroidManifest.xml'),
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('generated iOS project', () => {
  it('allows cleartext HTTP to local hosts only', () => {
    const exception = { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true };

    expect(readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { lan: exception, 'home.arpa': exception },
    });
  });

  it('has a usage description for the local network and for nothing else', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it('translates the usage description into each supported language', () => {
    const languages: string[] = readInfoPlist().CFBundleLocalizations;
    const descriptions = languages.map((language) =>
      readOutput(`ios/Hashhearth/Supporting/${language}.lproj/InfoPlist.strings`),
    );

    expect(languages).toEqual(['en', 'de', 'es', 'fr', 'pt']);
    expect(new Set(descriptions).size).toBe(5);
    for (const description of descriptions) {
      expect(description).toMatch(/NSLocalNetworkUsageDescription"? = ".*Hashhearth.+";/);
    }
  });

  it('permits the background task and no background audio', () => {
    const infoPlist = readInfoPlist();

    expect(infoPlist.UIBackgroundModes).toContain('processing');
    expect(infoPlist.UIBackgroundModes).not.toContain('audio');
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('has the iCloud key-value and app group entitlements, and no push entitlement', () => {
    expect(readEntitlements('Hashhearth')).toEqual({
      'com.apple.developer.ubiquity-kvstore-identifier':
        '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
      [APP_GROUPS_KEY]: ['group.app.hashhearth'],
    });
  });

  it('shares the app group with the widget extension', () => {
    expect(readEntitlements('ExpoWidgetsTarget')).toEqual({
      [APP_GROUPS_KEY]: ['group.app.hashhearth'],
    });
  });

  it('declares the widget under WIDGET_NAME for the home screen and the lock screen', () => {
    expect(readOutput(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain(
      '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
    );
  });

  it('supports Live Activities', () => {
    expect(readInfoPlist().NSSupportsLiveActivities).toBe(true);
  });

  it('lets an iPad use all four orientations', () => {
    expect(readInfoPlist()['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

describe('generated Android project', () => {
  it('allows cleartext HTTP in release builds', () => {
    expect(getApplication().$['android:usesCleartextTraffic']).toBe('true');
  });

  it('disables backup, and limits device transfer with the secure store rules', () => {
    expect(getApplication().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false }).sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it.each([
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from the merged manifest', (permission) => {
    expect(listPermissions({ isRemoved: true })).toContain(permission);
  });

  it('declares no foreground service', () => {
    expect(JSON.stringify(getApplication().service)).not.toContain('foregroundServiceType');
  });

  it('disables over-the-air updates', () => {
    const { getMainApplicationMetaDataValue } = AndroidConfig.Manifest;

    expect(getMainApplicationMetaDataValue(manifest, 'expo.modules.updates.ENABLED')).toBe('false');
  });

  it('does not configure Firebase', () => {
    expect(readOutput('android/app/build.gradle')).not.toContain('google-services');
  });

  it('declares the widget receiver under WIDGET_NAME', () => {
    expect(getApplication().receiver?.map(({ $ }) => $['android:name'])).toEqual([
      `.widget.${WIDGET_NAME}`,
    ]);
  });

  it.each([fontFamilies.mono, fontFamilies.monoBold])(
    'bundles the widget font %s',
    (fontFamily) => {
      expect(existsSync(resolveOutput(`android/app/src/main/assets/fonts/${fontFamily}.ttf`))).toBe(
        true,
      );
    },
  );

  // From target SDK 37, every miner request times out without the runtime permission
  // ACCESS_LOCAL_NETWORK. Declare it, and request it in systemAdapters.android.ts.
  it('targets an SDK below 37', () => {
    const override = /^android\.targetSdkVersion=(\d+)/m.exec(
      readOutput('android/gradle.properties'),
    );
    const versionCatalog = readOutput('node_modules/react-native/gradle/libs.versions.toml');
    const targetSdk = (override ?? /^targetSdk = "(\d+)"/m.exec(versionCatalog))?.[1];

    expect(Number(targetSdk)).toBeLessThan(37);
  });
});
