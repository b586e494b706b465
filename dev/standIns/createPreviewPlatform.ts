import { openDatabaseAsync } from 'expo-sqlite';

import appConfig from '../../app.json';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { systemClock } from '../../src/platform/clock';
import { MemoryPhone } from '../../test/adapters/memoryPhone';
import { bridgeHttpTransport, bridgeTcpTransport } from './bridgeClient';
import { browserFiles } from './browserFiles';
import { createFakePushGateway } from './fakePushGateway';

export type PreviewPlatform = ReturnType<typeof createPreviewPlatform>;

/** Real SQLite and the simulators' real servers; the rest of the phone is the tests' stand-in. */
export function createPreviewPlatform() {
  const phone = new MemoryPhone();
  phone.conditions.locales = [...navigator.languages];
  document.addEventListener('visibilitychange', () =>
    phone.setConditions({ isInForeground: !document.hidden }),
  );

  const phoneAdapters = phone.createAdapters();
  const pushGateway = createFakePushGateway();
  let clockOffsetMs = 0;

  const platform: PlatformAdapters = {
    ...phoneAdapters,
    http: bridgeHttpTransport,
    tcp: bridgeTcpTransport,
    clock: { ...systemClock, getTimeMs: () => Date.now() + clockOffsetMs },
    random: { createUuid: () => crypto.randomUUID() },
    openDatabase: () => openDatabaseAsync('hashhearth-preview.db'),
    secrets: {
      readSecret: (key) => Promise.resolve(localStorage.getItem(key)),
      writeSecret: (key, value) => Promise.resolve().then(() => localStorage.setItem(key, value)),
      deleteSecret: (key) => Promise.resolve().then(() => localStorage.removeItem(key)),
    },
    files: browserFiles,
    device: { ...phoneAdapters.device, appVersion: appConfig.expo.version },
    pushGateway,
  };

  return {
    platform,
    phone,
    pushGateway,
    skipTime: (durationMs: number) => void (clockOffsetMs += durationMs),
  };
}
