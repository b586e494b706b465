import { fireEvent, screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/constants/time';
import { PERMANENTLY_STUCK, listRebootGapsMs, overheatUntilReboot } from '../recoveryHarness';
import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';
import type { TestMinerOptions, TestApp } from '../testApp';

const getStatusCard = () => within(screen.getByTestId('recovery-status'));

/** Opens the miner's page, and from there the Auto-recovery screen. */
async function openRecoveryScreen(profileId: string, options: TestMinerOptions = {}) {
  const app = await createLoopbackApp();
  const { device } = await app.addMiner(profileId, { ...options, fields: { name: 'Shed' } });
  await renderApp(app);
  await pressControl(app, /^Shed/);
  await pressControl(app, 'Auto-recovery, Off');
  return { app, device };
}

async function optInAndGoBack(app: TestApp) {
  await pressControl(app, 'Recover miners automatically', 'switch');
  await pressControl(app, 'Back');
}

async function submitField(app: TestApp, label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceApp(app);
}

it.each(['bitaxe', 'goldshell', 'avalon-q'])(
  'check 6: a hung %s gets 3 reboots 60 s apart, then a gave-up alert',
  async (profileId) => {
    const { app, device } = await openRecoveryScreen(profileId, PERMANENTLY_STUCK);
    await optInAndGoBack(app);

    await advanceApp(app, 4 * MINUTE_MS);

    expect(listRebootGapsMs(device)).toEqual([MINUTE_MS, MINUTE_MS]);
    expect(getStatusCard().getByText('3 reboots didn’t help.')).toBeOnTheScreen();
    await pressControl(app, 'Back');
    await pressControl(app, /^Alerts/);
    expect(await screen.findByText('Auto-recovery gave up on Shed')).toBeOnTheScreen();
  },
);

it('stops advising a reboot once auto-recovery has given up', async () => {
  const { app } = await openRecoveryScreen('bitaxe', PERMANENTLY_STUCK);
  await optInAndGoBack(app);

  await advanceApp(app, 4 * MINUTE_MS);

  expect(screen.getByText('Auto-recovery · Gave up. 3 reboots didn’t help.')).toBeOnTheScreen();
  expect(screen.queryByText(/A reboot usually fixes this/)).toBeNull();
});

it('waits for startupS while an Avalon Q is still booting', async () => {
  const { app, device } = await openRecoveryScreen('avalon-q', { faults: { isStuck: true } });
  device.onReboot(() => (device.faults.isStuck = true));
  await optInAndGoBack(app);

  await advanceApp(app, 3 * MINUTE_MS);
  expect(getStatusCard().getByText('Waiting for it to finish starting.')).toBeOnTheScreen();
  await advanceApp(app, 3 * MINUTE_MS);

  expect(device.rebootTimes).toHaveLength(2);
  expect(listRebootGapsMs(device)[0]).toBeGreaterThanOrEqual(240_000);
});

it('starts a new run when the user resets one that gave up', async () => {
  const { app } = await openRecoveryScreen('bitaxe', PERMANENTLY_STUCK);
  await optInAndGoBack(app);
  await advanceApp(app, 4 * MINUTE_MS);

  await pressControl(app, 'Reset auto-recovery');

  expect(getStatusCard().getByText('Try 1 of 3')).toBeOnTheScreen();
});

it('check 7: 425 MHz with step 50 and floor 400 becomes 400, and one tap restores it', async () => {
  const settings = { freqMHz: 425, voltageMv: 1100 };
  const { app, device } = await openRecoveryScreen('bitaxe', { settings });
  await pressControl(app, 'Slow down if it keeps overheating', 'switch');
  await submitField(app, 'Frequency step', '50');
  await optInAndGoBack(app);

  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    overheatUntilReboot(device);
    await advanceApp(app, 2 * MINUTE_MS);
  }

  expect(app.services.rules.store.getState().policies.axeos.freqStepMHz).toBe(50);
  expect(device.settings).toMatchObject({ freqMHz: 400, voltageMv: 1036 });
  await pressControl(app, 'Restore tuning');
  expect(device.settings).toMatchObject(settings);
  expect(screen.queryByText('Slowed to cool down')).toBeNull();
});

it('refuses a voltage floor outside its range', async () => {
  const { app } = await openRecoveryScreen('bitaxe');
  await pressControl(app, 'Slow down if it keeps overheating', 'switch');

  await submitField(app, 'Lowest voltage', '100');

  expect(screen.getByText(/900.*1400/)).toBeOnTheScreen();
  expect(app.services.rules.store.getState().policies.axeos.voltFloorMv).toBe(1000);
});
