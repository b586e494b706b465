import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createServiceLoader } from '../../src/services/createServices';
import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';
import type { TestApp } from '../testApp';

const SCAN_DURATION_MS = 6400;

async function openFromOnboarding(app: TestApp, buttonName: string) {
  await renderApp(app);
  await pressControl(app, buttonName);
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function listMiners(app: TestApp) {
  return [...app.services.miners.store.getState().miners.values()];
}

it('check 1: a fresh install opens Onboarding', async () => {
  await renderApp(await createLoopbackApp());

  expect(screen.getByText('No account, no tracking')).toBeOnTheScreen();
});

it('check 2: Scan lists an AxeOS device, and Add selected shows it under its group', async () => {
  const app = await createLoopbackApp();
  app.addDevice('bitaxe', { address: '192.168.1.41', hostname: 'desk-gamma' });
  await openFromOnboarding(app, 'Scan network');

  await advanceApp(app, SCAN_DURATION_MS);
  expect(screen.getByText('AxeOS · Bitaxe Gamma · 192.168.1.41')).toBeOnTheScreen();
  await pressControl(app, 'Add selected (1)');

  expect(await screen.findByText('AxeOS · 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^desk-gamma/ })).toBeOnTheScreen();
});

it('says "No miners found" after a scan of an empty network', async () => {
  const app = await createLoopbackApp();
  await openFromOnboarding(app, 'Scan network');

  await advanceApp(app, SCAN_DURATION_MS);

  expect(screen.getByText('No miners found')).toBeOnTheScreen();
});

it('leads to the system settings when local network access is denied', async () => {
  const app = await createLoopbackApp();
  app.phone.conditions.localNetworkPermission = 'denied';
  await openFromOnboarding(app, 'Scan network');

  await pressControl(app, /settings/i);

  expect(app.phone.systemSettingsOpenCount).toBe(1);
});

it('asks for notification permission in Onboarding', async () => {
  const app = await createLoopbackApp();
  app.phone.conditions.notificationPermission = 'unknown';

  await openFromOnboarding(app, 'Add manually');

  expect(app.phone.conditions.notificationPermission).toBe('granted');
});

describe('Add miner', () => {
  it('takes the name and the coin from the miner at a pasted address', async () => {
    const app = await createLoopbackApp();
    app.addDevice('antminer-l7', { address: '192.168.1.41' });
    await openFromOnboarding(app, 'Add manually');

    typeText('IP address or host', ' http://192.168.1.41/#/ ');
    await pressControl(app, 'Add miner');

    expect(listMiners(app)).toMatchObject([
      { name: 'Antminer L7', host: '192.168.1.41', port: 4028, coin: 'LTC', estimatedPowerW: 3425 },
    ]);
  });

  it('refuses a public address with the reason', async () => {
    const app = await createLoopbackApp();
    await openFromOnboarding(app, 'Add manually');

    typeText('IP address or host', '203.0.113.9');
    await pressControl(app, 'Add miner');

    expect(screen.getByText(/That address is on the internet/)).toBeOnTheScreen();
  });

  it('saves an unresponsive address only after "Save anyway"', async () => {
    const app = await createLoopbackApp();
    await openFromOnboarding(app, 'Add manually');
    typeText('IP address or host', '192.168.1.9');
    typeText('Name', 'Cellar');
    await pressControl(app, 'Add miner');
    await advanceApp(app, 4000);
    expect(listMiners(app)).toEqual([]);

    await pressControl(app, 'Save anyway');

    expect(listMiners(app)).toMatchObject([{ name: 'Cellar', host: '192.168.1.9' }]);
  });

  it('asks for a locked miner’s key, and reads the miner with it', async () => {
    const app = await createLoopbackApp();
    const device = app.addDevice('kbox');
    await openFromOnboarding(app, 'Add manually');
    typeText('IP address or host', device.address);
    await pressControl(app, 'Add miner');

    typeText('GekkoScience KBox API key', ` ${device.secret}\n`);
    await pressControl(app, 'Add miner');

    expect(listMiners(app).map(({ id }) => app.getStatus(id).state)).toEqual(['online']);
  });
});

describe('Edit miner', () => {
  async function openEditForm() {
    const app = await createLoopbackApp();
    const testMiner = await app.addMiner('bitaxe', { fields: { name: 'Desk' } });
    const other = await app.addMiner('bitaxe', { fields: { name: 'Shelf' } });
    await renderApp(app);
    await pressControl(app, /^Desk/);
    await pressControl(app, /^Edit/);
    return { app, other, ...testMiner };
  }

  it('renames a miner that is switched off without a connection test', async () => {
    const { app, id, device } = await openEditForm();
    device.faults.isOffline = true;

    typeText('Name', 'Office');
    await pressControl(app, 'Save');

    expect(app.services.miners.getMiner(id)?.name).toBe('Office');
  });

  it('refuses the address of another miner in the fleet', async () => {
    const { app, other } = await openEditForm();

    typeText('IP address or host', other.device.address);
    await pressControl(app, 'Save');

    expect(screen.getByText('This miner is already in your fleet as Shelf.')).toBeOnTheScreen();
  });

  it('asks before another device takes over the miner', async () => {
    const { app, id, miner } = await openEditForm();

    typeText('IP address or host', app.addDevice('bitaxe').address);
    await pressControl(app, 'Save');

    expect(await screen.findByText('A different miner answered')).toBeOnTheScreen();
    expect(app.services.miners.getMiner(id)?.hardwareId).toBe(miner.hardwareId);
  });
});

describe('Settings', () => {
  async function commitSetting(label: string, text: string) {
    const app = await createLoopbackApp();
    await openFromOnboarding(app, 'Not now');
    await pressControl(app, 'Settings');
    typeText(label, text);
    fireEvent(screen.getByLabelText(label), 'submitEditing');
    await advanceApp(app);
    return app.services.settings.store.getState();
  }

  it('reads a rate with a decimal comma', async () => {
    expect((await commitSetting('Rate per kWh', '0,20')).kwhRate).toBe(0.2);
  });

  it('keeps the stored poll interval when the typed one is out of range', async () => {
    const settings = await commitSetting('Check miners every', '2');

    expect(screen.getByText('Enter a whole number from 5 to 60.')).toBeOnTheScreen();
    expect(settings.pollS).toBe(10);
  });
});

it('shows an error when the database fails to open, and all data after a retry', async () => {
  const app = await createLoopbackApp();
  await app.addMiner('bitaxe', { fields: { name: 'Desk' } });
  app.database.beforeStatement = () => {
    throw new Error('disk I/O error');
  };
  render(<App platform={app.platform} loadServices={createServiceLoader(app.platform)} />);
  expect(await screen.findByText('Can’t open your data')).toBeOnTheScreen();

  app.database.beforeStatement = () => undefined;
  await pressControl(app, /again|retry/i);
  await advanceApp(app);

  expect(await screen.findByRole('button', { name: /^Desk/ })).toBeOnTheScreen();
});
