import { HOUR_MS } from '../../../src/constants/time';
import type { ScenarioContext } from '../scenario';

async function typeFigure({ page }: ScenarioContext, name: string, text: string) {
  await page.getByRole('textbox', { name }).fill(text);
  await page.keyboard.press('Enter');
}

function setPoolFigures({ page }: ScenarioContext) {
  return page.evaluate(async () => {
    const { earnings } = await window.preview.loadServices();
    const figures = [
      ['BTC', 1.1e21, 3.125, 97_500],
      ['LTC', 2.5e15, 6.25, 104],
      ['ZEC', 1e10, 1.25, 310],
    ] as const;
    for (const [coin, networkHashHs, blockReward, priceUsd] of figures) {
      await earnings.setNetworkHashrate(coin, networkHashHs);
      await earnings.setBlockReward(coin, blockReward);
      await earnings.setPrice(coin, priceUsd);
    }
    await earnings.setFromMiners('BTC', true);
  });
}

export async function showEarnings(context: ScenarioContext) {
  const { page, capture, pressControl, loadDemoFleet, skipTime } = context;
  await pressControl('Not now');
  await pressControl('Earnings', 'tab');
  await capture('earnings-empty');
  await loadDemoFleet();
  await capture('earnings-no-figures');
  await setPoolFigures(context);
  await capture('earnings');
  await page.getByText('Zcash pool payout').evaluate((element) => element.scrollIntoView());
  await capture('earnings-ranking');

  await pressControl(/^Rank \d+, Desk Gamma/);
  await page.getByText('Block odds', { exact: true }).last().scrollIntoViewIfNeeded();
  await capture('earnings-miner-odds');
  await pressControl('Back');

  await skipTime(2 * HOUR_MS);
  await page.getByText('Price unavailable').first().scrollIntoViewIfNeeded();
  await capture('earnings-price-unavailable');
  await pressControl(/^Price unavailable/);
  await capture('network-figures-stale-price');
}

export async function showNetworkFigures(context: ScenarioContext) {
  const { page, capture, pressControl, loadDemoFleet } = context;
  await loadDemoFleet();
  await pressControl('Not now');
  await pressControl(/^Settings$/);
  await pressControl(/^Bitcoin/);
  await typeFigure(context, 'Network hashrate', '700');
  await capture('network-figures-missing-unit');
  await typeFigure(context, 'Network hashrate', '700 E');
  await typeFigure(context, 'Block reward', '3,125');
  await typeFigure(context, 'Price of 1 BTC', '$97,500');
  await page.getByText('Price set').waitFor();
  await capture('network-figures');
  await pressControl('Back');
  await page
    .getByRole('heading', { name: 'Network figures' })
    .evaluate((element) => element.scrollIntoView());
  await capture('settings-network-figures');
}
