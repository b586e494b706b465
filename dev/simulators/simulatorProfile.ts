import type { Coin } from '../../src/domain/miner';
import type { SimulatedMiner } from './simulatedMiner';

export interface SimulatedHttpRequest {
  method: string;
  /** With the query string. */
  path: string;
  /** Header names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface SimulatedHttpReply {
  status: number;
  headers?: Record<string, string>;
  body: string;
}

/** Null drops the connection without a reply. */
export type HttpHandler = (request: SimulatedHttpRequest) => SimulatedHttpReply | null;
/** Returns the bytes to send before the close, with the NUL if the firmware sends one. */
export type TcpHandler = (payload: string) => string | null;

/** Handlers by port. Every other port refuses connections. */
export interface SimulatedServers {
  http?: Record<number, HttpHandler>;
  tcp?: Record<number, TcpHandler>;
}

export interface SimulatedPool {
  /** `stratum+tcp://host:port`. */
  url: string;
  worker: string;
  password: string;
}

/** The fixed properties of one device. */
export interface SimulatedHardware {
  model: string;
  coin: Coin | null;
  /** Hashrate and power at the initial `freqMHz`; both scale with the frequency. */
  nominalHashrateHs: number;
  nominalPowerW: number;
  normalTempC: number;
  /** After a reboot the device is unresponsive for `bootDurationS`, then idle for `warmupDurationS`. */
  bootDurationS: number;
  warmupDurationS: number;
}

export interface SimulatedSettings {
  pools: SimulatedPool[];
  activePoolIndex: number;
  workMode: string | null;
  freqMHz: number;
  voltageMv: number;
  fanPct: number;
  isFanAuto: boolean;
  isPaused: boolean;
}

/** One firmware version on one model. */
export interface SimulatorProfile {
  id: string;
  /** The driver that detection is expected to choose. */
  driverId: string;
  hardware: SimulatedHardware;
  settings?: Partial<SimulatedSettings>;
  /** The password or API key that the device starts with; absent for an open device. */
  secret?: string;
  /** Firmware-specific state, such as tokens, lives in this function's closure. */
  createServers(miner: SimulatedMiner): SimulatedServers;
}

export function replyWithJson(body: unknown, status = 200): SimulatedHttpReply {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}
