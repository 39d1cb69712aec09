import { expect, test } from '@jest/globals';
import { App } from '@snackbox/app/src/app';
import { createPhoneDevice } from '@snackbox/app/src/device/phone/phone-device';
import { render, screen, userEvent } from '@testing-library/react-native';

test('a fresh install leads from the welcome screen to sign-in', async () => {
  render(<App device={createPhoneDevice('https://family.example')} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Get started' }));

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
