import fc from 'fast-check';

import { SIMULATOR_PROFILES } from '../../dev/simulators/profiles';
import { createSeededRandom } from '../../dev/simulators/seededRandom';
import type { MinerConnection } from '../../src/api/driver';
import { parseJson } from '../../src/api/httpJson';
import { isMinerError } from '../../src/api/minerError';
import { connectSimulator } from '../driverHarness';

const REPLACEMENTS = [
  null,
  true,
  '',
  'nan',
  '-5',
  -1,
  -273,
  0,
  127.875,
  1e308,
  2 ** 64,
  [],
  {},
  [null],
];
const MUTATION_PROBABILITY = 0.15;

function mutateValue(value: unknown, getRandom: () => number): unknown {
  const mutateChild = (child: unknown) => {
    if (getRandom() >= MUTATION_PROBABILITY) return mutateValue(child, getRandom);
    // An index past the end yields undefined, which drops the key.
    return REPLACEMENTS[Math.floor(getRandom() * REPLACEMENTS.length * 1.5)];
  };
  if (typeof value === 'string' && getRandom() < MUTATION_PROBABILITY) {
    return value.replace(/\d+/g, (digits) => (getRandom() < 0.3 ? `-${digits}9` : digits));
  }
  if (Array.isArray(value)) return value.map(mutateChild);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, mutateChild(child)]));
}

/** Cuts the text at a random byte, or drops keys and swaps types. */
function corruptText(text: string, getRandom: () => number): string {
  const choice = getRandom();
  if (choice < 0.15) return text.slice(0, Math.floor(getRandom() * text.length));
  const json = parseJson(text.replace('}{', '},{'));
  return choice < 0.4 || json === undefined ? text : JSON.stringify(mutateValue(json, getRandom));
}

function corruptConnection(connection: MinerConnection, seed: number): MinerConnection {
  const getRandom = createSeededRandom(seed);
  return {
    ...connection,
    session: {},
    async sendHttpRequest(request) {
      const reply = await connection.sendHttpRequest(request);
      return { ...reply, body: corruptText(reply.body, getRandom) };
    },
    sendTcpRequest: async (request) =>
      corruptText(await connection.sendTcpRequest(request), getRandom),
  };
}

function ignoreMinerError(error: unknown): null {
  if (isMinerError(error)) return null;
  throw error;
}

describe.each(SIMULATOR_PROFILES)('corrupt replies of $id', ({ id }) => {
  it('yield a MinerError or a reading with plausible values', async () => {
    const { driver, connection } = connectSimulator(id);

    await fc.assert(
      fc.asyncProperty(fc.noShrink(fc.integer()), async (seed) => {
        const corrupt = corruptConnection(connection, seed);
        await driver.matchFingerprint(corrupt).catch(ignoreMinerError);
        const reading = await driver.readMiner(corrupt).catch(ignoreMinerError);
        if (!reading) return;

        const { wifiRssiDbm, ...fields } = reading;
        const invalidFields = Object.entries(fields).filter(
          ([, value]: [string, unknown]) =>
            value === undefined || (typeof value === 'number' && !(value >= 0 && value < Infinity)),
        );
        expect(invalidFields).toEqual([]);
        expect(wifiRssiDbm).not.toBeNaN();
        expect(reading.tempC ?? 1).toBeGreaterThan(0);
        expect(reading.tempC ?? 1).toBeLessThan(127);
        expect(reading.bestShare ?? 0).toBeLessThan(2 ** 63);
      }),
      { numRuns: 60 },
    );
  });
});
