import type { CancelTimer, Runtime } from '@snackbox/core/runtime';

function startTimer(delayMs: number, callback: () => void): CancelTimer {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

/** `createId` is a parameter because Hermes has no `crypto.randomUUID`. */
export function createSystemRuntime(createId: Runtime['createId']): Runtime {
  return { getTime: () => Date.now(), getRandomFraction: Math.random, createId, startTimer };
}
