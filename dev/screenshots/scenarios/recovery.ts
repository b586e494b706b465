import { MAX_RUNS_PER_DAY } from '../../../src/domain/recovery/recoveryState';
import type { ScenarioContext } from '../scenario';
import { scrollBy } from '../scenarioSteps';

const OPT_IN_LABEL = 'Recover miners automatically';
const DOWNCLOCK_LABEL = 'Slow down if it keeps overheating';

async function openRecoveryScreen({ loadDemoFleet, pressControl, runPolls }: ScenarioContext) {
  await loadDemoFleet();
  await pressControl('Not now');
  await runPolls(1);
  await pressControl(/^Desk Gamma/);
  await pressControl(/^Auto-recovery/);
}

async function captureStatus({ page, capture }: ScenarioContext, name: string) {
  await page.getByTestId('recovery-status').evaluate((element) => element.scrollIntoView());
  await capture(name);
}

/** `skipTime` does not end a cooldown in the foreground, but a background run's uptime does. */
async function runBackgroundPolls({ page, runPolls }: ScenarioContext) {
  await page.evaluate(async () => {
    (await window.preview.loadServices()).polling.beginPeriod('background');
  });
  await runPolls(3, 60_000);
}

export async function showSettings(context: ScenarioContext) {
  const { page, capture, pressControl } = context;
  await openRecoveryScreen(context);
  await capture('recovery-off');
  await pressControl(OPT_IN_LABEL, 'switch');
  await pressControl(DOWNCLOCK_LABEL, 'switch');
  await page.getByRole('textbox', { name: 'Lowest voltage' }).fill('100');
  await page.keyboard.press('Enter');
  await page.getByText('Per miner type').evaluate((element) => element.scrollIntoView());
  await capture('recovery-downclock');
  await page.getByText('Records everything').scrollIntoViewIfNeeded();
  await capture('recovery-safeguards');
}

export async function showRun(context: ScenarioContext) {
  const { getDevice, pressControl, runPolls } = context;
  await openRecoveryScreen(context);
  await pressControl(OPT_IN_LABEL, 'switch');
  await pressControl(DOWNCLOCK_LABEL, 'switch');
  await pressControl('Back');
  const { faults } = getDevice('desk-gamma');

  Object.assign(faults, { tempC: 84, ignoresReboot: true });
  await runPolls(3);
  await captureStatus(context, 'recovery-status-waiting');
  faults.tempC = null;
  await runBackgroundPolls(context);
  await captureStatus(context, 'recovery-status-recovered');
  faults.tempC = 84;
  for (let index = 0; index < 4; index += 1) await runBackgroundPolls(context);
  await captureStatus(context, 'recovery-status-gave-up');
  await scrollBy(context, -2000, 0.8);
  await context.capture('recovery-advice-gave-up');
}

export async function showHold(context: ScenarioContext) {
  const { lan, pressControl, runPolls } = context;
  await openRecoveryScreen(context);
  await pressControl(OPT_IN_LABEL, 'switch');
  await pressControl('Back');
  for (const device of lan.miners) device.faults.isStuck = true;
  await runPolls(4, 60_000);
  await captureStatus(context, 'recovery-status-hold');
  await scrollBy(context, -2000, 0.8);
  await context.capture('recovery-advice-hold');
}

export async function showRunLimit(context: ScenarioContext) {
  const { getDevice, pressControl } = context;
  await openRecoveryScreen(context);
  await pressControl(OPT_IN_LABEL, 'switch');
  await pressControl('Back');
  const { faults } = getDevice('desk-gamma');
  for (let runIndex = 0; runIndex < MAX_RUNS_PER_DAY; runIndex += 1) {
    Object.assign(faults, { tempC: 84, ignoresReboot: true });
    await runBackgroundPolls(context);
    faults.tempC = null;
    await runBackgroundPolls(context);
  }
  await captureStatus(context, 'recovery-status-limit');
}
