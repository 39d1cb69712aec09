import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { createPhoneDevice } from '../device/phone/phone-device';
import { createGate, type GateService } from './gate';

let gate: GateService;

beforeEach(() => {
  gate = createGate(createPhoneDevice(''), false);
  gate.unlockGate();
});
afterEach(() => gate.close());

function emitAppState(appState: AppStateStatus): void {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(appState);
}

test('stays unlocked behind a system prompt on iOS', () => {
  emitAppState('inactive');

  expect(gate.store.getState().isUnlocked).toBe(true);
});

test('stays unlocked in the background only where the camera causes that', async () => {
  await gate.runSystemUi(async () => emitAppState('background'));

  expect(gate.store.getState().isUnlocked).toBe(Platform.OS === 'android');
});

test('locks in the background once the camera has closed', async () => {
  await gate.runSystemUi(async () => undefined);

  emitAppState('background');

  expect(gate.store.getState().isUnlocked).toBe(false);
});
