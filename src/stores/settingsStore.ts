import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '../device/dependencies';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';

export type SettingsStore = StoreApi<Settings>;

/** Resolves once the stored settings are read. Unreadable JSON leaves the defaults. */
export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const store = createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      merge: (stored) => settingsSchema.parse(stored ?? {}),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
