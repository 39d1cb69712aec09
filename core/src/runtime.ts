export type CancelTimer = () => void;

/** The nondeterministic functions that core needs. Entry points and tests inject them. */
export interface Runtime {
  /** Milliseconds since the Unix epoch, on the device's clock. */
  readonly getTime: () => number;
  /** Returns a random UUID. */
  readonly createId: () => string;
  /** Returns a number in [0, 1). Not for secrets. */
  readonly getRandomFraction: () => number;
  readonly startTimer: (delayMs: number, callback: () => void) => CancelTimer;
}
