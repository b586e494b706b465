import type { Capability } from '../../../domain/miner';
import type { WorkModeOption } from '../../../domain/minerSettings';
import {
  flagField,
  isRecord,
  listField,
  macAddressField,
  numberField,
  objectField,
  parseNumber,
  parseText,
  textField,
} from '../../replyFields';
import { findMonitoredGroup } from './algorithm';

type SettingObject = Record<string, unknown>;

/** The meaning of one `/mcb/setting` object. */
interface DeviceSetting {
  macAddress: string | null;
  capabilities: Capability[];
  workModes: WorkModeOption[];
  workMode: string | null;
  isPaused: boolean;
  /** The keys that select the entry of `workModes` at `index`. */
  buildWorkModeKeys(index: number): SettingObject;
}

const IDLE_LEVEL = 3;
/** Indexed by a plan's `level`. */
const PLAN_IDS = ['Full Rate', 'Reduced', 'Low Power', 'Idle'];
const CARD_MODES = [
  { firmwareLevel: 2, option: { id: 'Standard', level: 'default' } },
  { firmwareLevel: 0, option: { id: 'High', level: 'performance' } },
] as const;

const planShape = { level: numberField, info: textField };
const settingSchema = objectField({
  name: macAddressField,
  select: numberField,
  manual: flagField,
  manualPowerplan: textField,
  idlemode: flagField,
  ledcontrol: flagField,
  // A dual-algorithm model nests its plans as `{algo, mode[]}`.
  powerplans: listField(
    objectField({ ...planShape, algo: textField, mode: listField(objectField(planShape)) }),
  ),
});
type SettingFields = ReturnType<typeof settingSchema.parse>;
type WorkModeValues = Omit<DeviceSetting, 'macAddress' | 'capabilities'>;

function listPlanOptions(levels: (number | null)[]): WorkModeOption[] {
  const ecoLevel = levels.includes(2) ? 2 : 1;
  return levels.map((level, index) => {
    const id = levels.indexOf(level) === index ? PLAN_IDS[level ?? -1] : undefined;
    if (id === undefined) return { id: `Plan ${index + 1}`, level: null };
    if (level === 0) return { id, level: 'default' };
    return { id, level: level === ecoLevel ? 'eco' : null };
  });
}

/** `info` is text such as "725 MHz 0.41 V 70 RPM 70 RPM". */
function isIdlePlan(plan: { level: number | null; info: string | null } | undefined): boolean {
  return plan?.info ? plan.info.startsWith('0 MHz') : plan?.level === IDLE_LEVEL;
}

/** `select` is an index into the list of plans, not a level. */
function parsePowerPlans(setting: SettingFields, algorithmName: string | null): WorkModeValues {
  const isNested = setting.powerplans.some(({ algo }) => algo !== null);
  const plans = isNested
    ? (setting.powerplans.find(({ algo }) => algo === algorithmName)?.mode ?? [])
    : setting.powerplans;
  const workModes = listPlanOptions(plans.map(({ level }) => level));
  const selectedIndex = setting.select ?? -1;
  // While the algorithm is unknown, the selected plan can be that of any algorithm.
  const planLists = plans.length > 0 ? [plans] : setting.powerplans.map(({ mode }) => mode);
  const selectedPlans = setting.manual
    ? [{ level: null, info: setting.manualPowerplan }]
    : planLists.map((planList) => planList[selectedIndex]);
  return {
    workModes,
    workMode: setting.manual ? 'Manual' : (workModes[selectedIndex]?.id ?? null),
    isPaused: selectedPlans.some(isIdlePlan),
    buildWorkModeKeys: (index) => ({ select: index, manual: false }),
  };
}

/** Each card's entry for the algorithm that it runs, by reference into `cards`. */
function listMonitoredCardModes(cards: unknown[]): SettingObject[] {
  const entries = cards.filter(isRecord).flatMap((card) => {
    const modeIndex = parseNumber(card.algo_select) ?? 0;
    const mode: unknown = Array.isArray(card.mode) ? card.mode[modeIndex] : undefined;
    return isRecord(mode) ? { name: parseText(mode.algo), mode } : [];
  });
  const monitoredName = findMonitoredGroup(entries)?.name;
  return entries.filter(({ name }) => name === monitoredName).map(({ mode }) => mode);
}

/** On a Byte, `select` is a level, not an index. */
function parseCardModes(setting: SettingFields, cards: unknown[]): WorkModeValues {
  const modes = listMonitoredCardModes(cards);
  const cardModes = modes.length > 0 ? CARD_MODES : [];
  const selectedMode = cardModes.find(({ firmwareLevel }) =>
    modes.every(({ select }) => select === firmwareLevel),
  );
  return {
    workModes: cardModes.map(({ option }) => option),
    workMode: selectedMode?.option.id ?? null,
    isPaused: setting.idlemode === true,
    buildWorkModeKeys(index) {
      const cpbs = JSON.parse(JSON.stringify(cards)) as unknown[];
      for (const mode of listMonitoredCardModes(cpbs))
        mode.select = cardModes[index]?.firmwareLevel;
      return { cpbs };
    },
  };
}

export function parseSetting(json: SettingObject, algorithmName: string | null): DeviceSetting {
  const setting = settingSchema.parse(json);
  const cards: unknown[] | null = Array.isArray(json.cpbs) ? json.cpbs : null;
  const values = cards ? parseCardModes(setting, cards) : parsePowerPlans(setting, algorithmName);

  const capabilities: Capability[] = ['reboot'];
  // The Byte's body for a pool write is unconfirmed.
  if (!cards) capabilities.push('pool');
  if (values.workModes.length > 0) capabilities.push('workMode');
  if (setting.ledcontrol !== null) capabilities.push('identify');
  if (cards && setting.idlemode !== null) capabilities.push('pause');
  return { ...values, macAddress: setting.name, capabilities };
}
