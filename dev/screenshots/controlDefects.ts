import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE_PT = 44;
const CONTROL_SELECTOR = [
  'input',
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map(
    (role) => `[role=${role}]`,
  ),
].join();

/** Lists visible controls that have no accessible name, or a target under `MIN_TARGET_SIZE_PT`. */
export function findControlDefects(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSizePt) =>
        controls.flatMap((control) => {
          const name = control.getAttribute('aria-label') ?? control.textContent;
          if (!/[\p{L}\d]/u.test(name)) return `no name: ${control.outerHTML.slice(0, 80)}`;
          const { width, height } = control.getBoundingClientRect();
          const isSmall = Math.round(Math.min(width, height)) < minSizePt;
          return isSmall ? `target of ${Math.round(width)}×${Math.round(height)}: "${name}"` : [];
        }),
      MIN_TARGET_SIZE_PT,
    );
}
