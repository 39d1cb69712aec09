import type { TabOwnership } from './tab-ownership';

/** Browsers look for a new worker on navigation, which a tab that stays open never does. */
const UPDATE_CHECK_INTERVAL_MS = 15 * 60_000;

/** By then the parent area has locked and a sign-in code has expired, so no form is in use. */
const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Returns a function that tells whether the page is unused. It is until the first input. */
function trackIdleState(): () => boolean {
  let lastInputTime = -Infinity;

  function recordInput(): void {
    lastInputTime = Date.now();
  }

  // Screen readers and dictation send `click` and `input` without pointer or key events.
  for (const eventType of ['pointerdown', 'keydown', 'click', 'input']) {
    addEventListener(eventType, recordInput, { capture: true });
  }
  return () => Date.now() - lastInputTime >= IDLE_TIMEOUT_MS;
}

/**
 * Registers the worker that serves the app offline, and keeps the app up to date.
 *
 * Activating a new worker deletes the lazy chunks of the running version, so the page must reload.
 * The owning tab therefore activates it only while idle. The queue is in IndexedDB and survives.
 */
export async function registerServiceWorker(ownership: TabOwnership): Promise<void> {
  if (!('serviceWorker' in navigator)) return;

  const { serviceWorker } = navigator;
  const isIdle = trackIdleState();
  let hadController = serviceWorker.controller !== null;
  let isPageOutdated = false;
  const registration = await serviceWorker.register('/sw.js');

  function applyUpdate(): void {
    // Other tabs wait until they take over. Reloading together, they would race for the lock.
    if (ownership.store.getState() !== 'owner') return;
    if (isPageOutdated) location.reload();
    else if (isIdle()) registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }

  function watchInstallingWorker(): void {
    registration.installing?.addEventListener('statechange', applyUpdate);
  }

  function handleControllerChange(): void {
    // The first worker to control the page has the same version as the page.
    isPageOutdated = hadController;
    hadController = true;
    applyUpdate();
  }

  function checkForUpdate(): void {
    applyUpdate();
    registration.update().catch(() => {
      // The server is unreachable. The next check tries again.
    });
  }

  serviceWorker.addEventListener('controllerchange', handleControllerChange);
  registration.addEventListener('updatefound', watchInstallingWorker);
  ownership.store.subscribe(applyUpdate);
  setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
  watchInstallingWorker();
  applyUpdate();
}
