import { CATALOGS } from './catalogs';
import { listCatalogEntries, PLURAL_SUFFIX } from '../../tests/helpers/catalogEntries';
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
