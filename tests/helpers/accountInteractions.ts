import { flushUpdates, openTab, pressControl, typeText } from './interactions';
import { launchApp } from './launchApp';
import { createTestServer } from './testPhone';

export const TEST_PHONE = '0803 000 1122';

/** Like `launchApp`, with `server` as the API. It opens Settings. */
export async function launchWithServer(server = createTestServer(), options = {}) {
  const dependencies = { api: { ...server.api }, ...options.dependencies };
  const app = await launchApp({ ...options, dependencies });
  await openTab('Settings');
  return { ...app, server };
}

export async function requestCode(phone = TEST_PHONE) {
  await typeText('Phone number', phone);
  await pressControl('Send code');
}

export async function signInByPhone(server) {
  await pressControl('Sign in to back up');
  await requestCode();
  await typeText('6-digit code', server.getSmsCode(TEST_PHONE));
  await flushUpdates();
}

export async function signInByGoogle() {
  await pressControl('Sign in to back up');
  await pressControl('Continue with Google');
}
