import type { Prompt } from '../components/ui/PromptCard';

export function useBackupPrompt(): Prompt | null {
  return null;
}
