import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import * as v from 'valibot';
import type { PhotoPicker, PhotoResult, PhotoSource } from '../device';

// A function, so that expo-image-picker is evaluated on first use and not at launch.
function getPickerOptions(): ImagePickerOptions {
  return {
    mediaTypes: ['images'],
    // iOS then converts HEIC to JPEG, which skips the slow removal of transparency in JavaScript.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  };
}

// Up to Android 9 the camera also asks for storage access, and rejects with this code on refusal.
const PermissionError = v.object({ code: v.literal('ERR_USER_REJECTED_PERMISSIONS') });

async function convertPickerResult({ assets }: ImagePickerResult): Promise<PhotoResult> {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // Imported on demand, which keeps the image codecs out of a browser's first load.
  const { shrinkPhoto } = await import('./shrink-photo');
  return { status: 'picked', jpegBase64: await shrinkPhoto(asset) };
}

async function takeCameraPhoto(): Promise<PhotoResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'permission-denied' };
  return convertPickerResult(await launchCameraAsync(getPickerOptions()));
}

/** Needs no permission: the system's picker gives the app only the chosen photo. */
async function chooseLibraryPhoto(): Promise<PhotoResult> {
  return convertPickerResult(await launchImageLibraryAsync(getPickerOptions()));
}

async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
  try {
    return source === 'camera' ? await takeCameraPhoto() : await chooseLibraryPhoto();
  } catch (error) {
    return { status: v.is(PermissionError, error) ? 'permission-denied' : 'unreadable' };
  }
}

async function recoverPhoto(): Promise<PhotoResult> {
  try {
    const pendingResult = await getPendingResultAsync();
    if (!pendingResult) return { status: 'cancelled' };
    if ('code' in pendingResult) return { status: 'unreadable' };
    return await convertPickerResult(pendingResult);
  } catch {
    return { status: 'unreadable' };
  }
}

/** Shared by phones and browsers, since the Expo modules behind it support both. */
export const photoPicker: PhotoPicker = { pickPhoto, recoverPhoto };
