import type { ScenarioContext } from '../scenario';

export async function showOnboarding({ page, capture }: ScenarioContext) {
  await page.getByText('No account, no tracking').waitFor();
  await capture('onboarding');
}
