import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import type { ScenarioContext } from '../scenario';

async function openDemoFleet({ loadDemoFleet, pressControl, runPolls }: ScenarioContext) {
  await loadDemoFleet();
  await pressControl('Not now');
  await runPolls(1);
}

export async function alertHistory(context: ScenarioContext): Promise<void> {
  const { page, getDevice, runPolls, skipTime, setConditions, pressControl, capture } = context;
  await openDemoFleet(context);
  await pressControl(/^Alerts/);
  await capture('alerts-empty');

  getDevice('office-qaxe').submitShare(187e9);
  getDevice('hall-heater').faults.tempC = 108;
  getDevice('garage-doge').faults.isStuck = true;
  await runPolls(3);
  await skipTime(5 * HOUR_MS);
  await pressControl('Back');
  await page.evaluate(async () => {
    const { miners } = await window.preview.loadServices();
    const miner = [...miners.store.getState().miners.values()].find(
      ({ name }) => name === 'Office QAxe',
    );
    if (miner) await miners.deleteMiner(miner.id);
  });
  getDevice('desk-gamma').settings.activePoolIndex = 1;
  getDevice('porch-ultra').faults.isOffline = true;
  await runPolls(3, MINUTE_MS);
  await pressControl(/^Alerts/);
  await pressControl('1 h', 'radio');
  await page.getByText(/^Muted until/).waitFor();
  await capture('alerts');

  await pressControl('Blocks', 'radio');
  await setConditions({ notificationPermission: 'denied', isInForeground: true });
  await capture('alerts-filtered-denied');
  await pressControl('Clear history');
  await capture('alerts-clear');
}

export async function alertLimits(context: ScenarioContext): Promise<void> {
  const { page, pressControl, capture } = context;
  await openDemoFleet(context);
  await pressControl(/^Alerts/);
  await pressControl('Review alert limits');
  await capture('thresholds');

  await pressControl('CGMiner ASIC', 'radio');
  await page.getByLabel('Minimum hashrate').fill('140');
  await page.getByLabel('Minimum hashrate').blur();
  await capture('thresholds-error');
  await page.getByText('Set limits for one miner').evaluate((element) => element.scrollIntoView());
  await capture('thresholds-overrides');
  await pressControl(/^Hall heater, \d+°C$/);
  await capture('thresholds-miner');
}

export async function blockFound(context: ScenarioContext): Promise<void> {
  const { getDevice, runPolls, pressControl, capture } = context;
  await openDemoFleet(context);
  const device = getDevice('desk-gamma');
  device.findBlock();
  await runPolls(1);
  await capture('celebration');
  await pressControl('Tap anywhere to close');
  await capture('block-card');

  for (const pool of device.settings.pools) {
    pool.worker = 'bc1q0example0unknown0wallet0address0000000000.desk-gamma';
  }
  await runPolls(1);
  await pressControl(/^Desk Gamma/);
  await capture('pool-change');
}

export async function longAlertHistory({
  page,
  pressControl,
  capture,
}: ScenarioContext): Promise<void> {
  await pressControl('Not now');
  await page.evaluate(async () => {
    const { alerts, database } = await window.preview.loadServices();
    const newAlerts = Array.from({ length: 300 }, (_, index) => ({
      minerId: null,
      minerName: 'Heater behind the garage freezer, left 2',
      minerType: index % 2 ? ('axeos' as const) : ('cgminer' as const),
      createdAt: Date.now() - (300 - index) * 3_600_000,
      details: { kind: 'recovery', event: 'gave_up', attempts: 3 } as const,
    }));
    await database.runTransaction((transaction) => alerts.appendAlerts(transaction, newAlerts));
  });
  await pressControl(/^Alerts/);
  await page.getByText('Auto-recovery gave up').first().hover();
  await page.mouse.wheel(0, 1750);
  await capture('alerts-paged');
}
