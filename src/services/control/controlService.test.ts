import { SIMULATOR_PROFILES } from '../../../dev/simulators/profiles';
import { NERD_ONE_TIME_CODE } from '../../../dev/simulators/profiles/axeos/nerdOtp';
import { launchControlApp, NEW_POOL } from '../../../test/controlApp';
import { isAccepted } from '../../domain/controlResult';
import type { ControlState, SettingsChange } from '../../domain/minerSettings';

/** One change for each setting that `state` offers. The work mode can alter the ranges, so it is last. */
function listOfferedChanges(state: ControlState): SettingsChange[] {
  const { capabilities, frequencyRange, voltageRange, fanRange, workModes, settings } = state;
  const workMode = workModes.find(({ id }) => id !== settings.workMode);
  return [
    capabilities.includes('pool') ? { pool: NEW_POOL } : null,
    frequencyRange && { freqMHz: frequencyRange.min },
    voltageRange && { voltageMv: voltageRange.min },
    fanRange && { fan: { mode: 'manual' as const, speedPct: fanRange.max } },
    workMode ? { workMode: workMode.id } : null,
  ].filter((change) => change !== null);
}

it.each(SIMULATOR_PROFILES.map(({ id }) => id))(
  '%s accepts every setting that it offers',
  async (profileId) => {
    const { app, id, miner, runControl } = await launchControlApp([profileId]);
    const read = await runControl((control) => control.readControlState(id));
    const state = read.outcome === 'read' ? read.state : null;
    expect([...(state?.capabilities ?? [])].sort()).toEqual([...miner.capabilities].sort());

    const unacceptedResults = [];
    for (const change of state ? listOfferedChanges(state) : []) {
      const result = await runControl((control) =>
        control.applySettings(id, change, { oneTimeCode: NERD_ONE_TIME_CODE }),
      );
      if (result.outcome === 'failed') unacceptedResults.push({ change, result });
      else if (!Object.values(result.fields).every(isAccepted))
        unacceptedResults.push(result.fields);
      await app.clock.advanceTime(120_000);
    }

    expect(unacceptedResults).toEqual([]);
  },
);
