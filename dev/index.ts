import { createBrowserDevice } from '@snackbox/web/src/device/browser-device';
import { startBrowserApp } from '@snackbox/web/src/start-browser-app';
import { requestTabOwnership } from '@snackbox/web/src/tab-ownership';
import { simulatedLock } from './app/simulated-lock';

// Metro serves the page on a port of its own. An exported build is served by the server itself.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || location.origin;

const ownership = requestTabOwnership();
const device = { ...createBrowserDevice(serverUrl, ownership), lock: simulatedLock };

startBrowserApp(device, ownership);
