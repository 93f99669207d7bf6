import { CATALOGS } from './catalogs';
import { listCatalogEntries, PLURAL_SUFFIX } from '../../tests/helpers/catalogEntries';
import { readSourceFiles } from '../../tests/helpers/sourceFiles';

/** Returns a pattern for each string in the source that could be a key, or the start of one. */
function listKeyPatterns() {
  return readSourceFiles()
    .flatMap((source) => source.match(/(?<=['`])\w+\.(?:[\w.]|\$\{.*?\})+(?=['`])/g) ?? [])
    .map((literal) => new RegExp(`^${literal.replace(/\$\{.*?\}/g, '\\w+')}($|\\.)`));
}

it('has no key that the source never uses', () => {
  const patterns = listKeyPatterns();
  const keys = listCatalogEntries(CATALOGS.en).map(([key]) => key.replace(PLURAL_SUFFIX, ''));

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
