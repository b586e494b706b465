import { readFile } from 'node:fs/promises';

import type { ScenarioContext } from '../scenario';

async function pickFile({ page, pressControl }: ScenarioContext, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl('Import fleet file'),
  ]);
  await chooser.setFiles({ name: 'fleet.json', mimeType: 'application/json', buffer });
}

export async function showSync(context: ScenarioContext) {
  const { page, capture, pressControl, loadDemoFleet, setConditions } = context;
  const scrollToSync = () =>
    page.getByText('Sync', { exact: true }).evaluate((element) => element.scrollIntoView());
  await loadDemoFleet();
  await pressControl('Not now');
  await pressControl(/^Settings$/);
  await scrollToSync();
  await capture('sync-off');
  await pressControl('Sync with iCloud', 'switch');
  await page.getByText('No other device yet').waitFor();
  await scrollToSync();
  await capture('sync-on');

  await setConditions({ isCloudReachable: false });
  await pressControl('Sync now');
  await pickFile(context, Buffer.from('name,host'));
  await scrollToSync();
  await capture('sync-problems');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl('Export fleet file'),
  ]);
  await page.evaluate(async () => {
    const { miners } = await window.preview.loadServices();
    const minerIds = [...miners.store.getState().miners.keys()].slice(0, 2);
    for (const minerId of minerIds) await miners.deleteMiner(minerId);
  });
  await pickFile(context, await readFile(await download.path()));
  await page.getByText('Import this file?').waitFor();
  await capture('sync-import-preview');
  await pressControl(/^Import$/);
  await page.getByText('Fleet file imported').waitFor();
  await capture('sync-import-result');
}
