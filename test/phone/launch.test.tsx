import { expect, test } from '@jest/globals';
import { App } from '@snackbox/app/src/app';
import { createPhoneDevice } from '@snackbox/app/src/device/phone/phone-device';
import { render, screen, userEvent } from '@testing-library/react-native';
import { StrictMode } from 'react';

test('a fresh install reaches sign-in when StrictMode runs each effect twice', async () => {
  render(<App device={createPhoneDevice('https://family.example')} />, { wrapper: StrictMode });

  await userEvent.press(await screen.findByRole('button', { name: 'Get started' }));

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
