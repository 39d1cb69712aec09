// expo-image-picker. By default the camera is allowed and the user cancels.
import { beforeEach, jest } from '@jest/globals';
import type { ImagePickerErrorResult, ImagePickerResult } from 'expo-image-picker';

const CANCELLED_RESULT: ImagePickerResult = { canceled: true, assets: null };

export const imagePickerModule = {
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn<() => Promise<{ granted: boolean }>>(),
  launchCameraAsync: jest.fn<() => Promise<ImagePickerResult>>(),
  launchImageLibraryAsync: jest.fn<(options: object) => Promise<ImagePickerResult>>(),
  getPendingResultAsync:
    jest.fn<() => Promise<ImagePickerResult | ImagePickerErrorResult | null>>(),
};

beforeEach(() => {
  imagePickerModule.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  imagePickerModule.launchCameraAsync.mockReset().mockResolvedValue(CANCELLED_RESULT);
  imagePickerModule.launchImageLibraryAsync.mockReset().mockResolvedValue(CANCELLED_RESULT);
  imagePickerModule.getPendingResultAsync.mockReset().mockResolvedValue(null);
});
