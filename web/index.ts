import { createBrowserDevice } from './src/device/browser-device';
import { registerServiceWorker } from './src/service-worker-registration';
import { startBrowserApp } from './src/start-browser-app';
import { requestTabOwnership } from './src/tab-ownership';

const ownership = requestTabOwnership();
const device = createBrowserDevice(location.origin, ownership);

startBrowserApp(device, ownership);

registerServiceWorker(ownership).catch((error: unknown) => {
  console.warn('Service worker registration failed, so the app cannot start offline', error);
});
