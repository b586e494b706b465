import type {
  HapticPattern,
  LocalNotification,
  PermissionStatus,
  PlatformAdapters,
} from '../../src/platform/adapters';
import type { WidgetSnapshot } from '../../src/widgets/widgetSnapshot';
import { createEmitter } from './emitter';
import { createMemorySyncStore, MemoryCloud } from './memorySyncStore';

export type PhoneAdapters = Omit<
  PlatformAdapters,
  'http' | 'tcp' | 'clock' | 'random' | 'openDatabase'
>;

export interface PhoneConditions {
  isOnWifi: boolean;
  ipAddress: string;
  isInForeground: boolean;
  localNetworkPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  isSecretStoreLocked: boolean;
  isCloudReachable: boolean;
  locales: string[];
}

/** The phone's side of every device adapter: a test sets its conditions and reads what it shows. */
export class MemoryPhone {
  readonly conditions: PhoneConditions = {
    isOnWifi: true,
    ipAddress: '192.168.1.50',
    isInForeground: true,
    localNetworkPermission: 'granted',
    notificationPermission: 'granted',
    isSecretStoreLocked: false,
    isCloudReachable: true,
    locales: ['en-US'],
  };

  readonly secrets = new Map<string, string>();
  readonly notifications: LocalNotification[] = [];
  readonly sharedFiles: { name: string; mimeType: string; text: string }[] = [];
  readonly widgetSnapshots: WidgetSnapshot[] = [];
  readonly haptics: HapticPattern[] = [];
  /** The content of the file that the user picks next; null cancels the picker. */
  pickedFileText: string | null = null;
  celebrationSoundCount = 0;
  systemSettingsOpenCount = 0;
  isLiveSummaryActive = false;
  isKeptAwake = false;
  isLandscapeAllowed = false;

  private readonly networkChanges = createEmitter();
  private readonly lifecycleChanges = createEmitter<[boolean]>();
  private readonly notificationTaps = createEmitter<[string | null]>();

  constructor(readonly cloud = new MemoryCloud()) {}

  /** Emits the events that the system would for these changes. */
  setConditions(changes: Partial<PhoneConditions>): void {
    Object.assign(this.conditions, changes);
    if ('isOnWifi' in changes || 'ipAddress' in changes) this.networkChanges.emit();
    if (changes.isInForeground !== undefined) this.lifecycleChanges.emit(changes.isInForeground);
  }

  tapNotification(notification: LocalNotification): void {
    this.notificationTaps.emit(notification.minerId);
  }

  createAdapters(): PhoneAdapters {
    const { conditions } = this;
    const runAsAsync = (action: () => unknown) => Promise.resolve(void action());
    const accessSecrets = <Result>(operation: () => Result) =>
      conditions.isSecretStoreLocked
        ? Promise.reject(new Error('The secure store is locked'))
        : Promise.resolve(operation());
    const acquireFlag = (flag: 'isKeptAwake' | 'isLandscapeAllowed') => {
      this[flag] = true;
      return () => void (this[flag] = false);
    };

    return {
      secrets: {
        readSecret: (key) => accessSecrets(() => this.secrets.get(key) ?? null),
        writeSecret: (key, value) => accessSecrets(() => void this.secrets.set(key, value)),
        deleteSecret: (key) => accessSecrets(() => void this.secrets.delete(key)),
      },
      network: {
        readNetworkState: () =>
          Promise.resolve({
            isOnLocalNetwork: conditions.isOnWifi,
            ipAddress: conditions.isOnWifi ? conditions.ipAddress : null,
          }),
        onChange: this.networkChanges.subscribe,
      },
      lifecycle: {
        isInForeground: () => conditions.isInForeground,
        onChange: this.lifecycleChanges.subscribe,
      },
      localNetwork: { checkAccess: () => Promise.resolve(conditions.localNetworkPermission) },
      notifier: {
        configureChannels: () => Promise.resolve(),
        readPermission: () => Promise.resolve(conditions.notificationPermission),
        requestPermission() {
          if (conditions.notificationPermission === 'unknown') {
            conditions.notificationPermission = 'granted';
          }
          return Promise.resolve(conditions.notificationPermission);
        },
        showNotification: (notification) =>
          runAsAsync(() => {
            if (conditions.notificationPermission === 'granted') {
              this.notifications.push(notification);
            }
          }),
        onTap: this.notificationTaps.subscribe,
      },
      syncStore: createMemorySyncStore(this.cloud, () => conditions.isCloudReachable),
      files: {
        shareFile: (file) => runAsAsync(() => this.sharedFiles.push(file)),
        pickFile: () => {
          const text = this.pickedFileText;
          if (text === null) return Promise.resolve(null);
          const sizeBytes = new TextEncoder().encode(text).length;
          return Promise.resolve({ sizeBytes, readText: () => Promise.resolve(text) });
        },
      },
      widgets: {
        liveSummaryKind: 'live_activity',
        publishSnapshot: (snapshot) => runAsAsync(() => this.widgetSnapshots.push(snapshot)),
        isLiveSummaryActive: () => Promise.resolve(this.isLiveSummaryActive),
        startLiveSummary: () => runAsAsync(() => (this.isLiveSummaryActive = true)),
        stopLiveSummary: () => runAsAsync(() => (this.isLiveSummaryActive = false)),
      },
      background: { registerTask: () => Promise.resolve(true) },
      sound: { playCelebration: () => runAsAsync(() => (this.celebrationSoundCount += 1)) },
      haptics: { playHaptic: (pattern) => void this.haptics.push(pattern) },
      display: {
        keepAwake: () => acquireFlag('isKeptAwake'),
        allowLandscape: () => acquireFlag('isLandscapeAllowed'),
      },
      device: {
        appVersion: '1.0.0',
        getLocales: () => conditions.locales,
        openSystemSettings: () => void (this.systemSettingsOpenCount += 1),
      },
    };
  }
}
