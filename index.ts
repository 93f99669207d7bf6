import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceDependencies } from './src/device/createDeviceDependencies';

const dependencies = createDeviceDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
