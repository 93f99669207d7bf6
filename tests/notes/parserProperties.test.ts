import fc from 'fast-check';

import { parseNote } from '../../src/domain/notes/parseNote';
import { MAX_NOTE_LENGTH } from '../../src/domain/notes/suggestFromNote';
import { readNoteFixture } from '../helpers/noteFixtures';
import { getRunCount, SEED } from '../helpers/seed';

const NOTE_WORDS = ['notes', 'variations', 'bank-alerts']
  .flatMap(readNoteFixture)
  .flatMap(({ text }) => text.split(/\s/));

// Random characters rarely form a number or a verb, so most texts are built from real words.
const fragmentArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...new Set(NOTE_WORDS)) },
  fc.string({ unit: fc.constantFrom(...'0019.,/½kmN₦@x- '), maxLength: 24 }),
);
const textArbitrary = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: MAX_NOTE_LENGTH, size: 'max' }),
    fc.array(fragmentArbitrary, { maxLength: 8 }).map((fragments) => fragments.join(' ')),
    fc
      .array(fragmentArbitrary, { maxLength: 200, size: 'max' })
      .map((fragments) => fragments.join(' ')),
    fc
      .array(fragmentArbitrary, { maxLength: 3 })
      .map((fragments) => fragments.join(' ').repeat(MAX_NOTE_LENGTH)),
  )
  .map((text) => text.slice(0, MAX_NOTE_LENGTH));

it('returns no amount or a positive integer for any text up to the limit', () => {
  fc.assert(
    fc.property(textArbitrary, fc.array(fragmentArbitrary), (text, customerNames) => {
      const { amountKobo } = parseNote(text, customerNames);
      return amountKobo === null || (Number.isSafeInteger(amountKobo) && amountKobo > 0);
    }),
    { seed: SEED, numRuns: getRunCount(300) },
  );
});
