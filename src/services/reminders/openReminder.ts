import { buildSmsUrl, buildWhatsAppUrl } from '../../device/contactUrls';
import type { AppDependencies } from '../../device/dependencies';

export type ReminderChannel = 'whatsapp' | 'sms';

interface Reminder {
  channel: ReminderChannel;
  phone: string | null;
  text: string;
}

/** Opens the channel's app with the unsent message, or the share sheet without that app. */
export async function openReminder(
  { links, sharing }: Pick<AppDependencies, 'links' | 'sharing'>,
  { channel, phone, text }: Reminder,
): Promise<void> {
  const buildUrl = channel === 'whatsapp' ? buildWhatsAppUrl : buildSmsUrl;
  const isOpened = await links.openUrl(buildUrl(phone, text));
  if (!isOpened) await sharing.shareText(text);
}
