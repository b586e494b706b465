import { ManualClock, START_TIME_MS } from '../../../test/manualClock';
import { buildWidgetSnapshot, SNAPSHOT_STALE_AT } from '../../../test/widgetSnapshots';
import { createIosWidgetPublisher } from './iosWidgetPublisher';

const mockWidget = { updateTimeline: jest.fn() };
const mockFactory = { start: jest.fn(), getInstances: jest.fn() };
jest.mock('../../widgets/iosLayout', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget: () => mockWidget,
  createLiveActivity: () => mockFactory,
}));

const snapshot = buildWidgetSnapshot();
const staleDate = new Date(SNAPSHOT_STALE_AT);
const publisher = createIosWidgetPublisher(new ManualClock());

function addRunningActivity() {
  const activity = { update: jest.fn(), end: jest.fn() };
  mockFactory.getInstances.mockReturnValue([activity]);
  return activity;
}

beforeEach(() => {
  jest.resetAllMocks();
  mockFactory.getInstances.mockReturnValue([]);
});

describe('iOS widget publisher', () => {
  it('writes a current entry and a later stale entry', async () => {
    await publisher.publishSnapshot(snapshot);

    expect(mockWidget.updateTimeline.mock.lastCall[0]).toMatchObject([
      { date: new Date(START_TIME_MS), props: { ...snapshot, isStale: false } },
      { date: staleDate, props: { ...snapshot, isStale: true } },
    ]);
  });

  it('writes one stale entry for a snapshot that is already stale', async () => {
    await publisher.publishSnapshot(buildWidgetSnapshot({ staleAt: START_TIME_MS - 1 }));

    expect(mockWidget.updateTimeline.mock.lastCall[0]).toMatchObject([
      { props: { isStale: true } },
    ]);
  });

  it('starts no Live Activity when publishing', async () => {
    await publisher.publishSnapshot(snapshot);

    expect(mockFactory.start).not.toHaveBeenCalled();
  });

  it('updates a Live Activity from a previous launch, with a stale date', async () => {
    const activity = addRunningActivity();

    await publisher.publishSnapshot(snapshot);

    expect(activity.update).toHaveBeenCalledWith(expect.objectContaining(snapshot), staleDate);
  });

  it('starts a Live Activity with a stale date and less than 4 KB of props', async () => {
    await publisher.startLiveSummary(snapshot);

    const [props, , actualStaleDate] = mockFactory.start.mock.lastCall;
    expect(actualStaleDate).toEqual(staleDate);
    expect(Buffer.byteLength(JSON.stringify(props))).toBeLessThan(4096);
  });

  it('starts no second Live Activity', async () => {
    addRunningActivity();

    await publisher.startLiveSummary(snapshot);

    expect(mockFactory.start).not.toHaveBeenCalled();
  });

  it('rejects when the user has disabled Live Activities', async () => {
    mockFactory.start.mockImplementation(() => {
      throw new Error('Live Activities are not supported');
    });

    await expect(publisher.startLiveSummary(snapshot)).rejects.toThrow('not supported');
  });

  it('removes a stopped Live Activity at once', async () => {
    const activity = addRunningActivity();

    await publisher.stopLiveSummary();

    expect(activity.end).toHaveBeenCalledWith('immediate');
  });
});
