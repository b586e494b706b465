import type { Capability } from '../domain/miner';
import type { ControlState, MinerSettings } from '../domain/minerSettings';

const NO_SETTINGS: MinerSettings = {
  pool: null,
  workMode: null,
  freqMHz: null,
  voltageMv: null,
  fan: null,
};

type ControlOptions = Partial<Omit<ControlState, 'capabilities' | 'settings'>>;

/** Keeps a capability that needs a list or range, and that list or range, only if both are given. */
export function createControlState(
  offeredCapabilities: Capability[],
  settings: Partial<MinerSettings>,
  options: ControlOptions = {},
): ControlState {
  const { workModes = [], frequencyRange = null, voltageRange = null, fanRange = null } = options;
  const lacksOptions: Partial<Record<Capability, boolean>> = {
    workMode: workModes.length === 0,
    frequency: frequencyRange === null,
    voltage: voltageRange === null,
    fan: fanRange === null,
  };
  const capabilities = offeredCapabilities.filter((capability) => !lacksOptions[capability]);
  return {
    capabilities,
    settings: { ...NO_SETTINGS, ...settings },
    workModes: capabilities.includes('workMode') ? workModes : [],
    frequencyRange: capabilities.includes('frequency') ? frequencyRange : null,
    voltageRange: capabilities.includes('voltage') ? voltageRange : null,
    fanRange: capabilities.includes('fan') ? fanRange : null,
    needsOneTimeCode: options.needsOneTimeCode ?? false,
  };
}
