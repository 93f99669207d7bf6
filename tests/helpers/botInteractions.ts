import { launchWithServer } from './accountInteractions';
import { pressControl, typeText } from './interactions';
import { LINK_CODE } from './testBot';

export async function launchBotScreen(options = {}) {
  const app = await launchWithServer(undefined, options);
  await pressControl(/WhatsApp bot/);
  return app;
}

export async function submitLinkCode(code = LINK_CODE) {
  await typeText('Link code', code);
  await pressControl('Link');
}

/** The bot holds two debts: Ada ₦3,000 with a phone number, and Bola ₦4,500. */
export async function launchLinkedBot(options = {}) {
  const app = await launchBotScreen(options);
  await submitLinkCode();
  return app;
}
