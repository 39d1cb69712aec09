import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Count } from '@snackbox/core/records/primitives';
import { decodeEntry, encodeEntry } from '@snackbox/core/sync/saved-format';
import * as v from 'valibot';
import type { SecretStore } from '../device/device';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

export const Pin = v.pipe(
  v.string(),
  v.transform((input) => input.normalize('NFKC').replace(/\s/g, '')),
  v.digits(),
  v.minLength(MIN_PIN_LENGTH),
  v.maxLength(MAX_PIN_LENGTH),
);

// Low enough for pure JavaScript on an old tablet. The lockout is what protects a short PIN.
const HASH_ITERATION_COUNT = 2048;

const FAILURES_BEFORE_LOCKOUT = 3;
const INITIAL_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 60 * 60 * 1000;

const SavedPin = v.object({
  salt: v.string(),
  hash: v.string(),
  failureCount: Count,
  lastFailureAt: v.number(),
});
type SavedPin = v.InferOutput<typeof SavedPin>;

export interface PinCheckResult {
  readonly isCorrect: boolean;
  /** How long until the next attempt is allowed. */
  readonly lockoutMs: number;
}

async function hashPin(pin: string, salt: string): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: HASH_ITERATION_COUNT }));
}

function getRemainingLockoutMs({ failureCount, lastFailureAt }: SavedPin, now: number): number {
  if (failureCount < FAILURES_BEFORE_LOCKOUT) return 0;
  const lockoutMs = Math.min(
    INITIAL_LOCKOUT_MS * 2 ** (failureCount - FAILURES_BEFORE_LOCKOUT),
    MAX_LOCKOUT_MS,
  );
  // Absolute, so that correcting a clock that ran ahead cannot lock a parent out for months.
  return Math.max(0, lockoutMs - Math.abs(now - lastFailureAt));
}

/** Returns the record to store for a new `pin`. `salt` must be random. */
export async function encodePin(pin: string, salt: string): Promise<string> {
  const savedPin: SavedPin = {
    salt,
    hash: await hashPin(pin, salt),
    failureCount: 0,
    lastFailureAt: 0,
  };
  return encodeEntry(savedPin);
}

/** An unreadable record matches no PIN, which leaves the emailed code as the fallback. */
export async function checkPin(
  secrets: SecretStore,
  pin: string,
  now: number,
): Promise<PinCheckResult> {
  const savedPin = decodeEntry(SavedPin, (await secrets.readSecret('pin')) ?? '');
  if (!savedPin) return { isCorrect: false, lockoutMs: 0 };

  const lockoutMs = getRemainingLockoutMs(savedPin, now);
  if (lockoutMs > 0) return { isCorrect: false, lockoutMs };

  // Counted before the comparison, so that killing the app cannot discard a failure.
  const failedPin = { ...savedPin, failureCount: savedPin.failureCount + 1, lastFailureAt: now };
  await secrets.writeSecret('pin', encodeEntry(failedPin));
  if ((await hashPin(pin, savedPin.salt)) !== savedPin.hash) {
    return { isCorrect: false, lockoutMs: getRemainingLockoutMs(failedPin, now) };
  }

  await secrets.writeSecret('pin', encodeEntry({ ...savedPin, failureCount: 0 }));
  return { isCorrect: true, lockoutMs: 0 };
}
