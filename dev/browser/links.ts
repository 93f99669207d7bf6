import type { Links } from '../../src/device/links';

export const browserLinks: Links = {
  // Shows the link instead of following it, so the preview needs no internet. Cancel acts as a
  // phone without an app for it.
  openUrl: (url) => Promise.resolve(confirm(url)),
  openAppSettings: () => Promise.resolve(alert('A phone opens its system settings here.')),
};
