import { backButton } from './backButton';
import { createDatePicker } from './datePicker';
import type { AppDependencies } from './dependencies';
import { links } from './links';
import { createNotifications } from './notifications';
import { pdfSharing } from './pdf';
import { createPortableDependencies } from './portableDependencies';
import { sharing } from './sharing';

export function createDeviceDependencies(): AppDependencies {
  return {
    ...createPortableDependencies(),
    backButton,
    datePicker: createDatePicker(),
    links,
    notifications: createNotifications(),
    pdfSharing,
    sharing,
  };
}
