import {
  addDevice,
  addDevices,
  createSyncEnvironment,
  createInstallation,
  createPair,
  getMinerId,
  listMinerNames,
  listMiners,
  syncInOrder,
} from '../../../test/syncHarness';
import { TestApp } from '../../../test/testApp';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';

const SETTLE_MS = 5000;

const getSyncState = (app: TestApp) => app.services.sync.store.getState();

async function launchPair() {
  const pair = await createPair();
  for (const app of [pair.phone, pair.tablet]) {
    // Without a local network nothing is polled, which keeps simulated hours quick.
    app.phone.setConditions({ isOnWifi: false });
    await app.start();
  }
  await pair.clock.advanceTime(SETTLE_MS);
  return pair;
}

describe('the schedule', () => {
  it('writes nothing while sync is off, which is the default', async () => {
    const app = await TestApp.launch();

    await addDevice(app, 1);
    await app.clock.advanceTime(SETTLE_MS);

    expect(app.phone.cloud.documents.size).toBe(0);
  });

  it('stays off when the user cancels the directory picker', async () => {
    const app = await TestApp.launch();
    app.platform.syncStore.chooseLocation = () => Promise.resolve(null);

    await app.services.sync.setSyncEnabled(true);

    expect(app.services.settings.store.getState().syncEnabled).toBe(false);
  });

  it('carries miners, thresholds, overrides and policies to the other installation', async () => {
    const { phone, tablet, clock } = await launchPair();
    const { id } = await addDevice(phone, 1);
    await phone.services.rules.updateThreshold('axeos', { maxTempC: 65 });
    await phone.services.rules.updateOverride(id, { minHashPct: 50 });
    await phone.services.rules.updatePolicy('axeos', { freqStepMHz: 50 });

    await clock.advanceTime(SETTLE_MS);

    expect(listMiners(tablet)).toEqual(listMiners(phone));
    expect(tablet.services.rules.store.getState()).toEqual(phone.services.rules.store.getState());
  });

  it('does not carry the auto-recovery opt-in', async () => {
    const { phone, tablet, clock } = await launchPair();
    await phone.services.settings.updateSettings({ isAutoRecoveryEnabled: true });
    await phone.services.rules.updatePolicy('axeos', { undervoltEnabled: true });

    await clock.advanceTime(SETTLE_MS);

    expect(tablet.services.settings.store.getState().isAutoRecoveryEnabled).toBe(false);
  });

  it('writes once per installation for an edit, and then no more', async () => {
    const { phone, cloud, clock } = await launchPair();
    const handleWrite = jest.fn();
    cloud.changes.subscribe(handleWrite);

    await addDevice(phone, 1);
    await clock.advanceTime(HOUR_MS);

    expect(handleWrite).toHaveBeenCalledTimes(2);
  });

  it('retries by itself after an outage', async () => {
    const { phone, tablet, clock } = await launchPair();
    phone.phone.setConditions({ isCloudReachable: false });
    await addDevice(phone, 1);
    await clock.advanceTime(SETTLE_MS);
    expect(getSyncState(phone).problems).toEqual([{ kind: 'unreachable' }]);

    phone.phone.setConditions({ isCloudReachable: true });
    await clock.advanceTime(MINUTE_MS / 2);

    expect(listMiners(tablet)).toHaveLength(1);
    expect(getSyncState(phone).problems).toEqual([]);
  });

  it('sends an edit from an outage at the next start', async () => {
    const { phone, tablet, clock } = await launchPair();
    phone.phone.setConditions({ isCloudReachable: false });
    await addDevice(phone, 1);
    phone.stop();
    phone.phone.setConditions({ isCloudReachable: true });

    await phone.restart();
    await clock.advanceTime(SETTLE_MS);

    expect(listMiners(tablet)).toHaveLength(1);
  });

  it('sends a pending edit when the app leaves the foreground', async () => {
    const { phone, cloud, clock } = await launchPair();
    const { id } = await addDevice(phone, 1);

    phone.phone.setConditions({ isInForeground: false });
    await clock.advanceTime(0);

    expect(cloud.documents.get(phone.services.installationId)).toContain(id);
  });

  it('reads a store without change events when the app returns', async () => {
    const { phone, tablet, clock } = await createPair();
    tablet.platform.syncStore.onRemoteChange = () => () => undefined;
    await tablet.start();
    await addDevice(phone, 1);
    await syncInOrder(phone);

    tablet.phone.setConditions({ isInForeground: true });
    await clock.advanceTime(0);

    expect(listMiners(tablet)).toHaveLength(1);
  });

  it('stops when sync is turned off', async () => {
    const { phone, tablet, clock } = await launchPair();
    await tablet.services.sync.setSyncEnabled(false);

    await addDevice(phone, 1);
    await clock.advanceTime(HOUR_MS);

    expect(listMiners(tablet)).toEqual([]);
  });
});

describe('an unreadable document', () => {
  it.each([
    ['empty', ''],
    ['not_json', '{"format":"hashhearth-fleet","formatVersion":1,"miners":[{'],
    ['oversized', ' '.repeat(1024 * 1024 + 1)],
    ['newer_format', '{"format":"hashhearth-fleet","formatVersion":2,"miners":[]}'],
  ])('changes nothing and is reported as %s', async (reason, text) => {
    const { phone, cloud } = await createPair();
    const miner = await addDevice(phone, 1);
    cloud.documents.set('other', text);

    await syncInOrder(phone);

    expect(listMiners(phone)).toEqual([miner]);
    expect(getSyncState(phone).problems).toContainEqual({
      kind: 'unreadable_document',
      problem: { reason },
    });
  });

  it('does not hold up the other documents', async () => {
    const { phone, tablet, cloud } = await createPair();
    cloud.documents.set('other', '{');
    await addDevice(phone, 1);

    await syncInOrder(phone, tablet);

    expect(listMinerNames(tablet)).toEqual(['Garage Gamma 1']);
  });

  it('is written again when it is the own one', async () => {
    const { phone, cloud } = await createPair();
    const { id } = await addDevice(phone, 1);
    cloud.documents.set(phone.services.installationId, '{');

    await syncInOrder(phone);

    expect(cloud.documents.get(phone.services.installationId)).toContain(id);
    expect(getSyncState(phone).problems).toEqual([]);
  });
});

describe('limits', () => {
  it('fits four installations of 500 miners into iCloud, and refuses a fifth', async () => {
    const environment = createSyncEnvironment();
    const apps = await Promise.all([1, 2, 3, 4, 5].map(() => createInstallation(environment)));
    await addDevices(apps[0], 500);

    await syncInOrder(...apps);

    const problems = apps.map((app) => getSyncState(app).problems);
    expect(problems).toEqual([[], [], [], [], [{ kind: 'store_full' }]]);
    expect(environment.cloud.documents.size).toBe(4);
    expect(listMiners(apps[4])).toHaveLength(500);
  });

  it('reports the miners beyond 500, and adds them once there is room', async () => {
    const { phone, tablet } = await createPair();
    await addDevices(phone, 499);
    await addDevices(tablet, 2, 499);
    await syncInOrder(tablet, phone);
    expect(getSyncState(phone).problems).toEqual([{ kind: 'miner_limit', skippedMinerCount: 1 }]);

    await phone.services.miners.deleteMiner(getMinerId(phone, 'Garage Gamma 0'));
    await syncInOrder(phone, tablet);

    expect(listMiners(phone)).toHaveLength(500);
    expect(listMinerNames(tablet)).toEqual(listMinerNames(phone));
  });
});
