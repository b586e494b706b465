import { TestWorld } from '../../test/testWorld';

const getBitcoinFigures = (world: TestWorld) => world.services.earnings.store.getState().BTC;
const convertToHashrate = (difficulty: number) => (difficulty * 2 ** 32) / 600;

async function launchWithMinerFigures() {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner('bitaxe');
  device.networkDifficulty = 100e12;
  await world.advancePolls(1);
  await world.services.earnings.setFromMiners('BTC', true);
  return { world, device };
}

it('keeps 700 EH/s across a restart', async () => {
  const world = await TestWorld.launch();
  await world.services.earnings.setNetworkHashrate('BTC', 7e20);

  await world.restart();

  expect(getBitcoinFigures(world).networkHashHs).toBe(7e20);
});

it('takes no figure from the miners until the user asks for it', async () => {
  const world = await TestWorld.launch();
  await world.addMiner('bitaxe');

  await world.advancePolls(2);

  expect(getBitcoinFigures(world).networkHashHs).toBeNull();
});

it("takes the miners' figure without waiting for a poll", async () => {
  const { world } = await launchWithMinerFigures();

  expect(getBitcoinFigures(world).networkHashHs).toBe(convertToHashrate(100e12));
});

it('follows the reported difficulty, also after a restart', async () => {
  const { world, device } = await launchWithMinerFigures();
  await world.restart();
  device.networkDifficulty = 110e12;

  await world.advancePolls(1);

  expect(getBitcoinFigures(world).networkHashHs).toBe(convertToHashrate(110e12));
});

it("keeps Bitcoin's figure and its age when only a miner on another chain answers", async () => {
  const { world, device } = await launchWithMinerFigures();
  const otherChainMiner = await world.addMiner('bitaxe');
  otherChainMiner.device.networkDifficulty = 800e9;
  await world.advancePolls(1);
  const figures = getBitcoinFigures(world);
  device.faults.isOffline = true;

  await world.advancePolls(10);

  expect(figures.networkHashHs).toBe(convertToHashrate(100e12));
  expect(getBitcoinFigures(world)).toEqual(figures);
});

it("replaces the miners' figure with a typed one", async () => {
  const { world } = await launchWithMinerFigures();

  await world.services.earnings.setNetworkHashrate('BTC', 7e20);
  await world.advancePolls(2);

  expect(getBitcoinFigures(world)).toMatchObject({ networkHashHs: 7e20, isFromMiners: false });
});

it('stamps a confirmed price without changing it', async () => {
  const world = await TestWorld.launch();
  await world.services.earnings.setPrice('BTC', 97_500);
  world.clock.jumpWallClock(7_200_000);

  await world.services.earnings.confirmPrice('BTC');

  const priceAt = world.clock.getTimeMs();
  expect(getBitcoinFigures(world)).toMatchObject({ priceUsd: 97_500, priceAt });
});

it('keeps the stored figure when a save fails', async () => {
  const world = await TestWorld.create();
  await world.services.earnings.setBlockReward('BTC', 3.125);
  world.database.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk I/O error');
  };

  await expect(world.services.earnings.setBlockReward('BTC', 6.25)).rejects.toThrow();

  expect(getBitcoinFigures(world).blockReward).toBe(3.125);
});
