import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { startRemoteSystem, type RemoteSystem } from '../support/remote-system';
import { launchApp, pressButton, selectTab, setUpHousehold, signIn } from './app-actions';
import { installNodeNetwork } from './fakes/network';

let system: RemoteSystem | undefined;

beforeEach(async () => {
  installNodeNetwork();
  system = await startRemoteSystem();
  launchApp(system);
  await signIn(system);
  await setUpHousehold();
});
afterEach(() => system?.close());

function pressBackButton(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('the back button closes the builder on Android only', async () => {
  await pressButton('Mia');

  pressBackButton();

  const expectedName = Platform.OS === 'android' ? 'Parent area' : 'Home';
  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('the back button closes the shopping list on Android only', async () => {
  await pressButton('Parent area');
  await selectTab('Snacks');
  await userEvent.press(await screen.findByRole('switch', { name: 'Apple available' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Shopping list/ }));

  pressBackButton();

  const expectedName = Platform.OS === 'android' ? 'Add snack' : 'Share list';
  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});
