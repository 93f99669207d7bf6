import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { parseProductionUrl } from './src/api/serverUrl';
import { App } from './src/App';
import { createDeviceDependencies } from './src/device/createDeviceDependencies';

const dependencies = createDeviceDependencies(parseProductionUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { dependencies }));
