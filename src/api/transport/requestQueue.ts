/** In descending priority. `retry` is the poll of a miner whose last poll failed. */
const PRIORITIES = ['control', 'poll', 'retry', 'scan'] as const;
export type RequestPriority = (typeof PRIORITIES)[number];

/** A retry usually holds its slot until the timeout, so half of the slots stay free for healthy miners. */
const RETRY_SLOT_FRACTION = 0.5;

export interface RequestQueue {
  runRequest<Result>(
    endpoint: string,
    priority: RequestPriority,
    sendRequest: () => Promise<Result>,
  ): Promise<Result>;
}

interface QueuedRequest {
  endpoint: string;
  start(): void;
}

/** Runs at most `maxConcurrency` requests at once, and one per endpoint. */
export function createRequestQueue(maxConcurrency: number): RequestQueue {
  const busyEndpoints = new Set<string>();
  const waiting: Record<RequestPriority, QueuedRequest[]> = {
    control: [],
    poll: [],
    retry: [],
    scan: [],
  };
  let runningRetryCount = 0;

  const hasIdleEndpoint = ({ endpoint }: QueuedRequest) => !busyEndpoints.has(endpoint);

  function startNextRequest(): boolean {
    if (busyEndpoints.size >= maxConcurrency) return false;
    for (const priority of PRIORITIES) {
      if (waiting[priority].length === 0) continue;
      const isRetry = priority === 'retry';
      if (isRetry && runningRetryCount >= maxConcurrency * RETRY_SLOT_FRACTION) continue;
      const index = waiting[priority].findIndex(hasIdleEndpoint);
      const request = index >= 0 ? waiting[priority].splice(index, 1)[0] : undefined;
      if (!request) continue;
      busyEndpoints.add(request.endpoint);
      if (isRetry) runningRetryCount += 1;
      request.start();
      return true;
    }
    return false;
  }

  function startRequests(): void {
    while (startNextRequest());
  }

  return {
    async runRequest(endpoint, priority, sendRequest) {
      await new Promise<void>((start) => {
        waiting[priority].push({ endpoint, start });
        startRequests();
      });
      try {
        return await sendRequest();
      } finally {
        busyEndpoints.delete(endpoint);
        if (priority === 'retry') runningRetryCount -= 1;
        startRequests();
      }
    },
  };
}
