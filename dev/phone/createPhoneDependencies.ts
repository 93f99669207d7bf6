import { createDeviceDependencies } from '../../src/device/createDeviceDependencies';
import type { AppDependencies } from '../../src/device/dependencies';

export function createPhoneDependencies(): AppDependencies {
  return createDeviceDependencies();
}
