import { z } from 'zod';

import type { ControlState, FanSetting, SettingsChange } from '../../domain/minerSettings';
import { parsePoolAddress, resolvePoolUrl } from '../../domain/poolUrl';
import type { DriverControl, MinerConnection, WriteResults } from '../driver';
import { probeJson, attachJsonBody } from '../httpJson';
import {
  flagField,
  listField,
  objectField,
  parseText,
  percentField,
  positiveField,
  textField,
} from '../replyFields';
import { assignResult, NEEDS_RESTART, SHOWN_AFTER_RESTART } from '../writeResults';
import { buildFanSetting } from './flatSettings';
import { getSection, isVersion3Asic, listBaseCapabilities, poolField } from './nmaxeInfo';
import { isVersionAtLeast, readInfo, type JsonObject } from './systemInfo';
import { buildTunableState, resolveTuning, sortOptions, type TuningOptions } from './tuning';
import { RESTART_REQUEST, sendAction, writeFields } from './writes';

const MINING_PATH = '/api/setting/mining';
const PREFERENCE_PATH = '/api/setting/preference';
const ASIC_FAN_ID = 0;

const optionsField = objectField({
  options: listField(objectField({ name: textField, value: positiveField })),
});
const miningSchema = z.object({
  freqReq: positiveField,
  vcoreReq: positiveField,
  stratum: objectField({ primary: poolField, fallback: poolField }),
  overclock: optionsField,
  vcore: optionsField,
});
const preferenceSchema = z.object({
  fans: listField(objectField({ auto: flagField, speed: percentField })),
});

function buildTuningOptions({ overclock, vcore }: z.infer<typeof miningSchema>) {
  // The firmware marks its default only in the option's label, such as "575 MHz (default)".
  const findDefault = ({ options }: typeof overclock) =>
    options.find(({ name }) => name?.includes('default'))?.value ?? null;
  const options: TuningOptions = {
    frequenciesMHz: sortOptions(overclock.options.map(({ value }) => value)),
    voltagesMv: sortOptions(vcore.options.map(({ value }) => value)),
    defaultFreqMHz: findDefault(overclock),
    defaultVoltageMv: findDefault(vcore),
  };
  return options.frequenciesMHz.length > 0 && options.voltagesMv.length > 0 ? options : null;
}

async function readSettings(connection: MinerConnection, path: string): Promise<JsonObject> {
  return (await probeJson(connection, { path })) ?? {};
}

export async function readMiningSettings(connection: MinerConnection) {
  return miningSchema.parse(await readSettings(connection, MINING_PATH));
}

function createPatch(path: string, body: JsonObject) {
  return attachJsonBody({ method: 'PATCH', path }, body);
}

function buildMiningBody(
  change: SettingsChange,
  state: ControlState,
  currentUrl: string | null | undefined,
): JsonObject {
  const { pool } = change;
  const { freqMHz, voltageMv } = resolveTuning(change, state);
  const primary = pool && {
    url: resolvePoolUrl(pool, currentUrl),
    user: pool.worker,
    pwd: pool.password ?? undefined,
  };
  return { stratum: primary && { primary }, asicFreqReq: freqMHz, asicVcoreReq: voltageMv };
}

function buildFanBody(fan: FanSetting): JsonObject {
  const keys = fan.mode === 'auto' ? { auto: 1 } : { auto: 0, speed: fan.speedPct };
  return { fans: [{ id: ASIC_FAN_ID, ...keys }] };
}

function findDeferredResults(infoJson: JsonObject): WriteResults {
  const version = parseText(getSection(infoJson, 'identity').fwVersion);
  return {
    ...(!isVersionAtLeast(version, [3, 2, 2]) && { pool: SHOWN_AFTER_RESTART }),
    ...(!isVersionAtLeast(version, [3, 0, 21]) &&
      assignResult(['workMode', 'freqMHz'], NEEDS_RESTART)),
  };
}

export const nmaxeControl: DriverControl = {
  async readControlState(connection) {
    const infoJson = await readInfo(connection, 'nmaxe');
    const hasSettings = isVersion3Asic(infoJson);
    const mining = miningSchema.parse(
      hasSettings ? await readSettings(connection, MINING_PATH) : {},
    );
    const [fan] = preferenceSchema.parse(
      hasSettings ? await readSettings(connection, PREFERENCE_PATH) : {},
    ).fans;
    const { url, user } = mining.stratum.primary;
    const settings = {
      pool: parsePoolAddress(url, user),
      freqMHz: mining.freqReq,
      voltageMv: mining.vcoreReq,
      fan: fan ? buildFanSetting(fan.auto, fan.speed) : null,
    };
    return buildTunableState(listBaseCapabilities(infoJson), settings, buildTuningOptions(mining));
  },

  async writeSettings(connection, { fan, ...miningChange }, state) {
    const mining = miningChange.pool && (await readMiningSettings(connection));
    const miningResults = await writeFields(connection, miningChange, state, {
      deferredResults: findDeferredResults(await readInfo(connection, 'nmaxe')),
      sendChange(sentChange) {
        const body = buildMiningBody(sentChange, state, mining?.stratum.primary.url);
        return connection.sendHttpRequest(createPatch(MINING_PATH, body));
      },
    });
    if (!fan) return miningResults;
    const fanResults = await writeFields(connection, { fan }, state, {
      sendChange: () => connection.sendHttpRequest(createPatch(PREFERENCE_PATH, buildFanBody(fan))),
    });
    return { ...miningResults, ...fanResults };
  },

  reboot: (connection) => sendAction(connection, RESTART_REQUEST),

  async identify(connection) {
    // The display flashes until someone touches the device; the API cannot stop it.
    await sendAction(connection, attachJsonBody({ method: 'POST', path: '/api/swarm/find' }, {}));
    return null;
  },

  setPaused: (connection, isPaused) =>
    sendAction(connection, createPatch('/api/mining/state', { paused: isPaused })),
};
