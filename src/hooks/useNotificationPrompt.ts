import type { Prompt } from '../components/ui/PromptCard';

export function useNotificationPrompt(): Prompt | null {
  return null;
}
