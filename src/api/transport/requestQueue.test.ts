import { flushPromises } from '../../../test/manualClock';
import { createRequestQueue, type RequestPriority } from './requestQueue';

function createRecordedQueue(maxConcurrency: number) {
  const queue = createRequestQueue(maxConcurrency);
  const startedNames: string[] = [];
  const finishers: (() => void)[] = [];
  return {
    startedNames,
    async addRequest(name: string, endpoint: string, priority: RequestPriority = 'poll') {
      void queue.runRequest(endpoint, priority, () => {
        startedNames.push(name);
        return new Promise<void>((resolve) => finishers.push(resolve));
      });
      await flushPromises();
    },
    async finishOldestRequest() {
      finishers.shift()?.();
      await flushPromises();
    },
  };
}

it('holds a request while its endpoint is busy, and lets others pass', async () => {
  const queue = createRecordedQueue(5);

  await queue.addRequest('first', 'a');
  await queue.addRequest('second', 'a');
  await queue.addRequest('other', 'b');

  expect(queue.startedNames).toEqual(['first', 'other']);
});

it('runs no more than maxConcurrency requests', async () => {
  const queue = createRecordedQueue(2);

  for (const name of ['a', 'b', 'c']) await queue.addRequest(name, name);

  expect(queue.startedNames).toEqual(['a', 'b']);
});

it('keeps half of the slots free of retries', async () => {
  const queue = createRecordedQueue(4);

  for (const name of ['a', 'b', 'c']) await queue.addRequest(name, name, 'retry');
  await queue.addRequest('poll', 'd');

  expect(queue.startedNames).toEqual(['a', 'b', 'poll']);
});

it('starts a waiting poll before an earlier scan', async () => {
  const queue = createRecordedQueue(1);
  await queue.addRequest('running', 'a');
  await queue.addRequest('scan', 'b', 'scan');
  await queue.addRequest('poll', 'c');

  await queue.finishOldestRequest();

  expect(queue.startedNames).toEqual(['running', 'poll']);
});
