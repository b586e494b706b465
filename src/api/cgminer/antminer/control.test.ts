import { connectControl, NEW_POOL } from '../../../../test/controlHarness';
import { listAuthorizedBodies } from '../../../../test/requestLog';
import { getModeNumber } from './configuration';

const SAVE_LINE = 'POST /cgi-bin/set_miner_conf.cgi';

describe('JSON configuration', () => {
  it('is posted once and whole, with three pool slots and both mode keys', async () => {
    const { miner, writeSettings } = connectControl('antminer');

    await writeSettings({ pool: NEW_POOL, workMode: 'Low power' });

    expect(listAuthorizedBodies(miner, SAVE_LINE).map((body) => JSON.parse(body))).toEqual([
      {
        pools: [
          { url: 'stratum+tcp://solo.example:4444', user: 'bc1qnew.rig', pass: 'new-secret' },
          {
            url: 'stratum+tcp://backup.example:3333',
            user: 'bc1qexample.miner-41',
            pass: 'backup-secret',
          },
          { url: '', user: '', pass: '' },
        ],
        'bitmain-fan-ctrl': false,
        'bitmain-fan-pwm': '60',
        'bitmain-freq-level': '100',
        'freq-level': '100',
        'bitmain-work-mode': 3,
        'miner-mode': 3,
      },
    ]);
  });

  it('keeps a sleeping miner asleep through a pool change', async () => {
    const { miner, writeSettings } = connectControl('antminer', { settings: { isPaused: true } });

    await writeSettings({ pool: NEW_POOL });

    expect(miner.settings.isPaused).toBe(true);
  });

  it('is not posted to resume a miner that runs in another mode', async () => {
    const settings = { workMode: 'Low power' };
    const { miner, control, connection } = connectControl('antminer', { settings });

    await control.setPaused(connection, false);

    expect(listAuthorizedBodies(miner, SAVE_LINE)).toEqual([]);
  });

  it('may take a minute to be answered', async () => {
    const { clock, miner, control, connection } = connectControl('antminer');
    const state = await control.readControlState(connection);
    const answerHttp = miner.servers.http?.[80];
    miner.servers.http = {
      80(request) {
        miner.faults.replyDelayMs = request.method === 'POST' ? 65_000 : 0;
        return answerHttp?.(request) ?? null;
      },
    };

    const write = control.writeSettings(connection, { fan: { mode: 'auto' } }, state);

    expect(await clock.runUntilSettled(write)).toEqual({ fan: { outcome: 'accepted' } });
  });
});

describe('form configuration', () => {
  it('lists the fields in the order that the script assigns them', async () => {
    const { miner, writeSettings } = connectControl('antminer-s9');

    await writeSettings({ pool: { ...NEW_POOL, password: 'a&b c' }, freqMHz: 550 });

    expect(listAuthorizedBodies(miner, SAVE_LINE).map((body) => body.split('&'))).toEqual([
      [
        '_ant_pool1url=stratum%2Btcp%3A%2F%2Fsolo.example%3A4444',
        '_ant_pool1user=bc1qnew.rig',
        '_ant_pool1pw=a%26b+c',
        '_ant_pool2url=stratum%2Btcp%3A%2F%2Fbackup.example%3A3333',
        '_ant_pool2user=bc1qexample.miner-41',
        '_ant_pool2pw=backup-secret',
        '_ant_pool3url=',
        '_ant_pool3user=',
        '_ant_pool3pw=',
        '_ant_nobeeper=false',
        '_ant_notempoverctrl=false',
        '_ant_fan_customize_switch=false',
        '_ant_fan_customize_value=60',
        '_ant_freq=550',
        '_ant_voltage=0706',
      ],
    ]);
  });

  it('applies the fan and rejects a pool with a character that the script cannot decode', async () => {
    const { writeSettings } = connectControl('antminer-s9');

    const results = await writeSettings({
      pool: { ...NEW_POOL, worker: 'küche' },
      fan: { mode: 'manual', speedPct: 70 },
    });

    expect(results).toMatchObject({ pool: { outcome: 'rejected' }, fan: { outcome: 'accepted' } });
  });
});

it('posts nothing when the stored configuration is malformed', async () => {
  const { miner, control, connection } = connectControl('antminer');
  const state = await control.readControlState(connection);
  miner.servers.http = { 80: () => ({ status: 200, body: '{"pools":[{"url":null}]}' }) };

  const write = control.writeSettings(connection, { fan: { mode: 'auto' } }, state);

  await expect(write).rejects.toMatchObject({ kind: 'invalid_reply' });
  expect(listAuthorizedBodies(miner, SAVE_LINE)).toEqual([]);
});

it.each([
  ['antminer', ['{"blink":"true"}', '{"blink":"false"}']],
  ['antminer-s9', ['action=startBlink', 'action=stopBlink']],
])('%s blinks with the bodies %j', async (profileId, bodies) => {
  const { miner, control, connection } = connectControl(profileId);

  await (
    await control.identify(connection)
  )?.();

  expect(listAuthorizedBodies(miner, 'POST /cgi-bin/blink.cgi')).toEqual(bodies);
});

it.each(['Antminer S17 Pro', 'Antminer Z15 Pro', 'Antminer KS5'])(
  'offers only a reboot on an %s, whose configuration format is unconfirmed',
  async (model) => {
    const { control, connection } = connectControl('antminer', { hardware: { model } });

    expect((await control.readControlState(connection)).capabilities).toEqual(['reboot']);
  },
);

it('reads the mode of a build that lists only miner-mode', () => {
  expect(getModeNumber({ pools: [], 'miner-mode': '3' })).toBe(3);
});
