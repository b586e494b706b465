/** An IPv4 network; `networkAddress` is an unsigned 32-bit integer. */
export interface Subnet {
  networkAddress: number;
  prefixLength: number;
}

const OCTET = '(25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const IPV4_PATTERN = new RegExp(`^${OCTET}\\.${OCTET}\\.${OCTET}\\.${OCTET}$`);

/** Accepts only the canonical dotted form, because resolvers read a leading zero as octal. */
export function parseIpv4(text: string): number | null {
  const match = IPV4_PATTERN.exec(text);
  if (!match) return null;
  return (
    ((Number(match[1]) * 256 + Number(match[2])) * 256 + Number(match[3])) * 256 + Number(match[4])
  );
}

export function formatIpv4(address: number): string {
  return [24, 16, 8, 0].map((shift) => (address >>> shift) & 255).join('.');
}

export function getSubnetSize(prefixLength: number): number {
  return 2 ** (32 - prefixLength);
}

export function createSubnet(address: number, prefixLength: number): Subnet {
  return { networkAddress: address - (address % getSubnetSize(prefixLength)), prefixLength };
}

export function formatSubnet({ networkAddress, prefixLength }: Subnet): string {
  return `${formatIpv4(networkAddress)}/${prefixLength}`;
}

function isInSubnet(address: number, { networkAddress, prefixLength }: Subnet): boolean {
  return address >= networkAddress && address < networkAddress + getSubnetSize(prefixLength);
}

const LOCAL_SUBNETS: Subnet[] = [
  { networkAddress: 0x0a000000, prefixLength: 8 }, // 10.0.0.0
  { networkAddress: 0xac100000, prefixLength: 12 }, // 172.16.0.0
  { networkAddress: 0xc0a80000, prefixLength: 16 }, // 192.168.0.0
  { networkAddress: 0xa9fe0000, prefixLength: 16 }, // 169.254.0.0, link-local
  { networkAddress: 0x7f000000, prefixLength: 8 }, // 127.0.0.0, loopback
  { networkAddress: 0x64400000, prefixLength: 10 }, // 100.64.0.0, used by VPNs
];

export function isLocalAddress(address: number): boolean {
  return LOCAL_SUBNETS.some((subnet) => isInSubnet(address, subnet));
}
