import { expect, test } from '@jest/globals';
import { createBiometricLock } from '@snackbox/app/src/device/phone/biometric-lock';
import type { LocalAuthenticationError } from 'expo-local-authentication';
import { localAuthenticationModule } from '../fakes/local-authentication';

const { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } = localAuthenticationModule;

const PROMPT = { message: 'Elternbereich', cancelLabel: 'Abbrechen', passcodeLabel: 'Code' };

test('a recognized owner passes', async () => {
  expect(await createBiometricLock().authenticateOwner(PROMPT)).toBe('success');
});

test('the prompt has translated labels and otherwise the default options', async () => {
  await createBiometricLock().authenticateOwner(PROMPT);

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Elternbereich',
    cancelLabel: 'Abbrechen',
    fallbackLabel: 'Code',
  });
});

test('a phone without a passcode shows no prompt', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await createBiometricLock().authenticateOwner(PROMPT)).toBe('no-passcode');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('a passcode without biometrics is sufficient', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

  expect(await createBiometricLock().authenticateOwner(PROMPT)).toBe('success');
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['not_enrolled', 'failed'],
  ['a code outside the declared type', 'failed'],
])('the error "%s" gives "%s"', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error: error as LocalAuthenticationError });

  expect(await createBiometricLock().authenticateOwner(PROMPT)).toBe(expectedResult);
});

test('a rejected native call gives "failed"', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await createBiometricLock().authenticateOwner(PROMPT)).toBe('failed');
});

test('concurrent calls share one prompt', async () => {
  const lock = createBiometricLock();

  await Promise.all([lock.authenticateOwner(PROMPT), lock.authenticateOwner(PROMPT)]);

  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('an earlier success is not reused', async () => {
  const lock = createBiometricLock();
  await lock.authenticateOwner(PROMPT);
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await lock.authenticateOwner(PROMPT)).toBe('cancelled');
});
