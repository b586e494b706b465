import { TestApp } from '../../test/testApp';

const getBitcoinFigures = (app: TestApp) => app.services.earnings.store.getState().BTC;
const convertToHashrate = (difficulty: number) => (difficulty * 2 ** 32) / 600;

async function launchWithMinerFigures() {
  const app = await TestApp.launch();
  const { device } = await app.addMiner('bitaxe');
  device.networkDifficulty = 100e12;
  await app.advancePolls(1);
  await app.services.earnings.setFromMiners('BTC', true);
  return { app, device };
}

it('keeps 700 EH/s across a restart', async () => {
  const app = await TestApp.launch();
  await app.services.earnings.setNetworkHashrate('BTC', 7e20);

  await app.restart();

  expect(getBitcoinFigures(app).networkHashHs).toBe(7e20);
});

it('takes no figure from the miners until the user asks for it', async () => {
  const app = await TestApp.launch();
  await app.addMiner('bitaxe');

  await app.advancePolls(2);

  expect(getBitcoinFigures(app).networkHashHs).toBeNull();
});

it("takes the miners' figure without waiting for a poll", async () => {
  const { app } = await launchWithMinerFigures();

  expect(getBitcoinFigures(app).networkHashHs).toBe(convertToHashrate(100e12));
});

it('follows the reported difficulty, also after a restart', async () => {
  const { app, device } = await launchWithMinerFigures();
  await app.restart();
  device.networkDifficulty = 110e12;

  await app.advancePolls(1);

  expect(getBitcoinFigures(app).networkHashHs).toBe(convertToHashrate(110e12));
});

it("keeps Bitcoin's figure and its age when only a miner on another chain answers", async () => {
  const { app, device } = await launchWithMinerFigures();
  const otherChainMiner = await app.addMiner('bitaxe');
  otherChainMiner.device.networkDifficulty = 800e9;
  await app.advancePolls(1);
  const figures = getBitcoinFigures(app);
  device.faults.isOffline = true;

  await app.advancePolls(10);

  expect(figures.networkHashHs).toBe(convertToHashrate(100e12));
  expect(getBitcoinFigures(app)).toEqual(figures);
});

it("replaces the miners' figure with a typed one", async () => {
  const { app } = await launchWithMinerFigures();

  await app.services.earnings.setNetworkHashrate('BTC', 7e20);
  await app.advancePolls(2);

  expect(getBitcoinFigures(app)).toMatchObject({ networkHashHs: 7e20, isFromMiners: false });
});

it('stamps a confirmed price without changing it', async () => {
  const app = await TestApp.launch();
  await app.services.earnings.setPrice('BTC', 97_500);
  app.clock.jumpWallClock(7_200_000);

  await app.services.earnings.confirmPrice('BTC');

  const priceAt = app.clock.getTimeMs();
  expect(getBitcoinFigures(app)).toMatchObject({ priceUsd: 97_500, priceAt });
});

it('keeps the stored figure when a save fails', async () => {
  const app = await TestApp.create();
  await app.services.earnings.setBlockReward('BTC', 3.125);
  app.database.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk I/O error');
  };

  await expect(app.services.earnings.setBlockReward('BTC', 6.25)).rejects.toThrow();

  expect(getBitcoinFigures(app).blockReward).toBe(3.125);
});
