import type { Credential, MinerType } from '../domain/miner';
import type { ControlState, SettingsChange, SettingsField } from '../domain/minerSettings';
import type { MinerReading, Sample } from '../domain/reading';
import type { Clock } from '../platform/clock';
import type { HttpMethod, HttpResponseHead } from '../platform/transports';

export interface HttpRequest {
  /** Defaults to GET. */
  method?: HttpMethod;
  path: string;
  /** Defaults to the miner's port, or to 80 for a miner of type `cgminer`. */
  port?: number;
  headers?: Record<string, string>;
  body?: string;
  timeoutMs?: number;
}

export interface HttpReply extends HttpResponseHead {
  body: string;
}

export interface TcpRequest {
  payload: string;
  timeoutMs?: number;
}

/**
 * Identifies the lifetime of a driver's cached values and tokens (see `session.ts`). It is replaced
 * after a failed poll, a write, a reboot or a network change.
 */
export interface DriverSession {
  /** Shortens the first lifetime of each slow-changing value. Defaults to 0. */
  slowReadOffsetMs?: number;
}

/** A driver's only access to its device. Requests are queued, time-limited and size-limited. */
export interface MinerConnection {
  host: string;
  session: DriverSession;
  clock: Clock;
  /** The code that the user typed for this one operation. */
  oneTimeCode: string | null;
  /** Resolves for any HTTP status. */
  sendHttpRequest(request: HttpRequest): Promise<HttpReply>;
  /** Sends to the CGMiner API port, and resolves with the text before the first NUL or the close. */
  sendTcpRequest(request: TcpRequest): Promise<string>;
  /**
   * Null when none is stored, during a scan, and after the device has refused it. It first checks
   * the driver's fingerprint, so a driver calls it only when it is about to send the credential.
   */
  getCredential(): Promise<Credential | null>;
  createNonce(): string;
}

export interface CredentialSpec {
  kind: 'password' | 'username_password' | 'api_key';
  defaultUsername?: string;
}

export interface DeviceFingerprint {
  model: string | null;
}

export type WriteResult =
  | { outcome: 'accepted' }
  /** `isReadable` is false when the device shows the stored value only after the restart. */
  | { outcome: 'needs_restart'; isReadable: boolean }
  | { outcome: 'rejected'; deviceMessage: string | null }
  /** The request was sent and no reply arrived. */
  | { outcome: 'unanswered' };

export type WriteResults = Partial<Record<SettingsField, WriteResult>>;

/**
 * Each write is sent once. The caller verifies the device's identity and the ranges before, and
 * reads the values back after. An action that the device refuses throws a `rejected` MinerError.
 */
export interface DriverControl {
  readControlState(connection: MinerConnection): Promise<ControlState>;
  /** Returns one result per field of `change`, and leaves every other setting and pool as it is. */
  writeSettings?(
    connection: MinerConnection,
    change: SettingsChange,
    state: ControlState,
  ): Promise<WriteResults>;
  /** May throw `timeout` or `unreachable` after the device has started to reboot. */
  reboot?(connection: MinerConnection): Promise<void>;
  /** Resolves with the function that turns the signal off, or null if it ends by itself. */
  identify?(connection: MinerConnection): Promise<(() => Promise<void>) | null>;
  setPaused?(connection: MinerConnection, isPaused: boolean): Promise<void>;
}

/** Translates one firmware's wire format. */
export interface MinerDriver {
  /** Stored with each miner, so it never changes. */
  id: string;
  type: MinerType;
  /** The firmware's name as its vendor writes it. */
  name: string;
  defaultPort: number;
  /** Null when neither reads nor writes need one. */
  credential: CredentialSpec | null;
  /** The step in which the reported uptime advances. */
  uptimeResolutionS: number;
  /** The firmware refuses, or is harmed by, a second restart within this time. */
  minRestartIntervalS: number;
  /**
   * Null when the device is not of this firmware. Sends no credential and no write. During
   * detection, identical requests of different drivers share one reply.
   */
  matchFingerprint(connection: MinerConnection): Promise<DeviceFingerprint | null>;
  /** Throws `invalid_reply` when the reply is not of this firmware, which starts a new detection. */
  readMiner(connection: MinerConnection): Promise<MinerReading>;
  /** The device's own log from `sinceAt` on, oldest first. */
  readHistory?(connection: MinerConnection, sinceAt: number): Promise<Sample[]>;
  control?: DriverControl;
}
