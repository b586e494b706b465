import { findMaximum } from '../../../utils/numbers';
import type { MinerConnection } from '../../driver';
import { isRecord, parsePositive, parseTemperatureC, parseText } from '../../replyFields';
import { getRows, readOptionalCommand, type RpcRow } from '../rpc';

/** The values of the `Name[value]` tokens in the module block of `stats`. */
export type AvalonTokens = Map<string, string>;

/** `MM ID0`, `MM ID0:Summary` on the Q, and `MMID0Summary` in builds on the 2026 SDK. */
const MODULE_KEY_PATTERN = /^MM ?ID\d/;
const BOARD_SENSOR_NAMES = ['HBOTemp', 'HBITemp', 'HBTemp', 'OTemp'];

export function parseTokens(text: string): AvalonTokens {
  const tokens: AvalonTokens = new Map();
  for (const token of text.split(']')) {
    const bracketIndex = token.indexOf('[');
    if (bracketIndex < 0) continue;
    const prefix = token.slice(0, bracketIndex);
    const nameIndex = Math.max(prefix.lastIndexOf(' '), prefix.lastIndexOf('{')) + 1;
    tokens.set(
      prefix.slice(nameIndex),
      token
        .slice(bracketIndex + 1)
        .replace('%', '')
        .trim(),
    );
  }
  return tokens;
}

/** Builds on the 2026 SDK send the same names as members of `Sysinfo` and `Hashinfo`. */
function flattenModuleObject(block: RpcRow): AvalonTokens {
  const entries = [block.Sysinfo, block.Hashinfo]
    .filter(isRecord)
    .flatMap((group) => Object.entries(group));
  const formatValue = (value: unknown) =>
    [value]
      .flat()
      .filter((item) => typeof item === 'string' || typeof item === 'number')
      .join(' ');
  return new Map(entries.map(([name, value]) => [name, formatValue(value).replace('%', '')]));
}

async function readModuleTokens(connection: MinerConnection, command: string) {
  const rows = getRows(await readOptionalCommand(connection, command), 'STATS');
  for (const row of rows) {
    const block = Object.entries(row).find(([key]) => MODULE_KEY_PATTERN.test(key))?.[1];
    if (typeof block === 'string' && block !== '') return parseTokens(block);
    if (isRecord(block)) return flattenModuleObject(block);
  }
  return null;
}

/** The Q sometimes leaves the block out of `stats`. */
export async function readTokens(connection: MinerConnection): Promise<AvalonTokens> {
  return (
    (await readModuleTokens(connection, 'stats')) ??
    (await readModuleTokens(connection, 'estats')) ??
    new Map<string, string>()
  );
}

/** For firmware without `PROD`: `Ver[1047-20051101_85dc6f0]` names model and version. */
export function parseVersionToken(tokens: AvalonTokens) {
  const [, model, firmware] = /^(.+?)-(\d{8}.*)$/.exec(parseText(tokens.get('Ver')) ?? '') ?? [];
  return { model: model ? `Avalon ${model}` : null, firmware: firmware ?? null };
}

/** `TMax` is 0 in standby, while the per-chip list `PVT_T0` keeps stale values. */
export function getTempC(tokens: AvalonTokens): number | null {
  return (
    parseTemperatureC(tokens.get('TMax')) ??
    findMaximum(BOARD_SENSOR_NAMES.map((name) => parseTemperatureC(tokens.get(name))))
  );
}

/** Without `powerIndex`, a `PS` list of 7 values ends in the wall power, and one of 6 has the output. */
export function getPowerW(tokens: AvalonTokens, powerIndex?: number): number | null {
  const values = tokens.get('PS')?.split(/\s+/) ?? [];
  const index = powerIndex ?? (values.length >= 7 ? 6 : 4);
  return parsePositive(tokens.get('WALLPOWER')) ?? parsePositive(values[index]);
}

export function isInStandby(tokens: AvalonTokens): boolean {
  return tokens.get('SYSTEMSTATU')?.includes('In Idle') ?? tokens.get('STATE') === '2';
}
