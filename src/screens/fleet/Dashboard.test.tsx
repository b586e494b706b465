import { act, screen } from '@testing-library/react-native';

import { createLoopbackApp, renderApp } from '../../../test/renderApp';
import * as totalsMetrics from '../../components/fleet/useTotalsMetrics';
import * as sectionHeading from '../../components/SectionHeading';
import * as minerView from '../../hooks/useMinerView';
import * as pullToRefresh from '../../hooks/usePullToRefresh';

it("re-renders only a miner's item, its section heading and the totals for one reading", async () => {
  // Each of these is called exactly once per render of the component in the variable's name.
  const itemRenders = jest.spyOn(minerView, 'useMinerView');
  const headingRenders = jest.spyOn(sectionHeading, 'SectionHeading');
  const totalsRenders = jest.spyOn(totalsMetrics, 'useTotalsMetrics');
  const listRenders = jest.spyOn(pullToRefresh, 'usePullToRefresh');
  const app = await createLoopbackApp();
  await app.addMiners([['bitaxe'], ['bitaxe'], ['goldshell']]);
  const { id, device } = await app.addMiner('bitaxe', { fields: { name: 'Desk Gamma' } });
  await renderApp(app);
  await screen.findByText('Compact ASIC · 1');
  jest.clearAllMocks();

  device.faults.hashrateFactor = 0.8;
  await act(() => app.clock.runUntilSettled(app.services.polling.pollMiners([id])));

  expect(itemRenders.mock.calls).toEqual([[id]]);
  expect(headingRenders.mock.calls.map(([{ title }]) => title)).toEqual([
    expect.stringMatching(/^AxeOS/),
  ]);
  expect(totalsRenders).toHaveBeenCalledTimes(1);
  expect(listRenders).not.toHaveBeenCalled();
});
