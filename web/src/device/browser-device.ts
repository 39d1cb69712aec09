import type { Device } from '@snackbox/app/src/device/device';
import { photoPicker } from '@snackbox/app/src/device/photos/photo-picker';
import { createSystemRuntime } from '@snackbox/app/src/device/system-runtime';
import type { TabOwnership } from '../tab-ownership';
import { getBrowserName } from './browser-name';
import { registerFonts } from './fonts';
import { createIndexedDbStore } from './indexed-db-store';
import { createAnnouncer } from './live-region';
import { createSecretStore } from './secret-store';
import { browserSharing } from './sharing';
import { createSpeaker } from './speech';

const DEFAULT_FONT_SIZE_PX = 16;

/** react-native-web ignores the browser's font size setting, which shows on the root element. */
function getTextScale(): number {
  const { fontSize } = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_FONT_SIZE_PX;
}

function getRegion(): string | undefined {
  // Not `Intl.Locale`, which throws on tags that some systems report, such as `en-US@posix`.
  const regions = navigator.languages.map((tag) => /-([a-z]{2})\b/i.exec(tag)?.[1]);
  return regions.find((region) => region !== undefined)?.toUpperCase();
}

/** Asks the browser not to evict the database, which may hold a box that was not sent. */
async function requestPersistentStorage(): Promise<void> {
  try {
    await navigator.storage.persist();
  } catch {
    // The API is missing on an insecure origin, where the app does not start.
  }
}

function setContentLanguage(language: string): void {
  document.documentElement.lang = language;
}

function skipUnsupportedFeature(): void {
  // Haptics, cached files and background tasks exist only on phones.
}

/** Call this once per page, because it adds the fonts and the live region to the document. */
export function createBrowserDevice(serverUrl: string, ownership: TabOwnership): Device {
  registerFonts();
  void requestPersistentStorage();

  return {
    name: getBrowserName(),
    languageTags: navigator.languages,
    region: getRegion(),
    extraTextScale: getTextScale(),
    fontsReady: Promise.resolve(),
    server: { defaultUrl: serverUrl, isEditable: false },
    runtime: createSystemRuntime(() => crypto.randomUUID()),
    storage: createIndexedDbStore('entries', ownership),
    secrets: createSecretStore(createIndexedDbStore('secrets', ownership)),
    lock: null,
    photoPicker,
    sharing: browserSharing,
    deleteCachedFiles: skipUnsupportedFeature,
    // Wrapped, because `fetch` throws when it is called as a method of another object.
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    announceToScreenReader: createAnnouncer(),
    setContentLanguage,
    speakText: createSpeaker(),
    playLightHaptic: skipUnsupportedFeature,
    setBackgroundSyncEnabled: skipUnsupportedFeature,
  };
}
