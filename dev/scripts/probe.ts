import { parseArgs } from 'node:util';

import { detectDevice } from '../../src/api/detection';
import { inspectDevice } from '../../src/api/inspection';
import { createMinerNetwork } from '../../src/api/transport/minerNetwork';
import { createNodeAdapters } from '../node/nodeAdapters';

const { values, positionals } = parseArgs({
  options: { secret: { type: 'string' } },
  allowPositionals: true,
});
const network = createMinerNetwork(createNodeAdapters());
void Promise.all(
  positionals.map(async (host) => {
    try {
      const target = { host, priority: 'poll' as const };
      const credential = values.secret ? { username: null, secret: values.secret } : null;
      const device = await inspectDevice(
        network,
        target,
        await detectDevice(network, target),
        credential,
      );
      console.log(
        JSON.stringify({
          host,
          type: device.driver.type,
          driverId: device.driver.id,
          ...device.reading,
        }),
      );
    } catch (error) {
      console.log(JSON.stringify({ host, error: String(error) }));
    }
  }),
);
