// The entry point of `npm run dev:phone`.
import { networkInterfaces } from 'node:os';
import { runEnvironment } from './environment';
import { fetchFromExpo } from './expo';
import { StartupError } from './preflight';

/** Expo's own variable for choosing among several network interfaces. */
const HOST_VARIABLE = 'REACT_NATIVE_PACKAGER_HOSTNAME';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const address = process.env[HOST_VARIABLE] ?? lanInterface?.address;
  if (!address) {
    throw new StartupError(`No LAN address found. Join the phone's Wi-Fi, or set ${HOST_VARIABLE}`);
  }
  return address;
}

function printInstructions(appPort: number, serverUrl: string): void {
  console.log('On a phone in the same Wi-Fi, open the app in Expo Go or in a development build.');
  console.log(`If the phone cannot reach this address, set ${HOST_VARIABLE} to one that it can.`);
  console.log(`App: exp://${getLanAddress()}:${appPort}`);
  console.log(`Server: ${serverUrl}`);
}

await runEnvironment({
  expoProject: { directory: 'app', flags: ['--lan'], isInteractive: true },
  listenHost: '0.0.0.0',
  getPublicHost: getLanAddress,
  waitUntilServed: async (appPort, signal) => {
    await fetchFromExpo(appPort, '/status', signal);
  },
  printInstructions,
});
