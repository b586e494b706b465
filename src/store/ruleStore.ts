import type { Miner, MinerType } from '../domain/miner';
import type { RuleRecord } from '../domain/records';
import { DEFAULT_RECOVERY_POLICY, type RecoveryPolicy } from '../domain/recoveryPolicy';
import { DEFAULT_THRESHOLDS, resolveThreshold } from '../domain/thresholds';
import type { DeviceOverride, Threshold } from '../domain/thresholds';

export interface RuleState {
  thresholds: Record<MinerType, Threshold>;
  /** By miner id. */
  overrides: ReadonlyMap<string, DeviceOverride>;
  policies: Record<MinerType, RecoveryPolicy>;
}

/** A type without a record has its defaults. */
export function buildRuleState(records: RuleRecord[]): RuleState {
  const thresholds = { ...DEFAULT_THRESHOLDS };
  const overrides = new Map<string, DeviceOverride>();
  const policies = {
    axeos: DEFAULT_RECOVERY_POLICY,
    json_asic: DEFAULT_RECOVERY_POLICY,
    cgminer: DEFAULT_RECOVERY_POLICY,
  };
  for (const record of records) {
    if (record.kind === 'threshold') thresholds[record.key] = record.value;
    else if (record.kind === 'policy') policies[record.key] = record.value;
    else overrides.set(record.key, record.value);
  }
  return { thresholds, overrides, policies };
}

/** Returns a new object for a miner with an override, so a component selects one field of it. */
export function selectThreshold(state: RuleState, miner: Pick<Miner, 'id' | 'type'>): Threshold {
  return resolveThreshold(state.thresholds[miner.type], state.overrides.get(miner.id));
}
