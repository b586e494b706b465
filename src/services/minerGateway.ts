import { createConnection, type ConnectionOptions } from '../api/connection';
import { detectDevice } from '../api/detection';
import type { DriverSession, MinerConnection, MinerDriver } from '../api/driver';
import { inspectDevice } from '../api/inspection';
import { isMinerError, MinerError } from '../api/minerError';
import { findDriver } from '../api/registry';
import { cacheSlowRead, createStaggeredSession } from '../api/session';
import { MINUTE_MS } from '../constants/time';
import { isOtherFleetMember, isSameDevice } from '../domain/deviceMatch';
import { DEFAULT_PORTS, type Credential, type Miner } from '../domain/miner';
import type { MinerReading } from '../domain/reading';
import { isWithinWindow } from '../domain/timeWindow';
import type { CredentialService } from './credentialService';
import type { MinerService } from './minerService';
import type { ServiceContext } from './serviceContext';

const MIN_DETECTION_INTERVAL_MS = MINUTE_MS;
const UPTIME_TOLERANCE_S = 30;

export interface DeviceReply {
  driver: MinerDriver;
  port: number;
  /** Null when the device needs a credential for reading, or refused the stored one. */
  reading: MinerReading | null;
}

type PollOptions = Pick<ConnectionOptions, 'priority' | 'signal'>;

/** What the gateway caches for one miner between polls. */
interface PollState {
  endpoint: string;
  session: DriverSession;
  lastUptime: { uptimeS: number; readAt: number } | null;
  detectedAt: number | null;
  refusedCredential: Credential | null;
}

export type MinerGateway = ReturnType<typeof createMinerGateway>;

