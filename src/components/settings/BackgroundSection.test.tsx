import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { advanceApp, pressControl } from '../../../test/renderApp';
import { TestApp } from '../../../test/testApp';
import { MINUTE_MS } from '../../constants/time';
import { FormatterContext } from '../../hooks/useFormatter';
import { PlatformContext } from '../../hooks/usePlatform';
import { ServicesContext } from '../../hooks/useServices';
import { BackgroundSection } from './BackgroundSection';

jest.mock('../../../App', () => ({}));

let app: TestApp;

async function renderSection() {
  const { i18n, formatter } = app.services.locale.store.getState();
  render(
    <PlatformContext value={app.platform}>
      <ServicesContext value={app.services}>
        <I18nextProvider i18n={i18n}>
          <FormatterContext value={formatter}>
            <BackgroundSection />
          </FormatterContext>
        </I18nextProvider>
      </ServicesContext>
    </PlatformContext>,
  );
  await advanceApp(app);
}

beforeEach(async () => {
  app = await TestApp.launch();
});

describe('BackgroundSection', () => {
  it('says that the timing is not guaranteed', async () => {
    await renderSection();

    expect(screen.getByText('Not yet')).toBeOnTheScreen();
    expect(screen.getByText(/aren’t guaranteed/)).toBeOnTheScreen();
  });

  it('shows the age of the last check and why it was skipped', async () => {
    await app.addMiner('bitaxe');
    app.phone.setConditions({ isInForeground: false, isOnWifi: false });
    await app.clock.runUntilSettled(app.services.background.runBackgroundCheck());
    await app.clock.advanceTime(12 * MINUTE_MS);

    await renderSection();

    expect(screen.getByText('12 min ago')).toBeOnTheScreen();
    expect(screen.getByText(/wasn’t on a local network/)).toBeOnTheScreen();
  });

  it('starts and stops the Live Activity', async () => {
    await renderSection();

    await pressControl(app, 'Live Activity', 'switch');
    expect(app.phone.isLiveSummaryActive).toBe(true);
    await pressControl(app, 'Live Activity', 'switch');
    expect(app.phone.isLiveSummaryActive).toBe(false);
  });

  it('leads to the system settings when the Live Activity is refused', async () => {
    app.platform.widgets.startLiveSummary = () => Promise.reject(new Error('Disabled'));
    await renderSection();

    await pressControl(app, 'Live Activity', 'switch');
    await pressControl(app, 'Open system settings');

    expect(screen.getByRole('switch', { name: 'Live Activity' })).not.toBeChecked();
    expect(app.phone.systemSettingsOpenCount).toBe(1);
  });
});
