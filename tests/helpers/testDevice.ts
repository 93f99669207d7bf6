import { randomUUID } from 'node:crypto';

import { createFakeAppState } from '../fakes/appState';
import { createFakeBackButton } from '../fakes/backButton';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakePdfSharing } from '../fakes/pdf';
import { createFakeSharing } from '../fakes/sharing';

/** The `AppDependencies` of one phone. Each fake also has the controls that tests use. */
export function createTestDevice(connection, overrides = {}) {
  return {
    openSqlConnection: async () => connection,
    keyValueStorage: createMemoryStorage(),
    getCurrentTime: () => Date.now(),
    generateId: randomUUID,
    getLanguageCodes: () => ['en'],
    readClipboardText: jest.fn(async () => ''),
    hideSplashScreen: jest.fn(),
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    datePicker: { kind: 'dialog', openDialog: jest.fn(async () => null) },
    haptics: { playEffect: jest.fn() },
    links: { openUrl: jest.fn(async () => true), openAppSettings: jest.fn(async () => undefined) },
    notifications: createFakeNotifications(),
    pdfSharing: createFakePdfSharing(),
    sharing: createFakeSharing(),
    ...overrides,
  };
}
