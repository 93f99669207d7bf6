import { memo } from 'react';

import { useBackupPrompt } from '../../hooks/useBackupPrompt';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { PromptCard } from '../ui/PromptCard';

/** Shown once the ledger has a record: one suggestion at a time, the more important first. */
export const HomePrompt = memo(function HomePrompt() {
  const backupPrompt = useBackupPrompt();
  const notificationPrompt = useNotificationPrompt();
  const prompt = backupPrompt ?? notificationPrompt;
  return prompt && <PromptCard {...prompt} />;
});
