import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { BrowserApp } from './src/browser-app';
import { createBrowserDevice } from './src/device/browser-device';
import { registerServiceWorker } from './src/service-worker-registration';
import { requestTabOwnership } from './src/tab-ownership';

const ownership = requestTabOwnership();
const device = createBrowserDevice(location.origin, ownership);

registerRootComponent(() => createElement(BrowserApp, { device, ownership }));

registerServiceWorker(ownership).catch((error: unknown) => {
  console.warn('Service worker registration failed, so the app cannot start offline', error);
});
