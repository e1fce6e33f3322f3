import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import type { UserData } from '../src/services/storage/actions';
import { createDemoData } from './demo/demoData';
import { createBrowserPlatform } from './platform/browserPlatform';

declare global {
  interface Window {
    /** Set by browser tests and the benchmark before the page loads. */
    limpidSeedData?: UserData;
  }
}

const isDemo = new URLSearchParams(window.location.search).has('demo');

const platform = isDemo
  ? createBrowserPlatform('limpid-demo', () => createDemoData(Date.now()))
  : createBrowserPlatform('limpid', () => window.limpidSeedData);

registerRootComponent(() => <App platform={platform} />);
