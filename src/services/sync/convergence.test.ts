import fc from 'fast-check';

import {
  addDevice,
  buildDeviceFields,
  createSyncEnvironment,
  createInstallation,
  listMiners,
  syncInOrder,
} from '../../../test/syncHarness';
import type { TestApp } from '../../../test/testApp';

const DEVICE_INDEXES = [0, 1, 2];
const ACTIONS = ['add', 'edit', 'override', 'threshold', 'delete', 'outage', 'sync'] as const;

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS, 'add', 'sync', 'sync'),
  appIndex: fc.nat(2),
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

function findDevice(app: TestApp, deviceIndex: number) {
  const { hardwareId } = buildDeviceFields(deviceIndex);
  return listMiners(app).find((miner) => miner.hardwareId === hardwareId);
}

async function runStep(app: TestApp, { action, deviceIndex, value }: Step) {
  const { miners, rules, sync } = app.services;
  const minerId = findDevice(app, deviceIndex)?.id;
  const events: DeviceEvent[] = [];
  app.clock.jumpWallClock(1000);

  if (action === 'sync') await sync.syncNow();
  else if (action === 'outage') app.phone.setConditions({ isCloudReachable: value % 2 === 0 });
  else if (action === 'threshold') await rules.updateThreshold('axeos', { maxTempC: value });
  else if (minerId === undefined) {
    if (action !== 'add') return events;
    events.push({ kind: 'add', deviceIndex, minerId: (await addDevice(app, deviceIndex)).id });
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
    const environment = createSyncEnvironment();
    const apps = await Promise.all([0, 1, 2].map(() => createInstallation(environment)));
    // Ids decide ties, so they must be the same whenever a seed is run again.
    let idCount = 0;
    for (const app of apps) app.platform.random.createUuid = () => `id-${(idCount += 1)}`;
    const events: DeviceEvent[] = [];
    for (const step of steps) events.push(...(await runStep(apps[step.appIndex], step)));

    apps.forEach((app) => app.phone.setConditions({ isCloudReachable: true }));
    await syncInOrder(...apps, ...apps);

    expect(new Set(environment.cloud.documents.values()).size).toBe(1);
    const deletedIds = events.filter(({ kind }) => kind === 'delete').map((event) => event.minerId);
    for (const app of apps) {
      expect(new Set(listMiners(app))).toEqual(new Set(listMiners(apps[0])));
      expect(listMiners(app).filter(({ id }) => deletedIds.includes(id))).toEqual([]);
      expect(app.services.rules.store.getState()).toEqual(apps[0].services.rules.store.getState());
    }
    for (const deviceIndex of DEVICE_INDEXES) {
      const isExpected = shouldDeviceExist(
        events.filter((event) => event.deviceIndex === deviceIndex),
      );
      if (isExpected === undefined) continue;
      expect(findDevice(apps[0], deviceIndex) !== undefined).toBe(isExpected);
    }
    apps.forEach((app) => app.database.engine.close());
  });

  await fc.assert(property, { numRuns: 60 });
}, 120_000);
