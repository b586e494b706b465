import type { ScenarioContext } from '../scenario';

export async function showBackgroundSettings(context: ScenarioContext) {
  const { page, loadDemoFleet, pressControl, setConditions, capture } = context;
  async function captureSection(name: string) {
    await page.getByText('Home screen widget').scrollIntoViewIfNeeded();
    await capture(name);
  }

  await loadDemoFleet();
  await pressControl('Not now');
  await pressControl(/^Settings$/);
  await captureSection('settings-background');

  await setConditions({ isInForeground: false, isOnWifi: false });
  await page.evaluate(async () => {
    const { background, platform } = await window.preview.loadServices();
    await background.runBackgroundCheck();
    Object.assign(platform.background, { registerTask: Promise.resolve.bind(Promise, false) });
    Object.assign(platform.widgets, {
      startLiveSummary: Promise.reject.bind(Promise, new Error('Live Activities are disabled')),
    });
  });
  await setConditions({ isInForeground: true, isOnWifi: true });
  await pressControl('Live Activity', 'switch');
  await captureSection('settings-background-refused');
}
