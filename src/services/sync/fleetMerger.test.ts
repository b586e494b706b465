import { addToFleet } from '../../../dev/simulators/addToFleet';
import {
  addDevice,
  createPair,
  exportFleetText,
  getMinerId,
  listMinerNames,
  listMiners,
  syncInOrder,
} from '../../../test/syncHarness';
import { TestApp } from '../../../test/testApp';
import { createServices } from '../createServices';

const CREDENTIAL = { username: null, secret: 'device-secret' };

function readValue(app: TestApp, sql: string) {
  return app.database.engine.exec(sql)[0]?.values[0]?.[0];
}

/** The phone has polled an overheating miner, which the tablet then adds by itself. */
async function addOnBoth() {
  const { phone, tablet, clock } = await createPair();
  await phone.start();
  const { id: oldId, device } = await phone.addMiner('bitaxe', { faults: { tempC: 90 } });
  await phone.services.credentials.saveCredential(oldId, CREDENTIAL);
  await phone.services.rules.updateOverride(oldId, { maxTempC: 80 });
  await phone.advancePolls(5);
  const entries = [{ host: device.address, secret: null }];
  const [added] = await clock.runUntilSettled(addToFleet(tablet.services, entries));
  return { phone, tablet, oldId, newId: added.id };
}

describe('a device that two installations added', () => {
  it('becomes one miner with the local history, credential and override', async () => {
    const { phone, tablet, oldId, newId } = await addOnBoth();
    const sampleCount = readValue(phone, 'SELECT count(*) FROM samples');

    await syncInOrder(tablet, phone);

    expect(listMiners(phone)).toMatchObject([{ id: newId }]);
    expect(sampleCount).toBeGreaterThan(0);
    expect(readValue(phone, 'SELECT count(*) FROM samples')).toBe(sampleCount);
    expect(phone.getStatus(newId).state).toBe('online');
    expect(phone.services.rules.getThreshold({ id: newId, type: 'axeos' }).maxTempC).toBe(80);
    expect(await phone.services.credentials.readCredential(newId)).toEqual(CREDENTIAL);
    expect(await phone.services.credentials.readCredential(oldId)).toBeNull();
  });

  it('does not repeat the alert of an incident that continues', async () => {
    const { phone, tablet, newId } = await addOnBoth();

    await syncInOrder(tablet, phone);
    await phone.advancePolls(10);

    expect(phone.phone.notifications).toHaveLength(1);
    expect(readValue(phone, 'SELECT group_concat(miner_id) FROM alerts')).toBe(newId);
  });

  it('keeps its id and credential while the secure store is locked', async () => {
    const { phone, tablet } = await createPair();
    const { id } = await addDevice(phone, 1, { credential: CREDENTIAL });
    await addDevice(tablet, 1);
    phone.services = await createServices(phone.platform);
    phone.phone.setConditions({ isSecretStoreLocked: true });
    const logSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);

    await syncInOrder(tablet, phone);

    logSpy.mockRestore();
    expect(listMiners(phone)).toMatchObject([{ id }]);
    expect(phone.services.sync.store.getState().problems).toEqual([{ kind: 'storage_failed' }]);
  });
});

describe('a device that one installation has twice', () => {
  it('keeps the older row, and the credential of either', async () => {
    const { phone } = await createPair();
    await addDevice(phone, 1);
    const { id } = await addDevice(phone, 1, { host: 'gamma.local', credential: CREDENTIAL });

    await syncInOrder(phone);

    expect(readValue(phone, 'SELECT group_concat(miner_key) FROM miners')).toBe('1');
    expect(await phone.services.credentials.readCredential(id)).toEqual(CREDENTIAL);
  });

  it('stays when the user has deleted its duplicate', async () => {
    const { phone, tablet } = await createPair();
    await addDevice(phone, 1, { name: 'Original' });
    const duplicate = await addDevice(phone, 1, { host: 'gamma.local' });
    await phone.services.miners.deleteMiner(duplicate.id);

    await syncInOrder(phone, tablet, phone);

    expect([listMinerNames(phone), listMinerNames(tablet)]).toEqual([['Original'], ['Original']]);
  });
});

describe('a miner that another installation deleted', () => {
  async function deleteOnTablet() {
    const { phone, tablet } = await createPair();
    const { id } = await addDevice(phone, 1, { credential: CREDENTIAL });
    await syncInOrder(phone, tablet);
    await tablet.services.miners.deleteMiner(id);
    await syncInOrder(tablet);
    return phone;
  }

  it('loses its credential', async () => {
    const phone = await deleteOnTablet();

    await syncInOrder(phone);

    expect(phone.phone.secrets.size).toBe(0);
  });

  it('loses its credential at a later sync when the secure store was locked', async () => {
    const phone = await deleteOnTablet();
    phone.phone.setConditions({ isSecretStoreLocked: true });
    await syncInOrder(phone);
    expect(listMiners(phone)).toEqual([]);

    phone.phone.setConditions({ isSecretStoreLocked: false });
    await syncInOrder(phone);

    expect(phone.phone.secrets.size).toBe(0);
  });
});

describe('the app killed during a sync', () => {
  /** The next sync of the phone renames, deletes, adds, changes a rule and sends a miner. */
  async function prepareBusySync() {
    const { phone, tablet, cloud, clock } = await createPair();
    const deleted = await addDevice(phone, 1, { credential: CREDENTIAL });
    await syncInOrder(phone, tablet);
    const joined = await addDevice(phone, 2, { credential: CREDENTIAL });
    await phone.services.rules.updateOverride(joined.id, { maxTempC: 80 });
    await addDevice(phone, 3);
    await addDevice(tablet, 2);
    await addDevice(tablet, 4);
    await tablet.services.miners.deleteMiner(deleted.id);
    await tablet.services.rules.updateThreshold('axeos', { maxTempC: 65 });
    await syncInOrder(tablet);

    const databaseFile = phone.database.exportFile();
    const documents = [...cloud.documents];
    return async function copyPhone() {
      documents.forEach(([installationId, text]) => cloud.documents.set(installationId, text));
      const copy = await TestApp.create({ cloud, clock, databaseFile: databaseFile.slice() });
      phone.phone.secrets.forEach((value, key) => copy.phone.secrets.set(key, value));
      return copy;
    };
  }

  async function killAtStatement(app: TestApp, statementIndex: number) {
    app.database.killAfterStatements(statementIndex);
    await syncInOrder(app);
    app.database.recoverFromKill();
    app.services = await createServices(app.platform);
  }

  it('has the old or the new records at every step, and finishes after a restart', async () => {
    const logSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const copyPhone = await prepareBusySync();
    const reference = await copyPhone();
    const textBefore = await exportFleetText(reference);
    const countBefore = reference.database.statementCount;
    await syncInOrder(reference);
    const statementCount = reference.database.statementCount - countBefore;
    const textAfter = await exportFleetText(reference);
    const textsAfterKill = new Set<string>();

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
      const phone = await copyPhone();
      await killAtStatement(phone, statementIndex);

      textsAfterKill.add(await exportFleetText(phone));
      const joinedId = getMinerId(phone, 'Garage Gamma 2');
      expect(await phone.services.credentials.readCredential(joinedId)).toEqual(CREDENTIAL);
      await syncInOrder(phone);
      expect(phone.phone.cloud.documents.get(phone.services.installationId)).toBe(textAfter);
      expect(phone.phone.secrets).toEqual(reference.phone.secrets);
    }

    logSpy.mockRestore();
    expect([...textsAfterKill]).toEqual([textBefore, textAfter]);
  }, 120_000);
});
