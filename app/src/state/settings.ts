import { ALL_CHILDREN, ChildSelection } from '@snackbox/core/records/child-selection';
import { Language, selectLanguage } from '@snackbox/core/records/language';
import { decodeEntry, encodeEntry, quarantineEntries } from '@snackbox/core/sync/saved-format';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';

const SETTINGS_KEY = 'device/settings';

const DeviceSettings = v.object({
  language: Language,
  appearance: v.picklist(['system', 'light', 'dark']),
  visibleChildren: ChildSelection,
  welcomeSeen: v.boolean(),
});
export type DeviceSettings = v.InferOutput<typeof DeviceSettings>;

export interface SettingsService {
  readonly store: StoreApi<DeviceSettings>;
  /** Applies `changes` at once. Rejects if they could not be saved for the next launch. */
  readonly updateSettings: (changes: Partial<DeviceSettings>) => Promise<void>;
}

export function getDefaultSettings(languageTags: Device['languageTags']): DeviceSettings {
  return {
    language: selectLanguage(languageTags),
    appearance: 'system',
    visibleChildren: ALL_CHILDREN,
    welcomeSeen: false,
  };
}

export async function openSettings({
  storage,
  languageTags,
  runtime,
}: Device): Promise<SettingsService> {
  const entries = await storage.readEntries(SETTINGS_KEY);
  const text = entries.get(SETTINGS_KEY);
  const savedSettings = text === undefined ? undefined : decodeEntry(DeviceSettings, text);
  if (text !== undefined && !savedSettings) {
    await quarantineEntries(storage, entries, runtime.createId());
  }

  const store = createStore(() => savedSettings ?? getDefaultSettings(languageTags));

  async function updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    store.setState(changes);
    await storage.writeEntries(new Map([[SETTINGS_KEY, encodeEntry(store.getState())]]));
  }

  return { store, updateSettings };
}
