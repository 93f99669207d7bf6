import { describe, expect, it } from 'vitest';
import { parseCommand } from '../src/bot/parseCommand.js';

describe('a phrase for "has not paid" or "will pay"', () => {
  it.each([
    "hasn't paid",
    'hasn’t paid',
    'hasnt paid',
    'didn’t pay me',
    'did not pay me',
    'will pay me',
    'go pay me',
    'no pay me',
    'neva pay me',
    'za ta biya',
    'zai biya',
    'máa san owó',
  ])('ends the name and starts the note: %s', (note) => {
    expect(parseCommand(`Ada ${note} 3000`)).toMatchObject({
      debt: { customerName: 'Ada', amount: 300_000, note },
    });
  });
});

describe('a unit price', () => {
  it.each(['3 bread at 800 each', '3 bread @ 800', '3 x 800', '800 x 3', '3 burodi kowanne 800'])(
    'is multiplied by the quantity and kept in the note: %s',
    (note) => {
      expect(parseCommand(`Ada ${note}`)).toMatchObject({
        debt: { customerName: 'Ada', amount: 240_000, note },
      });
    },
  );

  it('is ignored when the total follows it', () => {
    expect(parseCommand('Ada 3 bread 800 each 2000')).toMatchObject({ debt: { amount: 200_000 } });
  });

  it('is the amount when there is no quantity', () => {
    expect(parseCommand('Ada 800 each')).toMatchObject({ debt: { amount: 80_000 } });
  });

  it.each([
    'eggs 150 x 60',
    '60 eggs 150 each',
    '2 bags 50kg rice 45000 each',
    '2.5 kg meat 4000 each',
  ])('is refused without a single whole quantity: %s', (note) => {
    expect(parseCommand(`Ada ${note}`)).toEqual({ kind: 'refusal', reason: 'ambiguousTotal' });
  });

  it('is refused when the total is above the limit', () => {
    expect(parseCommand('Ada 3 x 50m')).toEqual({ kind: 'refusal', reason: 'amountTooLarge' });
  });
});
