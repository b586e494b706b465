import type { MinerType } from './miner';

export interface ModelProfile {
  /** Time from a reboot until the miner hashes. */
  startupS: number;
  /** Upper end of the chip temperature in normal operation; null when unknown. */
  normalTempC: number | null;
  /** Wall power for models that do not report theirs; null when unknown. */
  nameplatePowerW: number | null;
}

export interface ModelIdentity {
  type: MinerType;
  driverId: string | null;
  model: string | null;
}

type ProfileRow = [
  driverIds: string[],
  modelPattern: RegExp,
  startupS: number,
  normalTempC: number | null,
  nameplatePowerW: number | null,
];

const ANY_MODEL = /(?:)/;
const ANTMINER_HARDWARE = ['antminer', 'vnish', 'braiins', 'luxos', 'cgminer'];

// The first matching row applies, so a specific model precedes its series.
const PROFILE_ROWS: ProfileRow[] = [
  [['bitaxe'], ANY_MODEL, 45, null, null],

  [['apollo'], /III/, 300, 90, null],
  [['apollo'], ANY_MODEL, 300, null, null],
  [['goldshell'], /doge.*(III|Ⅲ|3).*(plus|\+)/i, 180, 80, 500],
  [['goldshell'], /doge.*(II|Ⅱ|Ⅲ|2|3)/i, 180, 80, 400],
  [['goldshell'], /doge.*pro/i, 180, 80, 220],
  [['goldshell'], /doge/i, 180, 80, 233],
  [['goldshell'], ANY_MODEL, 180, 85, null],
  [['hammer'], ANY_MODEL, 120, 60, null],
  [['elphapex'], /home/i, 600, null, 620],
  [['elphapex'], ANY_MODEL, 600, 57, null],
  [['kbox'], ANY_MODEL, 90, 70, 250],

  [['avalon'], /nano/i, 180, 98, null],
  [['avalon'], /mini|\bQ\b/i, 240, 95, null],
  [['avalon'], /1066/, 300, 88, 3250],
  [['avalon'], /1246/, 300, 88, 3420],
  [['avalon'], ANY_MODEL, 300, 88, null],
  [['whatsminer'], ANY_MODEL, 600, 101, null],
  [['braiins'], /\bS9/i, 900, 98, 1323],
  [ANTMINER_HARDWARE, /\bS9/i, 900, 89, 1323],
  [ANTMINER_HARDWARE, /\bS19 ?j ?Pro/i, 600, 80, 3050],
  [ANTMINER_HARDWARE, /\bS19 ?k ?Pro/i, 600, 80, 2760],
  [ANTMINER_HARDWARE, /\bS19 ?XP/i, 600, 80, 3010],
  [ANTMINER_HARDWARE, /\bS19/i, 600, 80, 3250],
  [ANTMINER_HARDWARE, /\bS21/i, 600, 80, 3500],
  [ANTMINER_HARDWARE, /\bL3/i, 180, 56, 800],
  [ANTMINER_HARDWARE, /\bL7/i, 600, 81, 3425],
  [ANTMINER_HARDWARE, /\bL9/i, 600, 81, 3360],
  [ANTMINER_HARDWARE, /\bZ9.?mini/i, 300, 90, 300],
  [ANTMINER_HARDWARE, /\bZ11/i, 300, 90, 1418],
  [ANTMINER_HARDWARE, /\bZ15 ?Pro/i, 300, 90, 2780],
  [ANTMINER_HARDWARE, /\bZ15/i, 300, 90, 1510],
];

const DEFAULT_STARTUP_S: Record<MinerType, number> = { axeos: 120, json_asic: 300, cgminer: 600 };

function findModelProfile({ type, driverId, model }: ModelIdentity): ModelProfile {
  const row = PROFILE_ROWS.find(
    ([driverIds, modelPattern]) =>
      driverIds.includes(driverId ?? '') && modelPattern.test(model ?? ''),
  );
  if (!row) return { startupS: DEFAULT_STARTUP_S[type], normalTempC: null, nameplatePowerW: null };
  const [, , startupS, normalTempC, nameplatePowerW] = row;
  return { startupS, normalTempC, nameplatePowerW };
}

const profilesByIdentity = new WeakMap<ModelIdentity, ModelProfile>();

/** Cached per object, because several rules read a miner's profile on every poll. */
export function getModelProfile(identity: Readonly<ModelIdentity>): ModelProfile {
  const profile = profilesByIdentity.get(identity) ?? findModelProfile(identity);
  profilesByIdentity.set(identity, profile);
  return profile;
}
