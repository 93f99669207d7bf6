import { audioPlayer } from './audioPlayer';
import { backButton } from './backButton';
import { createDatePicker } from './datePicker';
import type { AppDependencies } from './dependencies';
import { pickFile } from './filePicker';
import { createGoogleSignIn } from './googleSignIn';
import { links } from './links';
import { microphone } from './microphone';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { pdfSharing } from './pdf';
import { createPortableDependencies } from './portableDependencies';
import { screenLock } from './screenLock';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { voiceFiles } from './voiceFiles';
import { createHttpApi } from '../api/httpApi';

export function createDeviceDependencies(serverUrl: string | null): AppDependencies {
  return {
    ...createPortableDependencies(),
    api: createHttpApi(serverUrl),
    audioPlayer,
    backButton,
    datePicker: createDatePicker(),
    googleSignIn: createGoogleSignIn(),
    links,
    microphone,
    network: createNetwork(),
    notifications: createNotifications(),
    pdfSharing,
    pickFile,
    screenLock,
    secureStorage,
    sharing,
    voiceFiles,
  };
}
