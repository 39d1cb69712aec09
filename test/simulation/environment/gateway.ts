import {
  createFailedResult,
  type OutgoingText,
  type Sender,
  type SendResult,
} from '@snackbox/server/texts/sender';
import type { DayContext } from '../day-context';
import type { GatewayCall } from '../trace';

export const ACCEPTED: SendResult = { status: 'accepted' };

interface ReceivedText extends OutgoingText {
  readonly resolve: (result: SendResult) => void;
}

interface OpenCall {
  readonly call: GatewayCall;
  readonly sendResponse: () => void;
}

/** Keeps each call open until the simulation responds to it. */
interface Gateway extends Sender {
  readonly countOpenCalls: () => number;
  /** Decides the results of the calls that have arrived since the last time. */
  readonly takeNewCalls: () => OpenCall[];
  /** Accepts all open and future calls, which would otherwise block the server's shutdown. */
  readonly close: () => void;
}

export function createGateway({ faults, defect }: DayContext): Gateway {
  const newTexts: ReceivedText[] = [];
  const openResolvers = new Set<ReceivedText['resolve']>();
  let isClosed = false;

  async function sendText(text: OutgoingText): Promise<SendResult> {
    if (isClosed) return ACCEPTED;
    return new Promise((resolve) => {
      openResolvers.add(resolve);
      newTexts.push({ ...text, resolve });
    });
  }

  function drawResult(): SendResult {
    if (faults.drawFault('gateway-rejection')) return createFailedResult('gateway-rejected');
    if (faults.drawFault('gateway-timeout')) return createFailedResult('may-have-arrived');
    return ACCEPTED;
  }

  function createOpenCall({ resolve, ...text }: ReceivedText): OpenCall {
    const result = drawResult();
    return {
      call: { ...text, result },
      sendResponse: () => {
        openResolvers.delete(resolve);
        resolve(result);
      },
    };
  }

  return {
    sendText: defect.wrapSendText?.(sendText) ?? sendText,
    countOpenCalls: () => openResolvers.size,
    // Sorted, because the server texts different recipients concurrently.
    takeNewCalls: () =>
      newTexts
        .splice(0)
        .sort((first, second) => first.recipient.localeCompare(second.recipient))
        .map(createOpenCall),
    close: () => {
      isClosed = true;
      for (const resolve of openResolvers) resolve(ACCEPTED);
    },
  };
}
