import { act, screen } from '@testing-library/react-native';

import { advanceApp, createLoopbackApp, renderApp } from '../../test/renderApp';

const UNKNOWN_DEVICE = { name: 'Heater', driverId: null, model: null, hardwareId: null };

async function addUnknownMiner(profileId) {
  const app = await createLoopbackApp();
  const { id } = await app.addMiner(profileId, { fields: UNKNOWN_DEVICE });
  return { app, id };
}

async function readFirstPoll(app) {
  await renderApp(app);
  await act(() => app.clock.runUntilSettled(app.services.polling.runPollCycle()));
  await advanceApp(app);
}

it('announces the limit of a hot model that is first read after it was added', async () => {
  const { app } = await addUnknownMiner('avalon-nano3s');

  await readFirstPoll(app);

  expect(screen.getByText(/^Heater runs hot by design.* 102°C\.$/)).toBeOnTheScreen();
});

it('announces nothing when the user has typed a limit', async () => {
  const { app, id } = await addUnknownMiner('avalon-nano3s');
  await app.services.rules.updateOverride(id, { maxTempC: 90 });

  await readFirstPoll(app);

  expect(app.services.miners.getMiner(id).model).toMatch(/Nano/i);
  expect(screen.queryByText(/runs hot by design/)).toBeNull();
});
