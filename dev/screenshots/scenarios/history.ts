import type { Page } from 'playwright-core';

import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import type { ScenarioContext } from '../scenario';

const RANGE_NAMES = {
  '15m': 'Last 15 minutes',
  '24h': 'Last 24 hours',
  '7d': 'Last 7 days',
  '30d': 'Last 30 days',
  '1y': 'Last year',
};

/** Leaves the mouse button down at `fraction` of the chart's width. */
async function dragChart(page: Page, name: RegExp, fraction: number): Promise<void> {
  const chart = page.getByRole('img', { name }).filter({ visible: true }).last();
  const box = await chart.boundingBox();
  if (!box) throw new Error(`No visible chart with name=${String(name)}`);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width * 0.8, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, y, { steps: 6 });
}

async function openDashboard({ loadDemoFleet, pressControl }: ScenarioContext): Promise<void> {
  await loadDemoFleet();
  await pressControl('Not now');
}

export async function showFleetGraph(context: ScenarioContext) {
  const { page, capture, pressControl, getDevice, runPolls } = context;
  await openDashboard(context);
  getDevice('shelf-supra').faults.tempC = 82;
  await runPolls(4);
  await capture('history-dashboard');
  await pressControl('Fleet graph');
  await capture('history-graph-1h');
  for (const [rangeId, name] of Object.entries(RANGE_NAMES)) {
    await pressControl(name, 'radio');
    await capture(`history-graph-${rangeId}`);
  }

  await pressControl('Last 24 hours', 'radio');
  await dragChart(page, /^Hashrate chart\. Last 24/, 0.28);
  await capture('history-graph-drag');
  await page.mouse.up();
  await dragChart(page, /^Temperature chart/, 0.51);
  await capture('history-graph-drag-gap');
  await page.mouse.up();

  await pressControl('Scrypt', 'radio');
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.setViewportSize({ width: height, height: width });
  await capture('history-graph-rotated');
}

export async function showFleetGraphStates(context: ScenarioContext) {
  const { capture, pressControl, loadDemoFleet, setConditions, skipTime } = context;
  await pressControl('Not now');
  await pressControl('Fleet graph');
  await capture('history-graph-no-miners');
  await loadDemoFleet();
  await setConditions({ isOnWifi: false });
  await capture('history-graph-no-wifi');
  await skipTime(2 * DAY_MS);
  await pressControl('Last 24 hours', 'radio');
  await capture('history-graph-no-readings');
}

export async function showFirstSamples(context: ScenarioContext) {
  const { page, capture, pressControl, runPolls } = context;
  await openDashboard(context);
  await page.evaluate(async () => {
    const { database, history } = await window.preview.loadServices();
    await database.runTransaction((transaction) =>
      transaction.runScript('DELETE FROM samples; DELETE FROM rollups'),
    );
    await history.reloadHistory();
  });
  await runPolls(1);
  await capture('history-first-dashboard');
  await pressControl('Fleet graph');
  await capture('history-first-graph');
  await runPolls(3, 16 * MINUTE_MS);
  await capture('history-sparse-1h');
  await pressControl('Last 15 minutes', 'radio');
  await runPolls(2, 6 * MINUTE_MS);
  await capture('history-sparse-15m');
}

export async function showMinerHistory(context: ScenarioContext) {
  const { page, capture, pressControl, getDevice, runPolls } = context;
  await openDashboard(context);
  await pressControl(/^Desk Gamma/);
  await capture('history-miner-1h');
  await pressControl('Last 30 days', 'radio');
  await dragChart(page, /^Hashrate chart\. Last 30/, 0.6);
  await capture('history-miner-drag');
  await page.mouse.up();

  await pressControl('Last hour', 'radio');
  const device = getDevice('desk-gamma');
  device.settings.isPaused = true;
  await runPolls(3, 30_000);
  await capture('history-miner-standby');
  device.faults.isOffline = true;
  await runPolls(2, 60_000);
  await capture('history-miner-offline');
}
