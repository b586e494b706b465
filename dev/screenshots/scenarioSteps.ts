import type { ScenarioContext } from './scenario';

const SETTLE_MS = 400;

export async function openDemoFleet({ loadDemoFleet, pressControl, runPolls }: ScenarioContext) {
  await loadDemoFleet();
  await pressControl('Not now');
  await runPolls(1);
}

/** Scrolls the list or pane at `widthFraction` of the window. */
export async function scrollBy({ page }: ScenarioContext, distance: number, widthFraction = 0.3) {
  await page.mouse.move((page.viewportSize()?.width ?? 0) * widthFraction, 300);
  await page.mouse.wheel(0, distance);
}

export async function slideToConfirm({ page }: ScenarioContext, name: string | RegExp) {
  await page.waitForTimeout(SETTLE_MS);
  const box = await page.getByRole('button', { name }).last().boundingBox();
  if (!box) throw new Error(`No visible slider with name=${String(name)}`);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 28, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width, y, { steps: 30 });
  await page.mouse.up();
}

export async function fillField({ page }: ScenarioContext, name: string, text: string) {
  await page.getByLabel(name, { exact: true }).filter({ visible: true }).last().fill(text);
}

export async function waitForText({ page }: ScenarioContext, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}
