import { DAY_MS, HOUR_MS } from '@snackbox/server/scheduling/clock';
import type { DayContext } from '../day-context';

const YEAR_MS = 365 * DAY_MS;
const CLOCK_ERRORS_MS = [-YEAR_MS, -9 * HOUR_MS, -HOUR_MS, HOUR_MS, 9 * HOUR_MS, YEAR_MS];

export interface DeviceClock {
  readonly getTime: () => number;
  readonly isSteady: () => boolean;
  /** Sets the clock to a time that may be correct or wrong. */
  readonly changeTime: () => void;
}

export function createDeviceClock({ random, scheduler }: DayContext): DeviceClock {
  let errorMs = drawErrorMs();
  let isSteady = true;

  function drawErrorMs(): number {
    return random.getBoolean() ? random.pickItem(CLOCK_ERRORS_MS) : 0;
  }

  return {
    getTime: () => scheduler.getTime() + errorMs,
    isSteady: () => isSteady,
    changeTime: () => {
      errorMs = drawErrorMs();
      isSteady = false;
    },
  };
}
