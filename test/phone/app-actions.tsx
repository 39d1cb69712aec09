// What a user does on screen, where several test files need it.
import { expect } from '@jest/globals';
import { App } from '@snackbox/app/src/app';
import { createPhoneDevice } from '@snackbox/app/src/device/phone/phone-device';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestClock, START_TIME } from '../support/clock';
import { DAD, MUM } from '../support/family';
import type { RemoteSystem } from '../support/remote-system';

/** The app's clock starts at `START_TIME`, as the server's does, so no test crosses midnight. */
export function launchApp(system: RemoteSystem): void {
  const device = createPhoneDevice(system.getState().serverUrl);
  const runtime = { ...device.runtime, getTime: createTestClock(START_TIME).getTime };
  render(<App device={{ ...device, runtime }} />);
}

export async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectTab(name: string): Promise<void> {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function signIn(system: RemoteSystem): Promise<void> {
  await pressButton('Get started');
  await fillField('Email', 'parent@example.com');
  await pressButton('Send code');
  await waitFor(() => expect(system.getState().latestCode).not.toBe(''));
  await fillField('Code', system.getState().latestCode);
  await pressButton('Sign in');
}

export async function setUpHousehold(): Promise<void> {
  await fillField('Household name', 'Miller');
  await pressButton('Create household');

  await selectTab('Children');
  await pressButton('Add child');
  await fillField('Name', 'Mia');
  await pressButton('Save');

  await selectTab('Snacks');
  for (const snackName of ['Apple', 'Water']) {
    await pressButton('Add snack');
    await fillField('Name', snackName);
    await pressButton(snackName);
    await pressButton('Save');
  }

  await selectTab('Recipients, nobody gets texts');
  for (const { label, phone } of [MUM, DAD]) {
    await pressButton('Add recipient');
    await fillField('Label', label);
    await fillField('Phone number', phone);
    await pressButton('Save');
  }
  await pressButton('Lock');
}
