import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useEnabledNotificationKinds } from './useEnabledNotificationKinds';
import { useUpdateSettings } from './useUpdateSettings';
import type { Prompt } from '../components/ui/PromptCard';
import {
  useNotificationScheduler,
  useNotificationStatus,
} from '../providers/NotificationsProvider';
import { useSetting } from '../providers/SettingsProvider';

/** Offers the system's permission prompt, until the merchant answers it or declines the offer. */
export function useNotificationPrompt(): Prompt | null {
  const { t } = useTranslation();
  const scheduler = useNotificationScheduler();
  const permission = useNotificationStatus('permission');
  const enabledKinds = useEnabledNotificationKinds();
  const isDismissed = useSetting('isNotificationPromptDismissed');
  const updateSettings = useUpdateSettings();

  const dismissPrompt = () => updateSettings({ isNotificationPromptDismissed: true });
  const { run: requestPermission } = useAction(() =>
    scheduler.requestPermission().then(dismissPrompt),
  );

  if (isDismissed || permission !== 'undetermined' || enabledKinds.length === 0) return null;
  return {
    icon: 'notifications',
    title: t('notifications.prompt.title'),
    message: t('notifications.prompt.message'),
    actionLabel: t('notifications.prompt.action'),
    onAction: requestPermission,
    onDismiss: dismissPrompt,
  };
}
