import { connectControl, NEW_POOL_KEYS, POOL_WITHOUT_PASSWORD } from '../../../test/controlHarness';
import { overrideInfo } from '../../../test/profileOverrides';
import { listWrites } from '../../../test/requestLog';
import { NEEDS_RESTART, SHOWN_AFTER_RESTART } from '../writeResults';

it.each([
  [{ asicCount: 4, coreVoltage: 470 }, null],
  [{ asicCount: 1, coreVoltage: 119 }, 1190],
])('reads the chain voltage %j as voltageMv=%s', async (keys, expectedMv) => {
  const reading = await connectControl(overrideInfo('hammer_legacy', keys)).readMiner();

  expect(reading.voltageMv).toBe(expectedMv);
});

it('writes the pool and the boot mode', async () => {
  const { writeSettings, miner } = connectControl('hammer_legacy');

  const results = await writeSettings({ pool: POOL_WITHOUT_PASSWORD, workMode: 'Overclock' });

  expect(listWrites(miner)).toEqual([
    ['PATCH /api/system', { ...NEW_POOL_KEYS, stratumTLS: 0, boot_mode: 1 }],
  ]);
  expect(results).toEqual({ pool: NEEDS_RESTART, workMode: SHOWN_AFTER_RESTART });
});

it('shows the work mode after a reboot', async () => {
  const { writeSettings, reboot, readMiner, clock } = connectControl('hammer_legacy');
  await writeSettings({ workMode: 'Overclock' });

  await reboot();
  await clock.advanceTime(60_000);

  expect(await readMiner()).toMatchObject({ workMode: 'Overclock', freqMHz: 750 });
});

it('never writes the voltage', async () => {
  const { writeSettings, miner } = connectControl('hammer_legacy');

  const results = await writeSettings({ voltageMv: 1150 });

  expect(results).toMatchObject({ voltageMv: { outcome: 'rejected' } });
  expect(listWrites(miner)).toEqual([]);
});
