import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { render } from '@testing-library/react-native';
import type { JSX } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';

import { buildWidgetSnapshot } from '../../test/widgetSnapshots';
import { colors } from '../constants/theme';
import { type IosLayoutProps, renderIosLayout } from './iosLayout';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: (_moduleName: string, viewName: string) => viewName,
  requireNativeModule: () => ({}),
}));

const HOME_SCREEN_FAMILIES = ['systemSmall', 'systemMedium'];
const LOCK_SCREEN_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const ALL_FAMILIES = [...HOME_SCREEN_FAMILIES, ...LOCK_SCREEN_FAMILIES];
const FLEET_PROPS = { ...buildWidgetSnapshot(), colors };

/** Evaluates the compiled source string with only the globals of the widget extension. */
function evaluateLayout(props: IosLayoutProps, environment: object) {
  const globals = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs };
  return runInNewContext(`(${String(renderIosLayout)})`, globals)(props, environment);
}

/** Maps each text to its colour. */
function readTextColors(element: JSX.Element): Record<string, string> {
  const textViews = render(element).UNSAFE_root.findAll((node) => String(node.type) === 'TextView');
  return Object.fromEntries(
    textViews.map(({ props }) => [
      props.text,
      props.modifiers.find(({ $type }: { $type: string }) => $type === 'foregroundStyle')?.style
        .color,
    ]),
  );
}

const renderWidget = (props: IosLayoutProps, widgetFamily: string) =>
  readTextColors(evaluateLayout(props, { widgetFamily }));

describe('iOS widget', () => {
  it.each(HOME_SCREEN_FAMILIES)('shows the whole summary in %s', (family) => {
    expect(Object.keys(renderWidget(FLEET_PROPS, family))).toEqual([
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

  it.each(LOCK_SCREEN_FAMILIES)('shows the hashrate and the online count in %s', (family) => {
    expect(Object.keys(renderWidget(FLEET_PROPS, family)).join(' ')).toMatch(/12\.4 TH\/s.*5\/6/);
  });

  it.each(ALL_FAMILIES)('renders %s from empty props', (family) => {
    expect(Object.keys(renderWidget({}, family)).join(' ')).toMatch(
      /^(hashhearth|—|hashhearth —)$/i,
    );
  });

  it.each(ALL_FAMILIES)(
    'sets the container background that iOS 17 requires in %s',
    (widgetFamily) => {
      expect(evaluateLayout({}, { widgetFamily }).props.modifiers).toContainEqual(
        expect.objectContaining({ $type: 'containerBackground', container: 'widget' }),
      );
    },
  );

  it('shows the next step for an empty fleet', () => {
    expect(Object.keys(renderWidget({ ...FLEET_PROPS, isEmpty: true }, 'systemSmall'))).toEqual([
      'HASHHEARTH',
      'No miners yet. Tap to add one.',
    ]);
  });

  it('shows the online count in red when a miner has a fault', () => {
    expect(renderWidget({ ...FLEET_PROPS, hasFault: true }, 'systemMedium')['5/6']).toBe(
      colors.fault,
    );
  });

  it('dims stale values and shows their date', () => {
    expect(renderWidget({ ...FLEET_PROPS, isStale: true }, 'systemMedium')).toMatchObject({
      '12.4': colors.secondary,
      '5/6': colors.secondary,
      'As of Jan 10, 09:00': colors.caution,
    });
  });
});

describe('Live Activity', () => {
  it('shows the summary in the banner and the hashrate in the Dynamic Island', () => {
    const layout = evaluateLayout(FLEET_PROPS, {});

    expect(readTextColors(layout.banner)).toMatchObject({
      '12.4': colors.strong,
      '5/6': colors.online,
    });
    expect(readTextColors(layout.compactLeading)).toEqual({ '12.4 TH/s': colors.strong });
  });

  it('takes the stale state from the system', () => {
    const layout = evaluateLayout(FLEET_PROPS, { isStale: true });

    expect(Object.keys(readTextColors(layout.banner))).toContain('As of Jan 10, 09:00');
  });

  it('renders every region from empty props', () => {
    for (const region of Object.values<JSX.Element>(evaluateLayout({}, {}))) {
      expect(Object.keys(readTextColors(region)).join(' ')).toMatch(/^(HASHHEARTH )?—$/);
    }
  });
});
