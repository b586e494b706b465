import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

import { synthesizeCelebrationWav } from './assets/celebrationSound';
import { listImageAssets } from './assets/images';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');

async function generateAssets(): Promise<void> {
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'celebration.wav'), synthesizeCelebrationWav());

  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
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
