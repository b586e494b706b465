import { connectSimulator } from '../../test/driverHarness';
import { cacheSlowRead, cacheWhileHashing } from './session';

function createCountingRead() {
  let readCount = 0;
  return async () => (readCount += 1);
}

describe('cacheSlowRead', () => {
  it('reads again after a minute', async () => {
    const { clock, connection } = connectSimulator('bitaxe');
    const readValue = cacheSlowRead(createCountingRead());
    await readValue(connection);

    await clock.advanceTime(59_000);
    expect(await readValue(connection)).toBe(1);
    await clock.advanceTime(1000);
    expect(await readValue(connection)).toBe(2);
  });

  it('shortens only the first interval by slowReadOffsetMs', async () => {
    const { clock, connection } = connectSimulator('bitaxe');
    connection.session.slowReadOffsetMs = 40_000;
    const readValue = cacheSlowRead(createCountingRead());
    const values = [];

    for (const delayMs of [0, 19_000, 1000, 59_000, 1000]) {
      await clock.advanceTime(delayMs);
      values.push(await readValue(connection));
    }

    expect(values).toEqual([1, 1, 2, 2, 3]);
  });

  it('reads again for another key', async () => {
    const { connection } = connectSimulator('bitaxe');
    const readValue = cacheSlowRead(createCountingRead());
    await readValue(connection, 'first');

    expect(await readValue(connection, 'second')).toBe(2);
  });
});

it('cacheWhileHashing never returns a value from before a stop', async () => {
  const { connection } = connectSimulator('bitaxe');
  const readValue = cacheWhileHashing(createCountingRead());
  const values = [];

  for (const hashrateHs of [5, 5, 0, null, 5, 5])
    values.push(await readValue(connection, hashrateHs));

  expect(values).toEqual([1, 1, 2, 3, 4, 4]);
});
