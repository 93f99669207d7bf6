import { describe, expect, it } from 'vitest';
import { botDebts } from '../src/bot/tables.js';
import {
  buildMessage,
  deliverEntries,
  listPendingNames,
  OTHER_SENDER,
  SENDER,
  sendMessage,
} from './helpers/bot.js';
import { startTestServer } from './helpers/testServer.js';

describe('a debt message', () => {
  it.each([
    ['Ada 3k', 'Saved: Ada owes ₦3,000.\nWrong? Send *undo*.'],
    [
      'Ada 4500.5 rice 08012345678',
      'Saved: Ada owes ₦4,500.50.\nrice\n+2348012345678\nWrong? Send *undo*.',
    ],
  ])('%j is repeated back', async (text, expectedReply) => {
    expect(await sendMessage(await startTestServer(), text)).toBe(expectedReply);
  });

  it.each([
    ['Not saved. The amount is more than ₦100,000,000.', 'Ada 200m'],
    ['Not saved. The name is longer than 60 letters.', `${'a'.repeat(61)} 3000`],
    ['Not saved. The note is longer than 140 letters.', `Ada 3000 ${'a'.repeat(141)}`],
    ['Not saved. The phone number is not correct.', 'Ada 3000 0801234'],
    ['Not saved. I only record debts. Record a payment in the Jarabook app.', 'Ada paid 3000'],
    ['Not saved. Send one name and one amount in each message.', 'Ada 3000\nBola 500'],
  ])('is refused with %j', async (expectedReply, text) => {
    const server = await startTestServer();

    expect(await sendMessage(server, text)).toBe(expectedReply);
    expect(await listPendingNames(server)).toEqual([]);
  });

  it('is refused when 500 debts are pending', async () => {
    const server = await startTestServer();
    await sendMessage(server, 'Ada 3000');
    const debt = {
      senderId: `NG.${SENDER}`,
      customerName: 'Ada',
      amount: 5000,
      note: '',
      createdAt: new Date(),
    };
    await server.database
      .insert(botDebts)
      .values(Array.from({ length: 499 }, (_, index) => ({ ...debt, externalId: String(index) })));

    expect(await sendMessage(server, 'Bola 500')).toMatch(/^Not saved. 500 debts are waiting/);
  });
});

describe('undo', () => {
  it('removes the last pending debt', async () => {
    const server = await startTestServer();
    await sendMessage(server, 'Ada 3000');
    await sendMessage(server, 'Bola 500');

    expect(await sendMessage(server, 'undo')).toBe('Removed: Bola, ₦500.');
    expect(await listPendingNames(server)).toEqual(['Ada']);
  });

  it("leaves another sender's debt", async () => {
    const server = await startTestServer();
    await sendMessage(server, 'Ada 3000', OTHER_SENDER);

    expect(await sendMessage(server, 'undo')).toBe('There is no debt to remove.');
  });

  it('leaves a debt that was sent after it but delivered before it', async () => {
    const server = await startTestServer();
    await sendMessage(server, 'Ada 3000');
    const delayedUndo = buildMessage(server, 'undo');
    server.advanceClock(5);
    await sendMessage(server, 'Bola 500');

    await deliverEntries(server, { messages: [delayedUndo] });

    expect(await listPendingNames(server)).toEqual(['Bola']);
  });
});

describe('language', () => {
  it.each([
    ['pidgin', 'Ada dey owe ₦3,000'],
    ['english', 'Ada owes ₦3,000'],
    ['hausa', 'ana bin Ada bashin ₦3,000'],
    ['igbo', 'Ada ji ụgwọ ₦3,000'],
    ['yoruba', 'Ada jẹ gbèsè ₦3,000'],
  ])('%s applies to later replies', async (name, expectedText) => {
    const server = await startTestServer();

    await sendMessage(server, `language ${name}`);

    expect(await sendMessage(server, 'Ada 3000')).toContain(expectedText);
  });

  it('lists the five choices when none is named', async () => {
    const reply = await sendMessage(await startTestServer(), 'language');

    expect(reply.match(/(?<=\*language )\w+/g)).toEqual([
      'pidgin',
      'english',
      'hausa',
      'igbo',
      'yoruba',
    ]);
  });
});

describe('link', () => {
  it('replies with 8 unambiguous characters', async () => {
    expect(await sendMessage(await startTestServer(), 'link')).toMatch(
      /code is [A-HJKMNP-Z2-9]{8}\./,
    );
  });
});
