import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDevicePlatform } from './src/services/device/devicePlatform';

void SplashScreen.preventAutoHideAsync();

const platform = createDevicePlatform();

registerRootComponent(() => createElement(App, { platform, onReady: SplashScreen.hide }));
