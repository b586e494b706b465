import {
  connectAxeos,
  listWrites,
  NEW_POOL,
  NEW_POOL_KEYS,
  overrideInfo,
} from '../../../test/axeosHarness';
import { NEEDS_RESTART } from '../writeResults';
import { SHOWN_AFTER_RESTART } from './writes';

it.each([
  [{ asicCount: 4, coreVoltage: 470 }, null],
  [{ asicCount: 1, coreVoltage: 119 }, 1190],
])('reads the chain voltage %j as voltageMv=%s', async (keys, expectedMv) => {
  const reading = await connectAxeos(overrideInfo('hammer_legacy', keys)).readMiner();

  expect(reading.voltageMv).toBe(expectedMv);
});

it('writes the pool and the boot mode', async () => {
  const { writeSettings, miner } = connectAxeos('hammer_legacy');

  const results = await writeSettings({ pool: NEW_POOL, workMode: 'Overclock' });

  expect(listWrites(miner)).toEqual([
    ['PATCH /api/system', { ...NEW_POOL_KEYS, stratumTLS: 0, boot_mode: 1 }],
  ]);
  expect(results).toEqual({ pool: NEEDS_RESTART, workMode: SHOWN_AFTER_RESTART });
});

it('shows the work mode after a reboot', async () => {
  const { writeSettings, reboot, readMiner, clock } = connectAxeos('hammer_legacy');
  await writeSettings({ workMode: 'Overclock' });

  await reboot();
  await clock.advanceTime(60_000);

  expect(await readMiner()).toMatchObject({ workMode: 'Overclock', freqMHz: 750 });
});

it('never writes the voltage', async () => {
  const { writeSettings, miner } = connectAxeos('hammer_legacy');

  const results = await writeSettings({ voltageMv: 1150 });

  expect(results).toMatchObject({ voltageMv: { outcome: 'rejected' } });
  expect(listWrites(miner)).toEqual([]);
});
