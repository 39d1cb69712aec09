// The entry point of `npm run dev`.
import { LOOPBACK_HOST } from '../fakes/loopback';
import { runEnvironment } from './environment';
import { fetchFromExpo } from './expo';
import { StartupError } from './preflight';

/** Metro bundles on the first request, so the app is ready only once its script has been served. */
async function waitUntilServed(appPort: number, signal: AbortSignal): Promise<void> {
  const page = await fetchFromExpo(appPort, '/', signal);
  const scriptPath = /<script[^>]* src="([^"]+)"/.exec(await page.text())?.[1];
  if (!scriptPath) throw new StartupError(`Expo served no script (status ${page.status}).`);

  const bundle = await fetchFromExpo(appPort, scriptPath, signal);
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new StartupError('The app does not bundle. Fix the error printed above.');
}

await runEnvironment({
  expoProject: { directory: 'dev', flags: ['--web', '--localhost'], isInteractive: false },
  listenHost: LOOPBACK_HOST,
  getPublicHost: () => LOOPBACK_HOST,
  waitUntilServed,
  printInstructions: (appPort) => console.log(`App: http://localhost:${appPort}`),
});
