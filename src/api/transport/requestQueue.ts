/** In descending priority. */
const PRIORITIES = ['control', 'poll', 'scan'] as const;
export type RequestPriority = (typeof PRIORITIES)[number];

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
  const waiting: Record<RequestPriority, QueuedRequest[]> = { control: [], poll: [], scan: [] };

  function startNextRequest() {
    if (busyEndpoints.size >= maxConcurrency) return;
    for (const priority of PRIORITIES) {
      const index = waiting[priority].findIndex(({ endpoint }) => !busyEndpoints.has(endpoint));
      const request = index >= 0 ? waiting[priority].splice(index, 1)[0] : undefined;
      if (request) {
        busyEndpoints.add(request.endpoint);
        request.start();
        return;
      }
    }
  }

  return {
    async runRequest(endpoint, priority, sendRequest) {
      await new Promise<void>((start) => {
        waiting[priority].push({ endpoint, start });
        startNextRequest();
      });
      try {
        return await sendRequest();
      } finally {
        busyEndpoints.delete(endpoint);
        startNextRequest();
      }
    },
  };
}
