import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CATALOGS } from './catalogs';
import { listCatalogEntries, PLURAL_SUFFIX } from '../../tests/helpers/catalogEntries';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

/** Returns a pattern for each string in the source that could be a key, or the start of one. */
function listKeyPatterns() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => source.match(/(?<=['`])\w+\.(?:[\w.]|\$\{.*?\})+(?=['`])/g) ?? [])
    .map((literal) => new RegExp(`^${literal.replace(/\$\{.*?\}/g, '\\w+')}($|\\.)`));
}

it('has no key that the source never uses', () => {
  const patterns = listKeyPatterns();
  const keys = listCatalogEntries(CATALOGS.en).map(([key]) => key.replace(PLURAL_SUFFIX, ''));

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
