import { browserBackButton } from './backButton';
import { BrowserDateControl } from './BrowserDateControl';
import { browserLinks } from './links';
import { createBrowserNotifications } from './notifications';
import { browserPdfSharing } from './pdf';
import { browserSharing } from './sharing';
import type { AppDependencies } from '../../src/device/dependencies';
import { createPortableDependencies } from '../../src/device/portableDependencies';

export function createBrowserDependencies(): AppDependencies {
  return {
    ...createPortableDependencies(),
    backButton: browserBackButton,
    datePicker: { kind: 'inline', Control: BrowserDateControl },
    links: browserLinks,
    notifications: createBrowserNotifications(),
    pdfSharing: browserPdfSharing,
    sharing: browserSharing,
  };
}
