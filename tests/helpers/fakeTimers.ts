import { NOW } from './time';

/** Runs each test of the calling file on fake timers that start at `NOW`. */
export function setUpFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}
