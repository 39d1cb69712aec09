import { expect, jest, test } from '@jest/globals';
import { createPhoneDevice } from '@snackbox/app/src/device/phone/phone-device';
import { MAX_DEVICE_NAME_LENGTH } from '@snackbox/core/api/endpoints';
import { localizationModule } from '../fakes/localization';

test.each([
  ['Anna’s phone', 'Anna’s phone'],
  [null, 'Tablet 10'],
  [' ', 'Tablet 10'],
  ['x'.repeat(MAX_DEVICE_NAME_LENGTH + 1), 'Tablet 10'],
])('a phone named %j is listed as %j', (deviceName, expectedName) => {
  const deviceModule = jest.requireMock<{ deviceName: string | null }>('expo-device');
  jest.replaceProperty(deviceModule, 'deviceName', deviceName);

  expect(createPhoneDevice('').name).toBe(expectedName);
});

test('the region is that of the first locale that has one', () => {
  localizationModule.getLocales.mockReturnValue([
    { languageTag: 'fr', regionCode: null },
    { languageTag: 'de-CH', regionCode: 'CH' },
  ]);

  expect(createPhoneDevice('')).toMatchObject({ languageTags: ['fr', 'de-CH'], region: 'CH' });
});
