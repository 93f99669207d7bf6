import { createI18n } from './createI18n';
import { formatLongDay } from './dateFormat';
import { NOW } from '../../tests/helpers/time';

it.each([
  ['en', 'Saturday, 9 January'],
  ['ig', 'Satọdee, 9 Jenụwarị'],
  ['yo', 'Ọjọ́ Àbámẹ́ta, 9 Ṣẹ́rẹ́'],
])('names the day and month in %s', (language, expected) => {
  expect(formatLongDay(createI18n(language).t, NOW)).toBe(expected);
});
