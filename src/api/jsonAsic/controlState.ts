import type { ControlState, MinerSettings, PoolAddress } from '../../domain/minerSettings';
import { splitPoolUrl } from '../../domain/poolUrl';

type ReportedControlState = Pick<ControlState, 'capabilities'> &
  Partial<Omit<ControlState, 'settings'>> & { settings: Partial<MinerSettings> };

/** Fills in what the firmware does not have. */
export function buildControlState({ settings, ...state }: ReportedControlState): ControlState {
  return {
    workModes: [],
    frequencyRange: null,
    voltageRange: null,
    fanRange: null,
    needsOneTimeCode: false,
    ...state,
    settings: {
      pool: null,
      workMode: null,
      freqMHz: null,
      voltageMv: null,
      fan: null,
      ...settings,
    },
  };
}

export function parsePoolAddress(
  url: string | null | undefined,
  worker: string | null | undefined,
  separatePort: number | null = null,
): PoolAddress | null {
  const parts = splitPoolUrl(url ?? '');
  const port = parts?.port ?? separatePort;
  return parts && port ? { host: parts.host, port, worker: worker ?? '' } : null;
}
