import Papa from 'papaparse';

import { readAlerts } from '../../../test/alertHarness';
import { START_TIME_MS } from '../../../test/manualClock';
import { TestWorld } from '../../../test/testWorld';
import { MAX_ALERT_COUNT } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import type { NewAlert } from '../../db/alertRepository';
import { FIRST_PAGE_ROW_COUNTS } from './alertHistory';

/** Appends `alertCount` alerts, one minute apart. */
function appendAlerts(world: TestWorld, alertCount: number, overrides: Partial<NewAlert> = {}) {
  const alerts = Array.from({ length: alertCount }, (_, index): NewAlert => ({
    minerId: null,
    minerName: 'Desk',
    minerType: 'axeos',
    createdAt: START_TIME_MS + index * MINUTE_MS,
    details: { kind: 'high_temp', tempC: 80, maxTempC: 70 },
    ...overrides,
  }));
  const { services } = world;
  return services.database.runTransaction((transaction) =>
    services.alerts.appendAlerts(transaction, alerts),
  );
}

async function exportRows(world: TestWorld) {
  await world.services.alerts.exportHistory();
  return Papa.parse<Record<string, string>>(world.phone.sharedFiles[0]?.text ?? '', {
    header: true,
  }).data;
}

it('keeps the newest 10,000 alerts, and reads one page of them', async () => {
  const world = await TestWorld.create();

  await appendAlerts(world, MAX_ALERT_COUNT + 5);

  const [section] = await world.services.alerts.readSections(null, FIRST_PAGE_ROW_COUNTS);
  expect(section?.alertCount).toBe(MAX_ALERT_COUNT);
  expect(section?.alerts).toHaveLength(FIRST_PAGE_ROW_COUNTS.axeos);
  expect(section?.alerts[0]?.id).toBe(MAX_ALERT_COUNT + 5);
});

it('groups by miner type and filters by kind', async () => {
  const world = await TestWorld.create();
  const details = { kind: 'low_hash', cause: 'pool_down' } as const;
  await appendAlerts(world, 2, { minerType: 'cgminer', details });
  await appendAlerts(world, 3, { minerType: 'json_asic' });
  await appendAlerts(world, 1, { details });

  const sections = await world.services.alerts.readSections('low_hash', FIRST_PAGE_ROW_COUNTS);

  expect(sections).toMatchObject([
    { minerType: 'axeos', alertCount: 1, alerts: [{ details }] },
    { minerType: 'cgminer', alertCount: 2 },
  ]);
});

it('counts unread alerts across a clearing and a restart', async () => {
  const world = await TestWorld.launch();
  await appendAlerts(world, 5);
  await world.services.alerts.markAllRead();
  await world.services.alerts.clearHistory();
  await appendAlerts(world, 2);

  await world.restart();

  expect(world.services.alerts.store.getState().unreadCount).toBe(2);
});

it('stores a value above the 64-bit integer range', async () => {
  const world = await TestWorld.create();
  const details = { kind: 'best_share', bestShare: 7e20, previousShare: 1 } as const;

  await appendAlerts(world, 1, { details });

  expect(await readAlerts(world)).toMatchObject([{ details }]);
});

it("keeps a deleted miner's alerts and labels them in the export", async () => {
  const world = await TestWorld.launch();
  const { id } = await world.addMiner('bitaxe');
  await appendAlerts(world, 1, { minerId: id });

  await world.services.miners.deleteMiner(id);

  expect(await exportRows(world)).toEqual([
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
  const world = await TestWorld.launch();
  const { id } = await world.addMiner('bitaxe');
  await appendAlerts(world, 1, { minerId: id, minerName });

  expect(await exportRows(world)).toMatchObject([
    { Miner: `'${minerName}`, Alert: `'${minerName} is running hot` },
  ]);
});

describe('markers', () => {
  it('are thinned over the whole range', async () => {
    const world = await TestWorld.create();
    await appendAlerts(world, 6000);
    const toAt = START_TIME_MS + 6000 * MINUTE_MS;

    const markers = await world.services.alerts.readAlertMarkers({ fromAt: START_TIME_MS, toAt });

    expect(markers.length).toBeLessThanOrEqual(61);
    expect(markers.at(-1)?.createdAt).toBeGreaterThanOrEqual(toAt - 100 * MINUTE_MS);
  });

  it('are limited to the range and the miner', async () => {
    const world = await TestWorld.launch();
    const { id: minerId } = await world.addMiner('bitaxe');
    await appendAlerts(world, 3, { minerId });
    await appendAlerts(world, 3, { details: { kind: 'low_hash', cause: 'pool_down' } });
    const createdAt = START_TIME_MS + MINUTE_MS;

    const query = { fromAt: createdAt - 1, toAt: createdAt + 1, minerId };

    expect(await world.services.alerts.readAlertMarkers(query)).toEqual([
      { createdAt, kind: 'high_temp' },
    ]);
  });
});
