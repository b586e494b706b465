import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../../test/renderApp';
import * as minerView from '../hooks/useMinerView';

async function renderFleet() {
  const app = await createLoopbackApp();
  const desk = await app.addMiner('bitaxe', { fields: { name: 'Desk' } });
  const shelf = await app.addMiner('bitaxe', { fields: { name: 'Shelf' } });
  await renderApp(app);
  return { app, desk, shelf };
}

async function tapNotification(app, minerId) {
  act(() => app.phone.tapNotification({ minerId }));
  await advanceApp(app);
}

describe('a notification tap', () => {
  it("closes another miner's reboot confirmation", async () => {
    const { app, shelf } = await renderFleet();
    await pressControl(app, /^Desk/);
    await pressControl(app, 'Reboot');
    expect(await screen.findByText('Reboot Desk?')).toBeOnTheScreen();

    await tapNotification(app, shelf.id);

    expect(screen.queryByText('Reboot Desk?', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the text of an unsaved form', async () => {
    const { app, shelf } = await renderFleet();
    await pressControl(app, /^Desk/);
    await pressControl(app, /^Edit/);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Office');

    await tapNotification(app, shelf.id);
    await pressControl(app, 'Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
  });

  it('does not open a second copy of the current screen', async () => {
    const { app, desk } = await renderFleet();
    await pressControl(app, /^Desk/);

    await tapNotification(app, desk.id);

    expect(screen.getAllByTestId('miner-detail', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('a covered screen', () => {
  async function pollBehindSettings() {
    const { app, desk } = await renderFleet();
    await pressControl(app, 'Settings');
    const itemRenders = jest.spyOn(minerView, 'useMinerView').mockClear();
    desk.device.faults.tempC = 66;
    await act(() => app.clock.runUntilSettled(app.services.polling.runPollCycle()));
    return { app, itemRenders };
  }

  it('does not render for a poll', async () => {
    const { itemRenders } = await pollBehindSettings();

    expect(itemRenders).not.toHaveBeenCalled();
  });

  it('shows the latest reading when it regains focus', async () => {
    const { app } = await pollBehindSettings();

    await pressControl(app, 'Back');

    expect(screen.getByText(/^66°C\s·/)).toBeOnTheScreen();
  });
});
