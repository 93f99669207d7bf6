import { loadSettingsStore } from './settingsStore';
import { createMemoryStorage } from '../../tests/fakes/memoryStorage';
import { DEFAULT_SETTINGS } from '../domain/settings';

async function loadSettings(storedText) {
  const storage = createMemoryStorage();
  await storage.setItem('settings', storedText);
  return (await loadSettingsStore(storage)).getState();
}

it('keeps the valid settings beside an invalid one', async () => {
  const settings = await loadSettings('{"state":{"language":"ig","theme":"sepia"},"version":0}');

  expect(settings).toMatchObject({ language: 'ig', theme: 'system' });
});

it('starts from the defaults when the stored text is not JSON', async () => {
  expect(await loadSettings('{"state":')).toEqual(DEFAULT_SETTINGS);
});
