import { Platform } from 'react-native';

// `phone` is E.164. When it is null, the messaging app asks for the recipient.

/** Uses the app's own scheme: a wa.me link would open the browser on a phone without WhatsApp. */
export function buildWhatsAppUrl(phone: string | null, text: string): string {
  const recipient = phone === null ? '' : `phone=${phone.replace('+', '')}&`;
  return `whatsapp://send?${recipient}text=${encodeURIComponent(text)}`;
}

export function buildSmsUrl(phone: string | null, text: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phone ?? ''}${separator}body=${encodeURIComponent(text)}`;
}

export function buildCallUrl(phone: string): string {
  return `tel:${phone}`;
}
