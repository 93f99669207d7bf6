import { AppState } from 'react-native';

import { isSystemUiOpen } from './systemUi';

export type AppStateName = 'active' | 'background';

export interface AppStateSource {
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (state: AppStateName) => void) => () => void;
  isSystemUiOpen: () => boolean;
}

export const appState: AppStateSource = {
  subscribe(listener) {
    // iOS reports `inactive` under system prompts, while the app is still on screen.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
  isSystemUiOpen,
};
