import { screen } from '@testing-library/react-native';

import { createAppWorld, renderApp } from '../renderApp';

it('check 1: a fresh install opens Onboarding', async () => {
  const world = await createAppWorld();
  await world.addMiner('bitaxe').then(({ id }) => world.services.miners.deleteMiner(id));

  await renderApp(world);

  expect(screen.getByText('No account, no tracking')).toBeOnTheScreen();
});
