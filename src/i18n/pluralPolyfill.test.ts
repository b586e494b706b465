import type * as I18nModule from './index';

const NativePluralRules = Intl.PluralRules;
let createTranslator: typeof I18nModule.createTranslator;

// Hermes has no Intl.PluralRules.
beforeAll(() => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  ({ createTranslator } = jest.requireActual<typeof I18nModule>('./index'));
});

afterAll(() => {
  Object.assign(Intl, { PluralRules: NativePluralRules });
});

describe('without a native Intl.PluralRules', () => {
  it('installs the polyfill', () => {
    expect(Intl.PluralRules).toBeDefined();
    expect(Intl.PluralRules).not.toBe(NativePluralRules);
  });

  // Without plural rules i18next selects the singular for 1 only, which is wrong for a French 0.
  it.each([
    ['en', ['0 new alerts', '1 new alert', '2 new alerts']],
    ['de', ['0 neue Alarme', '1 neuer Alarm', '2 neue Alarme']],
    ['es', ['0 alertas nuevas', '1 alerta nueva', '2 alertas nuevas']],
    ['fr', ['0 nouvelle alerte', '1 nouvelle alerte', '2 nouvelles alertes']],
    ['pt', ['0 alerta novo', '1 alerta novo', '2 alertas novos']],
  ] as const)('selects the plural forms of %s', (language, expected) => {
    const { t } = createTranslator(language);

    expect([0, 1, 2].map((count) => t('alerts.summary.title', { count }))).toEqual(expected);
  });
});
