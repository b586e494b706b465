import type { ScenarioContext } from '../scenario';

export async function showDashboard({
  loadDemoFleet,
  pressControl,
  runPolls,
  capture,
}: ScenarioContext) {
  await pressControl('Not now');
  await capture('fleet-empty');
  await loadDemoFleet();
  await runPolls(1);
  await capture('fleet-list');
  await pressControl('Grid view', 'radio');
  await capture('fleet-grid');
  await pressControl('Add miner');
  await capture('fleet-add');
}
