import type { SimulatedMiner } from '../../simulatedMiner';
import { replyWithJson, type HttpHandler, type SimulatorProfile } from '../../simulatorProfile';
import { getPool } from './deviceState';
import { createRouter } from './routing';

interface ConfigBody {
  pools: { url: string; user: string; pass: string }[];
}

const POOL_INDEXES = [0, 1, 2];
const CONSTANT_TEMPERATURES = [47, 46, 67, 66];
const REFUSAL = { stats: 'error', code: 'M001', msg: 'FAIL!' };
const CHALLENGE = {
  status: 401,
  headers: { 'www-authenticate': 'Basic realm="Daoge Miner"' },
  body: '401 Unauthorized',
};

/** The DG Home 1 lists four chains and populates only the last. */
function buildStats(miner: SimulatedMiner) {
  const { model, nominalHashrateHs } = miner.hardware;
  const metrics = miner.getMetrics();
  const hashrateMhs = metrics.hashrateHs / 1e6;
  const emptyChain = { asic_num: 0, hashrate: 0, temp_chip: ['', '', '', ''] };
  const populatedChain = {
    asic_num: 120,
    hashrate: hashrateMhs,
    temp_chip: [2, 0, 1, 3].map((offsetC) => String(Math.round((metrics.tempC - offsetC) * 1000))),
  };
  const chain = [emptyChain, emptyChain, emptyChain, populatedChain].map((values, index) => ({
    ...values,
    index,
    temp_pcb: CONSTANT_TEMPERATURES,
  }));
  return {
    STATUS: { STATUS: 'S', when: metrics.uptimeS },
    INFO: { type: model, miner_version: `${model}_V1.0.5` },
    STATS: [
      {
        elapsed: hashrateMhs > 0 ? metrics.uptimeS : 0,
        rate_unit: 'MH/s',
        rate_5s: hashrateMhs * 0.8,
        rate_ideal: nominalHashrateHs / 1e6,
        fan: [String(metrics.fanRpm), String(metrics.fanRpm - 120)],
        chain,
      },
    ],
  };
}

/** Only the pool in use reads `Alive`. */
function listPools(miner: SimulatedMiner) {
  const metrics = miner.getMetrics();
  return POOL_INDEXES.map((index) => {
    const { url, worker } = getPool(miner.settings, index);
    const isActive = index === miner.settings.activePoolIndex;
    return {
      index,
      priority: index,
      url,
      user: worker,
      status: isActive && !miner.faults.isPoolDown ? 'Alive' : 'Unreachable',
      accepted: isActive ? metrics.sharesAccepted : 0,
      rejected: isActive ? metrics.sharesRejected : 0,
    };
  });
}

function buildConfig({ settings }: SimulatedMiner) {
  return {
    algo: 'ltc',
    'fc-fan-ctrl': false,
    'fc-fan-pwm': '40',
    'fc-freq': '1800',
    'fc-voltage': '1450',
    'fc-work-mode': settings.isPaused ? -1000 : 0,
    pools: POOL_INDEXES.map((index) => {
      const { url, worker, password } = getPool(settings, index);
      return { url, user: worker, pass: password };
    }),
  };
}

function createCgiRouter(miner: SimulatedMiner): HttpHandler {
  const { settings, faults } = miner;
  return createRouter({
    'GET /cgi-bin/stats.cgi': () => replyWithJson(buildStats(miner)),
    'GET /cgi-bin/pools.cgi': () => replyWithJson({ POOLS: listPools(miner) }),
    'GET /cgi-bin/get_system_info.cgi': () =>
      replyWithJson({ macaddr: miner.macAddress, hostname: miner.hostname }),
    'GET /cgi-bin/get_miner_conf.cgi': () => replyWithJson(buildConfig(miner)),
    'POST /cgi-bin/set_miner_conf.cgi': ({ body }) => {
      if (faults.refusesWrites) return replyWithJson(REFUSAL);
      if (!faults.ignoresWrites) {
        settings.pools = (JSON.parse(body) as ConfigBody).pools
          .filter(({ url }) => url !== '')
          .map(({ url, user, pass }) => ({ url, worker: user, password: pass }));
        settings.activePoolIndex = 0;
      }
      return replyWithJson({ stats: 'success', code: 'M000', msg: 'OK!' });
    },
    'POST /cgi-bin/blink.cgi': ({ body }) => {
      if (faults.refusesWrites) return replyWithJson(REFUSAL);
      miner.isIdentifying = (JSON.parse(body) as { blink: unknown }).blink === 'true';
      return replyWithJson({ code: miner.isIdentifying ? 'B000' : 'B100' });
    },
    'GET /cgi-bin/reboot.cgi': () => {
      if (faults.refusesWrites) return { status: 500, body: 'Internal Server Error' };
      miner.reboot();
      return { status: 200, body: '' };
    },
  });
}

export const elphapexProfile: SimulatorProfile = {
  id: 'elphapex',
  driverId: 'elphapex',
  hardware: {
    model: 'DG-Home1',
    coin: 'LTC',
    nominalHashrateHs: 2e9,
    nominalPowerW: 620,
    normalTempC: 56,
    bootDurationS: 50,
    warmupDurationS: 420,
  },
  secret: 'root',
  createServers(miner) {
    const cgiRouter = createCgiRouter(miner);
    const handleRequest: HttpHandler = (request) => {
      const login = Buffer.from(`root:${miner.secret ?? ''}`).toString('base64');
      return request.headers.authorization === `Basic ${login}` ? cgiRouter(request) : CHALLENGE;
    };
    return { http: { 80: handleRequest } };
  },
};
