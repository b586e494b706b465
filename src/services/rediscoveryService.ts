import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { scanHosts } from '../api/hostScanner';
import type { InspectedDevice } from '../api/inspection';
import { defineStoredValue } from '../db/storedValueRepository';
import { DEFAULT_PREFIX_LENGTH } from '../domain/addressInput';
import { createSubnet, parseIpv4 } from '../domain/ipv4';
import type { Miner } from '../domain/miner';
import {
  canSearchForMiner,
  hasSameHardwareId,
  isAutomaticSearchDue,
  needsAutomaticSearch,
} from '../domain/rediscovery';
import { listSubnetHosts, orderScanHosts } from '../domain/scanPlan';
import { runDetached } from '../utils/runDetached';
import { createSerialQueue } from '../utils/serialQueue';
import type { CoreServices } from './createCoreServices';
import type { PollBatch, PollOutcome } from './polling/pollOutcome';

const storedLastSearchAt = defineStoredValue('lastAutomaticSearchAt', z.number());

/** The hosts of the /24 around each of `addresses`. */
function listSameSubnetHosts(addresses: (string | null)[]): string[] {
  const networkAddresses = addresses
    .flatMap((host) => parseIpv4(host ?? '') ?? [])
    .map((address) => createSubnet(address, DEFAULT_PREFIX_LENGTH).networkAddress);
  return [...new Set(networkAddresses)].flatMap((networkAddress) =>
    listSubnetHosts({ networkAddress, prefixLength: DEFAULT_PREFIX_LENGTH }),
  );
}

/** Follows miners to new addresses by their MAC address. */
export async function createRediscoveryService(services: CoreServices) {
  const { platform, database, network, miners, credentials, connectivity, polling } = services;
  const store = createStore(() => ({ isSearching: false }));
  const enqueueSearch = createSerialQueue();
  let lastSearchAt = (await storedLastSearchAt.readValue(database)) ?? null;

  const listMiners = () => [...miners.store.getState().miners.values()];
  const isMissing = (miner: Miner) => canSearchForMiner(miner, polling.getStatus(miner.id));

  /** Moves every missing miner that it finds, and stops once it has found all of `targets`. */
  async function searchHosts(hosts: string[], targets: Miner[]): Promise<Set<string>> {
    const controller = new AbortController();
    const foundIds = new Set<string>();
    const updates: Promise<void>[] = [];

    function handleDevice({ host, port, reading }: InspectedDevice): void {
      const miner = listMiners().find((candidate) => hasSameHardwareId(candidate, reading));
      if (!miner || foundIds.has(miner.id)) return;
      foundIds.add(miner.id);
      if (isMissing(miner) && host !== miner.host) {
        updates.push(miners.updateMiner(miner.id, { host, port }));
      }
      if (targets.every(({ id }) => foundIds.has(id))) controller.abort();
    }

    const fleet = listMiners();
    const respondingMiners = fleet.filter(
      ({ id }) => polling.getStatus(id).consecutiveFailures === 0,
    );
    const respondingHosts = new Set(respondingMiners.map(({ host }) => host));
    const orderedHosts = orderScanHosts(
      hosts.filter((host) => !respondingHosts.has(host)),
      connectivity.store.getState().ipAddress,
      fleet.map(({ host }) => host),
    );
    const subscriptions = [
      platform.lifecycle.onChange(() => controller.abort()),
      platform.network.onChange(() => controller.abort()),
    ];
    store.setState({ isSearching: true });
    try {
      await scanHosts(network, orderedHosts, {
        signal: controller.signal,
        onHostEnd: (_host, device) => device && handleDevice(device),
      });
      await Promise.all(updates);
    } finally {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      store.setState({ isSearching: false });
    }
    return foundIds;
  }

  async function searchAutomatically({ outcomes, isBackground }: PollBatch): Promise<void> {
    const now = platform.clock.getTimeMs();
    if (isBackground || !isAutomaticSearchDue(lastSearchAt, now)) return;
    const targets = outcomes
      .filter(({ miner, status }) => needsAutomaticSearch(miner, status, now))
      .map(({ miner }) => miner);
    // Only a known MAC address proves the home network: many networks share one subnet.
    const isAtHome = outcomes.some(({ miner, reading }) => hasSameHardwareId(miner, reading));
    if (targets.length === 0 || !isAtHome || !platform.lifecycle.isInForeground()) return;

    lastSearchAt = now;
    await database.runTransaction((transaction) => storedLastSearchAt.writeValue(transaction, now));
    const hosts = listSameSubnetHosts(targets.map(({ host }) => host));
    await enqueueSearch(() => searchHosts(hosts, listMiners().filter(isMissing)));
  }

  /**
   * A scan sends no credential, so it lists a moved miner that needs one as new. The first reading
   * of the new entry shows the MAC address, and the older entry, with its history, takes its place.
   */
  async function joinDuplicateEntry({ miner, reading }: PollOutcome): Promise<void> {
    const original = listMiners().find((candidate) => hasSameHardwareId(candidate, reading));
    if (!original || original.id === miner.id) return;
    const credential = await credentials.readCredential(miner.id);
    if (credential) await credentials.saveCredential(original.id, credential);
    if (isMissing(original)) {
      await miners.updateMiner(original.id, { host: miner.host, port: miner.port });
    }
    await miners.deleteMiner(miner.id);
  }

  polling.addBatchListener(async ({ outcomes }) => {
    const firstReadings = outcomes.filter(
      ({ reading, previousStatus }) => reading && !previousStatus.reading,
    );
    for (const outcome of firstReadings) await joinDuplicateEntry(outcome);
  });
  // A search takes seconds, and pull to refresh must not wait for it.
  polling.addBatchListener((batch) => {
    runDetached(searchAutomatically(batch));
    return Promise.resolve();
  });

  return {
    store,
    /** Scans the miner's subnet and the phone's. Resolves with whether the miner was found. */
    rediscoverMinerHost: (minerId: string): Promise<boolean> =>
      enqueueSearch(async () => {
        const miner = miners.getMiner(minerId);
        if (!miner || !connectivity.canReachMiners()) return false;
        if (polling.getStatus(minerId).consecutiveFailures === 0) return true;
        const hosts = listSameSubnetHosts([connectivity.store.getState().ipAddress, miner.host]);
        return (await searchHosts(hosts, [miner])).has(minerId);
      }),
  };
}
