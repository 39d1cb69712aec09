import { afterEach, expect, test } from '@jest/globals';
import { App } from '@snackbox/app/src/app';
import { createPhoneDevice } from '@snackbox/app/src/device/phone/phone-device';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { startRemoteSystem, type RemoteSystem } from '../support/remote-system';
import { pressButton, selectTab, setUpHousehold, signIn } from './app-actions';
import { installNodeNetwork } from './fakes/network';

let system: RemoteSystem | undefined;

afterEach(() => system?.close());

test('the back button closes the shopping list on Android only', async () => {
  installNodeNetwork();
  system = await startRemoteSystem();
  render(<App device={createPhoneDevice(system.getState().serverUrl)} />);
  await signIn(system);
  await setUpHousehold();
  await pressButton('Parent area');
  await selectTab('Snacks');
  await userEvent.press(await screen.findByRole('switch', { name: 'Apple available' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Shopping list/ }));

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  const expectedName = Platform.OS === 'android' ? 'Add snack' : 'Share list';
  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});
