import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';
import {
  createSyncEnvironment,
  createInstallation,
  getMinerId,
  listMinerNames,
} from '../syncHarness';

const SETTLE_MS = 5000;

/** The phone is rendered, and the tablet runs the same services without a screen. */
async function renderSyncedPhone() {
  const environment = createSyncEnvironment();
  const phone = await createLoopbackApp(environment);
  const tablet = await createInstallation(environment);
  await phone.addMiners([
    ['bitaxe', { fields: { name: 'Desk Gamma' } }],
    ['bitaxe', { fields: { name: 'Porch Ultra' } }],
  ]);
  await tablet.start();
  await renderApp(phone);
  await pressControl(phone, 'Settings');
  await pressControl(phone, 'Sync with iCloud', 'switch');
  await advanceApp(phone, SETTLE_MS);
  expect(listMinerNames(tablet)).toEqual(['Desk Gamma', 'Porch Ultra']);
  return { phone, tablet };
}

it('check 12: a deleted miner is gone from the dashboard and from the second device', async () => {
  const { phone, tablet } = await renderSyncedPhone();
  await pressControl(phone, 'Back');

  const row = await screen.findByRole('button', { name: /^Porch Ultra/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressControl(phone, /^Delete/);
  await advanceApp(phone, SETTLE_MS);

  expect(screen.queryByRole('button', { name: /^Porch Ultra/ })).toBeNull();
  expect(listMinerNames(tablet)).toEqual(['Desk Gamma']);
});

it('check 12: a miner deleted on the second device leaves the dashboard', async () => {
  const { phone, tablet } = await renderSyncedPhone();
  await pressControl(phone, 'Back');

  await tablet.services.miners.deleteMiner(getMinerId(tablet, 'Porch Ultra'));
  await advanceApp(phone, SETTLE_MS);

  expect(screen.queryByRole('button', { name: /^Porch Ultra/ })).toBeNull();
  expect(screen.getByRole('button', { name: /^Desk Gamma/ })).toBeOnTheScreen();
});

it('says why a sync is incomplete', async () => {
  const { phone } = await renderSyncedPhone();
  phone.phone.cloud.documents.set('newer', '{"format":"hashhearth-fleet","formatVersion":2}');

  await pressControl(phone, 'Sync now');

  expect(screen.getByText(/has a newer version of Hashhearth/)).toBeOnTheScreen();
});

it('refuses a damaged file, and restores a deleted miner from an export', async () => {
  const app = await createLoopbackApp();
  const { id } = await app.addMiner('bitaxe', { fields: { name: 'Desk Gamma' } });
  await renderApp(app);
  await pressControl(app, 'Settings');
  await pressControl(app, 'Export fleet file');
  const [{ text }] = app.phone.sharedFiles;
  await act(() => app.services.miners.deleteMiner(id));

  app.phone.pickedFileText = text.slice(0, -1);
  await pressControl(app, 'Import fleet file');
  expect(screen.getByText(/^That file is damaged/)).toBeOnTheScreen();

  app.phone.pickedFileText = text;
  await pressControl(app, 'Import fleet file');
  expect(await screen.findByRole('switch', { name: 'Bring back 1 deleted miner' })).toBeChecked();
  await pressControl(app, 'Import');

  expect(screen.getByText('Fleet file imported')).toBeOnTheScreen();
  expect(listMinerNames(app)).toEqual(['Desk Gamma']);
});

it('lets the user choose another directory when the provider is one', async () => {
  const app = await createLoopbackApp();
  const { syncStore } = app.platform;
  syncStore.provider = 'directory';
  syncStore.chooseLocation = jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
  const writeSpy = jest.spyOn(syncStore, 'writeDocument').mockResolvedValue();
  await app.addMiner('bitaxe');
  await renderApp(app);
  await pressControl(app, 'Settings');

  await pressControl(app, 'Sync through a folder', 'switch');
  await pressControl(app, 'Choose another folder');

  expect(writeSpy.mock.calls.map(([location]) => location)).toEqual(['first', 'second']);
});
