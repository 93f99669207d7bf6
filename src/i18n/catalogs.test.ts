import { CATALOGS } from './catalogs';
import { createI18n } from './createI18n';
import { formatLongDay } from './dateFormat';
import { listCatalogEntries, PLURAL_SUFFIX } from '../../tests/helpers/catalogEntries';
import { NOW } from '../../tests/helpers/time';
import { LANGUAGES } from '../domain/languages';

const listPlaceholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const ENGLISH = new Map(listCatalogEntries(CATALOGS.en));

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const entries = listCatalogEntries(CATALOGS[language]);

  it('has every English key, in the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...ENGLISH.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the placeholders of the English text', () => {
    expect(entries.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(
      entries.map(([key]) => [key, listPlaceholders(ENGLISH.get(key))]),
    );
  });

  it('has no blank text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each([
  ['en', 1, '1 customer owes you'],
  ['en', 1200, '1,200 customers owe you'],
  ['pcm', 0, '0 customer dey owe you'],
  ['ha', 2, 'Ana bin mutane 2 bashi'],
  ['ig', 1, 'Mmadụ 1 ji gị ụgwọ'],
])('chooses the %s plural form for %i', (language, count, expected) => {
  expect(createI18n(language).t('customers.debtorCount', { count })).toBe(expected);
});

it('falls back to English for a missing key', () => {
  const i18n = createI18n('yo');
  i18n.addResource('en', 'translation', 'onlyInEnglish', 'English text');

  expect(i18n.t('onlyInEnglish')).toBe('English text');
});

it('inserts a name that looks like a placeholder as text', () => {
  const name = '{{amount}} $t(common.save)';

  expect(createI18n('en').t('customers.youOweName', { name })).toBe(`You owe ${name}`);
});

it.each([
  ['en', 'Saturday, 9 January'],
  ['ig', 'Satọdee, 9 Jenụwarị'],
  ['yo', 'Ọjọ́ Àbámẹ́ta, 9 Ṣẹ́rẹ́'],
])('names the day and month in %s', (language, expected) => {
  expect(formatLongDay(createI18n(language).t, NOW)).toBe(expected);
});
