import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundScheduler, defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const { BackgroundTaskResult, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } =
  jest.mocked(BackgroundTask);

function runTask(runCheck: () => Promise<void>) {
  defineBackgroundTask(runCheck);
  const executeTask = jest.mocked(defineTask).mock.lastCall?.[1];
  const executionInfo = { eventId: '1', taskName: 'background-check' };
  return executeTask?.({ data: undefined, error: null, executionInfo });
}

beforeEach(() => jest.clearAllMocks());

describe('background task', () => {
  it('registers the defined task with an interval of 15 minutes', async () => {
    getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
    defineBackgroundTask(jest.fn());

    expect(await backgroundScheduler.registerTask()).toBe(true);
    expect(registerTaskAsync).toHaveBeenCalledWith(jest.mocked(defineTask).mock.lastCall?.[0], {
      minimumInterval: 15,
    });
  });

  it('returns false when the system restricts background work', async () => {
    getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);

    expect(await backgroundScheduler.registerTask()).toBe(false);
  });

  it('reports a completed check as a success', async () => {
    expect(await runTask(() => Promise.resolve())).toBe(BackgroundTaskResult.Success);
  });

  it('reports a rejected check as a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    expect(await runTask(() => Promise.reject(new Error('Disk full')))).toBe(
      BackgroundTaskResult.Failed,
    );
  });
});
