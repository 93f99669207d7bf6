import { Linking, Platform } from 'react-native';

import { buildSmsUrl, buildWhatsAppUrl } from './contactUrls';
import { links } from './links';

it('resolves with true when an app opens the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);

  expect(await links.openUrl('tel:+2348030001122')).toBe(true);
});

it('resolves with false when no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Could not open URL'));

  expect(await links.openUrl('whatsapp://send?text=a')).toBe(false);
});

it('keeps reserved characters of a WhatsApp message as text', () => {
  const text = 'Ọlá & Sons #2: ₦500 + 5%?\n&phone=1';

  const { searchParams } = new URL(buildWhatsAppUrl('+2348030001122', text));

  expect(Object.fromEntries(searchParams)).toEqual({ phone: '2348030001122', text });
});

it('separates the body of an SMS as the platform expects', () => {
  const expectedUrls = {
    android: 'sms:+2348030001122?body=A%20%26%20B',
    ios: 'sms:+2348030001122&body=A%20%26%20B',
  };

  expect(buildSmsUrl('+2348030001122', 'A & B')).toBe(expectedUrls[Platform.OS]);
});
