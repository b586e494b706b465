import type { WidgetSnapshot } from '../src/widgets/widgetSnapshot';
import { START_TIME_MS } from './manualClock';

export const SNAPSHOT_STALE_AT = START_TIME_MS + 60 * 60_000;

export function buildWidgetSnapshot(overrides: Partial<WidgetSnapshot> = {}): WidgetSnapshot {
  return {
    title: 'Fleet summary',
    isEmpty: false,
    emptyText: 'No miners yet. Tap to add one.',
    hashrateLabel: 'SHA-256',
    hashrateValue: '12.4',
    hashrateUnit: 'TH/s',
    otherHashratesText: 'Scrypt 700 MH/s',
    onlineLabel: 'Online',
    onlineValue: '5/6',
    hasFault: false,
    hottestLabel: 'Hottest',
    hottestValue: '64°C',
    costLabel: 'Cost/day',
    costValue: '1.15 USD',
    updatedText: 'Updated 09:00',
    staleText: 'As of Jan 10, 09:00',
    staleAt: SNAPSHOT_STALE_AT,
    ...overrides,
  };
}
