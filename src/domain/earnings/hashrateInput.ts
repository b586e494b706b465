import type { Coin } from '../miner';
import { isInRange, parseNumberInput } from '../numberInput';
import { COIN_PARAMETERS } from './networkFigures';

export type HashrateInputError = 'unreadable' | 'ambiguous' | 'missing_unit' | 'out_of_range';

const PREFIXES = ['kilo', 'mega', 'giga', 'tera', 'peta', 'exa', 'zetta'];
const PREFIX_PATTERN = PREFIXES.flatMap((prefix) => [prefix, prefix.charAt(0)]).join('|');
const UNIT_PATTERN = '(?:hash(?:es)?|h|sols?|s)? ?(?:/ ?s(?:ec)?|p?s)?';
const HASHRATE_PATTERN = new RegExp(`^(.*[\\d.,]) ?(${PREFIX_PATTERN})? ?${UNIT_PATTERN}$`);

/** Reads a network hashrate such as "700 EH/s", "700 E", "7e20" or "9.5 GSol/s", in any case. */
export function parseNetworkHashrate(
  input: string,
  coin: Coin,
): { hashrateHs: number } | { error: HashrateInputError } {
  const text = input.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
  const [, numberText = '', prefix] = HASHRATE_PATTERN.exec(text) ?? [];
  const step = prefix ? PREFIXES.findIndex((name) => name.startsWith(prefix)) + 1 : 0;
  const factor = Number(`1e${3 * step}`);

  const range = COIN_PARAMETERS[coin].networkHashRange;
  const number = parseNumberInput(numberText, { min: range.min / factor, max: range.max / factor });
  if ('error' in number) {
    return { error: number.error === 'ambiguous_separator' ? 'ambiguous' : 'unreadable' };
  }
  const hashrateHs = number.value * factor;
  if (isInRange(hashrateHs, range)) return { hashrateHs };
  const isBareNumber = numberText === text && hashrateHs > 0 && hashrateHs < range.min;
  return { error: isBareNumber ? 'missing_unit' : 'out_of_range' };
}
