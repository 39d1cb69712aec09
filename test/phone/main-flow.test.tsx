import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { App } from '@snackbox/app/src/app';
import { createPhoneDevice } from '@snackbox/app/src/device/phone/phone-device';
import { getLocalDate } from '@snackbox/core/rules/box-date';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAD, MUM } from '../support/family';
import { startRemoteSystem, type RemoteSystem } from '../support/remote-system';
import { installNodeNetwork } from './fakes/network';

/** With a cold cache, this includes Babel compiling the whole app. */
const FLOW_TIMEOUT_MS = 300_000;

let system: RemoteSystem;

beforeAll(async () => {
  installNodeNetwork();
  system = await startRemoteSystem();
});
afterAll(() => system.close());

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function selectTab(name: string): Promise<void> {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

async function signIn(): Promise<void> {
  await pressButton('Get started');
  await fillField('Email', 'parent@example.com');
  await pressButton('Send code');
  await waitFor(() => expect(system.getState().latestCode).not.toBe(''));
  await fillField('Code', system.getState().latestCode);
  await pressButton('Sign in');
}

async function setUpHousehold(): Promise<void> {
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

test(
  'a child fills a box on a fresh install, and both parents get the text',
  async () => {
    render(<App device={createPhoneDevice(system.getState().serverUrl)} />);
    await signIn();
    await setUpHousehold();

    for (const name of ['Mia', 'Apple, fruit', 'Apple, fruit', 'Water, drink', 'Confirm', 'Yes']) {
      await pressButton(name);
    }

    await pressButton('Parent area');
    expect(await screen.findByText(/^Sent \d/)).toBeOnTheScreen();
    const content = `Mia's lunchbox for ${getLocalDate(Date.now())}: Apple ×2, Water.`;
    const { texts } = system.getState();
    expect(texts).toHaveLength(2);
    expect(texts).toContainEqual({ recipient: MUM.phone, content });
    expect(texts).toContainEqual({ recipient: DAD.phone, content });
  },
  FLOW_TIMEOUT_MS,
);
