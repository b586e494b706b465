import { connectSimulator } from '../../../test/driverHarness';
import { replaceReplies } from '../../../test/profileOverrides';

it('parses the string values of the summary', async () => {
  const summary = { hrt: '98000.5', temp: '40|52', fan: '3000|3100', power: '1650.2', acc: '7' };
  const { driver, connection, miner } = connectSimulator(
    replaceReplies('fluminer', { '/api/summary': { code: 0, data: { summary: [summary] } } }),
  );

  expect(await driver.readMiner(connection)).toMatchObject({
    hardwareId: miner.macAddress,
    hashrateHs: 98_000.5e9,
    tempC: 52,
    fanRpm: 3100,
    powerW: 1650.2,
    sharesAccepted: 7,
    uptimeS: null,
  });
});

it('monitors a model outside the T series without a coin', async () => {
  const { driver, connection } = connectSimulator('fluminer', { hardware: { model: 'L1' } });

  expect(await driver.readMiner(connection)).toMatchObject({ coin: null, hashrateHs: 115e12 });
});
