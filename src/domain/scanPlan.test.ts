import { buildMiner } from '../../test/builders';
import { listSubnetHosts, matchToFleet, orderScanHosts } from './scanPlan';

const HOSTS = listSubnetHosts({ networkAddress: 0xc0a80100, prefixLength: 24 });

it('lists a /24 without its network and broadcast addresses', () => {
  expect([HOSTS.length, HOSTS[0], HOSTS.at(-1)]).toEqual([254, '192.168.1.1', '192.168.1.254']);
});

it('starts beside the phone', () => {
  const hosts = orderScanHosts(HOSTS, '192.168.1.50', []);

  expect(hosts.slice(0, 3)).toEqual(['192.168.1.50', '192.168.1.49', '192.168.1.51']);
});

it('continues near the stored miners after the 64 addresses nearest to the phone', () => {
  const hosts = orderScanHosts(HOSTS, '192.168.1.50', ['192.168.1.200']);

  expect(hosts.slice(65, 68)).toEqual(['192.168.1.200', '192.168.1.199', '192.168.1.201']);
});

describe('matchToFleet', () => {
  const miner = buildMiner({ host: '192.168.1.41', hardwareId: '02:00:00:00:00:01' });

  it.each([
    ['192.168.1.41', '02:00:00:00:00:01', 'added'],
    ['192.168.1.41', null, 'added'],
    ['192.168.1.77', '02:00:00:00:00:01', 'moved'],
    ['192.168.1.41', '02:00:00:00:00:02', 'new'],
    ['192.168.1.77', null, 'new'],
  ])('host=%s with hardwareId=%s is %s', (host, hardwareId, relation) => {
    expect(matchToFleet({ host, port: 80, hardwareId }, [miner]).relation).toBe(relation);
  });
});
