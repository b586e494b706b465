import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createServiceLoader } from '../../src/services/createServices';
import { advanceApp, createAppWorld, pressControl, renderApp } from '../renderApp';
import type { TestWorld } from '../testWorld';

const SCAN_DURATION_MS = 6400;

async function openFromOnboarding(world: TestWorld, buttonName: string) {
  await renderApp(world);
  await pressControl(world, buttonName);
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function listMiners(world: TestWorld) {
  return [...world.services.miners.store.getState().miners.values()];
}

it('check 1: a fresh install opens Onboarding', async () => {
  await renderApp(await createAppWorld());

  expect(screen.getByText('No account, no tracking')).toBeOnTheScreen();
});

it('check 2: Scan lists an AxeOS device, and Add selected shows it under its group', async () => {
  const world = await createAppWorld();
  world.addDevice('bitaxe', { address: '192.168.1.41', hostname: 'desk-gamma' });
  await openFromOnboarding(world, 'Scan network');

  await advanceApp(world, SCAN_DURATION_MS);
  expect(screen.getByText('AxeOS · Bitaxe Gamma · 192.168.1.41')).toBeOnTheScreen();
  await pressControl(world, 'Add selected (1)');

  expect(await screen.findByText('AxeOS · 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^desk-gamma/ })).toBeOnTheScreen();
});

it('says "No miners found" after a scan of an empty network', async () => {
  const world = await createAppWorld();
  await openFromOnboarding(world, 'Scan network');

  await advanceApp(world, SCAN_DURATION_MS);

  expect(screen.getByText('No miners found')).toBeOnTheScreen();
});

it('leads to the system settings when local network access is denied', async () => {
  const world = await createAppWorld();
  world.phone.conditions.localNetworkPermission = 'denied';
  await openFromOnboarding(world, 'Scan network');

  await pressControl(world, /settings/i);

  expect(world.phone.systemSettingsOpenCount).toBe(1);
});

it('asks for notification permission in Onboarding', async () => {
  const world = await createAppWorld();
  world.phone.conditions.notificationPermission = 'unknown';

  await openFromOnboarding(world, 'Add manually');

  expect(world.phone.conditions.notificationPermission).toBe('granted');
});

describe('Add miner', () => {
  it('takes the name and the coin from the miner at a pasted address', async () => {
    const world = await createAppWorld();
    world.addDevice('antminer-l7', { address: '192.168.1.41' });
    await openFromOnboarding(world, 'Add manually');

    typeText('IP address or host', ' http://192.168.1.41/#/ ');
    await pressControl(world, 'Add miner');

    expect(listMiners(world)).toMatchObject([
      { name: 'Antminer L7', host: '192.168.1.41', port: 4028, coin: 'LTC', estimatedPowerW: 3425 },
    ]);
  });

  it('refuses a public address with the reason', async () => {
    const world = await createAppWorld();
    await openFromOnboarding(world, 'Add manually');

    typeText('IP address or host', '203.0.113.9');
    await pressControl(world, 'Add miner');

    expect(screen.getByText(/That address is on the internet/)).toBeOnTheScreen();
  });

  it('saves a silent address only after "Save anyway"', async () => {
    const world = await createAppWorld();
    await openFromOnboarding(world, 'Add manually');
    typeText('IP address or host', '192.168.1.9');
    typeText('Name', 'Cellar');
    await pressControl(world, 'Add miner');
    await advanceApp(world, 4000);
    expect(listMiners(world)).toEqual([]);

    await pressControl(world, 'Save anyway');

    expect(listMiners(world)).toMatchObject([{ name: 'Cellar', host: '192.168.1.9' }]);
  });

  it('asks for a locked miner’s key, and reads the miner with it', async () => {
    const world = await createAppWorld();
    const device = world.addDevice('kbox');
    await openFromOnboarding(world, 'Add manually');
    typeText('IP address or host', device.address);
    await pressControl(world, 'Add miner');

    typeText('GekkoScience KBox API key', ` ${device.secret}\n`);
    await pressControl(world, 'Add miner');

    expect(listMiners(world).map(({ id }) => world.getStatus(id).state)).toEqual(['online']);
  });
});

describe('Edit miner', () => {
  async function openEditForm() {
    const world = await createAppWorld();
    const testMiner = await world.addMiner('bitaxe', { fields: { name: 'Desk' } });
    const other = await world.addMiner('bitaxe', { fields: { name: 'Shelf' } });
    await renderApp(world);
    await pressControl(world, /^Desk/);
    await pressControl(world, /^Edit/);
    return { world, other, ...testMiner };
  }

  it('renames a miner that is switched off without a connection test', async () => {
    const { world, id, device } = await openEditForm();
    device.faults.isOffline = true;

    typeText('Name', 'Office');
    await pressControl(world, 'Save');

    expect(world.services.miners.getMiner(id)?.name).toBe('Office');
  });

  it('refuses the address of another miner in the fleet', async () => {
    const { world, other } = await openEditForm();

    typeText('IP address or host', other.device.address);
    await pressControl(world, 'Save');

    expect(screen.getByText('This miner is already in your fleet as Shelf.')).toBeOnTheScreen();
  });

  it('asks before another device takes over the miner', async () => {
    const { world, id, miner } = await openEditForm();

    typeText('IP address or host', world.addDevice('bitaxe').address);
    await pressControl(world, 'Save');

    expect(await screen.findByText('A different miner answered')).toBeOnTheScreen();
    expect(world.services.miners.getMiner(id)?.hardwareId).toBe(miner.hardwareId);
  });
});

describe('Settings', () => {
  async function commitSetting(label: string, text: string) {
    const world = await createAppWorld();
    await openFromOnboarding(world, 'Not now');
    await pressControl(world, 'Settings');
    typeText(label, text);
    fireEvent(screen.getByLabelText(label), 'submitEditing');
    await advanceApp(world);
    return world.services.settings.store.getState();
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
  const world = await createAppWorld();
  await world.addMiner('bitaxe', { fields: { name: 'Desk' } });
  world.database.beforeStatement = () => {
    throw new Error('disk I/O error');
  };
  render(<App platform={world.platform} loadServices={createServiceLoader(world.platform)} />);
  expect(await screen.findByText('Can’t open your data')).toBeOnTheScreen();

  world.database.beforeStatement = () => undefined;
  await pressControl(world, /again|retry/i);
  await advanceApp(world);

  expect(await screen.findByRole('button', { name: /^Desk/ })).toBeOnTheScreen();
});
