import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from './accountState';
import { useUpdateSettings } from './useUpdateSettings';
import type { Prompt } from '../components/ui/PromptCard';
import { useSetting } from '../providers/SettingsProvider';

export function useBackupPrompt(): Prompt | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const isDismissed = useSetting('isBackupPromptDismissed');
  const updateSettings = useUpdateSettings();

  if (session !== null || isDismissed) return null;
  return {
    icon: 'shield-checkmark',
    title: t('signIn.heading'),
    message: t('backup.signedOutDetail'),
    actionLabel: t('signIn.title'),
    onAction: () => navigation.navigate('SignIn', { purpose: 'signIn' }),
    onDismiss: () => updateSettings({ isBackupPromptDismissed: true }),
  };
}
