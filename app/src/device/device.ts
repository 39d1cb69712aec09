import type { Fetch } from '@snackbox/core/api/client';
import type { Runtime } from '@snackbox/core/runtime';
import type { KeyValueStore } from '@snackbox/core/sync/key-value-store';

export type SecretName = 'session' | 'pin';

export interface SecretStore {
  /** Resolves to null if there is no such secret. Rejects if the store cannot be read right now. */
  readonly readSecret: (name: SecretName) => Promise<string | null>;
  readonly writeSecret: (name: SecretName, value: string) => Promise<void>;
  readonly deleteSecret: (name: SecretName) => Promise<void>;
}

/** Translated labels for the system's authentication prompt. */
export interface LockPrompt {
  readonly message: string;
  readonly cancelLabel: string;
  readonly passcodeLabel: string;
}

export type LockResult = 'success' | 'cancelled' | 'no-passcode' | 'failed';

export interface DeviceLock {
  /** Runs the biometric check with its passcode fallback. Never rejects. */
  readonly authenticateOwner: (prompt: LockPrompt) => Promise<LockResult>;
}

export type PhotoSource = 'library' | 'camera';

export type PhotoResult =
  /** An upright, square JPEG below `PHOTO_BYTE_LIMIT`, without location data. */
  | { readonly status: 'picked'; readonly jpegBase64: string }
  | { readonly status: 'cancelled' }
  | { readonly status: 'permission-denied' }
  | { readonly status: 'unreadable' };

export interface PhotoPicker {
  /** Must be called directly from a tap handler, or browsers block it. Never rejects. */
  readonly pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** Returns, once, a photo whose result was lost because Android ended the app. Never rejects. */
  readonly recoverPhoto: () => Promise<PhotoResult>;
}

export interface TextFile {
  readonly fileName: string;
  readonly mimeType: string;
  readonly content: string;
}

export interface Sharing {
  readonly copyText: (text: string) => Promise<void>;
  /** Opens the share sheet, or copies `text` where there is none. Cancelling is not an error. */
  readonly shareText: (text: string) => Promise<'opened' | 'copied'>;
  /** Opens the share sheet on a phone and downloads the file in a browser. */
  readonly shareFile: (file: TextFile) => Promise<void>;
  /** Opens the print dialog for an HTML document. */
  readonly printPage: (html: string) => Promise<void>;
  /** Shares an HTML document: as a PDF on a phone, and as a download in a browser. */
  readonly sharePage: (html: string) => Promise<void>;
}

export interface ServerAddress {
  /** Empty if the build has no server address. */
  readonly defaultUrl: string;
  readonly isEditable: boolean;
}

/** Everything that differs between a phone and a browser. Each entry point passes its own. */
export interface Device {
  /** Shown in the household's list of signed-in devices. At most `MAX_DEVICE_NAME_LENGTH` long. */
  readonly name: string;
  /** BCP 47 tags in order of preference. */
  readonly languageTags: readonly string[];
  /** ISO 3166-1 alpha-2 code, the default for phone numbers. */
  readonly region: string | undefined;
  /** The user's text scale where React Native does not apply it: in a browser. 1 on a phone. */
  readonly extraTextScale: number;
  /** Resolves once text may be rendered. Never rejects: without a font, the system's is used. */
  readonly fontsReady: Promise<unknown>;
  readonly server: ServerAddress;
  readonly runtime: Runtime;
  readonly storage: KeyValueStore;
  readonly secrets: SecretStore;
  /** Null where the platform has no owner check, which makes the parent PIN mandatory. */
  readonly lock: DeviceLock | null;
  readonly photoPicker: PhotoPicker;
  readonly sharing: Sharing;
  /** Deletes the copies that picking photos and sharing files leave behind. */
  readonly deleteCachedFiles: () => void;
  readonly fetch: Fetch;
  readonly createWebSocket: (url: string) => WebSocket;
  /** Tells screen readers the app's language, where the platform allows it. */
  readonly setContentLanguage: (languageTag: string) => void;
  readonly announceToScreenReader: (message: string) => void;
  /** Replaces whatever is being said. Silent without a voice, and with a screen reader. */
  readonly speakText: (text: string, languageTag: string) => void;
  readonly playLightHaptic: () => void;
  /** Schedules or cancels sending the queue while the app is closed, where the platform can. */
  readonly setBackgroundSyncEnabled: (isEnabled: boolean) => void;
}
