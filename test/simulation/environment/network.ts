import { REQUEST_TIMEOUT_MS } from '@snackbox/core/api/client';
import { ApiError } from '@snackbox/core/api/errors';
import type { SyncTransport } from '@snackbox/core/sync/transport';
import type { DayContext } from '../day-context';
import type { Backend } from './backend';
import { openSocket } from './socket';

const CONNECTION_RESET_DELAY_MS = 50;
const MAX_REPEAT_DELAY_MS = 10_000;

/** One device's unreliable connection to the backend. */
export interface Network extends SyncTransport, Pick<Backend, 'sendResend'> {
  readonly startOutage: (durationMs: number) => void;
}

export function createNetwork(context: DayContext, backend: Backend): Network {
  const { random, scheduler, faults, defect } = context;
  let outageEndTime = 0;

  function isOffline(): boolean {
    return scheduler.getTime() < outageEndTime;
  }

  function transmitRequest<Response>(callServer: () => Promise<Response>): Promise<Response> {
    return new Promise((resolve, reject) => {
      function failAfter(delayMs: number): void {
        scheduler.startTimer(delayMs, () => reject(new ApiError('unreachable', 'No response')));
      }

      // Most losses reset the connection. The others show only as a timeout.
      function handleLoss(): void {
        if (random.getBoolean(0.8)) failAfter(CONNECTION_RESET_DELAY_MS);
      }

      async function deliverRequest(): Promise<void> {
        const response = await callServer();
        if (isOffline() || faults.drawFault('response-lost')) handleLoss();
        else scheduler.startTimer(faults.drawLatencyMs('response-late'), () => resolve(response));

        if (faults.drawFault('request-repeated')) {
          scheduler.startTimer(random.getInteger(0, MAX_REPEAT_DELAY_MS), deliverRequest);
        }
      }

      failAfter(REQUEST_TIMEOUT_MS);
      if (isOffline() || faults.drawFault('request-lost')) handleLoss();
      else scheduler.startTimer(faults.drawLatencyMs('request-late'), deliverRequest);
    });
  }

  const sendSync = defect.wrapSendRequest?.(backend.sendSync) ?? backend.sendSync;
  return {
    sendRequest: (request) => transmitRequest(() => sendSync(request)),
    sendResend: (boxId, request) => transmitRequest(() => backend.sendResend(boxId, request)),
    openSocket: (handlers) => openSocket(context, backend.changeFeed, isOffline, handlers),
    startOutage: (durationMs) => {
      outageEndTime = scheduler.getTime() + durationMs;
    },
  };
}
