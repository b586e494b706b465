import { SIMULATOR_PROFILES } from '../../../dev/simulators/profiles';
import { addMixedFleet } from '../../../test/mixedFleet';
import { TestWorld } from '../../../test/testWorld';
import { findDriver } from '../../api/registry';

const AXEOS_PROFILE_IDS = SIMULATOR_PROFILES.filter(
  ({ driverId }) => findDriver(driverId)?.type === 'axeos',
).map(({ id }) => id);

it.each(AXEOS_PROFILE_IDS)('polls %s with one request', async (profileId) => {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner(profileId);
  await world.advancePolls(1);
  device.requests.length = 0;

  await world.advancePolls(12);

  expect(device.requests).toHaveLength(12);
});

it.each([10, 100])(
  'runs at most 20 SQL statements in a quiet cycle of %i miners',
  async (count) => {
    const world = await TestWorld.launch();
    await addMixedFleet(world, count);
    await world.advancePolls(3);
    const statementCounts = [];

    for (let cycle = 0; cycle < 7; cycle += 1) {
      const countBefore = world.database.statementCount;
      await world.advancePolls(1);
      statementCounts.push(world.database.statementCount - countBefore);
    }

    expect(Math.max(...statementCounts)).toBeLessThanOrEqual(20);
  },
);
