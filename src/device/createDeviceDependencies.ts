import { backButton } from './backButton';
import { createDatePicker } from './datePicker';
import type { AppDependencies } from './dependencies';
import { createPortableDependencies } from './portableDependencies';

export function createDeviceDependencies(): AppDependencies {
  return {
    ...createPortableDependencies(),
    backButton,
    datePicker: createDatePicker(),
  };
}
