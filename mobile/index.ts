import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { device } from './src/adapters/device';
import { getApiUrl } from './src/services/apiUrl';
import { initializeServices } from './src/services/initializeServices';

initializeServices({ device, apiUrl: getApiUrl() });
registerRootComponent(() => createElement(App, { device }));
