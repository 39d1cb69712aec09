import { randomUUID } from 'expo-crypto';
import { loadAsync as loadFonts } from 'expo-font';
import { AccessibilityInfo } from 'react-native';
import { FONT_FILES } from '../../ui/font-files';
import type { Device } from '../device';
import { photoPicker } from '../photos/photo-picker';
import { createSystemRuntime } from '../system-runtime';
import { defineBackgroundSync } from './background-sync';
import { createBiometricLock } from './biometric-lock';
import { deleteCachedFiles } from './file-cache';
import { playLightHaptic } from './haptics';
import { getPhoneLocale } from './locale';
import { getPhoneName } from './phone-name';
import { createSecureStore } from './secure-store';
import { phoneSharing } from './sharing';
import { speakText } from './speech';
import { createSqliteStore } from './sqlite-store';

function setContentLanguage(): void {
  // React Native has no app-wide setting for this. Screen readers use the system's language.
}

/** Call this once, while the entry module loads, because it defines the background task. */
export function createPhoneDevice(defaultServerUrl: string): Device {
  const runtime = createSystemRuntime(randomUUID);
  const storage = createSqliteStore('snackbox.db');
  // A separate database, so that `storage.deleteAllEntries` does not affect the secrets.
  const secrets = createSecureStore(createSqliteStore('secret-markers.db'));

  return {
    name: getPhoneName(),
    ...getPhoneLocale(),
    extraTextScale: 1,
    fontsReady: Promise.allSettled([loadFonts(FONT_FILES)]),
    server: { defaultUrl: defaultServerUrl, isEditable: true },
    runtime,
    storage,
    secrets,
    lock: createBiometricLock(),
    photoPicker,
    sharing: phoneSharing,
    deleteCachedFiles,
    fetch,
    createWebSocket: (url) => new WebSocket(url),
    announceToScreenReader: (message) => AccessibilityInfo.announceForAccessibility(message),
    setContentLanguage,
    speakText,
    playLightHaptic,
    setBackgroundSyncEnabled: defineBackgroundSync({ storage, secrets, runtime, fetch }),
  };
}
