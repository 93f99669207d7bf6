import { parseLinkCode } from './linkCode';

it.each([
  'JARA2345',
  ' jara 2345 ',
  'Jara-2345',
  'J A R A 23 45',
  '\u200eJARA2345.',
  'Your link code is JARA-2345. Enter it in the Jarabook app, under Settings, within 10 minutes.',
  '[09/01/2027 10:15] Jarabook: Kóòdù ìsopọ̀ yín ni JARA 2345. Ẹ tẹ̀ ẹ́ sínú áàpù Jarabook',
])('reads the code in %j', (text) => {
  expect(parseLinkCode(text)).toBe('JARA2345');
});

it.each(['', 'JARA234', 'JARA23456', 'Ada 3000 rice'])('finds no code in %j', (text) => {
  expect(parseLinkCode(text)).toBeNull();
});
