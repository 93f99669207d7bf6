import { describe, expect, it } from 'vitest';
import { SMS_TEXTS } from '../../src/auth/smsText.js';
import { createKannelGateway } from '../../src/sms/kannel.js';
import { config, listReceivedSms } from './services.js';

describe('the Kannel gateway', () => {
  it.each([
    ['pcm', 'text', '+2348030000001'],
    ['en', 'text', '+2348030000002'],
    ['ha', 'ucs-2', '+2348030000003'],
    ['ig', 'ucs-2', '+2348030000004'],
    ['yo', 'ucs-2', '+2348030000005'],
  ] as const)('delivers the whole %s text as one %s message', async (language, coding, phone) => {
    const text = SMS_TEXTS[language]('123456');

    await createKannelGateway(config.kannel).sendSms({ phone, text, validityMinutes: 10 });

    await expect.poll(() => listReceivedSms(phone)).toEqual([{ sender: 'Jarabook', coding, text }]);
  });

  it('rejects a wrong password without quoting the request', async () => {
    const gateway = createKannelGateway({ ...config.kannel, password: 'wrong' });

    const result = gateway.sendSms({ phone: '+2348030000006', text: 'text', validityMinutes: 10 });

    await expect(result).rejects.toThrow(/^Kannel answered with HTTP status 403$/);
  });
});
