import fc from 'fast-check';

import { parseAddressInput, parseSubnetInput } from './addressInput';
import { isLocalHost } from './host';
import { formatSubnet } from './ipv4';

describe('parseAddressInput', () => {
  it.each([
    '  192.168.1.41\n',
    'http://192.168.1.41/#/',
    'HTTP://192.168.1.41/settings?tab=1',
    '192,168,1,41',
    '192. 168. 1. 41',
    '192.168.001.041',
    '192.168.1.41.',
    '１９２．１６８．１．４１',
    '\u200e192.168.1.41',
  ])('reads %j as 192.168.1.41', (input) => {
    expect(parseAddressInput(input)).toEqual({ host: '192.168.1.41', port: null });
  });

  it('reads a port', () => {
    expect(parseAddressInput('Bitaxe.Local:8080')).toEqual({ host: 'bitaxe.local', port: 8080 });
  });

  it.each(['bitaxe', 'miner.lan', 'a.b.home.arpa', '100.64.0.1', '169.254.1.1', '172.31.0.9'])(
    'accepts the local host %s',
    (host) => {
      expect(parseAddressInput(host)).toEqual({ host, port: null });
    },
  );

  it.each([
    ['', 'empty'],
    ['203.0.113.9', 'not_local'],
    ['172.32.0.1', 'not_local'],
    ['100.128.0.1', 'not_local'],
    ['miner.example', 'not_local'],
    ['192.168.1.41.example', 'not_local'],
    ['0xcb007109', 'not_local'],
    ['3405803785', 'malformed'],
    ['192.168.1.41@miner.example', 'malformed'],
    ['192.168.1', 'malformed'],
    ['192.168.1.256', 'malformed'],
    ['192.168.1.41:70000', 'invalid_port'],
    ['fe80::1', 'ipv6'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseAddressInput(input)).toEqual({ error });
  });

  it('yields only local hosts that a URL parser leaves unchanged', () => {
    const fragment = fc.constantFrom(
      ...'10 192 168 0 1 08 0x7f . . , : / @ # local miner -'.split(' '),
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 9 }), (fragments) => {
        const input = parseAddressInput(fragments.join(''));
        if ('error' in input) return;
        expect(isLocalHost(input.host)).toBe(true);
        expect(new URL(`http://${input.host}/`).hostname).toBe(input.host);
      }),
      { numRuns: 3000 },
    );
  });
});

describe('parseSubnetInput', () => {
  it.each([
    ['192.168.1.0/24', '192.168.1.0/24'],
    ['192.168.1.37', '192.168.1.0/24'],
    [' 192,168,1 ', '192.168.1.0/24'],
    ['192.168.1.x', '192.168.1.0/24'],
    ['192.168.1.*', '192.168.1.0/24'],
    ['10.0.5.9 / 22', '10.0.4.0/22'],
  ])('reads %j as %s', (text, expected) => {
    const input = parseSubnetInput(text);

    expect('subnet' in input && formatSubnet(input.subnet)).toBe(expected);
  });

  it.each([
    ['10.0.0.0/21', 'too_large'],
    ['203.0.113.0/24', 'not_local'],
    ['192.168.1.0/33', 'malformed'],
    ['home', 'malformed'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseSubnetInput(input)).toEqual({ error });
  });
});
