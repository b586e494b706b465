import { fireEvent, screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/constants/time';
import { HUNG, listRebootGapsMs, overheatUntilReboot } from '../recoveryHarness';
import { advanceApp, createAppWorld, pressControl, renderApp } from '../renderApp';
import type { TestMinerOptions, TestWorld } from '../testWorld';

const getStatusCard = () => within(screen.getByTestId('recovery-status'));

/** Opens the miner's page, and from there the Auto-recovery screen. */
async function openRecoveryScreen(profileId: string, options: TestMinerOptions = {}) {
  const world = await createAppWorld();
  const { device } = await world.addMiner(profileId, { ...options, fields: { name: 'Shed' } });
  await renderApp(world);
  await pressControl(world, /^Shed/);
  await pressControl(world, 'Auto-recovery, Off');
  return { world, device };
}

async function optInAndGoBack(world: TestWorld) {
  await pressControl(world, 'Recover miners automatically', 'switch');
  await pressControl(world, 'Back');
}

async function submitField(world: TestWorld, label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceApp(world);
}

it.each(['bitaxe', 'goldshell', 'avalon-q'])(
  'check 6: a hung %s gets 3 reboots 60 s apart, then a gave-up alert',
  async (profileId) => {
    const { world, device } = await openRecoveryScreen(profileId, HUNG);
    await optInAndGoBack(world);

    await advanceApp(world, 4 * MINUTE_MS);

    expect(listRebootGapsMs(device)).toEqual([MINUTE_MS, MINUTE_MS]);
    expect(getStatusCard().getByText('3 reboots didn’t help.')).toBeOnTheScreen();
    await pressControl(world, 'Back');
    await pressControl(world, /^Alerts/);
    expect(await screen.findByText('Auto-recovery gave up on Shed')).toBeOnTheScreen();
  },
);

it('waits for startupS while an Avalon Q is still booting', async () => {
  const { world, device } = await openRecoveryScreen('avalon-q', { faults: { isStuck: true } });
  device.onReboot(() => (device.faults.isStuck = true));
  await optInAndGoBack(world);

  await advanceApp(world, 3 * MINUTE_MS);
  expect(getStatusCard().getByText('Waiting for it to finish starting.')).toBeOnTheScreen();
  await advanceApp(world, 3 * MINUTE_MS);

  expect(device.rebootTimes).toHaveLength(2);
  expect(listRebootGapsMs(device)[0]).toBeGreaterThanOrEqual(240_000);
});

it('starts a new run when the user resets one that gave up', async () => {
  const { world } = await openRecoveryScreen('bitaxe', HUNG);
  await optInAndGoBack(world);
  await advanceApp(world, 4 * MINUTE_MS);

  await pressControl(world, 'Reset auto-recovery');

  expect(getStatusCard().getByText('Try 1 of 3')).toBeOnTheScreen();
});

it('check 7: 425 MHz with step 50 and floor 400 becomes 400, and one tap restores it', async () => {
  const settings = { freqMHz: 425, voltageMv: 1100 };
  const { world, device } = await openRecoveryScreen('bitaxe', { settings });
  await pressControl(world, 'Slow down if it keeps overheating', 'switch');
  await submitField(world, 'Frequency step', '50');
  await optInAndGoBack(world);

  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    overheatUntilReboot(device);
    await advanceApp(world, 2 * MINUTE_MS);
  }

  expect(world.services.rules.store.getState().policies.axeos.freqStepMHz).toBe(50);
  expect(device.settings).toMatchObject({ freqMHz: 400, voltageMv: 1036 });
  await pressControl(world, 'Restore tuning');
  expect(device.settings).toMatchObject(settings);
  expect(screen.queryByText('Slowed to cool down')).toBeNull();
});

it('refuses a voltage floor outside its range', async () => {
  const { world } = await openRecoveryScreen('bitaxe');
  await pressControl(world, 'Slow down if it keeps overheating', 'switch');

  await submitField(world, 'Lowest voltage', '100');

  expect(screen.getByText(/900.*1400/)).toBeOnTheScreen();
  expect(world.services.rules.store.getState().policies.axeos.voltFloorMv).toBe(1000);
});
