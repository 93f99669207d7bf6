import { AppState } from 'react-native';

export type AppStateName = 'active' | 'background';

export interface AppStateSource {
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (state: AppStateName) => void) => () => void;
}

export const appState: AppStateSource = {
  subscribe(listener) {
    // iOS reports `inactive` under system prompts, while the app is still on screen.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};
