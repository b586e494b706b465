import type { ScenarioContext } from '../scenario';
import { openDemoFleet, scrollBy, waitForText } from '../scenarioSteps';

const LONG_PRESS_MS = 900;
const LONGEST_NAME = 'Wohnzimmerheizung hinter dem Bücherregal';

/** Adds a device whose readings need a key, without the key. */
function addLockedMiner({ page, getDevice }: ScenarioContext) {
  return page.evaluate(async (host) => {
    const { miners } = await window.preview.loadServices();
    await miners.addMiners([
      {
        name: 'Cellar KBox',
        host,
        port: 80,
        type: 'json_asic',
        driverId: null,
        model: null,
        hardwareId: null,
        coin: 'BTC',
        mode: 'solo',
        capabilities: [],
        estimatedPowerW: null,
      },
    ]);
  }, getDevice('kbox').address);
}

export async function showEmptyFleet({ pressControl, capture }: ScenarioContext) {
  await pressControl('Not now');
  await capture('fleet-empty');
  await pressControl('Add miner');
  await capture('fleet-add');
}

export async function showHealthyFleet(context: ScenarioContext) {
  const { pressControl, capture } = context;
  await openDemoFleet(context);
  await capture('fleet-list');
  await pressControl('Grid view', 'radio');
  await capture('fleet-grid');
  await pressControl(/^Desk Gamma/);
  await capture('miner-detail');
  await scrollBy(context, 2000, 0.8);
  await capture('miner-detail-end');
}

export async function showProblems(context: ScenarioContext) {
  const { getDevice, runPolls, pressControl, capture } = context;
  await openDemoFleet(context);
  // The low-hashrate rule needs an average that spans 10 minutes.
  await runPolls(3, 300_000);
  getDevice('porch-ultra').faults.isOffline = true;
  getDevice('office-qaxe').faults.isStuck = true;
  getDevice('shelf-supra').faults.tempC = 84;
  getDevice('hall-heater').settings.isPaused = true;
  getDevice('shed-z15').faults.isPoolDown = true;
  getDevice('attic-hammer').faults.hashrateFactor = 0.4;
  await addLockedMiner(context);
  await runPolls(4, 60_000);
  // A log read that is in flight delays the miner's failed polls by its timeout.
  await waitForText(context, /^Offline$/);
  await capture('fleet-problems');
  await scrollBy(context, 2000);
  await capture('fleet-problems-end');
  await scrollBy(context, -2000);
  await pressControl('Grid view', 'radio');
  await scrollBy(context, 2000);
  await capture('fleet-problems-grid');
  await scrollBy(context, -2000);
  await pressControl(/^Porch Ultra/);
  await capture('miner-offline');
}

export async function showBlock(context: ScenarioContext) {
  const { page, getDevice, runPolls, capture } = context;
  await openDemoFleet(context);
  getDevice('desk-gamma').findBlock();
  await runPolls(1);
  await page.getByText('Block found').first().click();
  await capture('fleet-block');
}

export async function showNetworkProblems(context: ScenarioContext) {
  const { setConditions, skipTime, capture } = context;
  await openDemoFleet(context);
  await skipTime(240_000);
  await setConditions({ isOnWifi: false });
  await capture('fleet-no-wifi');
  await setConditions({ isOnWifi: true, localNetworkPermission: 'denied' });
  await capture('fleet-permission-denied');
}

export async function showSearchAndDeletion(context: ScenarioContext) {
  const { page, pressControl, capture } = context;
  await openDemoFleet(context);
  const { address } = context.lan.addMiner('bitaxe', { address: '192.168.1.44' });
  await page.evaluate(
    async (fields) => {
      const { miners } = await window.preview.loadServices();
      const [first] = miners.store.getState().miners.values();
      if (first) await miners.addMiners([{ ...first, ...fields, hardwareId: null }]);
    },
    { name: LONGEST_NAME, host: address },
  );
  await context.runPolls(1);
  await pressControl(/^Sort by/);
  await capture('fleet-sort');
  await pressControl('Temperature', 'radio');
  await page.getByLabel('Search miners').fill('gamma');
  await capture('fleet-search');

  await page.getByRole('button', { name: /^Desk Gamma/ }).click({ delay: LONG_PRESS_MS });
  await capture('fleet-delete');
  await pressControl('Cancel');
  await page.getByLabel('Search miners').fill('antminer s9');
  await capture('fleet-search-empty');
}

export async function showAlwaysOn(context: ScenarioContext) {
  await openDemoFleet(context);
  await context.pressControl(/^Settings$/);
  await context.pressControl(/^Always-on/);
  await context.capture('fleet-always-on');
}
