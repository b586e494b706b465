import { MAX_MINER_COUNT } from '../constants/limits';
import type { SqlReader, Transaction } from '../db/database';
import {
  deleteDeviceStates,
  readMiners,
  writeMiners,
  writeTombstones,
} from '../db/minerRepository';
import { statusTable } from '../db/statusRepository';
import { isDeviceReplaced } from '../domain/deviceMatch';
import type { Credential, Miner, SyncMetadata } from '../domain/miner';
import { createNextVersion } from '../domain/records';
import { EMPTY_OVERRIDE, suggestMaxTempC } from '../domain/thresholds';
import { createFleetStore, listReplacedIds, type FleetState } from '../store/fleetStore';
import { logError } from '../utils/runDetached';
import type { CredentialService } from './credentialService';
import type { RuleEdit, RuleService } from './ruleService';
import type { ServiceContext } from './serviceContext';

export type MinerFields = Omit<Miner, 'id' | 'createdAt' | keyof SyncMetadata>;
export type NewMiner = Omit<MinerFields, 'isMonitoringSuspended'> & { credential?: Credential };

export class MinerLimitError extends Error {}

export type MinerService = Awaited<ReturnType<typeof createMinerService>>;

async function readFleet(reader: SqlReader): Promise<FleetState> {
  const miners = await readMiners(reader);
  const statuses = await statusTable.readStates(reader);
  return { miners: new Map(miners.map((miner) => [miner.id, miner])), statuses };
}

export async function createMinerService({
  database,
  platform,
  installationId,
  rules,
  credentials,
}: ServiceContext & { rules: RuleService; credentials: CredentialService }) {
  const store = createFleetStore();
  store.setState(await readFleet(database));

  const getMiner = (minerId: string) => store.getState().miners.get(minerId);
  const createVersion = (previous?: Miner) =>
    createNextVersion(previous, installationId, platform.clock.getTimeMs());

  /** Stores `miners` as given, without a new `syncVersion`. */
  async function saveMiners(transaction: Transaction, miners: Miner[]): Promise<void> {
    if (miners.length === 0) return;
    await writeMiners(transaction, miners);
    transaction.afterCommit(() => {
      const entries = miners.map((miner) => [miner.id, miner] as const);
      store.setState((state) => ({ miners: new Map([...state.miners, ...entries]) }));
    });
  }

  /** Gives each model that runs hot by design a temperature limit of its own. */
  function prefillOverrides(transaction: Transaction, miners: Miner[]): Promise<void> {
    const edits = miners.flatMap((miner): RuleEdit[] => {
      const maxTempC = suggestMaxTempC(miner);
      if (maxTempC === null || rules.store.getState().overrides.has(miner.id)) return [];
      return [{ kind: 'override', key: miner.id, value: { ...EMPTY_OVERRIDE, maxTempC } }];
    });
    return rules.writeRuleEdits(transaction, edits);
  }

  /** Replaces the limit that was prefilled for `previous`. A limit that the user typed stays. */
  function replacePrefilledOverride(transaction: Transaction, previous: Miner, miner: Miner) {
    const override = rules.store.getState().overrides.get(miner.id) ?? EMPTY_OVERRIDE;
    const maxTempC = suggestMaxTempC(miner);
    const isTyped = override.maxTempC !== suggestMaxTempC(previous);
    if (isTyped || maxTempC === override.maxTempC) return Promise.resolve();
    const value = { ...override, maxTempC };
    return rules.writeRuleEdits(transaction, [{ kind: 'override', key: miner.id, value }]);
  }

  /**
   * Shows the stored miners once `transaction` commits, after a write that bypassed this service.
   * An entry that another device has taken over loses what was recorded about the previous one.
   */
  async function reloadFleet(transaction: Transaction): Promise<void> {
    const stored = await readFleet(transaction);
    const replacedIds = listReplacedIds(stored, store.getState());
    await deleteDeviceStates(transaction, replacedIds);
    await rules.reloadRules(transaction);
    transaction.afterCommit(() =>
      store.setState((state) => ({
        miners: stored.miners,
        // A status in the store can be newer than its committed copy.
        statuses: new Map(
          [...stored.statuses, ...state.statuses].filter(
            ([minerId]) => stored.miners.has(minerId) && !replacedIds.includes(minerId),
          ),
        ),
      })),
    );
  }

  function addMiners(newMiners: NewMiner[]): Promise<Miner[]> {
    return database.runTransaction(async (transaction) => {
      const minerCount = store.getState().miners.size + newMiners.length;
      if (minerCount > MAX_MINER_COUNT) {
        throw new MinerLimitError(`minerCount=${minerCount} exceeds limit=${MAX_MINER_COUNT}`);
      }
      const miners: Miner[] = [];
      for (const { credential, ...fields } of newMiners) {
        const id = platform.random.createUuid();
        const version = createVersion();
        if (credential) await credentials.saveCredential(id, credential);
        const createdAt = version.updatedAt;
        miners.push({ ...fields, ...version, id, createdAt, isMonitoringSuspended: false });
      }
      await prefillOverrides(transaction, miners);
      await saveMiners(transaction, miners);
      return miners;
    });
  }

  /** Does nothing for a miner that has been deleted. */
  function updateMiner(minerId: string, changes: Partial<MinerFields>): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const previous = getMiner(minerId);
      if (!previous) return;
      const miner = { ...previous, ...changes, ...createVersion(previous) };
      if (miner.model !== previous.model)
        await replacePrefilledOverride(transaction, previous, miner);
      if (!isDeviceReplaced(previous, miner)) return saveMiners(transaction, [miner]);
      await writeMiners(transaction, [miner]);
      await reloadFleet(transaction);
    });
  }

  async function deleteMiner(minerId: string): Promise<void> {
    await database.runTransaction(async (transaction) => {
      const miner = getMiner(minerId);
      if (!miner) return;
      const version = createVersion(miner);
      const { id, hardwareId } = miner;
      await writeTombstones(transaction, [
        { id, hardwareId, deletedAt: version.updatedAt, ...version },
      ]);
      await reloadFleet(transaction);
    });
    // The deletion has committed, so a failure here must not report it as failed.
    await credentials.deleteCredential(minerId).catch(logError);
  }

  return {
    store,
    getMiner,
    addMiners,
    updateMiner,
    deleteMiner,
    saveMiners,
    prefillOverrides,
    reloadFleet,
  };
}
