import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../../dev/browser/chromium';
import { servePreviewBuild } from '../../dev/browser/previewBuild';
import { openPreviewPage, type PreviewPage } from '../../dev/browser/previewPage';

const PHONE_VIEWPORT = { width: 390, height: 844 };
/** Tall enough for the virtualized list to render the whole demo network. */
const TALL_VIEWPORT = { width: 390, height: 2000 };

let browser: Browser;
let build: Awaited<ReturnType<typeof servePreviewBuild>>;

before(async () => {
  build = await servePreviewBuild();
  browser = await launchChromium();
});

after(async () => {
  await browser.close();
  build.closeServer();
});

function defineFlow(
  title: string,
  viewport: typeof PHONE_VIEWPORT,
  runFlow: (preview: PreviewPage) => Promise<void>,
) {
  void test(title, async () => {
    const preview = await openPreviewPage(browser, build.url, { viewport });
    try {
      await runFlow(preview);
      assert.deepEqual(preview.pageErrors, []);
    } finally {
      await preview.closePage();
    }
  });
}

async function addScannedMiners({ page, pressControl }: PreviewPage): Promise<void> {
  await pressControl('Scan network');
  await page.getByText('Finished').waitFor();
  await pressControl(/^Add selected/);
}

defineFlow(
  'Onboarding leads to a live dashboard that survives a reload',
  PHONE_VIEWPORT,
  async (preview) => {
    const { page, getDevice } = preview;
    const findRow = (text: string) =>
      page.getByRole('button', { name: /^desk-gamma/ }).getByText(text);
    getDevice('desk-gamma').faults.tempC = 61;
    await addScannedMiners(preview);
    await findRow('61°C').waitFor();

    await page.reload();
    getDevice('desk-gamma').faults.tempC = 63;

    await findRow('63°C').waitFor();
  },
);

defineFlow(
  'one scan fills three sections and three algorithm totals',
  TALL_VIEWPORT,
  async (preview) => {
    await addScannedMiners(preview);

    const expectedTexts = [/^AxeOS\s·\s5$/, /^Compact ASIC\s·\s3$/, /^CGMiner ASIC\s·\s4$/];
    expectedTexts.push(/SHA-256/, /Scrypt\s+[\d.]+\sMH\/s/, /Equihash\s+[\d.]+\skSol\/s/);
    for (const text of expectedTexts) await preview.page.getByText(text).first().waitFor();
  },
);

defineFlow('the build applies the Tailwind classes', PHONE_VIEWPORT, async ({ page }) => {
  const title = page.getByText('No account, no tracking');

  const fontFamily = await title.evaluate((element) => getComputedStyle(element).fontFamily);

  assert.match(fontFamily, /SpaceGrotesk/);
});
