import { ADDRESS_LIST_MAX_AGE_MS } from '../../bridge/bridgeProtocol';
import type { ScenarioContext } from '../scenario';
import { openDemoFleet, slideToConfirm, waitForText } from '../scenarioSteps';

/** expo-sqlite shares one connection per file, so `sql` runs on the app's connection. */
function executeSql({ page }: ScenarioContext, sql: string) {
  return page.evaluate(async (statement) => {
    const connection = await window.preview.platform.openDatabase();
    await connection.execAsync(statement);
  }, sql);
}

/** As a sync would, while one of the miner's screens is open. */
function deleteMiner({ page }: ScenarioContext, name: string) {
  return page.evaluate(async (minerName) => {
    const { miners } = await window.preview.loadServices();
    for (const miner of miners.store.getState().miners.values()) {
      if (miner.name === minerName) await miners.deleteMiner(miner.id);
    }
  }, name);
}

export async function showStorageError(context: ScenarioContext) {
  await openDemoFleet(context);
  await executeSql(context, 'PRAGMA query_only = ON');
  await context.runPolls(1);
  await context.capture('storage-error');
  // The app logs the failed writes that this scenario caused.
  context.pageErrors.length = 0;
}

export async function showStartupError(context: ScenarioContext) {
  await waitForText(context, 'Not now');
  await executeSql(context, 'PRAGMA user_version = 999');
  await context.page.reload();
  await waitForText(context, 'Can’t open your data');
  await context.capture('startup-error');
}

export async function showRenderError(context: ScenarioContext) {
  await openDemoFleet(context);
  await context.page.evaluate(async () => {
    const { store } = (await window.preview.loadServices()).locale;
    const formatter = Object.assign({}, store.getState().formatter, { splitRate: undefined });
    store.setState({ formatter });
  });
  await waitForText(context, 'Try again');
  // React logs the error that this scenario caused.
  context.pageErrors.length = 0;
  await context.capture('render-error');
}

export async function showReconnecting(context: ScenarioContext) {
  await openDemoFleet(context);
  await context.pressControl(/^Desk Gamma/);
  await context.pressControl('Reboot');
  await slideToConfirm(context, 'Slide to reboot');
  await waitForText(context, /^Reconnecting/);
  await context.capture('miner-reconnecting');
}

export async function showDeletedMiner(context: ScenarioContext) {
  const { capture, pressControl } = context;
  await openDemoFleet(context);
  await pressControl(/^Desk Gamma/);
  await pressControl('Control');
  await waitForText(context, 'Core voltage');
  await deleteMiner(context, 'Desk Gamma');
  await capture('deleted-control');
  await pressControl('Back');
  await capture('deleted-detail');
}

export async function showDeletedMinerLimits(context: ScenarioContext) {
  const { capture, pressControl } = context;
  await openDemoFleet(context);
  await pressControl(/^Desk Gamma/);
  await pressControl(/^Alert limits/);
  await deleteMiner(context, 'Desk Gamma');
  await capture('deleted-limits');
  await pressControl('Close');
  await capture('deleted-fleet');
}

export async function findMovedMiner(context: ScenarioContext) {
  const { capture, getDevice, lan, pressControl, runPolls } = context;
  await openDemoFleet(context);
  getDevice('desk-gamma').faults.isOffline = true;
  await runPolls(3, 60_000);
  await waitForText(context, 'Find it');
  await capture('find-miner');
  getDevice('desk-gamma').faults.isOffline = false;
  lan.moveMiner(getDevice('desk-gamma'), '192.168.1.45');
  await context.page.waitForTimeout(ADDRESS_LIST_MAX_AGE_MS);
  await pressControl(/^Find Desk Gamma/);
  await waitForText(context, /^Found Desk Gamma/);
  await capture('find-miner-found');
}

export async function scanMovedMiner(context: ScenarioContext) {
  const { capture, getDevice, lan, pressControl } = context;
  await openDemoFleet(context);
  lan.moveMiner(getDevice('desk-gamma'), '192.168.1.45');
  await pressControl('Add miner');
  await pressControl('Scan network');
  await waitForText(context, 'Moved');
  await capture('scan-moved');
}
