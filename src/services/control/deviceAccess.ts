import type { DriverControl, MinerConnection, MinerDriver } from '../../api/driver';
import { isMinerError, type MinerErrorKind } from '../../api/minerError';
import { findDriver } from '../../api/registry';
import {
  createFailure,
  type ControlFailure,
  type ControlFailureReason,
} from '../../domain/controlResult';
import type { Miner } from '../../domain/miner';
import type { ControlState } from '../../domain/minerSettings';
import type { MinerReading } from '../../domain/reading';
import { findIdentityProblem, hasSameTarget } from '../../domain/writeIdentity';
import { logError } from '../../utils/runDetached';
import type { ControlDependencies } from './controlDependencies';

/** A device whose identity has just been verified, and what it reported. */
export interface DeviceSnapshot {
  miner: Miner;
  reading: MinerReading;
  state: ControlState;
}

export interface VerifiedDevice extends DeviceSnapshot {
  driver: MinerDriver;
  control: DriverControl;
  connection: MinerConnection;
}

/** Ends an operation before its write. It never leaves the control service. */
export class ControlRefusal extends Error {
  constructor(readonly reason: ControlFailureReason) {
    super(`Control operation refused with reason=${reason}`);
  }
}

const FAILURE_REASONS: Record<MinerErrorKind, ControlFailureReason> = {
  timeout: 'unreachable',
  unreachable: 'unreachable',
  aborted: 'unreachable',
  forbidden_host: 'unreachable',
  invalid_reply: 'invalid_reply',
  unauthorized: 'unauthorized',
  credential_unavailable: 'credential_unavailable',
  one_time_code: 'one_time_code',
  rejected: 'rejected',
  identity_mismatch: 'wrong_device',
};

export function convertToFailure(error: unknown): ControlFailure {
  if (error instanceof ControlRefusal) return createFailure(error.reason);
  if (isMinerError(error)) return createFailure(FAILURE_REASONS[error.kind], error.deviceMessage);
  logError(error);
  return createFailure('internal');
}

export type DeviceAccess = ReturnType<typeof createDeviceAccess>;

export function createDeviceAccess({
  miners,
  connectivity,
  gateway,
  poolWatch,
}: ControlDependencies) {
  function requireMiner(minerId: string): Miner {
    const miner = miners.getMiner(minerId);
    if (!miner) throw new ControlRefusal('miner_deleted');
    return miner;
  }

  /** Refuses when the store no longer holds `miner` with this address and identity. */
  function assertUnchanged(miner: Miner): void {
    if (!hasSameTarget(miner, requireMiner(miner.id))) throw new ControlRefusal('miner_edited');
  }

  /**
   * Reads the device on a connection without cached values, and refuses unless it is the stored
   * miner. `writtenWorker` is the worker of a pool write that is being read back.
   */
  async function verifyDevice(
    minerId: string,
    { oneTimeCode, writtenWorker }: { oneTimeCode?: string; writtenWorker?: string } = {},
  ): Promise<VerifiedDevice> {
    const miner = requireMiner(minerId);
    const driver = findDriver(miner.driverId);
    if (!connectivity.canReachMiners()) throw new ControlRefusal('no_network');
    if (!driver) throw new ControlRefusal('unreachable');
    const { control } = driver;
    if (!control) throw new ControlRefusal('unsupported');

    const connection = gateway.connectMiner(miner, driver, { priority: 'control', oneTimeCode });
    const reading = await driver.readMiner(connection);
    const workers = [...poolWatch.getAcceptedWorkers(minerId)];
    if (writtenWorker !== undefined) workers.push(writtenWorker);
    // Checked before the control state is read, because that read can send the credential.
    const mismatch = findIdentityProblem(miner, reading, workers);
    if (mismatch && mismatch !== 'unverified') throw new ControlRefusal(mismatch);

    const state = await control.readControlState(connection);
    // A device in standby can have no pool in use, and still has a configured one.
    const poolWorker = reading.poolWorker ?? (state.settings.pool?.worker || null);
    const problem = findIdentityProblem(miner, { ...reading, poolWorker }, workers);
    if (problem) throw new ControlRefusal(problem);
    assertUnchanged(miner);
    return { miner, driver, control, connection, reading, state };
  }

  return { verifyDevice, assertUnchanged };
}
