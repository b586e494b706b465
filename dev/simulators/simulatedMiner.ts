import { parseIpv4 } from '../../src/domain/ipv4';
import type { Clock } from '../../src/platform/clock';
import { hashToUnitInterval } from './seededRandom';
import type {
  SimulatedHardware,
  SimulatedServers,
  SimulatedSettings,
  SimulatorProfile,
} from './simulatorProfile';

export type ReplyFault = 'truncated' | 'oversized' | 'redirect' | 'not_json' | 'dropped';

export interface SimulatedFaults {
  /** Answers nothing, not even with a refusal. */
  isOffline: boolean;
  /** Answers with a hashrate of 0. A reboot clears it. */
  isStuck: boolean;
  /** Acknowledges a reboot and then does not perform it. */
  ignoresReboot: boolean;
  isPoolDown: boolean;
  /** Replaces the chip temperature. */
  tempC: number | null;
  hashrateFactor: number;
  /** Profiles answer every write with their firmware's refusal. */
  refusesWrites: boolean;
  /** Profiles answer every settings write with success and change nothing. */
  ignoresWrites: boolean;
  replyFault: ReplyFault | null;
  replyDelayMs: number;
}

export const NO_FAULTS: SimulatedFaults = {
  isOffline: false,
  isStuck: false,
  ignoresReboot: false,
  isPoolDown: false,
  tempC: null,
  hashrateFactor: 1,
  refusesWrites: false,
  ignoresWrites: false,
  replyFault: null,
  replyDelayMs: 0,
};

export interface SimulatedMinerOptions {
  address: string;
  hostname?: string;
  hardware?: Partial<SimulatedHardware>;
  settings?: Partial<SimulatedSettings>;
  faults?: Partial<SimulatedFaults>;
  /** Replaces the profile's password or API key; null removes it. */
  secret?: string | null;
  /** Relative amplitude of the noise on hashrate, power and temperature. */
  noise?: number;
}

export interface SimulatedMetrics {
  hashrateHs: number;
  tempC: number;
  powerW: number;
  uptimeS: number;
  sharesAccepted: number;
  sharesRejected: number;
  fanRpm: number;
}

export interface LoggedRequest {
  receivedAt: number;
  /** `METHOD path` for HTTP, the payload for TCP. */
  line: string;
  headers: Record<string, string>;
  body: string;
}

const DEFAULT_NOISE = 0.04;
const INITIAL_UPTIME_S = 2 * 86_400;
const SHARE_INTERVAL_S = 8;
const IDLE_TEMP_C = 31;
const IDLE_POWER_FRACTION = 0.1;
const MAX_LOGGED_REQUESTS = 500;

/** The physical state of one device. Its profile translates this to a firmware's wire format. */
export class SimulatedMiner {
  address: string;
  readonly hostname: string;
  /** `AA:BB:CC:DD:EE:FF`, derived from the initial address. */
  readonly macAddress: string;
  readonly hardware: SimulatedHardware;
  readonly settings: SimulatedSettings;
  readonly faults: SimulatedFaults;
  readonly servers: SimulatedServers;
  secret: string | null;

  bootedAt: number;
  bestShare: number;
  sessionBestShare: number;
  blockCount = 0;
  blockHeight = 982_417;
  networkDifficulty = 163e12;
  isIdentifying = false;

  /** The newest requests, oldest first. */
  readonly requests: LoggedRequest[] = [];
  /** The time of every reboot request, performed or not. */
  readonly rebootTimes: number[] = [];

  private readonly seed: number;
  private readonly noise: number;
  private readonly nominalFreqMHz: number;
  private readonly rebootListeners: (() => void)[] = [];

