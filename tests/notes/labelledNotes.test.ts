import { parseNote } from '../../src/domain/notes/parseNote';
import { readNoteFixture } from '../helpers/noteFixtures';

const NOTES = readNoteFixture('notes');

it.each([...NOTES, ...readNoteFixture('variations')])('reads $text', ({ text, expected }) => {
  expect(parseNote(text, [])).toMatchObject(expected);
});

it.each([
  ['in lower case', (text) => text.toLowerCase()],
  ['in capitals', (text) => text.toUpperCase()],
])('reads every note %s', (_variant, convertCase) => {
  for (const { text, expected } of NOTES) {
    const customerName = expected.customerName && convertCase(expected.customerName);
    expect(parseNote(convertCase(text), [])).toMatchObject({ ...expected, customerName });
  }
});

it.each([
  ['with stray spaces and punctuation', (text) => ` ${text.replaceAll(' ', '\u00a0 ')} .\n`],
  ['with decomposed diacritics', (text) => text.normalize('NFD')],
])('reads every note %s', (_variant, transformText) => {
  for (const { text, expected } of NOTES) {
    expect(parseNote(transformText(text), [])).toMatchObject(expected);
  }
});

it('reads every note the same when its customer already exists', () => {
  for (const { text, expected } of NOTES.filter((note) => note.expected.customerName)) {
    expect(parseNote(text, [expected.customerName])).toMatchObject(expected);
  }
});

it.each(readNoteFixture('bank-alerts'))('reads bank alert %#', ({ text, type, amountNaira }) => {
  expect(parseNote(text, [])).toMatchObject({
    type,
    amountKobo: amountNaira * 100,
    paymentMethod: 'transfer',
  });
});
