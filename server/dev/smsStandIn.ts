import { Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../src/errors.js';
import { parsePhone } from '../src/phoneNumbers.js';
import type { SmsGateway } from '../src/sms/gateway.js';
import { parseInput } from '../src/validation.js';

const querySchema = z.object({ phone: z.string() });

export function createSmsStandIn() {
  const latestTextByPhone = new Map<string, string>();

  const gateway: SmsGateway = {
    sendSms({ phone, text }) {
      latestTextByPhone.set(phone, text);
      console.log(`SMS to ${phone}: ${text}`);
      return Promise.resolve();
    },
  };

  const router = Router().get('/dev/sms/latest', (request, response) => {
    const phone = parsePhone(parseInput(querySchema, request.query).phone)?.number;
    const text = phone && latestTextByPhone.get(phone);
    if (!text) throw new ApiError('not_found', 'No SMS was sent to phone');
    response.json({ phone, text, code: /\d{6}/.exec(text)?.[0] });
  });

  return { gateway, router };
}
