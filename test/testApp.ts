import { randomUUID } from 'node:crypto';

import { raiseAbortListenerLimit } from '../dev/node/abortListenerLimit';
import { addToFleet } from '../dev/simulators/addToFleet';
import { createMemoryTransports } from '../dev/simulators/memoryTransports';
import { SimulatedLan } from '../dev/simulators/simulatedLan';
import type { SimulatedMiner, SimulatedMinerOptions } from '../dev/simulators/simulatedMiner';
import type { Miner } from '../src/domain/miner';
import type { PlatformAdapters } from '../src/platform/adapters';
import type { Unsubscribe } from '../src/platform/clock';
import { createServices, startServices, type Services } from '../src/services/createServices';
import type { NewMiner } from '../src/services/minerService';
import { MemoryDatabase } from './adapters/memoryDatabase';
import { MemoryPhone } from './adapters/memoryPhone';
import type { MemoryCloud } from './adapters/memorySyncStore';
import { ManualClock } from './manualClock';

raiseAbortListenerLimit();

export interface TestAppOptions {
  /** Shared by the installations of a sync test. */
  clock?: ManualClock;
  lan?: SimulatedLan;
  cloud?: MemoryCloud;
  databaseFile?: Uint8Array;
  /** Defaults to in-memory calls of the simulators. */
  transports?: Pick<PlatformAdapters, 'http' | 'tcp'>;
}

export type TestMinerOptions = Partial<SimulatedMinerOptions> & { fields?: Partial<NewMiner> };

export interface TestMiner {
  id: string;
  miner: Miner;
  device: SimulatedMiner;
}

/** One installation on one phone, with a simulated network and a manual clock. */
export class TestApp {
  services!: Services;
  private stopServices: Unsubscribe | null = null;

  private constructor(
    readonly clock: ManualClock,
    readonly lan: SimulatedLan,
    readonly phone: MemoryPhone,
    readonly database: MemoryDatabase,
    readonly platform: PlatformAdapters,
  ) {}

  /** Loads the services without starting them, as before the first render or in the background. */
  static async create(options: TestAppOptions = {}): Promise<TestApp> {
    const { clock = new ManualClock(), lan = new SimulatedLan(clock) } = options;
    const phone = new MemoryPhone(options.cloud);
    const database = await MemoryDatabase.create(options.databaseFile);
    const { http, tcp } = options.transports ?? createMemoryTransports(lan);
    const platform: PlatformAdapters = {
      ...phone.createAdapters(),
      http,
      tcp,
      clock,
      random: { createUuid: randomUUID },
      openDatabase: () => Promise.resolve(database),
    };
    const app = new TestApp(clock, lan, phone, database, platform);
    app.services = await createServices(platform);
    return app;
  }

  /** An app that is open in the foreground and polling, without a React tree. */
  static async launch(options: TestAppOptions = {}): Promise<TestApp> {
    const app = await TestApp.create(options);
    await app.start();
    return app;
  }

  async start(): Promise<void> {
    this.stopServices = startServices(this.services);
    await this.clock.advanceTime(0);
  }

  stop(): void {
    this.stopServices?.();
    this.stopServices = null;
  }

  /** Closes the app for `closedMs` and opens it again on the same database. */
  async restart(closedMs = 0): Promise<void> {
    this.stop();
    await this.clock.advanceTime(closedMs);
    this.services = await createServices(this.platform);
    await this.start();
  }

  /** Puts a device on the network without adding it to the app. */
  addDevice(profileId: string, options: Partial<SimulatedMinerOptions> = {}): SimulatedMiner {
    const index = this.lan.miners.length;
    const address = `192.168.${1 + Math.floor(index / 150)}.${101 + (index % 150)}`;
    return this.lan.addMiner(profileId, { address, ...options });
  }

  /** Puts devices on the network and adds them to the app with their credentials. */
  async addMiners(
    entries: [profileId: string, options?: TestMinerOptions][],
  ): Promise<TestMiner[]> {
    const devices = entries.map(([profileId, options]) => this.addDevice(profileId, options));
    const fleetEntries = devices.map(({ address, secret }, index) => ({
      host: address,
      secret,
      fields: entries[index]?.[1]?.fields,
    }));
    const miners = await this.clock.runUntilSettled(addToFleet(this.services, fleetEntries));
    await this.clock.advanceTime(0);
    return miners.map((miner, index) => ({
      id: miner.id,
      miner,
      device: devices[index] as SimulatedMiner,
    }));
  }

  async addMiner(profileId: string, options?: TestMinerOptions): Promise<TestMiner> {
    const [testMiner] = await this.addMiners([[profileId, options]]);
    return testMiner as TestMiner;
  }

  /** Advances the clock by `pollCount` poll intervals. */
  advancePolls(pollCount: number): Promise<void> {
    return this.clock.advanceTime(pollCount * this.services.settings.store.getState().pollS * 1000);
  }

  getStatus(minerId: string) {
    return this.services.polling.getStatus(minerId);
  }
}
