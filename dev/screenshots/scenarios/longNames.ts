import type { ScenarioContext } from '../scenario';
import { openDemoFleet, waitForText } from '../scenarioSteps';

const LONGEST_NAMES: Record<string, string> = {
  'Desk Gamma': 'Arbeitszimmerheizung hinterm Bücherregal',
  'Office QAxe': 'bitaxe_gamma_601_garage_top_shelf_left_2',
};

export async function showLongNames(context: ScenarioContext) {
  const { capture, getDevice, page, pressControl, runPolls } = context;
  await openDemoFleet(context);
  await page.evaluate(async (names) => {
    const { miners } = await window.preview.loadServices();
    for (const { id, name } of miners.store.getState().miners.values()) {
      await miners.updateMiner(id, { name: names[name] ?? name });
    }
  }, LONGEST_NAMES);
  getDevice('office-qaxe').faults.isStuck = true;
  getDevice('desk-gamma').findBlock();
  await runPolls(4, 60_000);
  await capture('long-name-celebration');
  await page.getByText('Block found').first().click();
  await capture('long-name-fleet');
  await pressControl(/^Alerts/);
  await capture('long-name-alerts');
  await pressControl('Back');
  await pressControl(/^bitaxe_gamma/);
  await capture('long-name-detail');
  await pressControl('Reboot');
  await capture('long-name-reboot');
  await pressControl('Cancel');
  await pressControl('Control');
  await waitForText(context, 'Core voltage');
  await capture('long-name-control');
}
