import { act } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/constants/time';
import { recordTraffic } from '../recordTraffic';
import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';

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

it('sends every request of an end-to-end run to a miner or to the scanned subnet', async () => {
  const app = await createLoopbackApp();
  const traffic = recordTraffic(app.platform);
  const globalFetch = jest.spyOn(globalThis, 'fetch');
  const device = app.addDevice('bitaxe', { hostname: 'desk-gamma' });
  app.addDevice('goldshell');
  app.addDevice('antminer');
  await renderApp(app);

  await pressControl(app, 'Scan network');
  await advanceApp(app, 6400);
  await pressControl(app, /^Add selected/);
  await act(() => app.addMiner('nerd', { address: '10.0.0.7' }));
  await advanceApp(app, 10_000);
  for (const names of STACK_WALKS) {
    for (const name of names) await pressControl(app, name);
    for (let count = 0; count < names.length; count += 1) await pressControl(app, 'Back');
  }
  await pressControl(app, 'Earnings', 'tab');
  await pressControl(app, 'Groups', 'tab');
  app.lan.moveMiner(device, '192.168.1.222');
  await advanceApp(app, 60_000);
  act(() => app.phone.setConditions({ isInForeground: false }));
  await advanceApp(app, HOUR_MS);
  void app.services.background.runBackgroundCheck();
  await advanceApp(app, 25_000);

  const otherHosts = [...traffic.hosts].filter((host) => !host.startsWith('192.168.1.'));
  expect(otherHosts).toEqual(['10.0.0.7']);
  expect(globalFetch).not.toHaveBeenCalled();
});
