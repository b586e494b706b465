import { z } from 'zod';

import type { FanSetting, PoolChange, WorkModeOption } from '../../../domain/minerSettings';
import { resolvePoolUrl } from '../../../domain/poolUrl';
import { EMPTY_POOL_PASSWORD } from '../../poolText';
import { isRecord, objectField, parseNonNegative, positiveField } from '../../replyFields';

const ECO_POWER_FRACTION = 0.7;
/** Of the model's default power target. */
const POWER_FRACTIONS = [0.4, 0.5, 0.6, ECO_POWER_FRACTION, 0.8, 0.9, 1];
const POWER_ROUNDING_W = 50;
/** The limits that the automatic and the manual cooling mode have in common. */
const SHARED_COOLING_KEYS = [
  'target_temperature',
  'hot_temperature',
  'dangerous_temperature',
  'minimum_required_fans',
  'pause_mode',
];

const wattField = objectField({ watt: positiveField });

// Parsing drops each `uid`, which the device generates anew when the groups are replaced.
const poolGroupSchema = z.object({
  name: z.string(),
  load_balance_strategy: z.unknown().optional(),
  pools: z.array(
    z.object({
      url: z.string(),
      user: z.string(),
      password: z.string().nullish(),
      enabled: z.boolean().nullish(),
    }),
  ),
});

export const configurationSchema = z.object({
  pool_groups: z.array(poolGroupSchema),
  temperature: objectField({
    mode: objectField({ auto: z.unknown().optional(), manual: z.unknown().optional() }),
  }),
  tuner: objectField({ power_target: wattField }),
});
export const constraintsSchema = z.object({
  tuner_constraints: objectField({
    power_target: objectField({ default: wattField, min: wattField }),
  }),
});

type BraiinsConfiguration = z.infer<typeof configurationSchema>;

export function formatPowerTarget(powerW: number | null): string | null {
  return powerW === null ? null : `${powerW} W`;
}

/** Empty unless the tuner follows a power target. */
export function listPowerTargets(
  { tuner }: BraiinsConfiguration,
  constraints: z.infer<typeof constraintsSchema>,
): WorkModeOption[] {
  const { default: defaultTarget, min: minTarget } = constraints.tuner_constraints.power_target;
  const [currentW, defaultW] = [tuner.power_target.watt, defaultTarget.watt];
  if (currentW === null || defaultW === null) return [];

  const scaleDefault = (fraction: number) =>
    fraction === 1
      ? defaultW
      : Math.round((defaultW * fraction) / POWER_ROUNDING_W) * POWER_ROUNDING_W;
  const stepsW = POWER_FRACTIONS.map(scaleDefault).filter((watt) => watt >= (minTarget.watt ?? 1));
  const levels = new Map<number, WorkModeOption['level']>([
    [scaleDefault(ECO_POWER_FRACTION), 'eco'],
    [defaultW, 'default'],
  ]);
  return [...new Set([...stepsW, currentW])]
    .sort((first, second) => first - second)
    .map((watt) => ({ id: `${watt} W`, level: levels.get(watt) ?? null }));
}

export function findPrimaryPool({ pool_groups: groups }: BraiinsConfiguration) {
  return groups.flatMap((group) => group.pools).find(({ enabled }) => enabled !== false);
}

export function replacePrimaryPool(configuration: BraiinsConfiguration, change: PoolChange) {
  const primaryPool = findPrimaryPool(configuration);
  const newPool = {
    url: resolvePoolUrl(change, primaryPool?.url),
    user: change.worker,
    password: change.password ?? primaryPool?.password ?? EMPTY_POOL_PASSWORD,
    enabled: true,
  };
  return configuration.pool_groups.map((group) => ({
    ...group,
    pools: group.pools.map((pool) => (pool === primaryPool ? newPool : pool)),
  }));
}

/** Null under immersion or hydro cooling. */
export function getFanSetting({ temperature }: BraiinsConfiguration): FanSetting | null {
  const { auto, manual } = temperature.mode;
  if (isRecord(auto)) return { mode: 'auto' };
  const speedRatio = isRecord(manual) ? parseNonNegative(manual.fan_speed_ratio) : null;
  return speedRatio === null ? null : { mode: 'manual', speedPct: Math.round(speedRatio * 100) };
}

/** The request replaces the whole mode, so it carries the owner's temperature limits over. */
export function buildCoolingMode({ temperature }: BraiinsConfiguration, fan: FanSetting) {
  const { auto, manual } = temperature.mode;
  const currentMode = [auto, manual].find(isRecord) ?? {};
  const limits = Object.fromEntries(SHARED_COOLING_KEYS.map((key) => [key, currentMode[key]]));
  if (fan.mode === 'auto') return { auto: isRecord(auto) ? auto : limits };
  return { manual: { ...limits, fan_speed_ratio: fan.speedPct / 100 } };
}
