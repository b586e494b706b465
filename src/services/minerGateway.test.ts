import type { SimulatedMiner } from '../../dev/simulators/simulatedMiner';
import { TestApp } from '../../test/testApp';

const WRONG_CREDENTIAL = { username: null, secret: 'wrong-secret' };

function countAuthorizedRequests(device: SimulatedMiner): number {
  return device.requests.filter(({ headers }) => headers.authorization ?? headers['x-api-key'])
    .length;
}

describe('another device at the address', () => {
  it.each(['bitaxe', 'hammer', 'avalon-q'])(
    'gives none of its values to a %s',
    async (profileId) => {
      const app = await TestApp.launch();
      const { id, device } = await app.addMiner(profileId);
      const otherDevice = app.addDevice(profileId, { faults: { tempC: 111 } });

      app.lan.moveMiner(otherDevice, device.address);
      await app.advancePolls(1);

      expect(app.getStatus(id).failureReason).toBe('other_device');
      expect(app.getStatus(id).reading?.tempC).toBeLessThan(111);
    },
  );

  it.each(['bitaxe', 'avalon-q', 'braiins'])(
    'is not taken for a firmware update of a miner without a MAC address: %s',
    async (profileId) => {
      const app = await TestApp.launch();
      const { id, device } = await app.addMiner('antminer');

      app.lan.moveMiner(app.addDevice(profileId), device.address);
      await app.advancePolls(8);

      expect(app.services.miners.getMiner(id)?.driverId).toBe('antminer');
    },
  );

  it('does not pass its MAC address to a second miner of the same model', async () => {
    const app = await TestApp.launch();
    const stock = await app.addMiner('antminer');
    const vnish = await app.addMiner('vnish', { hardware: { model: 'Antminer S19' } });

    app.lan.moveMiner(vnish.device, stock.device.address);
    await app.advancePolls(8);

    expect(app.services.miners.getMiner(stock.id)?.hardwareId).toBeNull();
  });

  it('gets no credential when its fingerprint differs', async () => {
    const app = await TestApp.launch();
    const { device } = await app.addMiner('elphapex');
    const otherDevice = app.addDevice('antminer');
    app.stop();

    app.lan.moveMiner(otherDevice, device.address);
    await app.restart();
    await app.advancePolls(8);

    expect(countAuthorizedRequests(otherDevice)).toBe(0);
  });
});

describe('detection', () => {
  it('follows a firmware update to another protocol', async () => {
    const app = await TestApp.launch();
    const { id, device } = await app.addMiner('hammer_legacy');

    app.addDevice('hammer', { address: device.address });
    await app.advancePolls(1);

    expect(app.services.miners.getMiner(id)).toMatchObject({
      type: 'json_asic',
      driverId: 'hammer',
    });
  });

  it.each([
    ['antminer', 'Antminer S19 (95T)'],
    ['braiins', 'ANTMINER S19'],
  ])('follows a miner without a MAC address to %s with model text %s', async (profileId, model) => {
    const app = await TestApp.launch();
    const { id, device } = await app.addMiner('antminer');

    app.addDevice(profileId, { address: device.address, hardware: { model } });
    await app.advancePolls(8);

    expect(app.services.miners.getMiner(id)).toMatchObject({ driverId: profileId, model });
  });

  it('stores the coin and mode of a miner that was added while locked', async () => {
    const app = await TestApp.launch();
    const pools = [{ url: 'stratum+tcp://solo.example:3333', worker: 'wallet.1', password: 'x' }];
    const fields = { model: null, coin: null, mode: 'pool' } as const;

    const { id } = await app.addMiner('elphapex', { settings: { pools }, fields });

    expect(app.services.miners.getMiner(id)).toMatchObject({ coin: 'LTC', mode: 'solo' });
  });

  it('completes a miner that was saved while it was unreachable', async () => {
    const app = await TestApp.launch();
    const fields = { type: 'axeos', port: 80, driverId: null, model: null, coin: 'BTC' } as const;

    const { id } = await app.addMiner('antminer-l7', {
      fields: { ...fields, estimatedPowerW: null },
    });

    expect(app.services.miners.getMiner(id)).toMatchObject({
      type: 'cgminer',
      port: 4028,
      coin: 'LTC',
      estimatedPowerW: 3425,
    });
  });
});

describe.each(['kbox', 'elphapex'])('the credential of a %s', (profileId) => {
  async function launchWithWrongCredential() {
    const app = await TestApp.launch();
    const testMiner = await app.addMiner(profileId, { fields: { credential: WRONG_CREDENTIAL } });
    return { app, ...testMiner };
  }

  it('gives the unauthorized state when it is wrong', async () => {
    const { app, id } = await launchWithWrongCredential();

    expect(app.getStatus(id).state).toBe('unauthorized');
  });

  it('is not sent again after a refusal', async () => {
    const { app, device } = await launchWithWrongCredential();
    device.requests.length = 0;

    await app.advancePolls(30);

    expect(countAuthorizedRequests(device)).toBe(0);
  });

  it('is used as soon as it is corrected', async () => {
    const { app, id, device } = await launchWithWrongCredential();

    await app.services.credentials.saveCredential(id, {
      username: null,
      secret: device.secret ?? '',
    });
    await app.advancePolls(1);

    expect(app.getStatus(id).state).toBe('online');
  });

  async function restartWithFailingStore(isInForeground: boolean) {
    const app = await TestApp.launch();
    const { id } = await app.addMiner(profileId);
    app.phone.setConditions({ isSecretStoreLocked: true, isInForeground });
    await app.restart();
    return { app, id };
  }

  it('changes no state while the secure store is locked in the background', async () => {
    const { app, id } = await restartWithFailingStore(false);

    await app.clock.runUntilSettled(app.services.background.runBackgroundCheck());

    expect(app.getStatus(id)).toMatchObject({ state: 'online', consecutiveFailures: 0 });
  });

  it('is asked for when the secure store cannot read it in the foreground', async () => {
    const { app, id } = await restartWithFailingStore(true);

    expect(app.getStatus(id).state).toBe('unauthorized');
  });

  it('is used as soon as the secure store can read it again', async () => {
    const { app, id } = await restartWithFailingStore(true);

    app.phone.setConditions({ isSecretStoreLocked: false });
    await app.advancePolls(1);

    expect(app.getStatus(id).state).toBe('online');
  });
});
