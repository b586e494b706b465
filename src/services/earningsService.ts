import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Transaction } from '../db/database';
import { defineStoredValue } from '../db/storedValueRepository';
import { coinNetworkSchema, isOnSmallerChain } from '../domain/earnings/networkFigures';
import type { CoinNetwork, NetworkFigures } from '../domain/earnings/networkFigures';
import { COINS, type Coin } from '../domain/miner';
import { selectReportedHashrate } from '../store/earningsStore';
import type { CoreServices } from './createCoreServices';

const figuresSchema = z.record(
  z.enum(COINS),
  coinNetworkSchema.default(coinNetworkSchema.parse({})),
);
/** As JSON text, which keeps 7e20: expo-sqlite loses whole numbers above 2^63 when it binds them. */
const storedFigures = defineStoredValue('networkFigures', figuresSchema);

/** Network hashrate, block reward and price per coin. They are typed or read from the miners. */
export async function createEarningsService({ database, platform, miners, polling }: CoreServices) {
  const initialFigures = (await storedFigures.readValue(database)) ?? figuresSchema.parse({});
  const store = createStore<NetworkFigures>(() => initialFigures);

  async function writeFigures(transaction: Transaction, changes: Partial<NetworkFigures>) {
    const figures = { ...store.getState(), ...changes };
    await storedFigures.writeValue(transaction, figures);
    transaction.afterCommit(() => store.setState(figures));
  }

  function editFigures(coin: Coin, getChanges: (now: number) => Partial<CoinNetwork>) {
    return database.runTransaction((transaction) => {
      const now = platform.clock.getTimeMs();
      const network = { ...store.getState()[coin], ...getChanges(now), editedAt: now };
      return writeFigures(transaction, { [coin]: network });
    });
  }

  function readReportedFigures(coin: Coin, now: number): Partial<CoinNetwork> | null {
    const networkHashHs = selectReportedHashrate(miners.store.getState(), coin);
    return networkHashHs === null ? null : { networkHashHs, networkHashAt: now };
  }

  polling.addBatchWriter(async (transaction, { outcomes }) => {
    const changes: Partial<NetworkFigures> = {};
    for (const coin of COINS) {
      const network = store.getState()[coin];
      if (!network.isFromMiners) continue;
      const report = outcomes.findLast(
        ({ miner, reading }) =>
          miner.coin === coin && !isOnSmallerChain(coin, reading?.networkDifficulty ?? 0),
      );
      const reported = report && readReportedFigures(coin, report.polledAt);
      if (reported) changes[coin] = { ...network, ...reported };
    }
    if (Object.keys(changes).length > 0) await writeFigures(transaction, changes);
  });

  return {
    store,

    /** A typed hashrate replaces the miners' figures. Null clears it. */
    setNetworkHashrate: (coin: Coin, networkHashHs: number | null) =>
      editFigures(coin, (now) => ({ networkHashHs, networkHashAt: now, isFromMiners: false })),

    /** Turning it off keeps the last figure. */
    setFromMiners: (coin: Coin, isFromMiners: boolean) =>
      editFigures(coin, (now) => ({
        isFromMiners,
        ...(isFromMiners && readReportedFigures(coin, now)),
      })),

    setBlockReward: (coin: Coin, blockReward: number | null) =>
      editFigures(coin, () => ({ blockReward })),

    setPrice: (coin: Coin, priceUsd: number | null) =>
      editFigures(coin, (now) => ({ priceUsd, priceAt: now })),

    /** Stamps the stored price as current. */
    confirmPrice: (coin: Coin) => editFigures(coin, (now) => ({ priceAt: now })),
  };
}
