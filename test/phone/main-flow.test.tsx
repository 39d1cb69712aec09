import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { TODAY } from '../builders/records';
import { DAD, MUM } from '../support/family';
import { startRemoteSystem, type RemoteSystem } from '../support/remote-system';
import { launchApp, pressButton, setUpHousehold, signIn } from './app-actions';
import { installNodeNetwork } from './fakes/network';

let system: RemoteSystem;

beforeAll(async () => {
  installNodeNetwork();
  system = await startRemoteSystem();
});
afterAll(() => system.close());

test('a child fills a box on a fresh install, and both parents get the text', async () => {
  launchApp(system);
  await signIn(system);
  await setUpHousehold();

  for (const name of ['Mia', 'Apple, fruit', 'Apple, fruit', 'Water, drink', 'Confirm', 'Yes']) {
    await pressButton(name);
  }

  await pressButton('Parent area');
  // Today requests the history on opening. Its response must not arrive after the test has ended.
  await screen.findByText('There are no older boxes.');
  expect(await screen.findByText(/^Sent \d/)).toBeOnTheScreen();
  const content = `Mia's lunchbox for ${TODAY}: Apple ×2, Water.`;
  const { texts } = system.getState();
  expect(texts).toHaveLength(2);
  expect(texts).toContainEqual({ recipient: MUM.phone, content });
  expect(texts).toContainEqual({ recipient: DAD.phone, content });
});
