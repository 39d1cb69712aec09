import { MAX_DEVICE_NAME_LENGTH } from '@snackbox/core/api/endpoints';
import { createNameSchema } from '@snackbox/core/records/name';
import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';
import * as v from 'valibot';

const DeviceName = createNameSchema(MAX_DEVICE_NAME_LENGTH);

/** Returns the most specific name that the server accepts. An invalid one would fail sign-in. */
export function getPhoneName(): string {
  const platformName = Platform.OS === 'ios' ? 'iOS' : 'Android';
  return [deviceName, modelName].find((name) => v.is(DeviceName, name)) ?? platformName;
}
