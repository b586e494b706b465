import type { MinerConnection } from '../../driver';
import { createRejection } from '../../writeResults';
import { sendAscset } from './ascset';
import type { AvalonModel } from './models';
import type { AvalonTokens } from './stats';

/** Effect, brightness, colour temperature, red, green, blue. */
const RED_FLASH_LED = '2-100-100-255-0-0';
const LED_SETTING_PATTERN = /^\d+(?:-\d+){5}$/;
const LED_OFF = '0-100-100-0-0-0';

/** The `ascset` options that turn the signal on, and that restore the owner's setting. */
async function readSignalOptions(
  connection: MinerConnection,
  { series }: AvalonModel,
  tokens: AvalonTokens,
): Promise<[start: string, restore: string]> {
  if (series === 'nano3') {
    const previousMode = /led\[(\d)/.exec(await sendAscset(connection, 'led,get'))?.[1] ?? '0';
    return ['led,setmode,2', `led,setmode,${previousMode}`];
  }
  if (series === 'nano3s') {
    const previousLed = LED_SETTING_PATTERN.exec(tokens.get('LEDUser') ?? '')?.[0] ?? LED_OFF;
    return [`ledset,${RED_FLASH_LED}`, `ledset,${previousLed}`];
  }
  // The Q has no LED, so its display is the signal.
  if (series === 'q') {
    return tokens.get('LcdOnoff') === '0' ? ['lcd,0:1', 'lcd,0:0'] : ['lcd,0:0', 'lcd,0:1'];
  }
  return ['led,1-1', 'led,1-0'];
}

export async function startIdentifySignal(
  connection: MinerConnection,
  model: AvalonModel,
  tokens: AvalonTokens,
): Promise<() => Promise<void>> {
  const [startOption, restoreOption] = await readSignalOptions(connection, model, tokens);
  const message = await sendAscset(connection, startOption);
  // With its LED in night mode, a Nano 3S does nothing and still answers with a success status.
  if (message.includes('not in')) throw createRejection(connection.host, message);
  return async () => {
    await sendAscset(connection, restoreOption);
  };
}
