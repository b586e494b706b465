import { formatIpv4, getSubnetSize, parseIpv4, type Subnet } from './ipv4';
import type { Miner } from './miner';

/** DHCP servers assign adjacent addresses, so this range around the phone comes first. */
const MAX_NEARBY_DISTANCE = 32;

/** In ascending order, without the network and broadcast addresses. */
export function listSubnetHosts({ networkAddress, prefixLength }: Subnet): string[] {
  const size = getSubnetSize(prefixLength);
  const addresses = Array.from({ length: size }, (_, offset) => networkAddress + offset);
  return (size > 2 ? addresses.slice(1, -1) : addresses).map(formatIpv4);
}

/** Orders `hosts` outward from the phone's address, then from the stored miners' addresses. */
export function orderScanHosts(
  hosts: string[],
  phoneHost: string | null,
  minerHosts: string[],
): string[] {
  const phoneAddress = parseIpv4(phoneHost ?? '') ?? Infinity;
  const minerAddresses = minerHosts.flatMap((host) => parseIpv4(host) ?? []);

  function getRank(host: string): number {
    const address = parseIpv4(host) ?? 0;
    const phoneDistance = Math.abs(address - phoneAddress);
    if (phoneDistance <= MAX_NEARBY_DISTANCE) return phoneDistance;
    const distances = minerAddresses.map((minerAddress) => Math.abs(address - minerAddress));
    return MAX_NEARBY_DISTANCE + 1 + Math.min(phoneDistance, ...distances, 2 ** 32);
  }

  return hosts
    .map((host) => ({ host, rank: getRank(host) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ host }) => host);
}

export type FleetMatch = { relation: 'new' } | { relation: 'added' | 'moved'; miner: Miner };

/** How a device that answers at `host` relates to the fleet. */
export function matchToFleet(
  device: { host: string; port: number; hardwareId: string | null },
  miners: Miner[],
): FleetMatch {
  const sameHardware = miners.find(
    ({ hardwareId }) => hardwareId !== null && hardwareId === device.hardwareId,
  );
  if (sameHardware) {
    // A miner that is stored under a name follows its device by itself.
    const hasMoved = sameHardware.host !== device.host && parseIpv4(sameHardware.host) !== null;
    return { relation: hasMoved ? 'moved' : 'added', miner: sameHardware };
  }
  const sameAddress = miners.find(
    ({ host, port, hardwareId }) =>
      host === device.host && port === device.port && (!hardwareId || !device.hardwareId),
  );
  return sameAddress ? { relation: 'added', miner: sameAddress } : { relation: 'new' };
}
