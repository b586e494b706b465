import { formatIpv4, parseIpv4 } from '../../domain/ipv4';
import type { LocalNetworkAccess } from '../adapters';
import { homeNetworkModule } from './homeNetworkModule';

/** The phone's own address needs no permission, so the check uses the adjacent host address. */
function getAdjacentAddress(address: number): number {
  return address % 2 === 1 ? address + 1 : address - 1;
}

export const iosLocalNetworkAccess: LocalNetworkAccess = {
  async checkAccess(ipAddress) {
    const address = ipAddress === null ? null : parseIpv4(ipAddress);
    if (address === null) return 'unknown';
    const host = formatIpv4(getAdjacentAddress(address));
    return (await homeNetworkModule?.checkLocalNetworkAccess?.(host)) ?? 'unknown';
  },
};
