import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PhotoResult, PhotoSource } from '../../../device/device';
import { useConnection } from '../../../state/use-household';
import { useServices } from '../../../state/use-services';

interface PhotoPickerState {
  readonly pickPhoto: (source: PhotoSource) => Promise<void>;
  readonly isCameraDenied: boolean;
  readonly error: 'unreadable' | 'storage-failed' | undefined;
}

function hashPhoto(jpegBase64: string): string {
  return bytesToHex(sha256(toByteArray(jpegBase64)));
}

/** Calls `onPhoto` with the hash of each picked photo, once the photo is on disk. */
export function usePhotoPicker(
  onPhoto: (hash: string) => void,
  hasPicture: boolean,
): PhotoPickerState {
  const { device, gate } = useServices();
  const { photoSync } = useConnection();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [error, setError] = useState<PhotoPickerState['error']>();

  async function storePhoto(result: PhotoResult): Promise<void> {
    setError(result.status === 'unreadable' ? 'unreadable' : undefined);
    if (result.status !== 'picked') return;
    const hash = hashPhoto(result.jpegBase64);
    try {
      await photoSync.addPhoto(hash, result.jpegBase64);
      onPhoto(hash);
    } catch {
      setError('storage-failed');
    }
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await gate.runSystemUi(() => device.photoPicker.pickPhoto(source));
    if (result.status === 'permission-denied') setIsCameraDenied(true);
    await storePhoto(result);
  }

  const storeRecoveredPhoto = useEffectEvent(storePhoto);
  useEffect(() => {
    // It is unknown which snack the photo was for, so it must not replace a picture.
    if (hasPicture) return;
    void device.photoPicker.recoverPhoto().then((result) => storeRecoveredPhoto(result));
  }, [device, hasPicture]);

  return { pickPhoto, isCameraDenied, error };
}
