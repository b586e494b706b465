import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { createNodeAdapters } from '../dev/node/nodeAdapters';
import { createLoopbackTransports } from '../dev/simulators/loopbackTransports';
import { SimulatedLan } from '../dev/simulators/simulatedLan';
import type { StreamingFetch } from '../src/platform/native/httpTransport';
import { ManualClock } from './manualClock';
import { TestApp, type TestAppOptions } from './testApp';

/** Set by `setup/nativeEnvironment.js`. */
declare const nodeFetch: StreamingFetch;

/** Tall enough for a virtualized list to render every row of a small fleet. */
const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 3000 };

const ANIMATION_DURATION_MS = 100;

const cleanups: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));

/** An app whose production transports reach the simulators' real servers on loopback. */
export function createLoopbackApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { clock = new ManualClock(), lan = new SimulatedLan(clock) } = options;
  const transports = createLoopbackTransports(lan, createNodeAdapters(nodeFetch));
  const waitForOtherApps = clock.waitForIdle;
  clock.waitForIdle = () => waitForOtherApps().then(transports.waitForIdle);
  cleanups.push(transports.closeServers);
  return TestApp.create({ ...options, clock, lan, transports });
}

/** Legend List renders no rows until its scroll view has a size. */
function layOutLists(): void {
  for (const list of screen.root.findAll((node) => String(node.type) === 'RCTScrollView')) {
    const { onLayout } = list.props as { onLayout?: (event: object) => void };
    onLayout?.({ nativeEvent: { layout: LIST_LAYOUT } });
  }
}

/** Advances the clock, and lets the screen show everything that has happened. */
export async function advanceApp(app: TestApp, durationMs = 0): Promise<void> {
  await act(() => app.clock.advanceTime(durationMs));
  await act(async () => {
    layOutLists();
    jest.advanceTimersByTime(ANIMATION_DURATION_MS);
    await app.clock.advanceTime(0);
  });
}

/** Renders the root component, which starts `app.services`. */
export async function renderApp(app: TestApp): Promise<void> {
  const loadServices = () => Promise.resolve(app.services);
  render(<App platform={app.platform} loadServices={loadServices} />);
  await advanceApp(app);
  await advanceApp(app);
}

/** Presses the control with this accessible name. */
export async function pressControl(
  app: TestApp,
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceApp(app);
}
