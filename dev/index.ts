import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { addDemoLedger } from './demo/addDemoLedger';
import type { AppDependencies } from '../src/device/dependencies';

/** From a range that is reserved for fiction. It only makes the chat button show. */
const BOT_PHONE = '+12025550123';

// Imported on demand, because some native modules cannot be loaded in a browser.
async function loadDependencies(): Promise<AppDependencies> {
  if (Platform.OS === 'web') {
    const { createBrowserDependencies } = await import('./browser/createBrowserDependencies');
    return createBrowserDependencies();
  }
  const { createPhoneDependencies } = await import('./phone/createPhoneDependencies');
  return createPhoneDependencies();
}

function isDemoRequested(): boolean {
  const hasUrlParameter = Platform.OS === 'web' && new URLSearchParams(location.search).has('demo');
  return hasUrlParameter || process.env.EXPO_PUBLIC_DEMO_LEDGER === '1';
}

const DevelopmentApp = lazy(async () => {
  const platformDependencies = { ...(await loadDependencies()), botPhone: BOT_PHONE };
  const dependencies = isDemoRequested()
    ? addDemoLedger(platformDependencies)
    : platformDependencies;
  return { default: () => createElement(App, { dependencies }) };
});

registerRootComponent(() => createElement(DevelopmentApp));
