import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  addDevice,
  addDevices,
  createPair,
  exportFleetText,
  getMinerId,
  importFile,
  listMinerNames,
  listMiners,
  previewFile,
  syncInOrder,
} from '../../../test/syncHarness';
import { TestApp } from '../../../test/testApp';
import { MAX_IMPORT_BYTES } from '../../constants/limits';
import { MinerLimitError } from '../minerService';

const NO_CHANGES = { addedCount: 0, updatedCount: 0, deletedCount: 0, ruleCount: 0 };

it('opens a document of format version 1 whole', async () => {
  const path = join(__dirname, '../../../test/fixtures/sync-document-v1.json');
  const text = readFileSync(path, 'utf8');
  const app = await TestApp.create();

  await importFile(app, text);

  expect(listMinerNames(app)).toEqual(['Desk Gamma', 'Küche ⛏️', 'Shed Z15']);
  expect(JSON.parse(await exportFleetText(app))).toEqual(JSON.parse(text));
});

describe('a file with an addition, an edit, a deletion and a rule', () => {
  const summary = { addedCount: 1, updatedCount: 1, deletedCount: 1, ruleCount: 1 };

  async function exportChangedFleet() {
    const { phone, tablet } = await createPair();
    const renamed = await addDevice(phone, 1);
    const deleted = await addDevice(phone, 2);
    await importFile(tablet, await exportFleetText(phone));
    await phone.services.miners.updateMiner(renamed.id, { name: 'Renamed' });
    await phone.services.miners.deleteMiner(deleted.id);
    await phone.services.rules.updateThreshold('axeos', { maxTempC: 65 });
    await addDevice(phone, 3);
    return { tablet, text: await exportFleetText(phone) };
  }

  it('is previewed without a change to the fleet', async () => {
    const { tablet, text } = await exportChangedFleet();
    const minersBefore = listMiners(tablet);

    expect((await previewFile(tablet, text)).summary).toEqual(summary);
    expect(listMiners(tablet)).toEqual(minersBefore);
  });

  it('is applied by the import', async () => {
    const { tablet, text } = await exportChangedFleet();

    expect(await importFile(tablet, text)).toEqual(summary);
    expect(listMinerNames(tablet)).toEqual(['Garage Gamma 3', 'Renamed']);
  });
});

it('keeps an edit that is newer than the file', async () => {
  const app = await TestApp.create();
  const { id } = await addDevice(app, 1);
  const backup = await exportFleetText(app);
  await app.services.miners.updateMiner(id, { name: 'Renamed' });

  expect(await importFile(app, backup)).toEqual(NO_CHANGES);
  expect(listMinerNames(app)).toEqual(['Renamed']);
});

it('refuses an oversized file without reading it', async () => {
  const app = await TestApp.create();
  const readText = jest.fn();
  const sizeBytes = MAX_IMPORT_BYTES + 1;
  app.platform.files.pickFile = () => Promise.resolve({ sizeBytes, readText });

  expect(await app.services.sync.previewImport()).toEqual({ problem: { reason: 'oversized' } });
  expect(readText).not.toHaveBeenCalled();
});

it('refuses a file that would take the fleet past 500 miners', async () => {
  const { phone, tablet } = await createPair();
  await addDevices(phone, 499);
  await addDevices(tablet, 2, 499);
  phone.phone.pickedFileText = await exportFleetText(tablet);

  expect(await phone.services.sync.previewImport()).toEqual({ problem: { reason: 'miner_limit' } });
});

describe('a backup of a miner that was deleted since', () => {
  async function deleteAfterBackup() {
    const { phone, tablet } = await createPair();
    const { id } = await addDevice(phone, 1);
    await phone.services.rules.updateOverride(id, { maxTempC: 80 });
    const backup = await exportFleetText(phone);
    await phone.services.miners.deleteMiner(id);
    await syncInOrder(phone, tablet);
    return { phone, tablet, backup };
  }

  it('offers the miner, and leaves it deleted unless the user asks', async () => {
    const { phone, backup } = await deleteAfterBackup();

    expect((await previewFile(phone, backup)).restorableCount).toBe(1);
    expect(await importFile(phone, backup)).toEqual(NO_CHANGES);
  });

  it('restores the miner with its override on every installation', async () => {
    const { phone, tablet, backup } = await deleteAfterBackup();

    await importFile(phone, backup, true);
    await syncInOrder(phone, tablet, phone);

    for (const app of [phone, tablet]) {
      const thresholds = listMiners(app).map(app.services.rules.getThreshold);
      expect(thresholds).toMatchObject([{ maxTempC: 80 }]);
    }
  });

  it('restores the miner again after a second deletion', async () => {
    const { phone, backup } = await deleteAfterBackup();
    await importFile(phone, backup, true);
    await phone.services.miners.deleteMiner(getMinerId(phone, 'Garage Gamma 1'));

    await importFile(phone, backup, true);

    expect(listMinerNames(phone)).toEqual(['Garage Gamma 1']);
  });

  it('does not offer a device that the user has added again', async () => {
    const { phone, backup } = await deleteAfterBackup();
    await addDevice(phone, 1);

    expect((await previewFile(phone, backup)).restorableCount).toBe(0);
  });

  it('restores nothing into a full fleet', async () => {
    const { phone, backup } = await deleteAfterBackup();
    await addDevices(phone, 500, 2);

    await expect(importFile(phone, backup, true)).rejects.toThrow(MinerLimitError);
  });
});