  constructor(
    readonly profile: SimulatorProfile,
    readonly clock: Clock,
    options: SimulatedMinerOptions,
  ) {
    this.address = options.address;
    this.seed = parseIpv4(options.address) ?? 0;
    this.noise = options.noise ?? DEFAULT_NOISE;
    this.hostname = options.hostname ?? `miner-${this.seed % 256}`;
    this.macAddress = `02A0${this.seed.toString(16).padStart(8, '0')}`
      .toUpperCase()
      .replace(/(..)(?!$)/g, '$1:');
    this.hardware = { ...profile.hardware, ...options.hardware };
    this.settings = {
      pools: [
        {
          url: 'stratum+tcp://pool.example:3333',
          worker: `bc1qexample.${this.hostname}`,
          password: 'pool-secret',
        },
        {
          url: 'stratum+tcp://backup.example:3333',
          worker: `bc1qexample.${this.hostname}`,
          password: 'backup-secret',
        },
      ],
      activePoolIndex: 0,
      workMode: null,
      freqMHz: 525,
      voltageMv: 1150,
      fanPct: 60,
      isFanAuto: true,
      isPaused: false,
      ...(JSON.parse(JSON.stringify({ ...profile.settings, ...options.settings })) as object),
    };
    this.faults = { ...NO_FAULTS, ...options.faults };
    this.secret = options.secret === undefined ? (profile.secret ?? null) : options.secret;
    this.nominalFreqMHz = this.settings.freqMHz;
    this.bootedAt =
      clock.getTimeMs() - Math.round(INITIAL_UPTIME_S * (1 + 6 * this.getRandom(1))) * 1000;
    this.bestShare = Math.round(
      this.hardware.nominalHashrateHs * 0.004 * (0.5 + this.getRandom(2)),
    );
    this.sessionBestShare = this.bestShare;
    this.servers = profile.createServers(this);
  }

  isReachable(): boolean {
    const sinceBootS = (this.clock.getTimeMs() - this.bootedAt) / 1000;
    const isBooting = sinceBootS >= 0 && sinceBootS < this.hardware.bootDurationS;
    return !this.faults.isOffline && !isBooting;
  }

  /** The live values, or those of an earlier time for a firmware's history log. */
  getMetrics(timeMs = this.clock.getTimeMs()): SimulatedMetrics {
    const { hardware, settings, faults } = this;
    const uptimeS = Math.max(0, Math.floor((timeMs - this.bootedAt) / 1000));
    const hashingS = uptimeS - hardware.bootDurationS - hardware.warmupDurationS;
    const isHashing = hashingS >= 0 && !settings.isPaused && !faults.isStuck && !faults.isPoolDown;
    const load = settings.freqMHz / this.nominalFreqMHz;
    const getNoiseFactor = (channel: number, weight: number) =>
      1 + this.noise * weight * (2 * this.getRandom(channel, uptimeS) - 1);
    const sharesAccepted = Math.floor(Math.max(0, hashingS) / SHARE_INTERVAL_S);

    return {
      hashrateHs: isHashing
        ? hardware.nominalHashrateHs * load * faults.hashrateFactor * getNoiseFactor(3, 1)
        : 0,
      tempC:
        faults.tempC ?? (isHashing ? hardware.normalTempC * getNoiseFactor(4, 0.4) : IDLE_TEMP_C),
      powerW:
        hardware.nominalPowerW * (isHashing ? load * getNoiseFactor(5, 0.2) : IDLE_POWER_FRACTION),
      uptimeS,
      sharesAccepted,
      sharesRejected: Math.floor(sharesAccepted / 800),
      fanRpm: settings.fanPct * 62,
    };
  }

  /** Lets a profile apply stored settings and drop tokens when the device restarts. */
  onReboot(listener: () => void): void {
    this.rebootListeners.push(listener);
  }

  reboot(): void {
    this.rebootTimes.push(this.clock.getTimeMs());
    if (this.faults.ignoresReboot) return;
    this.bootedAt = this.clock.getTimeMs();
    this.faults.isStuck = false;
    this.settings.isPaused = false;
    this.sessionBestShare = 0;
    this.blockCount = 0;
    this.isIdentifying = false;
    this.rebootListeners.forEach((listener) => listener());
  }

  submitShare(difficulty: number): void {
    this.sessionBestShare = Math.max(this.sessionBestShare, difficulty);
    this.bestShare = Math.max(this.bestShare, difficulty);
  }

  findBlock(): void {
    this.blockCount += 1;
    this.blockHeight += 1;
    this.submitShare(Math.round(this.networkDifficulty * (1 + this.blockCount / 5)));
  }

  logRequest(request: Omit<LoggedRequest, 'receivedAt'>): void {
    this.requests.push({ ...request, receivedAt: this.clock.getTimeMs() });
    if (this.requests.length > MAX_LOGGED_REQUESTS) this.requests.shift();
  }

  private getRandom(...inputs: number[]): number {
    return hashToUnitInterval(this.seed, ...inputs);
  }
}
