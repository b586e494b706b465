import type { SimulatedMiner } from '../../simulatedMiner';
import {
  replyWithJson,
  type HttpHandler,
  type SimulatedSettings,
  type SimulatorProfile,
} from '../../simulatorProfile';
import { createRunningSettings, getPool } from './deviceState';
import { createRouter } from './routing';

interface QueryBody {
  query: string;
  variables?: {
    p?: string;
    i?: {
      minerMode?: string;
      fanPwm?: number | null;
      pools?: { index: number; url: string; username: string; password: string }[];
    };
  };
}

const ACCESS_TOKEN = 'simulated.apollo.token';
const STATS_INTERVAL_MS = 10_000;
const PUBLIC_OPERATIONS = ['Auth.status', 'Auth.login', 'Miner.stats', 'Miner.online'];
const MODES = [
  { minerMode: 'super_eco', id: 'Super Eco', freqMHz: 405 },
  { minerMode: 'eco', id: 'Eco', freqMHz: 615 },
  { minerMode: 'balanced', id: 'Balanced', freqMHz: 765 },
  { minerMode: 'turbo', id: 'Turbo', freqMHz: 920 },
];
const BOARD_VERSIONS = new Map([
  ['Apollo BTC', 'v1'],
  ['Apollo II', 'v2'],
]);

const getBoardVersion = (miner: SimulatedMiner) => BOARD_VERSIONS.get(miner.hardware.model) ?? 'v3';
const buildSuccess = (result?: object) => ({ result, error: null });
const buildFailure = (message: string) => ({ result: null, error: { message } });

function buildBoard(miner: SimulatedMiner, running: SimulatedSettings) {
  const metrics = miner.getMetrics();
  const now = miner.clock.getTimeMs();
  const pool = getPool(running);
  const { sharesAccepted, sharesRejected } = metrics;
  return {
    uuid: '1',
    version: getBoardVersion(miner),
    date: new Date(now - (now % STATS_INTERVAL_MS)).toISOString(),
    versions: { miner: '3.1.0' },
    master: {
      upTime: metrics.uptimeS - (metrics.uptimeS % 10),
      boardsW: metrics.powerW,
      // `bySol` keeps its last value after the board has stopped.
      intervals: {
        int_30: { bySol: (metrics.hashrateHs || miner.hardware.nominalHashrateHs) / 1e9 },
      },
    },
    temperature: { max: metrics.tempC },
    slots: { int_0: { ghs: metrics.hashrateHs / 1e9, temperature: metrics.tempC - 3 } },
    fans: { int_0: { rpm: [metrics.fanRpm] } },
    pool: {
      host: pool.host,
      port: pool.port,
      userName: pool.worker,
      intervals: { int_0: { sharesAccepted, sharesRejected } },
    },
  };
}

