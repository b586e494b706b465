import type { Capability } from '../../domain/miner';
import type { ControlState, MinerSettings, NumericRange } from '../../domain/minerSettings';

/** These firmwares accept 0 %, which no air-cooled hashboard survives under load. */
const DEFAULT_FAN_RANGE: NumericRange = { min: 30, max: 100, step: 5 };

const NO_SETTINGS: MinerSettings = {
  pool: null,
  workMode: null,
  freqMHz: null,
  voltageMv: null,
  fan: null,
};

type ControlOptions = Partial<Pick<ControlState, 'workModes' | 'frequencyRange' | 'fanRange'>>;

/** Keeps each list and range exactly when its capability is present. */
export function createControlState(
  offeredCapabilities: Capability[],
  settings: Partial<MinerSettings>,
  { workModes = [], frequencyRange = null, fanRange }: ControlOptions = {},
): ControlState {
  const capabilities = offeredCapabilities.filter(
    (capability) =>
      (capability !== 'workMode' || workModes.length > 0) &&
      (capability !== 'frequency' || frequencyRange !== null),
  );
  return {
    capabilities,
    settings: { ...NO_SETTINGS, ...settings },
    workModes: capabilities.includes('workMode') ? workModes : [],
    frequencyRange: capabilities.includes('frequency') ? frequencyRange : null,
    voltageRange: null,
    fanRange: capabilities.includes('fan') ? (fanRange ?? DEFAULT_FAN_RANGE) : null,
    needsOneTimeCode: false,
  };
}
