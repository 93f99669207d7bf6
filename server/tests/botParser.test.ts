import { describe, expect, it } from 'vitest';
import { parseCommand } from '../src/bot/parseCommand.js';

const ADA_RICE = { customerName: 'Ada', amount: 300_000, note: 'rice', phone: null };

describe('parseCommand', () => {
  it.each([
    'Ada 3000 rice',
    'Ada 3,000 rice',
    'Ada 3.000 rice',
    'Ada 3 000 rice',
    'Ada 3, 000 rice',
    'Ada N3000 rice',
    'Ada N 3000 rice',
    'Ada ₦3,000.00 rice',
    'Ada #3000 rice',
    'Ada NGN3000 rice',
    'Ada 3k rice',
    'Ada 3 K rice',
    'Ada 3 thousand naira rice',
    'Ada 3000 naira rice',
    'Ada, 3000, rice.',
    'Ada,3000,rice',
    'Ada - 3000 - rice',
    'Ada:3000 rice',
    'Ada 3000rice',
    'Ada 3000naira rice',
    'Ada (3000) rice',
    'Ada 3,000/= rice',
    'Ada owes me 3000 rice',
    'Ada dey owe 3000 rice',
    'Ada still dey owe me 3000 rice',
    'Ina bin Ada bashin 3000 rice',
    'Ada ji m ụgwọ 3000 rice',
    'Ada jẹ mí ní 3000 rice',
    'Ada JE MI NI 3000 rice',
    'Ada₦3000 rice',
    'Ada naira 3000 rice',
    'Ada naira dubu 3 rice',
    'Ada puku 3 rice',
    'Ada ẹgbẹ̀rún 3 rice',
    'Ada, rice, 3000',
    'Ada,rice,3000',
    'Ada - rice - 3000',
    'Ada: rice 3000',
    'Ada\r\nrice\r\n3000',
    '  Ada\n3000\u00a0 rice\0',
    '*Ada 3000 rice*',
  ])('reads %j as Ada, ₦3,000, rice', (text) => {
    expect(parseCommand(text)).toEqual({ kind: 'debt', debt: ADA_RICE });
  });

  it.each([
    'Ada 3000 rice 08012345678',
    'Ada 3000 rice 8012345678',
    'Ada 3000 rice 2348012345678',
    'Ada 3000 rice 0801-234-5678',
    'Ada 3000 rice (08012345678)',
    'Ada 3000 0801 234 5678 rice',
    'Ada 3000 801 234 5678 rice',
    'Ada +234 801 234 5678 3000 rice',
    'Ada 08012345678 rice 3000',
    'Ada 3000 rice \u202a+234 801 234 5678\u202c',
  ])('takes the phone number out of %j', (text) => {
    expect(parseCommand(text)).toEqual({
      kind: 'debt',
      debt: { ...ADA_RICE, phone: '+2348012345678' },
    });
  });

  it.each([
    ['Ada 2 bags rice 3000', { amount: 300_000, note: '2 bags rice' }],
    ['Ada 100 eggs 3000', { amount: 300_000, note: '100 eggs' }],
    ['Ada 3000 rice 49 cups', { amount: 300_000, note: 'rice 49 cups' }],
    ['Ada 3000 rice 50kg', { amount: 300_000, note: 'rice 50kg' }],
    ['Ada 3000 2 kóńgò', { amount: 300_000, note: '2 kóńgò' }],
    ['Ada 3000 rice 50 kg', { amount: 300_000, note: 'rice 50kg' }],
    ['Ada 3000 rice 08-01-2027', { amount: 300_000, note: 'rice 08-01-2027' }],
    ['Ada 3000\nrice\nbeans', { amount: 300_000, note: 'rice, beans' }],
    ['Ada collect 2 bags 3000', { customerName: 'Ada', note: 'collect 2 bags' }],
    ['Musa ya karɓi gero 3000', { customerName: 'Musa', note: 'ya karɓi gero' }],
    ['Musa dubu 50', { customerName: 'Musa', amount: 5_000_000 }],
    ['Mr. Ade-Ojo 800', { customerName: 'Mr. Ade-Ojo' }],
    ['Ada 50', { amount: 5000, note: '' }],
    ['Ada 2k5', { amount: 250_000 }],
    ['Ada 1.5k', { amount: 150_000 }],
    ['Ada 1.250k', { amount: 125_000 }],
    ['Ada N1.3m', { amount: 130_000_000 }],
    ['Ada 4,500.35', { amount: 450_035 }],
    ['Ada 100,000,000', { amount: 10_000_000_000 }],
    ['Ada 800 08012345678', { amount: 80_000, phone: '+2348012345678' }],
    ['Ada 800 +234 803 000 1234', { amount: 80_000, phone: '+2348030001234' }],
    ['Ada +233 24 123 4567 800', { amount: 80_000, phone: '+233241234567' }],
    ['Ada 800 08012345678 7051234567', { amount: 80_000, note: '7051234567' }],
    ['Ìyá Ọláyínká 800', { customerName: 'Ìyá Ọláyínká' }],
    ['Link Stores 800', { customerName: 'Link Stores' }],
    [`${'ɗ'.repeat(60)} 800 ${'🍅'.repeat(140)}`, { amount: 80_000 }],
  ])('reads %j as %j', (text, expectedDebt) => {
    expect(parseCommand(text)).toMatchObject({ kind: 'debt', debt: expectedDebt });
  });

  it.each([
    ['amountTooLarge', 'Ada 100,000,001'],
    ['amountTooLarge', `Ada ${'9'.repeat(400)}`],
    ['nameTooLong', `${'a'.repeat(61)} 3000`],
    ['noteTooLong', `Ada 3000 ${'a'.repeat(141)}`],
    ['noteTooLong', `Ada 3000 ${'rice '.repeat(1000)}`],
    ['invalidPhone', 'Ada 3000 08012345'],
    ['invalidPhone', 'Ada 3000 0801 234 567'],
  ])('refuses with %s (case %#)', (reason, text) => {
    expect(parseCommand(text)).toEqual({ kind: 'refusal', reason });
  });

  it.each([
    'Ada paid me 2000',
    'Ada 5000 paid 2000',
    'Ada don pay 2000',
    'Musa ya biya 2000',
    'Ada kwụrụ m 2000',
    'Bola ti san 2000',
  ])('refuses the payment %j', (text) => {
    expect(parseCommand(text)).toEqual({ kind: 'refusal', reason: 'payment' });
  });

  it.each([
    'Ada has not paid 2000',
    'Ada never pay me 2000',
    'Ada ba ta biya 2000',
    'Ada kò tíì san owó 2000',
    'Ada 2000 balance after she paid half',
  ])('reads %j as a debt although it mentions paying', (text) => {
    expect(parseCommand(text)).toMatchObject({ debt: { customerName: 'Ada', amount: 200_000 } });
  });

  it.each(['Ada 3000 rice\nBola 500 milk', 'Ada 3,000, Bola 500'])(
    'refuses the list %j',
    (text) => {
      expect(parseCommand(text)).toEqual({ kind: 'refusal', reason: 'multipleDebts' });
    },
  );

  it.each([
    ['link', { kind: 'link' }],
    [' LINK. ', { kind: 'link' }],
    ['/undo', { kind: 'undo' }],
    ['Language Hausa', { kind: 'language', language: 'ha' }],
    ['language: Yorùbá', { kind: 'language', language: 'yo' }],
    ['language pcm', { kind: 'language', language: 'pcm' }],
    ['language', { kind: 'language', language: null }],
    ['language french', { kind: 'language', language: null }],
  ])('reads the command %j', (text, expectedCommand) => {
    expect(parseCommand(text)).toEqual(expectedCommand);
  });

  it.each([
    '',
    'hello',
    'Ada',
    '3000',
    '3000 Ada',
    'Ada 49',
    'Ada 08012345678',
    'Ada 450,50',
    'Ada 3000.555',
    'Musa dubu 2 da ɗari 5',
    'undo Ada 3000',
  ])('asks for help with %j', (text) => {
    expect(parseCommand(text)).toEqual({ kind: 'help' });
  });
});
