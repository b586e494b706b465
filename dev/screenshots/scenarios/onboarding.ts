import type { ScenarioContext } from '../scenario';
import { scrollBy } from '../scenarioSteps';

export async function scanNetwork(context: ScenarioContext) {
  const { page, capture, pressControl } = context;
  await page.getByText('No account, no tracking').waitFor();
  await capture('onboarding');
  await pressControl('Scan network');
  await page.waitForTimeout(2500);
  await capture('scan-running');
  await page.getByText('Finished').waitFor();
  await capture('scan-finished');
  await scrollBy(context, 2000);
  await capture('scan-finished-end');
  await pressControl(/^Add selected/);
  await capture('scan-added');
}

export async function scanWithoutResults(context: ScenarioContext) {
  const { page, capture, pressControl, setConditions } = context;
  await setConditions({ ipAddress: '192.168.7.50' });
  await pressControl('Scan network');
  await page.getByText('No miners found').waitFor();
  await capture('scan-empty');
  await page.getByRole('textbox', { name: 'Subnet' }).fill('8.8.8.0/24');
  await page.keyboard.press('Enter');
  await capture('scan-public-subnet');
  await setConditions({ isOnWifi: false });
  await capture('scan-no-wifi');
  await setConditions({ isOnWifi: true, localNetworkPermission: 'denied' });
  await capture('scan-permission-denied');
}

export async function addManually({ page, capture, pressControl }: ScenarioContext) {
  await pressControl('Add manually');
  await capture('add-miner');
  const hostField = page.getByRole('textbox', { name: 'IP address or host' });
  await hostField.fill('8.8.8.8');
  await pressControl('Test connection');
  await capture('add-miner-public-address');
  await hostField.fill('192.168.1.90');
  await pressControl('Test connection');
  await page.getByText(/^Connected to/).waitFor();
  await capture('add-miner-needs-key');
  await hostField.fill('192.168.1.9');
  await pressControl('Add miner');
  await page.getByText('Save anyway').waitFor();
  await capture('add-miner-save-anyway');
}

export async function editMiner({ page, capture, pressControl, loadDemoFleet }: ScenarioContext) {
  await loadDemoFleet();
  await pressControl('Not now');
  await pressControl(/^Desk Gamma/);
  await pressControl(/^Edit/);
  await pressControl('Test connection');
  await page.getByText(/^Connected to/).waitFor();
  await capture('edit-miner');
  await pressControl('Delete miner');
  await capture('edit-miner-delete');
}
