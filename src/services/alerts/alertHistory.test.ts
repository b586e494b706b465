import Papa from 'papaparse';

import { readAlerts } from '../../../test/alertHarness';
import { START_TIME_MS } from '../../../test/manualClock';
import { TestApp } from '../../../test/testApp';
import { MAX_ALERT_COUNT } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import type { NewAlert } from '../../db/alertRepository';
import { FIRST_PAGE_ROW_COUNTS } from './alertHistory';

/** Appends `alertCount` alerts, one minute apart. */
function appendAlerts(app: TestApp, alertCount: number, overrides: Partial<NewAlert> = {}) {
  const alerts = Array.from({ length: alertCount }, (_, index): NewAlert => ({
    minerId: null,
    minerName: 'Desk',
    minerType: 'axeos',
    createdAt: START_TIME_MS + index * MINUTE_MS,
    details: { kind: 'high_temp', tempC: 80, maxTempC: 70 },
    ...overrides,
  }));
  const { services } = app;
  return services.database.runTransaction((transaction) =>
    services.alerts.appendAlerts(transaction, alerts),
  );
}

async function exportRows(app: TestApp) {
  await app.services.alerts.exportHistory();
  return Papa.parse<Record<string, string>>(app.phone.sharedFiles[0]?.text ?? '', {
    header: true,
  }).data;
}

it('keeps the newest 10,000 alerts', async () => {
  const app = await TestApp.create();

  await appendAlerts(app, MAX_ALERT_COUNT + 5);

  const [section] = await app.services.alerts.readSections(null, FIRST_PAGE_ROW_COUNTS);
  expect(section?.alertCount).toBe(MAX_ALERT_COUNT);
  expect(section?.alerts[0]?.id).toBe(MAX_ALERT_COUNT + 5);
});

it('reads one page of a section', async () => {
  const app = await TestApp.create();
  await appendAlerts(app, FIRST_PAGE_ROW_COUNTS.axeos + 5);

  const [section] = await app.services.alerts.readSections(null, FIRST_PAGE_ROW_COUNTS);

  expect(section?.alerts).toHaveLength(FIRST_PAGE_ROW_COUNTS.axeos);
});

it('groups by miner type and filters by kind', async () => {
  const app = await TestApp.create();
  const details = { kind: 'low_hash', cause: 'pool_down' } as const;
  await appendAlerts(app, 2, { minerType: 'cgminer', details });
  await appendAlerts(app, 3, { minerType: 'json_asic' });
  await appendAlerts(app, 1, { details });

  const sections = await app.services.alerts.readSections('low_hash', FIRST_PAGE_ROW_COUNTS);

  expect(sections).toMatchObject([
    { minerType: 'axeos', alertCount: 1, alerts: [{ details }] },
    { minerType: 'cgminer', alertCount: 2 },
  ]);
});

it('counts unread alerts across a clearing and a restart', async () => {
  const app = await TestApp.launch();
  await appendAlerts(app, 5);
  await app.services.alerts.markAllRead();
  await app.services.alerts.clearHistory();
  await appendAlerts(app, 2);

  await app.restart();

  expect(app.services.alerts.store.getState().unreadCount).toBe(2);
});

it('stores a value above the 64-bit integer range', async () => {
  const app = await TestApp.create();
  const details = { kind: 'best_share', bestShare: 7e20, previousShare: 1 } as const;

  await appendAlerts(app, 1, { details });

  expect(await readAlerts(app)).toMatchObject([{ details }]);
});

it("keeps a deleted miner's alerts and labels them in the export", async () => {
  const app = await TestApp.launch();
  const { id } = await app.addMiner('bitaxe');
  await appendAlerts(app, 1, { minerId: id });

  await app.services.miners.deleteMiner(id);

  expect(await exportRows(app)).toEqual([
    {
      'Time (UTC)': '2027-01-10T09:00:00.000Z',
      Miner: 'Desk (deleted miner)',
      Type: 'AxeOS',
      Kind: 'Heat',
      Alert: 'Desk is running hot',
      Details: '80°C, above your 70°C limit.',
      Notified: 'No',
    },
  ]);
});

it.each(['=1+1', '@SUM(1,"2")', '-1\n+1'])('exports the name %j as text', async (minerName) => {
  const app = await TestApp.launch();
  const { id } = await app.addMiner('bitaxe');
  await appendAlerts(app, 1, { minerId: id, minerName });

  expect(await exportRows(app)).toMatchObject([
    { Miner: `'${minerName}`, Alert: `'${minerName} is running hot` },
  ]);
});

describe('markers', () => {
  it('are downsampled over the whole range', async () => {
    const app = await TestApp.create();
    await appendAlerts(app, 6000);
    const toAt = START_TIME_MS + 6000 * MINUTE_MS;

    const markers = await app.services.alerts.readAlertMarkers({ fromAt: START_TIME_MS, toAt });

    expect(markers.length).toBeLessThanOrEqual(61);
    expect(markers.at(-1)?.createdAt).toBeGreaterThanOrEqual(toAt - 100 * MINUTE_MS);
  });

  it('are limited to the range and the miner', async () => {
    const app = await TestApp.launch();
    const { id: minerId } = await app.addMiner('bitaxe');
    await appendAlerts(app, 3, { minerId });
    await appendAlerts(app, 3, { details: { kind: 'low_hash', cause: 'pool_down' } });
    const createdAt = START_TIME_MS + MINUTE_MS;

    const query = { fromAt: createdAt - 1, toAt: createdAt + 1, minerId };

    expect(await app.services.alerts.readAlertMarkers(query)).toEqual([
      { createdAt, kind: 'high_temp' },
    ]);
  });
});
