import '@expo/metro-runtime';
import { App } from 'cabas-mobile/src/App';
import { initializeServices } from 'cabas-mobile/src/services/initializeServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { previewOptions } from './controls';
import { fakeDevice } from './fakes/device';
import { applyFontScale } from './fontScale';
import { applySafeAreaInsets, applySwitchThumbColor } from './phoneStyles';

const { apiUrl, fontScale, insets } = previewOptions;
const defaultApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:8000`;

applySwitchThumbColor();
if (fontScale) applyFontScale(fontScale);
if (insets) applySafeAreaInsets(insets);

initializeServices({ device: fakeDevice, apiUrl: apiUrl ?? defaultApiUrl });
registerRootComponent(() => createElement(App, { device: fakeDevice }));
