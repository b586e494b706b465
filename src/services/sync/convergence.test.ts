import fc from 'fast-check';

import {
  addDevice,
  buildDeviceFields,
  createHousehold,
  createInstallation,
  listMiners,
  syncInOrder,
} from '../../../test/syncHarness';
import type { TestWorld } from '../../../test/testWorld';

const DEVICE_INDEXES = [0, 1, 2];
const ACTIONS = ['add', 'edit', 'override', 'threshold', 'delete', 'outage', 'sync'] as const;

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS, 'add', 'sync', 'sync'),
  worldIndex: fc.nat(2),
  deviceIndex: fc.constantFrom(...DEVICE_INDEXES),
  value: fc.integer({ min: 40, max: 99 }),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface DeviceEvent {
  kind: 'add' | 'delete';
  deviceIndex: number;
  minerId: string;
}

function findDevice(world: TestWorld, deviceIndex: number) {
  const { hardwareId } = buildDeviceFields(deviceIndex);
  return listMiners(world).find((miner) => miner.hardwareId === hardwareId);
}

async function runStep(world: TestWorld, { action, deviceIndex, value }: Step) {
  const { miners, rules, sync } = world.services;
  const minerId = findDevice(world, deviceIndex)?.id;
  const events: DeviceEvent[] = [];
  world.clock.jumpWallClock(1000);

  if (action === 'sync') await sync.syncNow();
  else if (action === 'outage') world.phone.setConditions({ isCloudReachable: value % 2 === 0 });
  else if (action === 'threshold') await rules.updateThreshold('axeos', { maxTempC: value });
  else if (minerId === undefined) {
    if (action !== 'add') return events;
    events.push({ kind: 'add', deviceIndex, minerId: (await addDevice(world, deviceIndex)).id });
  } else if (action === 'edit') await miners.updateMiner(minerId, { name: `Miner ${value}` });
  else if (action === 'override') await rules.updateOverride(minerId, { maxTempC: value });
  else if (action === 'delete') {
    await miners.deleteMiner(minerId);
    events.push({ kind: 'delete', deviceIndex, minerId });
  }
  return events;
}

/**
 * Undefined when a stale record was deleted after the device had been deleted and added again
 * elsewhere. Either result is then defensible, as long as all installations agree.
 */
function shouldDeviceExist(events: DeviceEvent[]): boolean | undefined {
  const lastAddIndex = events.findLastIndex(({ kind }) => kind === 'add');
  const laterDeletions = events.slice(lastAddIndex + 1);
  if (laterDeletions.length === 0) return lastAddIndex >= 0;
  const wasAddedAgain = events.slice(0, lastAddIndex).some(({ kind }) => kind === 'delete');
  const lastAddedId = events[lastAddIndex]?.minerId;
  const isLastAddDeleted = laterDeletions.some(({ minerId }) => minerId === lastAddedId);
  return isLastAddDeleted || !wasAddedAgain ? false : undefined;
}

it('converges three installations, with no deleted miner back and no added one lost', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const household = createHousehold();
    const worlds = await Promise.all([0, 1, 2].map(() => createInstallation(household)));
    // Ids decide ties, so they must be the same whenever a seed is run again.
    let idCount = 0;
    for (const world of worlds) world.platform.random.createUuid = () => `id-${(idCount += 1)}`;
    const events: DeviceEvent[] = [];
    for (const step of steps) events.push(...(await runStep(worlds[step.worldIndex], step)));

    worlds.forEach((world) => world.phone.setConditions({ isCloudReachable: true }));
    await syncInOrder(...worlds, ...worlds);

    expect(new Set(household.cloud.documents.values()).size).toBe(1);
    const deletedIds = events.filter(({ kind }) => kind === 'delete').map((event) => event.minerId);
    for (const world of worlds) {
      expect(new Set(listMiners(world))).toEqual(new Set(listMiners(worlds[0])));
      expect(listMiners(world).filter(({ id }) => deletedIds.includes(id))).toEqual([]);
      expect(world.services.rules.store.getState()).toEqual(
        worlds[0].services.rules.store.getState(),
      );
    }
    for (const deviceIndex of DEVICE_INDEXES) {
      const isExpected = shouldDeviceExist(
        events.filter((event) => event.deviceIndex === deviceIndex),
      );
      if (isExpected === undefined) continue;
      expect(findDevice(worlds[0], deviceIndex) !== undefined).toBe(isExpected);
    }
    worlds.forEach((world) => world.database.engine.close());
  });

  await fc.assert(property, { numRuns: 60 });
}, 120_000);