/** Resolvers by `Type.field`. Each returns all its fields, whatever the query selects. */
function createResolvers(miner: SimulatedMiner): Record<string, (body: QueryBody) => object> {
  const { settings, faults } = miner;
  const running = createRunningSettings(miner);

  function applyWrite(subject: string, applyChange: () => void) {
    if (faults.refusesWrites)
      return buildFailure(`Failed to update ${subject}: database is locked`);
    if (!faults.ignoresWrites) {
      running.keepUntilReboot();
      applyChange();
    }
    return buildSuccess();
  }

  return {
    'Auth.status': () => buildSuccess({ status: 'done' }),
    'Auth.login': ({ variables }) =>
      variables?.p === miner.secret
        ? buildSuccess({ accessToken: ACCESS_TOKEN })
        : buildFailure('Invalid password'),
    'Miner.online': () =>
      buildSuccess({ online: { status: settings.isPaused ? 'offline' : 'online' } }),
    'Services.stats': () =>
      buildSuccess({ data: [{ requestedStatus: settings.isPaused ? 'offline' : 'online' }] }),
    'Miner.stats': () =>
      buildSuccess({
        stats: [buildBoard(miner, running.get())],
        ckpool: { pool: { bestshare: miner.bestShare }, blockFound: miner.blockCount > 0 },
      }),
    'Miner.restart': () => {
      if (faults.refusesWrites) return buildFailure('Failed to restart miner: unit is masked');
      miner.reboot();
      return buildSuccess();
    },
    'Settings.read': () =>
      buildSuccess({
        settings: {
          minerMode: MODES.find(({ id }) => id === settings.workMode)?.minerMode ?? 'custom',
          fanPwm: settings.isFanAuto ? null : settings.fanPct,
        },
      }),
    'Settings.update': ({ variables }) => {
      const { minerMode, fanPwm } = variables?.i ?? {};
      if (typeof fanPwm === 'number' && (fanPwm < 10 || fanPwm > 100)) {
        return buildFailure('Failed to update settings: Fan speed must be between 10 and 100%');
      }
      return applyWrite('settings', () => {
        const mode = MODES.find((entry) => entry.minerMode === minerMode);
        if (mode) Object.assign(settings, { workMode: mode.id, freqMHz: mode.freqMHz });
        if (fanPwm !== undefined) settings.isFanAuto = fanPwm === null;
        settings.fanPct = fanPwm ?? settings.fanPct;
      });
    },
    'Pool.list': () =>
      buildSuccess({
        pools: settings.pools.map(({ url, worker, password }, index) => ({
          index: index + 1,
          enabled: true,
          donation: 0,
          url,
          username: worker,
          password,
          proxy: null,
        })),
      }),
    'Pool.updateAll': ({ variables }) =>
      applyWrite('all pools', () => {
        settings.pools = (variables?.i?.pools ?? [])
          .sort((left, right) => left.index - right.index)
          .map(({ url, username, password }) => ({ url, worker: username, password }));
        settings.activePoolIndex = 0;
      }),
  };
}

function createGraphqlHandler(miner: SimulatedMiner): HttpHandler {
  const resolvers = Object.entries(createResolvers(miner));
  return ({ body, headers }) => {
    const queryBody = JSON.parse(body) as QueryBody;
    if (getBoardVersion(miner) !== 'v3' && /fanPwm|super_eco/.test(body)) {
      return replyWithJson({ errors: [{ message: 'Unknown field or enum value' }] }, 400);
    }

    const typeName = /\{(\w+)\{/.exec(queryBody.query)?.[1] ?? '';
    const fields: Record<string, object> = {};
    for (const [operation, resolve] of resolvers) {
      const [operationType, fieldName = ''] = operation.split('.');
      const isSelected = new RegExp(`[{ ]${fieldName}[{(]`).test(queryBody.query);
      if (operationType !== typeName || !isSelected) continue;
      const hasToken = headers.authorization === `Bearer ${ACCESS_TOKEN}`;
      if (!hasToken && !PUBLIC_OPERATIONS.includes(operation)) {
        const error = { message: 'Not authenticated', extensions: { code: 'UNAUTHENTICATED' } };
        return replyWithJson({ errors: [error], data: { [typeName]: null } });
      }
      fields[fieldName] = resolve(queryBody);
    }
    return replyWithJson({ data: { [typeName]: fields } });
  };
}

/** Web OS 2.1.3 with the built-in solo pool on. */
export const apolloProfile: SimulatorProfile = {
  id: 'apollo',
  driverId: 'apollo',
  hardware: {
    model: 'Apollo III',
    coin: 'BTC',
    nominalHashrateHs: 12.3e12,
    nominalPowerW: 161,
    normalTempC: 60,
    // Only the mining process restarts, so the API stays up.
    bootDurationS: 0,
    warmupDurationS: 200,
  },
  settings: { workMode: 'Eco', freqMHz: 615 },
  secret: 'apollo-password',
  createServers: (miner) => ({
    http: {
      80: () => ({ status: 308, headers: { location: '/overview' }, body: '' }),
      5000: createRouter({ 'POST /api/graphql': createGraphqlHandler(miner) }),
    },
  }),
};
