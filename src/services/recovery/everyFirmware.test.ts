import { SIMULATOR_PROFILES } from '../../../dev/simulators/profiles';
import { launchRecoveryApp, readRecoveryEvents } from '../../../test/recoveryHarness';
import { getModelProfile } from '../../domain/modelProfiles';

it.each(SIMULATOR_PROFILES.map(({ id }) => id))(
  'reboots a stuck %s once if it has the capability, and waits out its start-up',
  async (profileId) => {
    const app = await launchRecoveryApp();
    await app.services.settings.updateSettings({ pollS: 30 });
    const { miner, device } = await app.addMiner(profileId, { faults: { isStuck: true } });

    // An ElphaPex reports uptime 0 while it does not hash, so it is stuck only after 2 × startupS.
    await app.advanceMinutes(3 + (3 * getModelProfile(miner).startupS) / 60);
    app.stop();

    const canReboot = miner.capabilities.includes('reboot');
    expect(await readRecoveryEvents(app)).toEqual(canReboot ? ['rebooting', 'recovered'] : []);
    expect(device.rebootTimes).toHaveLength(canReboot ? 1 : 0);
  },
);
