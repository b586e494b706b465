import { TestApp } from '../../test/testApp';
import { MINUTE_MS } from '../constants/time';

const TIME_MS = new Date(2027, 2, 6, 21, 41).getTime();

let app: TestApp;
const getLocale = () => app.services.locale.store.getState();

/** The user leaves the app, changes the system's language list and returns. */
async function setDeviceLocales(locales: string[]) {
  app.phone.setConditions({ isInForeground: false });
  await app.clock.advanceTime(0);
  app.phone.setConditions({ locales, isInForeground: true });
  await app.clock.advanceTime(0);
}

beforeEach(async () => {
  app = await TestApp.launch();
});

describe('language selection', () => {
  it.each([
    [['de-AT'], 'Einstellungen'],
    [['es-419'], 'Ajustes'],
    [['nl-BE', 'fr-BE', 'en-US'], 'Réglages'],
    [['ja-JP'], 'Settings'],
    [[], 'Settings'],
  ])('follows the device locales %j', async (locales, expected) => {
    await setDeviceLocales(locales);

    expect(getLocale().t('settings.title')).toBe(expected);
  });

  it('prefers the chosen language to the device, also after a restart', async () => {
    await setDeviceLocales(['de-DE']);
    await app.services.settings.updateSettings({ language: 'pt' });
    expect(getLocale().t('common.save')).toBe('Salvar');

    await app.restart();

    expect(getLocale().t('common.save')).toBe('Salvar');
  });

  it('follows the device again when the choice is cleared', async () => {
    await setDeviceLocales(['de-DE']);
    await app.services.settings.updateSettings({ language: 'pt' });

    await app.services.settings.updateSettings({ language: null });

    expect(getLocale().t('common.save')).toBe('Speichern');
  });
});

describe('a language that differs from the device locale', () => {
  it('writes months and relative times in the language', async () => {
    await app.services.settings.updateSettings({ language: 'de' });
    const { formatter } = getLocale();

    expect(formatter.formatDate(TIME_MS)).toBe('6. März');
    expect(formatter.formatMonth(TIME_MS)).toBe('März 2027');
    expect(formatter.formatRelativeTime(TIME_MS, TIME_MS + 4 * MINUTE_MS)).toBe('vor 4 min');
  });

  it('keeps the clock format and the decimal mark of the device', async () => {
    await setDeviceLocales(['de-DE']);
    await app.services.settings.updateSettings({ language: 'en' });
    const { formatter } = getLocale();

    expect(formatter.formatDateTime(TIME_MS)).toBe('Mar 6, 21:41');
    expect(formatter.formatRate(1.21e12, 'BTC')).toBe('1,21 TH/s');
  });

  it('orders a date as the regional variant that the device lists', async () => {
    await setDeviceLocales(['nl-NL', 'en-GB']);

    expect(getLocale().formatter.formatDate(TIME_MS)).toBe('6 Mar');
  });
});

describe('text outside the screens', () => {
  it('sends a notification in the chosen language', async () => {
    const { device } = await app.addMiner('bitaxe', { fields: { name: 'Garage' } });
    await app.services.settings.updateSettings({ language: 'fr' });

    device.faults.tempC = 90;
    await app.advancePolls(4);

    expect(app.phone.notifications).toMatchObject([
      { title: 'Garage chauffe', body: expect.stringContaining('au-dessus de votre seuil') },
    ]);
  });

  it('publishes the widget snapshot in the chosen language', async () => {
    await app.addMiner('bitaxe');

    await app.services.settings.updateSettings({ language: 'es' });
    await app.clock.advanceTime(MINUTE_MS);

    expect(app.phone.widgetSnapshots.at(-1)).toMatchObject({
      onlineLabel: 'En línea',
      updatedText: expect.stringMatching(/^Actualizado /),
    });
  });
});
