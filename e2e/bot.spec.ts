import { SERVER_URL } from '../playwright.config';
import { generatePhone } from './support/developmentServer';
import { expect, test } from './support/fixtures';

/** The development server signs the message and posts it to the real webhook. Returns the reply. */
async function sendWhatsAppMessage(request, from, text) {
  const response = await request.post(`${SERVER_URL}/dev/whatsapp/messages`, {
    data: { from, text },
    failOnStatusCode: true,
  });
  return (await response.json()).reply;
}

test('debts sent on WhatsApp become balances', async ({ app, request }) => {
  const sender = generatePhone().replace('+', '');
  await app.saveEntry('Credit sale', '500', 'Ada');
  for (const text of ['ada 2 bags rice 3000', 'Musa 1.5k', 'Musa N700 oil', 'Bola 900', 'undo']) {
    await sendWhatsAppMessage(request, sender, text);
  }
  const linkReply = await sendWhatsAppMessage(request, sender, 'link');

  await app.openTab('Settings');
  await app.pressControl(/^WhatsApp bot/);
  await app.typeText('Link code', linkReply);
  await app.page.keyboard.press('Enter');
  await app.pressControl('Import 3 debts · ₦5,200');
  await expect(app.page.getByText('No debts waiting')).toBeVisible();

  await app.pressControl('Back');
  await app.openTab('Customers');
  await expect(app.getControl(/^Ada/)).toContainText('₦3,500');
  await expect(app.getControl(/^Musa/)).toContainText('₦2,200');
});
