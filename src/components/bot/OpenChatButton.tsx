import { useTranslation } from 'react-i18next';

import { buildWhatsAppUrl } from '../../device/contactUrls';
import { formatPhone } from '../../domain/phone';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useRuntime } from '../../providers/runtime';
import { Button } from '../ui/Button';

/** Opens the bot's chat with `draftText` typed in. A build without the bot's number shows nothing. */
export function OpenChatButton({ draftText = '' }: { draftText?: string }) {
  const { t } = useTranslation();
  const { botPhone, links } = useRuntime();
  const { showErrorMessage } = useFeedback();

  const { run: openChat } = useAction(async (phone: string) => {
    const isOpened = await links.openUrl(buildWhatsAppUrl(phone, draftText));
    if (!isOpened) showErrorMessage(t('bot.chatFailed', { phone: formatPhone(phone) }));
  });

  if (botPhone === null) return null;
  return (
    <Button
      variant="outline"
      tone="positive"
      icon="logo-whatsapp"
      label={t('bot.openChat')}
      onPress={() => openChat(botPhone)}
    />
  );
}
