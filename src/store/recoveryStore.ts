import { INITIAL_RECOVERY_STATE, type RecoveryState } from '../domain/recovery/recoveryState';

export interface RecoveryStoreState {
  /** By miner id. A miner that has always hashed has no entry. */
  states: ReadonlyMap<string, RecoveryState>;
}

export function selectRecoveryState(
  { states }: RecoveryStoreState,
  minerId: string,
): RecoveryState {
  return states.get(minerId) ?? INITIAL_RECOVERY_STATE;
}
