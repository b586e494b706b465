import type { PlatformAdapters } from '../src/platform/adapters';

interface ObservedRequest {
  host: string;
  port: number;
  signal: AbortSignal;
}

/** Watches every request that reaches the transports. A socket is open until its request aborts. */
export function recordTraffic({ http, tcp }: Pick<PlatformAdapters, 'http' | 'tcp'>) {
  const traffic = {
    requestCount: 0,
    hosts: new Set<string>(),
    openEndpoints: new Set<string>(),
    overlappingEndpoints: new Set<string>(),
  };

  function observeTransport(transport: { send(request: ObservedRequest): Promise<unknown> }): void {
    const { send } = transport;
    transport.send = (request) => {
      const endpoint = `${request.host}:${request.port}`;
      if (traffic.openEndpoints.has(endpoint)) traffic.overlappingEndpoints.add(endpoint);
      traffic.requestCount += 1;
      traffic.hosts.add(request.host);
      traffic.openEndpoints.add(endpoint);
      request.signal.addEventListener('abort', () => traffic.openEndpoints.delete(endpoint));
      return send(request);
    };
  }

  observeTransport(http);
  observeTransport(tcp);
  return traffic;
}
