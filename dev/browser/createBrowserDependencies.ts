import { browserBackButton } from './backButton';
import { BrowserDateControl } from './BrowserDateControl';
import type { AppDependencies } from '../../src/device/dependencies';
import { createPortableDependencies } from '../../src/device/portableDependencies';

export function createBrowserDependencies(): AppDependencies {
  return {
    ...createPortableDependencies(),
    backButton: browserBackButton,
    datePicker: { kind: 'inline', Control: BrowserDateControl },
  };
}
