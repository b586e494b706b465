import { connectSimulator } from '../../../test/driverHarness';

it('reads a Gamma', async () => {
  const { driver, connection } = connectSimulator('bitaxe');

  expect(await driver.readMiner(connection)).toMatchObject({ hashrateHs: 1.2e12, tempC: 58 });
});
