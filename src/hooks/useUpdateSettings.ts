import { useFeedback } from './useFeedback';
import type { Settings } from '../domain/settings';
import { useRuntime } from '../providers/runtime';

/** Returns a function that applies changes at once, and reports a failure to store them. */
export function useUpdateSettings() {
  const { settingsStore } = useRuntime();
  const { showError } = useFeedback();
  return function updateSettings(changes: Partial<Settings>) {
    // With the persist middleware, setState returns the promise of the storage write.
    Promise.resolve(settingsStore.setState(changes)).catch(showError);
  };
}
