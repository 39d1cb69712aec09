import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { App } from '@snackbox/app/src/app';
import { createPhoneDevice } from '@snackbox/app/src/device/phone/phone-device';
import { getLocalDate } from '@snackbox/core/rules/box-date';
import { render, screen } from '@testing-library/react-native';
import { DAD, MUM } from '../support/family';
import { startRemoteSystem, type RemoteSystem } from '../support/remote-system';
import { pressButton, setUpHousehold, signIn } from './app-actions';
import { installNodeNetwork } from './fakes/network';

/** With a cold cache, this includes Babel compiling the whole app. */
const FLOW_TIMEOUT_MS = 300_000;

let system: RemoteSystem;

beforeAll(async () => {
  installNodeNetwork();
  system = await startRemoteSystem();
});
afterAll(() => system.close());

test(
  'a child fills a box on a fresh install, and both parents get the text',
  async () => {
    render(<App device={createPhoneDevice(system.getState().serverUrl)} />);
    await signIn(system);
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
