import { createHash } from 'node:crypto';

import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatedPool } from '../../simulatorProfile';
import type { CommandHandlers, RpcAnswer } from './envelope';
import { applySettings, getFanSettings, getWorkModeSettings } from './settingsWrites';

type AvalonSeries = 'nano3' | 'nano3s' | 'mini3' | 'q' | 'a';

/** `WORKMODE`, `WORKLEVEL` and the relative hashrate and power. */
type AvalonMode = [mode: number, level: number, load: number];

export interface AvalonVariant {
  series: AvalonSeries;
  /** The `ascset` options. */
  options: string[];
  modes: Record<string, AvalonMode>;
}

export const OWNER_LED_SETTING = '1-40-100-255-160-0';

const SET_OK: RpcAnswer = { code: 119, message: 'ASC 0 set OK' };

function answerInfo(text: string): RpcAnswer {
  return { status: 'I', code: 118, message: `ASC 0 set info: ${text}` };
}

function answerFailure(text: string): RpcAnswer {
  return { status: 'E', code: 120, message: `ASC 0 set failed: ${text}` };
}

export function getAvalonMode({ settings }: SimulatedMiner, { modes }: AvalonVariant): AvalonMode {
  return modes[settings.workMode ?? ''] ?? [0, 0, 1];
}

function getExpectedLogin({ secret }: SimulatedMiner, series: AvalonSeries): string {
  if (series !== 'nano3') return `${series === 'a' ? 'root' : 'admin'},${secret ?? ''}`;
  const digest = createHash('sha256')
    .update(secret ?? '')
    .digest('hex');
  return `root,ff0000ff${digest.slice(0, 24)}`;
}

/** `ascset` and `setpool`. */
export function createAvalonWriteCommands(
  miner: SimulatedMiner,
  variant: AvalonVariant,
): CommandHandlers {
  const { series, options, modes } = variant;
  const storedPools = new Map<number, SimulatedPool>();
  miner.onReboot(() => {
    storedPools.forEach((pool, slot) => (miner.settings.pools[slot] = pool));
    storedPools.clear();
  });

  /** The pool applies at the next reboot. The reply echoes its password. */
  function storePool([user, webPassword, slot, url = '', worker = '', password = '']: string[]) {
    const isLoginValid = `${user ?? ''},${webPassword ?? ''}` === getExpectedLogin(miner, series);
    if (miner.faults.refusesWrites || (miner.secret !== null && !isLoginValid)) {
      const reason = miner.faults.refusesWrites ? `cannot save ${password}` : 'userpass err';
      return { status: 'E', code: 132, message: `Pool set error: ${reason}` } satisfies RpcAnswer;
    }
    if (!miner.faults.ignoresWrites) storedPools.set(Number(slot), { url, worker, password });
    const message = `Pool set info:\npool 0 success set to ${url}\nworkerpassword is ${password}`;
    return { code: 133, message };
  }

  function selectMode(mode: number, level: number): RpcAnswer {
    const candidates = Object.entries(modes).filter(([, values]) => values[0] === mode);
    const [name] = candidates.find(([, values]) => values[1] === level) ?? candidates[0] ?? [];
    if (name === undefined) return answerFailure('Invalid value');
    applySettings(
      miner,
      getWorkModeSettings(miner, name, (key) => modes[key]?.[2] ?? 1),
    );
    return SET_OK;
  }

  function setOption(option: string, values: string[]): RpcAnswer {
    const [mode, level] = getAvalonMode(miner, variant);
    const value = values.join(',');
    const number = Number(series === 'a' ? value : value.replace(/^set,/, ''));
    switch (option) {
      case 'workmode':
        return selectMode(number, level);
      case 'worklevel':
        return selectMode(mode, number);
      case 'fan-spd':
        applySettings(miner, getFanSettings(number));
        return SET_OK;
      case 'softoff':
      case 'softon':
      case 'hashpower':
        applySettings(miner, { isPaused: option !== 'softon' });
        return answerInfo(`success ${option}:${value.replace('1:', '')}`);
      case 'reboot':
        if (value !== (series === 'nano3' ? 'all' : '0')) return answerFailure('Invalid value');
        miner.reboot();
        return SET_OK;
      default:
        // led, ledset and lcd
        miner.isIdentifying = /^(setmode,2|1-1|0:0|2-.*)$/.test(value);
        return answerInfo('led set ok');
    }
  }

  return {
    ...(series !== 'a' && { setpool: (parameter) => storePool(parameter.split(',')) }),
    ascset(parameter) {
      const [, option = '', ...values] = parameter.split(',');
      if (option === 'help') return answerInfo(`help|${options.join('|')}|`);
      if (!options.includes(option)) return answerFailure(`Unknown option: ${option}`);
      if (values[0] === 'get') return answerInfo(`led[${OWNER_LED_SETTING}]`);
      if (option === 'setpool') return storePool([...values.slice(0, 2), '0', ...values.slice(2)]);
      if (miner.faults.refusesWrites) return answerFailure('Calibration in progress');
      return setOption(option, values);
    },
  };
}
