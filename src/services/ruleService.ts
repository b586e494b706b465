import { createStore } from 'zustand/vanilla';

import type { Transaction } from '../db/database';
import { readRuleRecords, writeRuleRecords } from '../db/ruleRepository';
import type { Miner, MinerType } from '../domain/miner';
import { createNextVersion, ruleRecordSchema, type RuleRecord } from '../domain/records';
import type { RecoveryPolicy } from '../domain/recoveryPolicy';
import { EMPTY_OVERRIDE, type DeviceOverride, type Threshold } from '../domain/thresholds';
import { buildRuleState, selectThreshold, type RuleState } from '../store/ruleStore';
import type { ServiceContext } from './serviceContext';

export interface RuleEdit {
  kind: RuleRecord['kind'];
  key: string;
  value: RuleRecord['value'];
}

export type RuleService = Awaited<ReturnType<typeof createRuleService>>;

/** Alert thresholds, device overrides and recovery policies. */
export async function createRuleService({ database, platform, installationId }: ServiceContext) {
  const initialState = buildRuleState(await readRuleRecords(database));
  const store = createStore<RuleState>(() => initialState);

  /** Shows the stored records once `transaction` commits. */
  async function reloadRules(transaction: Transaction): Promise<void> {
    const state = buildRuleState(await readRuleRecords(transaction));
    transaction.afterCommit(() => store.setState(state));
  }

  async function writeRuleEdits(transaction: Transaction, edits: RuleEdit[]): Promise<void> {
    if (edits.length === 0) return;
    const storedRecords = await readRuleRecords(transaction);
    const records = edits.map((edit) => {
      const previous = storedRecords.find(
        ({ kind, key }) => kind === edit.kind && key === edit.key,
      );
      const version = createNextVersion(previous, installationId, platform.clock.getTimeMs());
      return ruleRecordSchema.parse({ ...edit, ...version });
    });
    await writeRuleRecords(transaction, records);
    await reloadRules(transaction);
  }

  function editRule(createEdit: (state: RuleState) => RuleEdit): Promise<void> {
    return database.runTransaction((transaction) =>
      writeRuleEdits(transaction, [createEdit(store.getState())]),
    );
  }

  return {
    store,
    reloadRules,
    writeRuleEdits,
    getThreshold: (miner: Pick<Miner, 'id' | 'type'>) => selectThreshold(store.getState(), miner),
    updateThreshold: (type: MinerType, changes: Partial<Threshold>) =>
      editRule(({ thresholds }) => ({
        kind: 'threshold',
        key: type,
        value: { ...thresholds[type], ...changes },
      })),
    updateOverride: (minerId: string, changes: Partial<DeviceOverride>) =>
      editRule(({ overrides }) => ({
        kind: 'override',
        key: minerId,
        value: { ...EMPTY_OVERRIDE, ...overrides.get(minerId), ...changes },
      })),
    updatePolicy: (type: MinerType, changes: Partial<RecoveryPolicy>) =>
      editRule(({ policies }) => ({
        kind: 'policy',
        key: type,
        value: { ...policies[type], ...changes },
      })),
  };
}
