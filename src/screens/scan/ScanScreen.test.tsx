import { act, screen } from '@testing-library/react-native';

import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../../../test/renderApp';
import * as progressCard from '../../components/scan/ScanProgressCard';

const DEVICE_COUNT = 500;

it('mounts few rows, in few renders, for a scan that finds 500 miners', async () => {
  const app = await createLoopbackApp();
  app.addDevice('bitaxe');
  await renderApp(app);
  await pressControl(app, 'Scan network');
  await advanceApp(app, 10_000);
  const { store } = app.services.scan;
  const [device] = store.getState().devices;
  const screenRenders = jest.spyOn(progressCard, 'ScanProgressCard');

  for (let index = 1; index < DEVICE_COUNT; index += 1) {
    const host = `10.0.${index >> 8}.${index & 255}`;
    act(() => store.setState(({ devices }) => ({ devices: [...devices, { ...device, host }] })));
  }
  await advanceApp(app, 100);

  expect(screen.getByRole('button', { name: 'Add selected (500)' })).toBeOnTheScreen();
  expect(screenRenders).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
});
