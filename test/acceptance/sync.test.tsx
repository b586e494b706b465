import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceApp, createAppWorld, pressControl, renderApp } from '../renderApp';
import { createHousehold, createInstallation, getMinerId, listMinerNames } from '../syncHarness';

const SETTLE_MS = 5000;

/** The phone is rendered, and the tablet runs the same services without a screen. */
async function renderSyncedPhone() {
  const household = createHousehold();
  const phone = await createAppWorld(household);
  const tablet = await createInstallation(household);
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
  const world = await createAppWorld();
  const { id } = await world.addMiner('bitaxe', { fields: { name: 'Desk Gamma' } });
  await renderApp(world);
  await pressControl(world, 'Settings');
  await pressControl(world, 'Export fleet file');
  const [{ text }] = world.phone.sharedFiles;
  await act(() => world.services.miners.deleteMiner(id));

  world.phone.pickedFileText = text.slice(0, -1);
  await pressControl(world, 'Import fleet file');
  expect(screen.getByText(/^That file is damaged/)).toBeOnTheScreen();

  world.phone.pickedFileText = text;
  await pressControl(world, 'Import fleet file');
  expect(await screen.findByRole('switch', { name: 'Bring back 1 deleted miner' })).toBeChecked();
  await pressControl(world, 'Import');

  expect(screen.getByText('Fleet file imported')).toBeOnTheScreen();
  expect(listMinerNames(world)).toEqual(['Desk Gamma']);
});

it('lets the user choose another directory when the provider is one', async () => {
  const world = await createAppWorld();
  const { syncStore } = world.platform;
  syncStore.provider = 'directory';
  syncStore.chooseLocation = jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
  const writeSpy = jest.spyOn(syncStore, 'writeDocument').mockResolvedValue();
  await world.addMiner('bitaxe');
  await renderApp(world);
  await pressControl(world, 'Settings');

  await pressControl(world, 'Sync through a folder', 'switch');
  await pressControl(world, 'Choose another folder');

  expect(writeSpy.mock.calls.map(([location]) => location)).toEqual(['first', 'second']);
});
