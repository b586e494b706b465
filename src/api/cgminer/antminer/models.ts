import type { Capability } from '../../../domain/miner';
import type { NumericRange } from '../../../domain/minerSettings';
import type { FirmwareIdentity } from '../identity';

export interface AntminerModel {
  /** The body of `set_miner_conf.cgi` and `blink.cgi`; null where it is unconfirmed. */
  bodyFormat: 'json' | 'form' | null;
  capabilities: Capability[];
  /** Ends at the factory frequency, because the app does not raise the voltage to match. */
  frequencyRange?: NumericRange;
}

const FORM_CAPABILITIES: Capability[] = ['pool', 'fan', 'identify', 'reboot'];
const TUNABLE_CAPABILITIES: Capability[] = ['pool', 'frequency', 'fan', 'identify', 'reboot'];
const L3_FREQUENCIES_MHZ = [250, 275, 300, 325, 350, 375, 384];

const MODELS: [RegExp, AntminerModel][] = [
  [
    /\b[ST](?:19|[2-9]\d)/i,
    {
      bodyFormat: 'json',
      capabilities: ['pool', 'workMode', 'fan', 'identify', 'reboot', 'pause'],
    },
  ],
  [/\bL(?:[79]|\d\d)/i, { bodyFormat: 'json', capabilities: [...FORM_CAPABILITIES, 'pause'] }],
  [
    /\bS9/i,
    {
      bodyFormat: 'form',
      capabilities: TUNABLE_CAPABILITIES,
      frequencyRange: { min: 400, max: 650, step: 25 },
    },
  ],
  [
    /\bL3/i,
    {
      bodyFormat: 'form',
      capabilities: TUNABLE_CAPABILITIES,
      frequencyRange: { min: 250, max: 384, step: 1, options: L3_FREQUENCIES_MHZ },
    },
  ],
  [/\bZ(?:9|11|15(?!.?Pro))/i, { bodyFormat: 'form', capabilities: FORM_CAPABILITIES }],
];

const OTHER_STOCK_MODEL: AntminerModel = { bodyFormat: null, capabilities: ['reboot'] };
const PORT_MODEL: AntminerModel = { bodyFormat: null, capabilities: [] };

export function getAntminerModel({ model, isAntminerPort }: FirmwareIdentity): AntminerModel {
  if (isAntminerPort) return PORT_MODEL;
  return MODELS.find(([pattern]) => pattern.test(model ?? ''))?.[1] ?? OTHER_STOCK_MODEL;
}
