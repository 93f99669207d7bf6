import { createI18n } from './createI18n';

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
