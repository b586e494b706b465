import { randomUUID } from 'node:crypto';
import net from 'node:net';

import type { NetworkAdapters } from '../../src/api/transport/minerNetwork';
import { systemClock } from '../../src/platform/clock';
import { createHttpTransport, type StreamingFetch } from '../../src/platform/native/httpTransport';
import { createTcpTransport } from '../../src/platform/native/tcpTransport';

/** The production transports, on Node's `fetch` and `net` in place of the phone's libraries. */
export function createNodeAdapters(nodeFetch: StreamingFetch = fetch): NetworkAdapters {
  return {
    http: createHttpTransport(nodeFetch),
    tcp: createTcpTransport(net.createConnection, process.platform),
    clock: systemClock,
    random: { createUuid: randomUUID },
  };
}
