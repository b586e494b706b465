import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceApp, createAppWorld, pressControl, renderApp } from '../../test/renderApp';
import * as minerView from '../hooks/useMinerView';

async function renderFleet() {
  const world = await createAppWorld();
  const desk = await world.addMiner('bitaxe', { fields: { name: 'Desk' } });
  const shelf = await world.addMiner('bitaxe', { fields: { name: 'Shelf' } });
  await renderApp(world);
  return { world, desk, shelf };
}

async function tapNotification(world, minerId) {
  act(() => world.phone.tapNotification({ minerId }));
  await advanceApp(world);
}

describe('a notification tap', () => {
  it("closes another miner's reboot confirmation", async () => {
    const { world, shelf } = await renderFleet();
    await pressControl(world, /^Desk/);
    await pressControl(world, 'Reboot');
    expect(await screen.findByText('Reboot Desk?')).toBeOnTheScreen();

    await tapNotification(world, shelf.id);

    expect(screen.queryByText('Reboot Desk?', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the text of an unsaved form', async () => {
    const { world, shelf } = await renderFleet();
    await pressControl(world, /^Desk/);
    await pressControl(world, /^Edit/);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Office');

    await tapNotification(world, shelf.id);
    await pressControl(world, 'Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
  });

  it('does not open a second copy of the current screen', async () => {
    const { world, desk } = await renderFleet();
    await pressControl(world, /^Desk/);

    await tapNotification(world, desk.id);

    expect(screen.getAllByTestId('miner-detail', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('a covered screen', () => {
  async function pollBehindSettings() {
    const { world, desk } = await renderFleet();
    await pressControl(world, 'Settings');
    const itemRenders = jest.spyOn(minerView, 'useMinerView').mockClear();
    desk.device.faults.tempC = 66;
    await act(() => world.clock.runUntilSettled(world.services.polling.runPollCycle()));
    return { world, itemRenders };
  }

  it('does not render for a poll', async () => {
    const { itemRenders } = await pollBehindSettings();

    expect(itemRenders).not.toHaveBeenCalled();
  });

  it('shows the latest reading when it regains focus', async () => {
    const { world } = await pollBehindSettings();

    await pressControl(world, 'Back');

    expect(screen.getByText(/^66°C\s·/)).toBeOnTheScreen();
  });
});
