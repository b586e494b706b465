import type { ScenarioContext } from '../scenario';
import { fillField, slideToConfirm, waitForText } from '../scenarioSteps';

async function openMiner({ loadDemoFleet, pressControl }: ScenarioContext, name: string) {
  await loadDemoFleet();
  await pressControl('Not now');
  await pressControl(new RegExp(`^${name}`));
}

/** A narrow screen lists the group actions in a sheet. */
async function chooseGroupAction({ page, pressControl }: ScenarioContext, name: string) {
  if (await page.getByRole('button', { name: /^Action,/ }).isVisible())
    await pressControl(/^Action,/);
  await pressControl(name, 'radio');
}

export async function captureControl(context: ScenarioContext) {
  const { capture, pressControl, getDevice } = context;
  await openMiner(context, 'Desk Gamma');
  await capture('control-action-bar');
  await pressControl('Reboot');
  await capture('control-reboot');
  await pressControl('Cancel');
  await pressControl('Control');
  await waitForText(context, 'Core voltage');
  await capture('control');

  await fillField(context, 'URL', 'solo.example');
  await fillField(context, 'Port', '');
  await slideToConfirm(context, /^Slide to apply/);
  await capture('control-field-errors');

  await fillField(context, 'URL', 'stratum+tcp://solo.example:21496');
  await fillField(context, 'Worker', 'bc1qar0srrr7xfkvy5l643lydnw9re59gtzzwf5mdq.desk');
  await pressControl('Performance', 'radio');
  await pressControl('Manual', 'radio');
  await capture('control-edited');
  await slideToConfirm(context, /^Slide to apply/);
  await waitForText(context, /changes applied/);
  await capture('control-applied');

  getDevice('desk-gamma').faults.refusesWrites = true;
  await context.page.getByLabel('Frequency').click();
  await slideToConfirm(context, /^Slide to apply/);
  await waitForText(context, /Miner said/);
  await capture('control-rejected');
}

export async function captureUnavailable(context: ScenarioContext) {
  const { capture, pressControl, getDevice, lan } = context;
  await openMiner(context, 'Desk Gamma');
  const device = getDevice('desk-gamma');
  device.faults.isOffline = true;
  await pressControl('Control');
  await capture('control-loading');
  await waitForText(context, 'Can’t reach this miner');
  await capture('control-unreachable');
  lan.moveMiner(getDevice('porch-ultra'), device.address);
  await pressControl('Try again');
  await waitForText(context, 'This may not be your miner');
  await capture('control-wrong-device');
  await context.setConditions({ isOnWifi: false });
  await waitForText(context, /Not on a local network/);
  await pressControl('Try again');
  await capture('control-no-wifi');
}

export async function captureAvalon(context: ScenarioContext) {
  await openMiner(context, 'Hall heater');
  await context.pressControl('Control');
  await context.pressControl('Super', 'radio');
  await context.capture('control-avalon');
}

export async function captureGroups(context: ScenarioContext) {
  const { capture, pressControl, getDevice } = context;
  await context.loadDemoFleet();
  await pressControl('Not now');
  await pressControl('Groups', 'tab');
  await pressControl('Eco', 'radio');
  await waitForText(context, /→ Eco/);
  await capture('groups-preview');
  getDevice('office-qaxe').faults.refusesWrites = true;
  getDevice('porch-ultra').faults.ignoresWrites = true;
  await slideToConfirm(context, /^Slide to apply/);
  await waitForText(context, /Miner said|refused/);
  await capture('groups-running');
  await waitForText(context, /^Retry/);
  await capture('groups-results');
  await pressControl('Done');
  await waitForText(context, /^Affected/);
  await chooseGroupAction(context, 'Pause');
  await capture('groups-skipped');
}

export async function captureSavedPools(context: ScenarioContext) {
  const { capture, pressControl } = context;
  await pressControl('Not now');
  await pressControl('Groups', 'tab');
  await capture('groups-empty');
  await context.loadDemoFleet();
  await pressControl('Saved pools', 'radio');
  await capture('pools-empty');
  await pressControl('Add pool');
  await pressControl('Save pool');
  await capture('pools-form-errors');
  await fillField(context, 'Name', 'Solo lottery');
  await fillField(context, 'URL', 'stratum+tcp://solo.example:21496');
  await fillField(context, 'Worker', 'bc1qar0srrr7xfkvy5l643lydnw9re59gtzzwf5mdq');
  await fillField(context, 'Password', 'd=1000');
  await pressControl('Save pool');
  await waitForText(context, 'solo.example:21496');
  await capture('pools-list');
  await pressControl(/^Solo lottery/);
  await capture('pools-form');
  await pressControl('Back');
  await pressControl('Group actions', 'radio');
  await waitForText(context, 'Miner type');
  await chooseGroupAction(context, 'Switch pool');
  await pressControl(/^Switch to/);
  await capture('groups-pool-sheet');
  await pressControl(/^Solo lottery/);
  await capture('groups-pool-preview');
}
