import { describe, expect, jest, test } from '@jest/globals';
import * as v from 'valibot';
import type { SecretStore } from '../device/device';
import { checkPin, encodePin, Pin, type PinCheckResult } from './pin';

const PIN = '2468';
const WRONG_PIN = '1357';
const START_TIME = Date.UTC(2027, 0, 7);
const HOUR_MS = 60 * 60 * 1000;

function createSecrets(initialRecord: string): SecretStore {
  let record = initialRecord;
  return {
    readSecret: async () => record,
    writeSecret: async (_name, value) => {
      record = value;
    },
    deleteSecret: jest.fn<SecretStore['deleteSecret']>(),
  };
}

async function storePin(): Promise<SecretStore> {
  return createSecrets(await encodePin(PIN, 'salt'));
}

async function enterWrongPins(
  secrets: SecretStore,
  attemptCount: number,
  intervalMs = 0,
): Promise<PinCheckResult[]> {
  const results: PinCheckResult[] = [];
  for (let index = 0; index < attemptCount; index += 1) {
    results.push(await checkPin(secrets, WRONG_PIN, START_TIME + index * intervalMs));
  }
  return results;
}

describe('Pin', () => {
  test.each([' 24 68 ', '２４６８'])('normalizes %j', (input) => {
    expect(v.parse(Pin, input)).toBe(PIN);
  });

  test.each(['123', '123456789', '12a4'])('rejects %j', (input) => {
    expect(v.is(Pin, input)).toBe(false);
  });
});

describe('encodePin', () => {
  test('does not store the PIN itself', async () => {
    expect(await encodePin(PIN, 'salt')).not.toContain(PIN);
  });

  test('derives the hash from the salt too', async () => {
    const record = await encodePin(PIN, 'first');
    const secrets = createSecrets(record.replace('first', 'second'));

    expect(await checkPin(secrets, PIN, START_TIME)).toMatchObject({ isCorrect: false });
  });
});

describe('checkPin', () => {
  test('doubles the lockout from the third failure on, up to an hour', async () => {
    const results = await enterWrongPins(await storePin(), 11, HOUR_MS);

    const lockoutSeconds = results.map(({ lockoutMs }) => lockoutMs / 1000);
    expect(lockoutSeconds).toEqual([0, 0, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
  });

  test.each([
    ['rejects the PIN during a lockout', 29_000, { isCorrect: false, lockoutMs: 1000 }],
    ['accepts the PIN after a lockout', 30_000, { isCorrect: true, lockoutMs: 0 }],
    ['accepts the PIN once a fast clock is corrected', -HOUR_MS, { isCorrect: true, lockoutMs: 0 }],
  ])('%s', async (_title, elapsedMs, expectedResult) => {
    const secrets = await storePin();
    await enterWrongPins(secrets, 3);

    expect(await checkPin(secrets, PIN, START_TIME + elapsedMs)).toEqual(expectedResult);
  });

  test('resets the failure count on success', async () => {
    const secrets = await storePin();
    await enterWrongPins(secrets, 2);

    await checkPin(secrets, PIN, START_TIME);

    expect(await checkPin(secrets, WRONG_PIN, START_TIME)).toMatchObject({ lockoutMs: 0 });
  });

  test('rejects if the attempt cannot be counted', async () => {
    const secrets = await storePin();
    jest.spyOn(secrets, 'writeSecret').mockRejectedValueOnce(new Error('The disk is full'));

    await expect(checkPin(secrets, WRONG_PIN, START_TIME)).rejects.toThrow('The disk is full');
  });

  test('matches no PIN against a corrupt record', async () => {
    expect(await checkPin(createSecrets('{'), PIN, START_TIME)).toMatchObject({ isCorrect: false });
  });
});
