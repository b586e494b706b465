import { connectSimulator } from '../../../test/driverHarness';
import { buildRpcReply, overrideCommands } from '../../../test/profileOverrides';

function readWithReplies(answers: Parameters<typeof overrideCommands>[1]) {
  const { driver, connection } = connectSimulator(overrideCommands('whatsminer', answers));
  return driver.readMiner(connection);
}

it('prefers HS RT to MHS 5s in the standard envelope of older firmware', async () => {
  const summary = buildRpcReply('summary', {
    'MHS 5s': 90e6,
    'HS RT': 75e6,
    MAC: 'c4:00:00:00:00:07',
  });

  expect(await readWithReplies({ summary })).toMatchObject({
    hashrateHs: 75e12,
    hardwareId: 'C4:00:00:00:00:07',
  });
});

it('reads the boards when summary is truncated', async () => {
  const board = { 'MHS 5s': 30e6, Temperature: 70, 'Chip Temp Max': 91 };
  const answers = {
    summary: '{"STATUS":"S","Msg":{"Ela',
    devs: buildRpcReply('devs', board, board),
  };

  expect(await readWithReplies(answers)).toMatchObject({ hashrateHs: 60e12, tempC: 91 });
});

it('reports no stale hashrate while btmineroff is "true"', async () => {
  const status = '{"STATUS":"S","Code":131,"Msg":{"btmineroff":"true"}}';

  expect(await readWithReplies({ status })).toMatchObject({ isPaused: true, hashrateHs: 0 });
});
