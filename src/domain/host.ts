import { isLocalAddress, parseIpv4 } from './ipv4';

const LABEL = '[a-z0-9_](?:[a-z0-9_-]{0,61}[a-z0-9_])?';
const LOCAL_NAME_PATTERN = new RegExp(
  `^${LABEL}(?:(?:\\.${LABEL})*\\.(?:local|lan|home\\.arpa))?$`,
);
// Resolvers read "134744072" and "0x8080808" as the public address 8.8.8.8.
const NUMERIC_LABEL_PATTERN = /^(?:\d+|0x[0-9a-f]*)$/;
const MAX_HOST_LENGTH = 253;

/** Whether the app may send traffic to `host`, which must be in lower case. */
export function isLocalHost(host: string): boolean {
  const address = parseIpv4(host);
  if (address !== null) return isLocalAddress(address);
  return (
    host.length <= MAX_HOST_LENGTH &&
    LOCAL_NAME_PATTERN.test(host) &&
    !NUMERIC_LABEL_PATTERN.test(host)
  );
}

export function isValidPort(port: number): boolean {
  return Number.isInteger(port) && port >= 1 && port <= 65_535;
}
