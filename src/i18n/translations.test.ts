import { createI18n, findBestLanguage, LANGUAGES } from '.';
import { translations } from './translations';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** A singular may spell its number out ("One thing left"), so it need not contain `count`. */
function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenTexts(translations[language]).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}|<.+?>/g))]
        .filter(name => !(key.endsWith('_one') && name === '{{count}}'))
        .sort(),
    ]),
  );
}

describe.each(LANGUAGES)('%s', language => {
  const texts = flattenTexts(translations[language]);

  it('has the keys and placeholders of the English texts', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has both plural forms of each counted text', () => {
    const keys = texts.map(([key]) => key);
    const expectedKeys = keys
      .filter(key => /_(one|other)$/.test(key))
      .flatMap(key =>
        ['_one', '_other'].map(form => key.replace(/_[a-z]+$/, form)),
      );

    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });
});

describe('createI18n', () => {
  afterEach(() => {
    LANGUAGES.forEach(language => delete translations[language].probe);
  });

  it('translates as soon as it returns', () => {
    expect(createI18n('de').t('cancel')).toBe('Abbrechen');
  });

  it('switches to Portuguese under the language code "pt"', async () => {
    const i18n = createI18n('en');

    await i18n.changeLanguage('pt');

    expect([i18n.language, i18n.t('settings')]).toEqual(['pt', 'Definições']);
  });

  it.each([
    ['fr', 'fr', 'singular'],
    ['en', 'en', 'plural'],
    ['pt', 'pt-PT', 'plural'],
  ])('in %s (%s) counts zero as %s', (language, resourceKey, expectedForm) => {
    const i18n = createI18n(language);
    i18n.addResourceBundle(resourceKey, 'probe', {
      form_one: 'singular',
      form_other: 'plural',
    });

    expect(i18n.t('probe:form', { count: 0 })).toBe(expectedForm);
  });

  it('leaves interpolated text unchanged', () => {
    const current = "L'Abri <b> & $t(cancel)";

    expect(createI18n('en').t('countOfTotal', { current, total: 2 })).toBe(
      `${current} of 2`,
    );
  });
});

it.each([
  [['pt-BR'], 'pt'],
  [['de-CH', 'fr-CH'], 'de'],
  [['uk-UA', 'IT_it'], 'it'],
  [['fil-PH', 'frr'], 'en'],
  [[], 'en'],
])('findBestLanguage(%j) is %s', (languageTags, expectedLanguage) => {
  expect(findBestLanguage(languageTags)).toBe(expectedLanguage);
});
