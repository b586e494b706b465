import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { advanceApp, pressControl } from '../../../test/renderApp';
import { TestWorld } from '../../../test/testWorld';
import { MINUTE_MS } from '../../constants/time';
import { FormatterContext } from '../../hooks/useFormatter';
import { PlatformContext } from '../../hooks/usePlatform';
import { ServicesContext } from '../../hooks/useServices';
import { BackgroundSection } from './BackgroundSection';

jest.mock('../../../App', () => ({}));

let world: TestWorld;

async function renderSection() {
  const { i18n, formatter } = world.services.locale.store.getState();
  render(
    <PlatformContext value={world.platform}>
      <ServicesContext value={world.services}>
        <I18nextProvider i18n={i18n}>
          <FormatterContext value={formatter}>
            <BackgroundSection />
          </FormatterContext>
        </I18nextProvider>
      </ServicesContext>
    </PlatformContext>,
  );
  await advanceApp(world);
}

beforeEach(async () => {
  world = await TestWorld.launch();
});

describe('BackgroundSection', () => {
  it('says that the timing is not guaranteed', async () => {
    await renderSection();

    expect(screen.getByText('Not yet')).toBeOnTheScreen();
    expect(screen.getByText(/aren’t guaranteed/)).toBeOnTheScreen();
  });

  it('shows the age of the last check and why it was skipped', async () => {
    await world.addMiner('bitaxe');
    world.phone.setConditions({ isInForeground: false, isOnWifi: false });
    await world.clock.runUntilSettled(world.services.background.runBackgroundCheck());
    await world.clock.advanceTime(12 * MINUTE_MS);

    await renderSection();

    expect(screen.getByText('12 min ago')).toBeOnTheScreen();
    expect(screen.getByText(/wasn’t on a local network/)).toBeOnTheScreen();
  });

  it('starts and stops the Live Activity', async () => {
    await renderSection();

    await pressControl(world, 'Live Activity', 'switch');
    expect(world.phone.isLiveSummaryActive).toBe(true);
    await pressControl(world, 'Live Activity', 'switch');
    expect(world.phone.isLiveSummaryActive).toBe(false);
  });

  it('leads to the system settings when the Live Activity is refused', async () => {
    world.platform.widgets.startLiveSummary = () => Promise.reject(new Error('Disabled'));
    await renderSection();

    await pressControl(world, 'Live Activity', 'switch');
    await pressControl(world, 'Open system settings');

    expect(screen.getByRole('switch', { name: 'Live Activity' })).not.toBeChecked();
    expect(world.phone.systemSettingsOpenCount).toBe(1);
  });
});
