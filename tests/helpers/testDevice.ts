import { randomUUID } from 'node:crypto';

import { createFakeServer } from '../../dev/api/createFakeServer';
import { createFakeAppState } from '../fakes/appState';
import { createFakeAudioPlayer, createFakeMicrophone, createFakeVoiceFiles } from '../fakes/audio';
import { createFakeBackButton } from '../fakes/backButton';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createFakeNetwork } from '../fakes/network';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakePdfSharing } from '../fakes/pdf';
import { createFakeSharing } from '../fakes/sharing';

/** The `AppDependencies` of one phone. Each fake also has the controls that tests use. */
export function createTestDevice(connection, overrides = {}) {
  return {
    openSqlConnection: async () => connection,
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    getCurrentTime: () => Date.now(),
    generateId: randomUUID,
    getLanguageCodes: () => ['en'],
    readClipboardText: jest.fn(async () => ''),
    hideSplashScreen: jest.fn(),
    pickFile: jest.fn(async () => null),
    api: createFakeServer(randomUUID).api,
    appState: createFakeAppState(),
    audioPlayer: createFakeAudioPlayer(),
    backButton: createFakeBackButton(),
    botPhone: '+2348000000000',
    datePicker: { kind: 'dialog', openDialog: jest.fn(async () => null) },
    googleSignIn: { requestCredentials: jest.fn(async () => ({ idToken: 'google:ada' })) },
    haptics: { playEffect: jest.fn() },
    links: { openUrl: jest.fn(async () => true), openAppSettings: jest.fn(async () => undefined) },
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    pdfSharing: createFakePdfSharing(),
    screenLock: { verifyOwner: jest.fn(async () => 'verified') },
    sharing: createFakeSharing(),
    voiceFiles: createFakeVoiceFiles(),
    ...overrides,
  };
}
