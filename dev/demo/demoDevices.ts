import type { SimulatedMinerOptions } from '../simulators/simulatedMiner';

export interface DemoDevice extends SimulatedMinerOptions {
  profileId: string;
  /** The name in the demo fleet. A device without one is left for Scan to find. */
  name?: string;
}

export const DEMO_DEVICES: DemoDevice[] = [
  { profileId: 'bitaxe', address: '192.168.1.41', hostname: 'desk-gamma', name: 'Desk Gamma' },
  { profileId: 'nerd', address: '192.168.1.42', hostname: 'office-qaxe', name: 'Office QAxe' },
  {
    profileId: 'bitaxe-2.4',
    address: '192.168.1.57',
    hostname: 'shelf-supra',
    name: 'Shelf Supra',
  },
  {
    profileId: 'bitaxe-2.12',
    address: '192.168.1.58',
    hostname: 'porch-ultra',
    name: 'Porch Ultra',
  },
  { profileId: 'goldshell', address: '192.168.1.88', hostname: 'garage-doge', name: 'Garage Doge' },
  { profileId: 'hammer', address: '192.168.1.89', hostname: 'attic-hammer', name: 'Attic Hammer' },
  {
    profileId: 'avalon-q',
    address: '192.168.1.120',
    hostname: 'hall-heater',
    name: 'Hall heater',
    hardware: { nominalHashrateHs: 90e12, nominalPowerW: 1674 },
  },
  { profileId: 'antminer-z15', address: '192.168.1.121', hostname: 'shed-z15', name: 'Shed Z15' },
  { profileId: 'nmaxe', address: '192.168.1.63', hostname: 'nmaxe' },
  { profileId: 'kbox', address: '192.168.1.90', hostname: 'kbox' },
  { profileId: 'avalon-nano3s', address: '192.168.1.122', hostname: 'nano3s' },
  { profileId: 'luxos', address: '192.168.1.171', hostname: 'luxos' },
];
