import { MIN_SCAN_PREFIX_LENGTH } from '../constants/limits';
import { isLocalHost, isValidPort } from './host';
import { createSubnet, isLocalAddress, parseIpv4, type Subnet } from './ipv4';

export type AddressError = 'empty' | 'malformed' | 'not_local' | 'invalid_port' | 'ipv6';
export type AddressInput = { host: string; port: number | null } | { error: AddressError };

export type SubnetError = 'malformed' | 'not_local' | 'too_large';
export type SubnetInput = { subnet: Subnet } | { error: SubnetError };

export const DEFAULT_PREFIX_LENGTH = 24;
const MAX_INPUT_LENGTH = 2048;

/** Removes what surrounds an address in pasted text, and reads commas and spaced dots as dots. */
function cleanInput(input: string): string {
  return input
    .slice(0, MAX_INPUT_LENGTH)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .replace(/ ?[.,。] ?/g, '.');
}

/** People write 192.168.001.041 to mean decimal numbers. */
function removeLeadingZeros(host: string): string {
  return /^[\d.]+$/.test(host) ? host.replace(/\b0+(?=\d)/g, '') : host;
}

/** Reads a typed or pasted address: a host, `host:port` or the URL of the miner's web page. */
export function parseAddressInput(input: string): AddressInput {
  const authority = cleanInput(input).replace(/[/?#].*$/s, '');
  if (authority === '') return { error: 'empty' };
  const [hostText = '', portText, ...rest] = authority.split(':');
  if (rest.length > 0)
    return { error: /^\[?[\da-f:]+(\]|%|$)/.test(authority) ? 'ipv6' : 'malformed' };

  const host = removeLeadingZeros(hostText.trim().replace(/\.$/, ''));
  const isNumeric = /^[\d.]*$/.test(host);
  if (isNumeric ? parseIpv4(host) === null : !/^\w[\w.-]*$/.test(host))
    return { error: 'malformed' };
  if (!isLocalHost(host)) return { error: 'not_local' };

  if (!portText) return { host, port: null };
  const port = parsePortInput(portText);
  return port === null ? { error: 'invalid_port' } : { host, port };
}

export function parsePortInput(input: string): number | null {
  const text = input.normalize('NFKC').trim();
  return /^\d+$/.test(text) && isValidPort(Number(text)) ? Number(text) : null;
}

/** Reads CIDR notation, or a single address or `192.168.1.x`, which both mean their /24. */
export function parseSubnetInput(input: string): SubnetInput {
  const match = /^(\d+\.\d+\.\d+)(?:\.(\d+)|\.[x*]*)?(?: ?\/ ?(\d{1,2})?)?$/.exec(
    cleanInput(input),
  );
  const [, firstOctets, lastOctet = '0', prefixText] = match ?? [];
  const address = firstOctets ? parseIpv4(removeLeadingZeros(`${firstOctets}.${lastOctet}`)) : null;
  const prefixLength = Number(prefixText ?? DEFAULT_PREFIX_LENGTH);
  if (address === null || prefixLength > 32) return { error: 'malformed' };
  if (!isLocalAddress(address)) return { error: 'not_local' };
  if (prefixLength < MIN_SCAN_PREFIX_LENGTH) return { error: 'too_large' };
  return { subnet: createSubnet(address, prefixLength) };
}
