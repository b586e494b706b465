import type { PoolChange } from '../src/domain/minerSettings';
import type { ControlService } from '../src/services/control/controlService';
import type { SavedPoolDraft } from '../src/services/control/savedPoolService';
import { TestApp, type TestMiner, type TestMinerOptions } from './testApp';

export const NEW_POOL: PoolChange = {
  host: 'solo.example',
  port: 21496,
  worker: 'bc1qnew.desk',
  password: 'new-secret',
};

export const SAVED_POOL_DRAFT: SavedPoolDraft = {
  name: 'Solo lottery',
  host: 'solo.example',
  port: 21496,
  worker: 'bc1qnew',
  coin: 'BTC',
  mode: 'solo',
};

/** A running app with miners that have been polled once. */
export async function launchControlApp(...entries: [string, TestMinerOptions?][]) {
  const app = await TestApp.launch();
  const miners = await app.addMiners(entries);
  await app.advancePolls(1);
  const [first, second, third] = miners as [TestMiner, TestMiner, TestMiner];
  const runControl = <Result>(operation: (control: ControlService) => Promise<Result>) =>
    app.clock.runUntilSettled(operation(app.services.control));
  return { app, miners, ...first, first, second, third, runControl };
}
