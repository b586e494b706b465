import type { WidgetSnapshot } from '../widgets/widgetSnapshot';
import type { Clock, Unsubscribe } from './clock';
import type { HttpTransport, TcpTransport } from './transports';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}

/** Keys hold only letters, digits, `_`, `.` and `-`. */
export interface SecretStore {
  /** Null means that no value is stored. A rejection means that the store is locked. */
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface NetworkState {
  isOnLocalNetwork: boolean;
  /** The phone's private IPv4 address, where the system reports one. */
  ipAddress: string | null;
}

export interface NetworkMonitor {
  readNetworkState(): Promise<NetworkState>;
  onChange(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  onChange(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** `unknown` never blocks a feature. */
export type PermissionStatus = 'granted' | 'denied' | 'unknown';

export interface LocalNetworkAccess {
  /** Shows the system prompt the first time. `ipAddress` is the phone's own. */
  checkAccess(ipAddress: string | null): Promise<PermissionStatus>;
}

export type NotificationChannel = 'problems' | 'achievements';

export interface LocalNotification {
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The miner that a tap opens; null opens the alert history. */
  minerId: string | null;
}

export interface Notifier {
  /** Creates the Android channels under the given names. Called before `requestPermission`. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  readPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (minerId: string | null) => void): Unsubscribe;
}

export interface PushGateway {
  register(): Promise<void>;
  onMessage(listener: (notification: LocalNotification) => void): Unsubscribe;
}

export interface SyncDocumentFile {
  installationId: string;
  text: string;
}

/** Cloud storage that holds one document per installation. A rejection means unreachable. */
export interface SyncStore {
  provider: 'icloud' | 'directory';
  /** Asks the user for a location where the provider needs one. Null means cancelled. */
  chooseLocation(): Promise<string | null>;
  readDocuments(location: string): Promise<SyncDocumentFile[]>;
  writeDocument(location: string, document: SyncDocumentFile): Promise<void>;
  onRemoteChange(listener: () => void): Unsubscribe;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileExchange {
  /** Opens the system share sheet. */
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Null means cancelled. */
  pickFile(): Promise<PickedFile | null>;
}

export interface WidgetPublisher {
  /** The platform's always-visible summary: a Live Activity or an ongoing notification. */
  liveSummaryKind: 'live_activity' | 'ongoing_notification';
  /** Updates the home-screen widgets, and the live summary if it is showing. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  isLiveSummaryActive(): Promise<boolean>;
  /** Rejects when the user has disabled it in the system settings. */
  startLiveSummary(snapshot: WidgetSnapshot): Promise<void>;
  stopLiveSummary(): Promise<void>;
}

export interface BackgroundScheduler {
  /** Registers the periodic task. False means that the system restricts background work. */
  registerTask(): Promise<boolean>;
}

export interface SoundPlayer {
  playCelebration(): Promise<void>;
}

export type HapticPattern = 'press' | 'selection' | 'success' | 'error';

export interface Haptics {
  playHaptic(pattern: HapticPattern): void;
}

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** Lets a phone rotate until the returned function is called. Tablets always rotate. */
  allowLandscape(): Unsubscribe;
}

export interface DeviceInfo {
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  getLocales(): string[];
  openSystemSettings(): void;
}

export interface RandomSource {
  createUuid(): string;
}

/** Everything that the app needs from the phone. Each entry point builds its own. */
export interface PlatformAdapters {
  http: HttpTransport;
  tcp: TcpTransport;
  clock: Clock;
  random: RandomSource;
  openDatabase(): Promise<SqlDatabase>;
  secrets: SecretStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  localNetwork: LocalNetworkAccess;
  notifier: Notifier;
  pushGateway?: PushGateway;
  syncStore: SyncStore;
  files: FileExchange;
  widgets: WidgetPublisher;
  background: BackgroundScheduler;
  sound: SoundPlayer;
  haptics: Haptics;
  display: Display;
  device: DeviceInfo;
}
