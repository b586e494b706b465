import { readAndroidWidget } from '../../test/androidWidgetTree';
import { buildWidgetSnapshot, SNAPSHOT_STALE_AT } from '../../test/widgetSnapshots';
import { colors } from '../constants/theme';
import { renderAndroidLayout } from './androidLayout';
import type { WidgetSnapshot } from './widgetSnapshot';

function renderWidget(snapshot: WidgetSnapshot | null, { widthDp = 320, nowMs = 0 } = {}) {
  return readAndroidWidget(renderAndroidLayout(snapshot, { widthDp, nowMs }));
}

describe('Android widget', () => {
  it.each([140, 320])('shows the whole summary at a width of %i dp', (widthDp) => {
    expect(Object.keys(renderWidget(buildWidgetSnapshot(), { widthDp }).textColors)).toEqual([
      'SHA-256',
      '12.4',
      'TH/s',
      'Scrypt 700 MH/s',
      'ONLINE',
      '5/6',
      'HOTTEST',
      '64°C',
      'COST/DAY',
      '1.15 USD',
      'Updated 09:00',
    ]);
  });

  it('omits the second hashrate line for a fleet with one algorithm', () => {
    const { textColors } = renderWidget(buildWidgetSnapshot({ otherHashratesText: '' }));

    expect(Object.keys(textColors).slice(0, 4)).toEqual(['SHA-256', '12.4', 'TH/s', 'ONLINE']);
  });

  it('shows the next step for an empty fleet', () => {
    const { textColors } = renderWidget(buildWidgetSnapshot({ isEmpty: true }));

    expect(Object.keys(textColors)).toEqual(['HASHHEARTH', 'No miners yet. Tap to add one.']);
  });

  it('renders without a snapshot', () => {
    expect(Object.keys(renderWidget(null).textColors)).toEqual(['HASHHEARTH', '—']);
  });

  it('shows the online count in red when a miner has a fault', () => {
    expect(renderWidget(buildWidgetSnapshot({ hasFault: true })).textColors['5/6']).toBe(
      colors.fault,
    );
  });

  it('dims the values and shows their date from staleAt', () => {
    expect(
      renderWidget(buildWidgetSnapshot(), { nowMs: SNAPSHOT_STALE_AT }).textColors,
    ).toMatchObject({
      '12.4': colors.secondary,
      '5/6': colors.secondary,
      'As of Jan 10, 09:00': colors.caution,
    });
  });

  it.each([buildWidgetSnapshot(), null])('opens the app on a tap (%#)', (snapshot) => {
    expect(renderWidget(snapshot).rootProps.clickAction).toBe('OPEN_APP');
  });

  it('gives screen readers the summary, because the widget is an image', () => {
    expect(renderWidget(buildWidgetSnapshot()).rootProps.accessibilityLabel).toBe(
      '12.4 TH/s · Scrypt 700 MH/s · Online 5/6. Hottest 64°C · Cost/day 1.15 USD · Updated 09:00',
    );
  });
});
