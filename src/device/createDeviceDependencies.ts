import { backButton } from './backButton';
import { createDatePicker } from './datePicker';
import type { AppDependencies } from './dependencies';
import { pickFile } from './filePicker';
import { createGoogleSignIn } from './googleSignIn';
import { links } from './links';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { pdfSharing } from './pdf';
import { createPortableDependencies } from './portableDependencies';
import { screenLock } from './screenLock';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createHttpApi } from '../api/httpApi';

export function createDeviceDependencies(serverUrl: string | null): AppDependencies {
  return {
    ...createPortableDependencies(),
    api: createHttpApi(serverUrl),
    backButton,
    datePicker: createDatePicker(),
    googleSignIn: createGoogleSignIn(),
    links,
    network: createNetwork(),
    notifications: createNotifications(),
    pdfSharing,
    pickFile,
    screenLock,
    secureStorage,
    sharing,
  };
}
