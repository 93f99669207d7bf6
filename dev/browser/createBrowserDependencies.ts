import './hiddenScreens.css';
import './multilineInputs.css';

import { createHttpApi } from '../../src/api/httpApi';
import { createGoogleStandIn, getDevelopmentServerUrl } from '../api/developmentServer';
import { prefixStorageKeys } from '../prefixStorageKeys';
import { browserAudioPlayer, browserMicrophone, browserVoiceFiles } from './audio';
import { browserBackButton } from './backButton';
import { BrowserDateControl } from './BrowserDateControl';
import { pickBrowserFile } from './filePicker';
import { browserLinks } from './links';
import { browserNetwork } from './network';
import { createBrowserNotifications } from './notifications';
import { browserPdfSharing } from './pdf';
import { browserScreenLock } from './screenLock';
import { browserSharing } from './sharing';
import type { AppDependencies } from '../../src/device/dependencies';
import { createPortableDependencies } from '../../src/device/portableDependencies';

const promptForLogin = () => Promise.resolve(window.prompt('Test Google account', 'ada'));

export function createBrowserDependencies(): AppDependencies {
  const portableDependencies = createPortableDependencies();
  const serverUrl = getDevelopmentServerUrl(location.hostname);
  return {
    ...portableDependencies,
    api: createHttpApi(serverUrl),
    audioPlayer: browserAudioPlayer,
    backButton: browserBackButton,
    datePicker: { kind: 'inline', Control: BrowserDateControl },
    googleSignIn: createGoogleStandIn(serverUrl, promptForLogin),
    links: browserLinks,
    microphone: browserMicrophone,
    network: browserNetwork,
    notifications: createBrowserNotifications(),
    pdfSharing: browserPdfSharing,
    pickFile: pickBrowserFile,
    secureStorage: prefixStorageKeys(portableDependencies.keyValueStorage, 'secure.'),
    screenLock: browserScreenLock,
    sharing: browserSharing,
    voiceFiles: browserVoiceFiles,
  };
}
