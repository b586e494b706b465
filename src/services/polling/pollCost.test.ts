import { SIMULATOR_PROFILES } from '../../../dev/simulators/profiles';
import { addMixedFleet } from '../../../test/mixedFleet';
import { TestApp } from '../../../test/testApp';
import { findDriver } from '../../api/registry';

const AXEOS_PROFILE_IDS = SIMULATOR_PROFILES.filter(
  ({ driverId }) => findDriver(driverId)?.type === 'axeos',
).map(({ id }) => id);

it.each(AXEOS_PROFILE_IDS)('polls %s with one request', async (profileId) => {
  const app = await TestApp.launch();
  const { device } = await app.addMiner(profileId);
  await app.advancePolls(1);
  device.requests.length = 0;

  await app.advancePolls(12);

  expect(device.requests).toHaveLength(12);
});

it.each([10, 100])(
  'runs at most 20 SQL statements in a cycle of %i unchanged miners',
  async (count) => {
    const app = await TestApp.launch();
    await addMixedFleet(app, count);
    await app.advancePolls(3);
    const statementCounts = [];

    for (let cycle = 0; cycle < 7; cycle += 1) {
      const countBefore = app.database.statementCount;
      await app.advancePolls(1);
      statementCounts.push(app.database.statementCount - countBefore);
    }

    expect(Math.max(...statementCounts)).toBeLessThanOrEqual(20);
  },
);

it('spreads the once-a-minute reads of a fleet evenly over the cycles', async () => {
  const app = await TestApp.launch();
  const fleet = await app.addMiners(Array.from({ length: 12 }, () => ['cgminer']));
  await app.advancePolls(1);
  const versionRequestCounts = [];

  for (let cycle = 0; cycle < 6; cycle += 1) {
    for (const { device } of fleet) device.requests.length = 0;
    await app.advancePolls(1);
    const requests = fleet.flatMap(({ device }) => device.requests);
    versionRequestCounts.push(requests.filter(({ line }) => line.includes('version')).length);
  }

  expect(versionRequestCounts).toEqual([2, 2, 2, 2, 2, 2]);
});
