import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from '../browser/chromium';
import { synthesizeCelebrationWav } from './assets/celebrationSound';
import { listImageAssets } from './assets/images';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');

async function generateAssets(): Promise<void> {
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'celebration.wav'), synthesizeCelebrationWav());

  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of listImageAssets()) {
      await page.setViewportSize({ width: image.widthPx, height: image.heightPx });
      await page.setContent(image.html);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, image.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateAssets();
