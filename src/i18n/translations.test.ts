import { LANGUAGES } from '../domain/settings';
import { createTranslator, TRANSLATIONS } from './index';

const WIDGET_LABEL_MAX_LENGTH = 9;

function flattenStrings(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value as object, `${prefix}${key}.`),
  );
}

function mapPlaceholders(tree: object) {
  return Object.fromEntries(
    flattenStrings(tree).map(([key, text]) => [key, text.match(/{+[^{}]*}+/g)?.sort() ?? []]),
  );
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s translation', (language) => {
  it('has exactly the English keys, each with the English placeholders', () => {
    expect(mapPlaceholders(TRANSLATIONS[language])).toEqual(mapPlaceholders(TRANSLATIONS.en));
  });

  it('leaves no English sentence untranslated', () => {
    const englishTexts = new Map(flattenStrings(TRANSLATIONS.en));
    const untranslated = flattenStrings(TRANSLATIONS[language]).filter(
      ([key, text]) => text === englishTexts.get(key) && /\w+ \w+ \w+/.test(text),
    );

    expect(untranslated).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s strings', (language) => {
  const strings = flattenStrings(TRANSLATIONS[language]);

  it('has no empty text and no surrounding whitespace', () => {
    expect(strings.filter(([, text]) => text === '' || text !== text.trim())).toEqual([]);
  });

  it('has both plural forms of every plural key', () => {
    const listStems = (suffix: string) =>
      strings.flatMap(([key]) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) : []));

    expect(listStems('_one')).toEqual(listStems('_other'));
  });

  it('fits the labels into a small widget', () => {
    const { hashrate, online, hottest, cost } = TRANSLATIONS[language].phone.widget;
    const labels = [hashrate, online, hottest, cost];

    expect(labels.filter((label) => label.length > WIDGET_LABEL_MAX_LENGTH)).toEqual([]);
  });
});

it('inserts a name with markup or interpolation syntax literally', () => {
  const name = '<b>A & B</b> {{name}} $t(common.save)';

  expect(createTranslator('de').t('alerts.offline.title', { name })).toBe(`${name} ist offline`);
});
