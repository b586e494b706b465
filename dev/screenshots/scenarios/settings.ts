import type { ScenarioContext } from '../scenario';

export async function showSettings({
  page,
  capture,
  pressControl,
  loadDemoFleet,
}: ScenarioContext) {
  await loadDemoFleet();
  await pressControl('Not now');
  await pressControl(/^Settings$/);
  await capture('settings');
  await page.getByRole('textbox', { name: 'Check miners every' }).fill('2');
  await page.keyboard.press('Enter');
  await capture('settings-invalid-value');
  await page.getByText('Celebration sound').evaluate((element) => element.scrollIntoView());
  await capture('settings-middle');
  await page.getByText('Version').scrollIntoViewIfNeeded();
  await capture('settings-end');
  await pressControl(/^Language/);
  await capture('settings-language');
}
