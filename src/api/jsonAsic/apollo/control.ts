import { z } from 'zod';

import type {
  FanSetting,
  NumericRange,
  PoolChange,
  SettingsChange,
  WorkModeOption,
} from '../../../domain/minerSettings';
import { parsePoolAddress, resolvePoolUrl } from '../../../domain/poolUrl';
import { createControlState } from '../../controlState';
import type { DriverControl, MinerConnection, WriteResult, WriteResults } from '../../driver';
import { writeFieldsTogether } from '../../fieldWrites';
import { createInvalidReplyError } from '../../invalidReply';
import { EMPTY_POOL_PASSWORD } from '../../poolText';
import { objectField, percentField, textField } from '../../replyFields';
import { attemptWrite, NEEDS_RESTART, NOT_SENT } from '../../writeResults';
import { APOLLO_III, getCapabilities, getModel, readBoards } from './boards';
import { runAuthorizedQuery, runWriteQuery, selectData } from './graphql';

const POOLS_QUERY =
  '{Pool{list{result{pools{index enabled donation url username password proxy}}}}}';
const UPDATE_POOLS = {
  query: 'query($i:PoolUpdateAllInput!){Pool{updateAll(input:$i){error{message}}}}',
  resultPath: 'Pool.updateAll',
};
const UPDATE_SETTINGS = {
  query: 'query($i:SettingsUpdateInput!){Settings{update(input:$i){error{message}}}}',
  resultPath: 'Settings.update',
};
/** Unlike `Mcu.reboot`, this leaves the device's Bitcoin node running. */
const RESTART_MINER = { query: '{Miner{restart{error{message}}}}', resultPath: 'Miner.restart' };

const FAN_RANGE: NumericRange = { min: 10, max: 100, step: 1 };
const SUPER_ECO: WorkModeOption = { id: 'Super Eco', level: null };
const COMMON_WORK_MODES: WorkModeOption[] = [
  { id: 'Eco', level: 'eco' },
  { id: 'Balanced', level: 'default' },
  { id: 'Turbo', level: 'performance' },
];
const MINER_MODES = [
  { minerMode: 'super_eco', id: 'Super Eco' },
  { minerMode: 'eco', id: 'Eco' },
  { minerMode: 'balanced', id: 'Balanced' },
  { minerMode: 'turbo', id: 'Turbo' },
  { minerMode: 'custom', id: 'Custom' },
];

/** Strict and lossless, because a write replaces all pools with this list. */
const poolsSchema = z.array(
  z.looseObject({
    index: z.number(),
    enabled: z.boolean(),
    url: z.string(),
    username: z.string().nullish(),
    password: z.string().nullish(),
  }),
);
const settingsSchema = objectField({ minerMode: textField, fanPwm: percentField });

/** The primary pool is the enabled one with the lowest index. */
async function readPools(connection: MinerConnection) {
  const json = await runAuthorizedQuery(connection, POOLS_QUERY);
  const pools = poolsSchema.safeParse(selectData(json, 'Pool.list.result.pools')).data;
  if (!pools) throw createInvalidReplyError(connection, 'valid pools');
  pools.sort((left, right) => left.index - right.index);
  return { pools, primaryPool: pools.find((pool) => pool.enabled) };
}

async function writePool(connection: MinerConnection, change: PoolChange): Promise<WriteResult> {
  // The firmware joins these values into an unquoted command line, where whitespace splits them.
  if (/\s/.test(change.worker + (change.password ?? ''))) return NOT_SENT;
  const { pools: storedPools, primaryPool } = await readPools(connection);
  const newPool = {
    ...(primaryPool ?? { index: (storedPools.at(-1)?.index ?? 0) + 1, enabled: true }),
    url: resolvePoolUrl(change, primaryPool?.url),
    username: change.worker,
    password: change.password ?? primaryPool?.password ?? EMPTY_POOL_PASSWORD,
  };
  const pools = [newPool, ...storedPools.filter((pool) => pool !== primaryPool)];
  const secrets = pools.map((pool) => pool.password ?? null);

  return attemptWrite(async () => {
    await runWriteQuery(connection, { ...UPDATE_POOLS, variables: { i: { pools } }, secrets });
    return NEEDS_RESTART;
  });
}

function writeMinerSettings(
  connection: MinerConnection,
  { workMode, fan }: SettingsChange,
): Promise<WriteResults> {
  const input = {
    minerMode: MINER_MODES.find(({ id }) => id === workMode)?.minerMode,
    ...(fan && { fanPwm: fan.mode === 'manual' ? fan.speedPct : null }),
  };
  return writeFieldsTogether(
    { workMode, fan },
    {
      canWriteField: (field) => field === 'fan' || input.minerMode !== undefined,
      async sendChange() {
        await runWriteQuery(connection, { ...UPDATE_SETTINGS, variables: { i: input } });
        return NEEDS_RESTART;
      },
    },
  );
}

function buildFanSetting(fanPwm: number | null): FanSetting {
  return fanPwm === null ? { mode: 'auto' } : { mode: 'manual', speedPct: fanPwm };
}

export const apolloControl: DriverControl = {
  async readControlState(connection) {
    const model = getModel((await readBoards(connection)).boards);
    const isApolloIii = model === APOLLO_III;
    // The schemas that precede the Apollo III have no `fanPwm`.
    const selection = isApolloIii ? 'minerMode fanPwm' : 'minerMode';
    const json = await runAuthorizedQuery(
      connection,
      `{Settings{read{result{settings{${selection}}}}}}`,
    );
    const settings = settingsSchema.parse(selectData(json, 'Settings.read.result.settings'));
    if (settings.minerMode === null) throw createInvalidReplyError(connection, 'minerMode');
    const { primaryPool } = await readPools(connection);

    return createControlState(
      getCapabilities(model),
      {
        pool: parsePoolAddress(primaryPool?.url, primaryPool?.username),
        workMode: MINER_MODES.find((mode) => mode.minerMode === settings.minerMode)?.id ?? null,
        fan: isApolloIii ? buildFanSetting(settings.fanPwm) : null,
      },
      {
        workModes: isApolloIii ? [SUPER_ECO, ...COMMON_WORK_MODES] : COMMON_WORK_MODES,
        fanRange: FAN_RANGE,
      },
    );
  },

  async writeSettings(connection, change) {
    const poolResults = change.pool && { pool: await writePool(connection, change.pool) };
    return { ...poolResults, ...(await writeMinerSettings(connection, change)) };
  },

  reboot: (connection) => runWriteQuery(connection, RESTART_MINER),
};
