import type { SimulatedMiner } from '../../dev/simulators/simulatedMiner';
import { TestWorld } from '../../test/testWorld';

const WRONG_CREDENTIAL = { username: null, secret: 'wrong-secret' };

function countAuthorizedRequests(device: SimulatedMiner): number {
  return device.requests.filter(({ headers }) => headers.authorization ?? headers['x-api-key'])
    .length;
}

describe('another device at the address', () => {
  it.each(['bitaxe', 'hammer', 'avalon-q'])(
    'gives none of its values to a %s',
    async (profileId) => {
      const world = await TestWorld.launch();
      const { id, device } = await world.addMiner(profileId);
      const stranger = world.addDevice(profileId, { faults: { tempC: 111 } });

      world.lan.moveMiner(stranger, device.address);
      await world.advancePolls(1);

      expect(world.getStatus(id).failureReason).toBe('other_device');
      expect(world.getStatus(id).reading?.tempC).toBeLessThan(111);
    },
  );

  it.each(['bitaxe', 'avalon-q', 'braiins'])(
    'is not taken for a firmware update of a miner without a MAC address: %s',
    async (profileId) => {
      const world = await TestWorld.launch();
      const { id, device } = await world.addMiner('antminer');

      world.lan.moveMiner(world.addDevice(profileId), device.address);
      await world.advancePolls(8);

      expect(world.services.miners.getMiner(id)?.driverId).toBe('antminer');
    },
  );

  it('does not pass its MAC address to a second miner of the same model', async () => {
    const world = await TestWorld.launch();
    const stock = await world.addMiner('antminer');
    const vnish = await world.addMiner('vnish', { hardware: { model: 'Antminer S19' } });

    world.lan.moveMiner(vnish.device, stock.device.address);
    await world.advancePolls(8);

    expect(world.services.miners.getMiner(stock.id)?.hardwareId).toBeNull();
  });

  it('gets no credential when its fingerprint differs', async () => {
    const world = await TestWorld.launch();
    const { device } = await world.addMiner('elphapex');
    const stranger = world.addDevice('antminer');
    world.stop();

    world.lan.moveMiner(stranger, device.address);
    await world.restart();
    await world.advancePolls(8);

    expect(countAuthorizedRequests(stranger)).toBe(0);
  });
});

describe('detection', () => {
  it('follows a firmware update to another protocol', async () => {
    const world = await TestWorld.launch();
    const { id, device } = await world.addMiner('hammer_legacy');

    world.addDevice('hammer', { address: device.address });
    await world.advancePolls(1);

    expect(world.services.miners.getMiner(id)).toMatchObject({
      type: 'json_asic',
      driverId: 'hammer',
    });
  });

  it.each([
    ['antminer', 'Antminer S19 (95T)'],
    ['braiins', 'ANTMINER S19'],
  ])('follows a miner without a MAC address to %s with model text %s', async (profileId, model) => {
    const world = await TestWorld.launch();
    const { id, device } = await world.addMiner('antminer');

    world.addDevice(profileId, { address: device.address, hardware: { model } });
    await world.advancePolls(8);

    expect(world.services.miners.getMiner(id)).toMatchObject({ driverId: profileId, model });
  });

  it('learns the coin and mode of a miner that was added while locked', async () => {
    const world = await TestWorld.launch();
    const pools = [{ url: 'stratum+tcp://solo.example:3333', worker: 'wallet.1', password: 'x' }];
    const fields = { model: null, coin: null, mode: 'pool' } as const;

    const { id } = await world.addMiner('elphapex', { settings: { pools }, fields });

    expect(world.services.miners.getMiner(id)).toMatchObject({ coin: 'LTC', mode: 'solo' });
  });

  it('completes a miner that was saved while it was unreachable', async () => {
    const world = await TestWorld.launch();
    const fields = { type: 'axeos', port: 80, driverId: null, model: null, coin: 'BTC' } as const;

    const { id } = await world.addMiner('antminer-l7', {
      fields: { ...fields, estimatedPowerW: null },
    });

    expect(world.services.miners.getMiner(id)).toMatchObject({
      type: 'cgminer',
      port: 4028,
      coin: 'LTC',
      estimatedPowerW: 3425,
    });
  });
});

describe.each(['kbox', 'elphapex'])('the credential of a %s', (profileId) => {
  async function launchWithWrongCredential() {
    const world = await TestWorld.launch();
    const testMiner = await world.addMiner(profileId, { fields: { credential: WRONG_CREDENTIAL } });
    return { world, ...testMiner };
  }

  it('gives the unauthorized state when it is wrong', async () => {
    const { world, id } = await launchWithWrongCredential();

    expect(world.getStatus(id).state).toBe('unauthorized');
  });

  it('is not sent again after a refusal', async () => {
    const { world, device } = await launchWithWrongCredential();
    device.requests.length = 0;

    await world.advancePolls(30);

    expect(countAuthorizedRequests(device)).toBe(0);
  });

  it('is used as soon as it is corrected', async () => {
    const { world, id, device } = await launchWithWrongCredential();

    await world.services.credentials.saveCredential(id, {
      username: null,
      secret: device.secret ?? '',
    });
    await world.advancePolls(1);

    expect(world.getStatus(id).state).toBe('online');
  });

  async function restartWithFailingStore(isInForeground: boolean) {
    const world = await TestWorld.launch();
    const { id } = await world.addMiner(profileId);
    world.phone.setConditions({ isSecretStoreLocked: true, isInForeground });
    await world.restart();
    return { world, id };
  }

  it('changes no state while the secure store is locked in the background', async () => {
    const { world, id } = await restartWithFailingStore(false);

    await world.clock.runUntilSettled(world.services.background.runBackgroundCheck());

    expect(world.getStatus(id)).toMatchObject({ state: 'online', consecutiveFailures: 0 });
  });

  it('is asked for when the secure store cannot read it in the foreground', async () => {
    const { world, id } = await restartWithFailingStore(true);

    expect(world.getStatus(id).state).toBe('unauthorized');
  });

  it('is used as soon as the secure store can read it again', async () => {
    const { world, id } = await restartWithFailingStore(true);

    world.phone.setConditions({ isSecretStoreLocked: false });
    await world.advancePolls(1);

    expect(world.getStatus(id).state).toBe('online');
  });
});
