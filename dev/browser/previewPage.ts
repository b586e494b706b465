import type { Browser, Page } from 'playwright-core';

import { systemClock } from '../../src/platform/clock';
import type { PhoneConditions } from '../../test/adapters/memoryPhone';
import { startBridge } from '../bridge/bridgeServer';
import { createDemoLan } from '../demo/createDemoLan';
import type {} from '../previewHandle';
import type { SimulatedMiner } from '../simulators/simulatedMiner';

const LOAD_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 20_000;

export interface PageOptions {
  viewport: { width: number; height: number };
  locale?: string;
}

type Role = Parameters<Page['getByRole']>[0];

export type PreviewPage = Awaited<ReturnType<typeof openPreviewPage>>;

/** A fresh installation of the dev entry, with simulators and a bridge of its own. */
export async function openPreviewPage(browser: Browser, url: string, options: PageOptions) {
  let clockOffsetMs = 0;
  const lan = createDemoLan({ ...systemClock, getTimeMs: () => Date.now() + clockOffsetMs });
  const bridge = await startBridge(lan);
  const context = await browser.newContext({ locale: 'en-US', deviceScaleFactor: 2, ...options });
  // The dev server's socket would reload the page whenever a source file changes.
  await context.routeWebSocket(/.*/, () => undefined);
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') pageErrors.push(message.text());
  });
  await page.goto(`${url}/?bridge=${bridge.port}&panel=hidden`, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction('window.preview !== undefined').catch(() => {
    throw new Error(`The preview did not start: ${pageErrors.join('\n')}`);
  });

  async function skipTime(durationMs: number): Promise<void> {
    clockOffsetMs += durationMs;
    await page.evaluate((skippedMs) => window.preview.skipTime(skippedMs), durationMs);
  }

  return {
    page,
    lan,
    pageErrors,
    /** Moves the app's and the simulators' wall clock forward. */
    skipTime,

    loadDemoFleet: () => page.evaluate(() => window.preview.loadDemoFleet()),

    setConditions: (conditions: Partial<PhoneConditions>) =>
      page.evaluate((changes) => window.preview.phone.setConditions(changes), conditions),

    /** Skips `intervalMs` before each poll cycle. A cycle with an unresponsive miner takes 4 s. */
    async runPolls(pollCount: number, intervalMs = 10_000): Promise<void> {
      for (let index = 0; index < pollCount; index += 1) {
        await skipTime(intervalMs);
        await page.evaluate(async () =>
          (await window.preview.loadServices()).polling.runPollCycle(),
        );
      }
    },

    getDevice(hostname: string): SimulatedMiner {
      const device = lan.miners.find((miner) => miner.hostname === hostname);
      if (!device) throw new Error(`No demo device with hostname=${hostname}`);
      return device;
    },

    /** Presses the topmost visible control with this accessible name. */
    pressControl: (name: string | RegExp, role: Role = 'button') =>
      page.getByRole(role, { name }).filter({ visible: true }).last().click(),

    async closePage(): Promise<void> {
      await context.close();
      await bridge.closeBridge();
    },
  };
}
