import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceLock, LockPrompt, LockResult } from '../device';

const CANCELLATION_ERRORS: readonly string[] = ['user_cancel', 'system_cancel', 'app_cancel'];

async function showPrompt({
  message,
  cancelLabel,
  passcodeLabel,
}: LockPrompt): Promise<LockResult> {
  // The only test for a passcode that means the same on both platforms. The error codes differ.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no-passcode';

  // Keep the default security level: `strong` with the passcode fallback crashes Android 9 and 10.
  const result = await authenticateAsync({
    promptMessage: message,
    cancelLabel,
    fallbackLabel: passcodeLabel,
  });
  if (result.success) return 'success';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

export function createBiometricLock(): DeviceLock {
  let activePrompt: Promise<LockResult> | undefined;

  async function authenticateOwner(prompt: LockPrompt): Promise<LockResult> {
    // Concurrent calls share one prompt, because on Android a second prompt cancels the first.
    activePrompt ??= showPrompt(prompt);
    try {
      return await activePrompt;
    } catch {
      return 'failed';
    } finally {
      activePrompt = undefined;
    }
  }

  return { authenticateOwner };
}
