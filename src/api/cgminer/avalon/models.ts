import type { Capability } from '../../../domain/miner';
import type { WorkModeOption } from '../../../domain/minerSettings';
import type { MinerConnection } from '../../driver';
import { parseNumber } from '../../replyFields';
import { readOptionalCommand } from '../rpc';
import type { AvalonTokens } from './stats';

const ACCESS_DENIED_CODE = 45;

interface AvalonWorkMode extends WorkModeOption {
  /** The values of the tokens `WORKMODE` and `WORKLEVEL`; absent where the mode has none. */
  mode?: number;
  workLevel?: number;
}

export interface AvalonModel {
  series: 'nano3' | 'nano3s' | 'mini3' | 'q' | 'a' | 'unknown';
  /** The confirmed writes, each with the option that `ascset help` must list; null if top-level. */
  writes: Partial<Record<Capability, string | null>>;
  workModes: AvalonWorkMode[];
  /** The index of the power in `PS`, where it is not the usual one. */
  powerIndex?: number;
}

const NANO_3S: AvalonModel = {
  series: 'nano3s',
  writes: {
    pool: null,
    workMode: 'workmode',
    fan: 'fan-spd',
    identify: 'ledset',
    reboot: 'reboot',
  },
  workModes: [
    { id: 'Low', level: 'eco', mode: 0 },
    { id: 'Medium', level: 'default', mode: 1 },
    { id: 'High', level: 'performance', mode: 2 },
  ],
};

const NANO_3: AvalonModel = {
  series: 'nano3',
  writes: { pool: null, workMode: 'worklevel', identify: 'led', reboot: 'reboot' },
  workModes: NANO_3S.workModes.map(({ id, level, mode }) => ({ id, level, workLevel: mode })),
  powerIndex: 5,
};

const MINI_3: AvalonModel = {
  series: 'mini3',
  writes: { workMode: 'workmode', reboot: 'reboot', pause: 'softoff' },
  workModes: [
    { id: 'Mining Eco', level: 'eco', mode: 1, workLevel: -1 },
    { id: 'Mining Super', level: 'default', mode: 1, workLevel: 0 },
    { id: 'Heater Eco', level: null, mode: 0, workLevel: -1 },
    { id: 'Heater Super', level: null, mode: 0, workLevel: 0 },
    { id: 'Night', level: null, mode: 2 },
  ],
};

const Q: AvalonModel = {
  series: 'q',
  writes: { pool: null, workMode: 'workmode', identify: 'lcd', reboot: 'reboot', pause: 'softoff' },
  workModes: [
    { id: 'Eco', level: 'eco', mode: 0 },
    { id: 'Standard', level: 'default', mode: 1 },
    { id: 'Super', level: 'performance', mode: 2 },
  ],
};

const A_SERIES: AvalonModel = {
  series: 'a',
  writes: {
    pool: 'setpool',
    workMode: 'workmode',
    identify: 'led',
    reboot: 'reboot',
    pause: 'hashpower',
  },
  workModes: [
    { id: 'Normal', level: 'default', mode: 0 },
    { id: 'Performance', level: 'performance', mode: 1 },
  ],
};

const UNKNOWN_MODEL: AvalonModel = {
  series: 'unknown',
  writes: { reboot: 'reboot' },
  workModes: [],
};

const MODELS: [RegExp, AvalonModel][] = [
  [/nano ?3s/i, NANO_3S],
  [/nano ?3?$/i, NANO_3],
  [/mini ?3/i, MINI_3],
  [/\bQ$/i, Q],
  [/avalon(?:miner)? A?1\d/i, A_SERIES],
];

export function getAvalonModel(modelName: string | null): AvalonModel {
  return MODELS.find(([pattern]) => pattern.test(modelName ?? ''))?.[1] ?? UNKNOWN_MODEL;
}

export function findWorkModeId({ workModes }: AvalonModel, tokens: AvalonTokens): string | null {
  const matchesToken = (name: string, value?: number) =>
    value === undefined || value === parseNumber(tokens.get(name));
  const workMode = workModes.find(
    ({ mode, workLevel }) => matchesToken('WORKMODE', mode) && matchesToken('WORKLEVEL', workLevel),
  );
  return workMode?.id ?? null;
}

interface AscsetAccess {
  isDenied: boolean;
  /** Null when the firmware does not list its options. */
  options: string[] | null;
}

export async function readAscsetAccess(connection: MinerConnection): Promise<AscsetAccess> {
  const { isSuccess, code, message } = await readOptionalCommand(connection, 'ascset', '0,help');
  const options = isSuccess && message?.includes('|') ? message.split(/[|\s]+/) : null;
  return { isDenied: code === ACCESS_DENIED_CODE, options };
}

export function listCapabilities({ writes }: AvalonModel, access: AscsetAccess): Capability[] {
  if (access.isDenied) return [];
  return (Object.keys(writes) as Capability[]).filter((capability) => {
    const option = writes[capability];
    return !option || (access.options?.includes(option) ?? true);
  });
}
