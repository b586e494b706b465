import { parseArgs } from 'node:util';

import { detectDevice } from '../../src/api/detection';
import { scanHosts } from '../../src/api/hostScanner';
import { inspectDevice } from '../../src/api/inspection';
import { createMinerNetwork } from '../../src/api/transport/minerNetwork';
import { parseAddressInput, parseSubnetInput } from '../../src/domain/addressInput';
import { listSubnetHosts } from '../../src/domain/scanPlan';
import { createNodeAdapters } from '../node/nodeAdapters';

const USAGE = 'Usage: npm run probe -- [--secret VALUE] HOST[:PORT]... | --scan CIDR';

const { values: options, positionals: hosts } = parseArgs({
  options: { secret: { type: 'string' }, scan: { type: 'string' } },
  allowPositionals: true,
});
const network = createMinerNetwork(createNodeAdapters());

function printLine(fields: object): void {
  console.log(JSON.stringify(fields));
}

async function readHost(input: string): Promise<object> {
  const address = parseAddressInput(input);
  if ('error' in address) throw new Error(`host=${input} was refused: reason=${address.error}`);
  const target = { host: address.host, port: address.port ?? undefined, priority: 'poll' as const };
  const credential = options.secret ? { username: null, secret: options.secret } : null;
  const detected = await detectDevice(network, target);
  const { driver, model, reading } = await inspectDevice(network, target, detected, credential);
  if (!reading) throw new Error(`driverId=${driver.id} needs the correct credential in --secret`);

  // The worker and the MAC address are left out, because owners paste this into public reports.
  const { coin, isPaused, hashrateHs, tempC, powerW, bestShare, uptimeS } = reading;
  const { poolUrl, freqMHz, voltageMv, fanPct } = reading;
  const metrics = { hashrateHs, tempC, powerW, bestShare, uptimeS };
  const settings = { poolUrl, freqMHz, voltageMv, fanPct };
  return { type: driver.type, driverId: driver.id, model, coin, isPaused, ...metrics, ...settings };
}

async function printHost(host: string): Promise<void> {
  try {
    printLine({ host, ...(await readHost(host)) });
  } catch (error) {
    process.exitCode = 1;
    printLine({ host, error: error instanceof Error ? error.message : String(error) });
  }
}

async function printScan(cidr: string): Promise<void> {
  const input = parseSubnetInput(cidr);
  if ('error' in input) {
    process.exitCode = 2;
    console.error(`subnet=${cidr} was refused: reason=${input.error}`);
    return;
  }
  await scanHosts(network, listSubnetHosts(input.subnet), {
    onHostEnd: (host, device) => device && printLine({ host, type: device.driver.type }),
  });
}

if (options.scan !== undefined) {
  void printScan(options.scan);
} else if (hosts.length > 0) {
  void Promise.all(hosts.map(printHost));
} else {
  process.exitCode = 2;
  console.error(USAGE);
}
