import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser, Page } from 'playwright-core';
import { z } from 'zod';

import { LANGUAGES, type Language } from '../../src/domain/settings';
import { launchChromium } from '../browser/chromium';
import { servePreviewBuild } from '../browser/previewBuild';
import { openPreviewPage } from '../browser/previewPage';
import { ROOT_DIRECTORY } from '../node/expoCli';
import { findControlDefects } from './controlDefects';
import type { Scenario } from './scenario';
import { findTextDefects } from './textDefects';

const VIEWPORTS: Record<string, { width: number; height: number }> = {
  '320': { width: 320, height: 640 },
  '390': { width: 390, height: 844 },
  '820': { width: 820, height: 1180 },
  '1180': { width: 1180, height: 820 },
};
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const ANIMATION_DELAY_MS = 500;

const { values: options, positionals: areas } = parseArgs({
  options: {
    width: { type: 'string', multiple: true, default: ['390', '1180'] },
    language: { type: 'string' },
  },
  allowPositionals: true,
});

const language = z.enum(LANGUAGES).optional().parse(options.language);

/** The app follows the device, so this switches the number and clock formats with the strings. */
function setDeviceLanguage(page: Page, deviceLanguage: Language): Promise<void> {
  return page.evaluate(async (locale) => {
    window.preview.phone.setConditions({ locales: [locale] });
    // On the start-up error screen there are no services, and the text stays English.
    const services = await window.preview.loadServices().catch(() => null);
    services?.locale.refreshLocale();
  }, deviceLanguage);
}

async function runScenario(browser: Browser, url: string, width: string, scenario: Scenario) {
  const viewport = VIEWPORTS[width];
  if (!viewport) throw new Error(`width=${width} is not one of ${Object.keys(VIEWPORTS).join()}`);
  const preview = await openPreviewPage(browser, url, { viewport });

  const { page } = preview;
  const outputDirectory = path.join('screenshots', language ? `${width}-${language}` : width);

  async function capture(name: string): Promise<void> {
    const filePath = path.join(outputDirectory, `${name}.png`);
    if (language) await setDeviceLanguage(page, language);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, filePath) });
    const defects = [...(await findTextDefects(page)), ...(await findControlDefects(page))];
    console.log([filePath, ...defects].join('\n  '));
    if (language) await setDeviceLanguage(page, 'en');
  }

  try {
    await scenario({ ...preview, capture });
  } catch (error) {
    process.exitCode = 1;
    console.error(error);
    await capture(`failed-${scenario.name}`);
  } finally {
    new Set(preview.pageErrors).forEach((message) => console.error(`Page error: ${message}`));
    await preview.closePage();
  }
}

/**
 * Usage: `npm run screenshots -- [--width 320]... [--language de] [AREA[:SCENARIO]]...`.
 * `language` applies only during `capture`, so a toast or field error raised earlier stays English.
 */
async function captureScreenshots(): Promise<void> {
  const allAreas = readdirSync(SCENARIO_DIRECTORY).map((name) => path.basename(name, '.ts'));
  const build = await servePreviewBuild();
  const browser = await launchChromium();
  for (const selection of areas.length > 0 ? areas : allAreas) {
    const [area = '', scenarioName] = selection.split(':');
    const scenarios = (await import(path.join(SCENARIO_DIRECTORY, `${area}.ts`))) as object;
    for (const [name, scenario] of Object.entries(scenarios)) {
      if (typeof scenario !== 'function' || (scenarioName && name !== scenarioName)) continue;
      await Promise.all(
        options.width.map((width) => runScenario(browser, build.url, width, scenario as Scenario)),
      );
    }
  }
  await browser.close();
  build.closeServer();
}

void captureScreenshots();