/** Connects a stored miner to its driver and its credential. */
export function createMinerGateway({
  platform,
  network,
  credentials,
  miners,
}: ServiceContext & { credentials: CredentialService; miners: MinerService }) {
  const pollStates = new Map<string, PollState>();
  let sessionCount = 0;
  const createSession = () => createStaggeredSession(sessionCount++);
  const getFingerprintCache = cacheSlowRead(() => Promise.resolve({ isMatch: false }));

  function getPollState({ id, host, port, driverId }: Miner): PollState {
    const endpoint = `${host}:${port} ${driverId ?? ''}`;
    const cachedState = pollStates.get(id);
    if (cachedState?.endpoint === endpoint) return cachedState;
    const state = {
      endpoint,
      session: createSession(),
      lastUptime: null,
      detectedAt: null,
      refusedCredential: null,
    };
    pollStates.set(id, state);
    return state;
  }

  async function readCredential(miner: Miner): Promise<Credential | null> {
    try {
      return await credentials.readCredential(miner.id);
    } catch {
      throw new MinerError('credential_unavailable', `Secure store locked for minerId=${miner.id}`);
    }
  }

  /** The connection releases a credential only to a device with the driver's fingerprint. */
  function connectMiner(
    miner: Miner,
    driver: MinerDriver,
    options: Omit<ConnectionOptions, 'host' | 'port' | 'type'>,
  ): MinerConnection {
    const { host, port } = miner;
    const { getCredential = () => readCredential(miner) } = options;
    const connection = createConnection(network, {
      ...options,
      host,
      port,
      type: driver.type,
      async getCredential() {
        const credential = await getCredential();
        if (!credential) return null;
        const fingerprint = await getFingerprintCache(connection);
        const anonymous = {
          ...connection,
          session: {},
          getCredential: () => Promise.resolve(null),
        };
        fingerprint.isMatch ||= (await driver.matchFingerprint(anonymous)) !== null;
        if (fingerprint.isMatch) return credential;
        throw new MinerError('invalid_reply', `host=${host} is not of driverId=${driver.id}`);
      },
    });
    return connection;
  }

  /** A jump in uptime means a reboot or another device, so cached values may be wrong. */
  function hasUptimeJumped(state: PollState, driver: MinerDriver, reading: MinerReading): boolean {
    if (!state.lastUptime || reading.uptimeS === null) return false;
    const elapsedS = (network.clock.getTimeMs() - state.lastUptime.readAt) / 1000;
    const advanceS = reading.uptimeS - state.lastUptime.uptimeS;
    return advanceS < 0 || advanceS > elapsedS + UPTIME_TOLERANCE_S + driver.uptimeResolutionS;
  }

  async function readWithDriver(
    miner: Miner,
    driver: MinerDriver,
    options: PollOptions,
  ): Promise<MinerReading | null> {
    const state = getPollState(miner);
    let offeredCredential = state.refusedCredential;
    async function getCredential() {
      const credential = await readCredential(miner).catch((error: unknown) => {
        // In the foreground the phone is unlocked, so the item is unreadable and is asked for.
        if (platform.lifecycle.isInForeground()) return null;
        throw error;
      });
      if (!credential || credential === state.refusedCredential) return null;
      offeredCredential = credential;
      return credential;
    }
    const readOnce = () =>
      driver.readMiner(
        connectMiner(miner, driver, { ...options, session: state.session, getCredential }),
      );

    try {
      let reading = await readOnce();
      if (hasUptimeJumped(state, driver, reading)) {
        state.session = createSession();
        reading = await readOnce();
      }
      const { uptimeS } = reading;
      state.lastUptime = uptimeS === null ? null : { uptimeS, readAt: network.clock.getTimeMs() };
      return reading;
    } catch (error) {
      state.session = createSession();
      state.lastUptime = null;
      if (!isMinerError(error, 'unauthorized')) throw error;
      // A refused credential is not sent again until it changes or the app returns.
      state.refusedCredential = offeredCredential;
      return null;
    }
  }

  async function redetectDevice(miner: Miner, options: PollOptions): Promise<DeviceReply> {
    const defaultPort = findDriver(miner.driverId)?.defaultPort ?? DEFAULT_PORTS[miner.type];
    const port = miner.port === defaultPort ? undefined : miner.port;
    const target = { ...options, host: miner.host, port };
    return inspectDevice(network, target, await detectDevice(network, target), null);
  }

  async function readDevice(miner: Miner, options: PollOptions): Promise<DeviceReply> {
    const driver = findDriver(miner.driverId);
    if (!driver) return redetectDevice(miner, options);
    try {
      return { driver, port: miner.port, reading: await readWithDriver(miner, driver, options) };
    } catch (error) {
      // A firmware update can change the protocol, and a refusal can mean another kind of device.
      const state = getPollState(miner);
      const now = network.clock.getTimeMs();
      const isDue = !isWithinWindow(state.detectedAt, MIN_DETECTION_INTERVAL_MS, now);
      if (!isDue || !isMinerError(error, 'invalid_reply', 'unreachable')) throw error;
      state.detectedAt = now;
      const reply = await redetectDevice(miner, options).catch(() => null);
      if (!reply || (reply.driver === driver && !reply.reading)) throw error;
      return reply;
    }
  }

  return {
    /** Opens a connection with no cached values, for a write or a history read. */
    connectMiner,

    /** Throws `identity_mismatch` when another device answers at the miner's address. */
    async pollDevice(miner: Miner, options: PollOptions): Promise<DeviceReply> {
      const reply = await readDevice(miner, options);
      const { driver, reading } = reply;
      const isMatch =
        isSameDevice(miner, { type: driver.type, driverId: driver.id, reading }) &&
        !isOtherFleetMember(miner, reading, miners.store.getState().miners.values());
      if (isMatch) return reply;
      getPollState(miner).session = createSession();
      throw new MinerError('identity_mismatch', `host=${miner.host} is not minerId=${miner.id}`);
    },

    /** Drops the miner's cached values and tokens. */
    resetSession(minerId: string): void {
      pollStates.delete(minerId);
    },

    /** After a gap in polling, any address can belong to another device. */
    resetAllSessions(): void {
      pollStates.clear();
    },
  };
}
