import { expect, jest, test } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';
import { createPhoneDevice } from '../device/phone/phone-device';
import { openHouseholdConnection } from './household-connection';

jest.mock('@snackbox/core/sync/transport', () => ({
  createHttpTransport: () => ({
    sendRequest: () => new Promise(() => undefined),
    openSocket: () => () => undefined,
  }),
}));

test.each<[AppStateStatus[], number]>([
  [['inactive', 'active'], 0],
  [['background', 'active'], 1],
  [['background', 'inactive', 'active'], 1],
  [['background', 'active', 'inactive', 'active'], 1],
])('the app states %j request %i snapshots', async (appStates, expectedCount) => {
  const connection = await openHouseholdConnection(createPhoneDevice(''), {
    serverUrl: '',
    token: 'token',
    householdId: 'household',
    callApi: () => Promise.reject(new Error('Unexpected API call')),
  });
  const requestSnapshot = jest.spyOn(connection.syncClient, 'requestSnapshot');

  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    for (const appState of appStates) listener(appState);
  }
  await connection.close();

  expect(requestSnapshot).toHaveBeenCalledTimes(expectedCount);
});
