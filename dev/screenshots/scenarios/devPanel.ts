import type { ScenarioContext } from '../scenario';
import { waitForText } from '../scenarioSteps';

export async function useDevPanel(context: ScenarioContext) {
  const { page, capture, pressControl, runPolls } = context;
  await page.goto(page.url().replace('&panel=hidden', ''));
  await waitForText(context, 'Not now');
  await capture('panel-closed');
  await pressControl('Load demo fleet');
  await waitForText(context, 'Desk Gamma');
  await pressControl('Simulators');
  await capture('panel-open');
  await page.getByRole('group', { name: 'desk-gamma' }).getByText('Hot').click();
  await runPolls(3);
  await pressControl(/^Desk Gamma is running hot/);
  await capture('panel-notification');
}
