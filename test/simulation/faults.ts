import type { Random } from './random';

/** Per opportunity: a request, a socket message, a disk write, a gateway call or a user's action. */
export const FAULT_PROBABILITIES = {
  'request-lost': 0.05,
  'request-late': 0.05,
  'request-repeated': 0.08,
  'response-lost': 0.08,
  'response-late': 0.05,
  'socket-dropped': 0.02,
  'socket-stalled': 0.01,
  'message-late': 0.03,
  'message-repeated': 0.03,
  'write-slow': 0.05,
  'write-failed': 0.02,
  'restart-before-write': 0.01,
  'restart-after-write': 0.01,
  'restart-before-action': 0.03,
  'network-outage': 0.04,
  'clock-changed': 0.015,
  'gateway-slow': 0.15,
  'gateway-rejection': 0.15,
  'gateway-timeout': 0.1,
};

export type Fault = keyof typeof FAULT_PROBABILITIES;

export const MAX_NORMAL_LATENCY_MS = 100;

const MAX_FAULT_LATENCIES_MS = {
  // Longer than the request timeout, so that a request can arrive after its retry.
  'request-late': 20_000,
  'response-late': 14_000,
  'message-late': 5000,
  'write-slow': 2000,
  'gateway-slow': 9000,
} satisfies Partial<Record<Fault, number>>;

export interface FaultInjector {
  readonly injectedFaults: readonly Fault[];
  /** Initially false. */
  readonly setEnabled: (isEnabled: boolean) => void;
  /** Decides whether `fault` happens now, and records it if so. */
  readonly drawFault: (fault: Fault) => boolean;
  /** Returns a normal latency, or a long one if `fault` happens. */
  readonly drawLatencyMs: (fault: keyof typeof MAX_FAULT_LATENCIES_MS) => number;
}

export function createFaultInjector(random: Random): FaultInjector {
  const injectedFaults: Fault[] = [];
  let isEnabled = false;

  function drawFault(fault: Fault): boolean {
    const isInjected = isEnabled && random.getBoolean(FAULT_PROBABILITIES[fault]);
    if (isInjected) injectedFaults.push(fault);
    return isInjected;
  }

  return {
    injectedFaults,
    setEnabled: (value) => {
      isEnabled = value;
    },
    drawFault,
    drawLatencyMs: (fault) =>
      random.getInteger(
        1,
        drawFault(fault) ? MAX_FAULT_LATENCIES_MS[fault] : MAX_NORMAL_LATENCY_MS,
      ),
  };
}
