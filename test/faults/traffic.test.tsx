import { act } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/constants/time';
import { recordTraffic } from '../recordTraffic';
import { advanceApp, createAppWorld, pressControl, renderApp } from '../renderApp';

/** Each entry is pressed from the Fleet tab, and then left with Back. */
const STACK_WALKS = [
  ['Fleet graph'],
  [/^Alerts/],
  ['Settings', 'Alert limits'],
  ['Settings', /^Auto-recovery/],
  ['Settings', /^Bitcoin/],
  [/^desk-gamma/, 'Control'],
  [/^desk-gamma/, 'Edit miner'],
];

it('sends every request of a full walk to a miner or to the scanned subnet', async () => {
  const world = await createAppWorld();
  const traffic = recordTraffic(world.platform);
  const globalFetch = jest.spyOn(globalThis, 'fetch');
  const device = world.addDevice('bitaxe', { hostname: 'desk-gamma' });
  world.addDevice('goldshell');
  world.addDevice('antminer');
  await renderApp(world);

  await pressControl(world, 'Scan network');
  await advanceApp(world, 6400);
  await pressControl(world, /^Add selected/);
  await act(() => world.addMiner('nerd', { address: '10.0.0.7' }));
  await advanceApp(world, 10_000);
  for (const names of STACK_WALKS) {
    for (const name of names) await pressControl(world, name);
    for (let count = 0; count < names.length; count += 1) await pressControl(world, 'Back');
  }
  await pressControl(world, 'Earnings', 'tab');
  await pressControl(world, 'Groups', 'tab');
  world.lan.moveMiner(device, '192.168.1.222');
  await advanceApp(world, 60_000);
  act(() => world.phone.setConditions({ isInForeground: false }));
  await advanceApp(world, HOUR_MS);
  void world.services.background.runBackgroundCheck();
  await advanceApp(world, 25_000);

  const otherHosts = [...traffic.hosts].filter((host) => !host.startsWith('192.168.1.'));
  expect(otherHosts).toEqual(['10.0.0.7']);
  expect(globalFetch).not.toHaveBeenCalled();
});
