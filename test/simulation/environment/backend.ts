import type { ResendRequest } from '@snackbox/core/commands/resend';
import { applyChanges } from '@snackbox/core/records/changes';
import { EMPTY_STATE, type HouseholdState } from '@snackbox/core/records/household-state';
import type { SyncRequest, SyncUpdate } from '@snackbox/core/sync/protocol';
import { getResultCode } from '../../support/api-results';
import { waitUntil } from '../../support/wait-until';
import type { DayContext } from '../day-context';
import type { StepInput } from '../trace';
import { openChangeFeed, type ChangeFeed } from './change-feed';
import { createGateway } from './gateway';
import type { SimulationServer } from './server';

const IDLE_POLL_INTERVAL_MS = 1;

/** A snapshot for this date holds every box, whichever clock dated it. */
const DATE_BEFORE_ALL_BOXES = '2000-01-01';

/** A device may name a confirmation or a child that the server does not have. */
const EXPECTED_RESEND_RESULTS = ['ok', 'box-changed', 'not-found'];

/** One household on the real server. A request resolves once the server is idle again. */
export interface Backend {
  readonly householdId: string;
  readonly changeFeed: ChangeFeed;
  readonly sendSync: (request: SyncRequest) => Promise<SyncUpdate>;
  readonly sendResend: (boxId: string, request: ResendRequest) => Promise<void>;
  readonly fetchState: () => Promise<HouseholdState>;
  readonly close: () => void;
}

export async function openBackend(context: DayContext, server: SimulationServer): Promise<Backend> {
  const { scheduler, faults, trace } = context;
  const gateway = createGateway(context);
  const parent = await server.startDay({ getTime: scheduler.getTime, sendText: gateway.sendText });
  const { householdId } = parent;
  const changeFeed = await openChangeFeed(context, parent);

  /** An idle server has published every change, and can only wait for the gateway. */
  async function isServerIdle(): Promise<boolean> {
    const openCallCount = gateway.countOpenCalls();
    const { version, waitingRecipientCount } = await server.readProgress(householdId);
    return changeFeed.getVersion() === version && openCallCount >= waitingRecipientCount;
  }

  function waitUntilIdle(): Promise<void> {
    return waitUntil('the server is idle', isServerIdle, IDLE_POLL_INTERVAL_MS);
  }

  async function completeStep(input: StepInput, before: HouseholdState): Promise<void> {
    await waitUntilIdle();
    const newCalls = gateway.takeNewCalls();
    trace.steps.push({
      index: trace.steps.length,
      time: scheduler.getTime(),
      input,
      before,
      after: changeFeed.getState(),
      version: changeFeed.getVersion(),
      startedCalls: newCalls.map(({ call }) => call),
      openCallCount: gateway.countOpenCalls(),
    });
    changeFeed.publishMessages();

    for (const { call, sendResponse } of newCalls) {
      scheduler.startTimer(faults.drawLatencyMs('gateway-slow'), () => {
        sendResponse();
        return completeStep({ type: 'gateway-response', call }, changeFeed.getState());
      });
    }
  }

  async function sendSync(request: SyncRequest): Promise<SyncUpdate> {
    const before = changeFeed.getState();
    const update = await parent.sendSync(request);
    if (request.commands.length > 0) {
      await completeStep({ type: 'sync', outcomes: update.outcomes }, before);
    }
    return update;
  }

  async function sendResend(boxId: string, request: ResendRequest): Promise<void> {
    const before = changeFeed.getState();
    const result = await getResultCode(
      parent.callApi('resendBox', { params: { id: boxId }, body: request }),
    );
    if (!EXPECTED_RESEND_RESULTS.includes(result)) throw new Error(`Resend failed with ${result}`);
    await completeStep({ type: 'resend', boxId, request }, before);
  }

  async function fetchState(): Promise<HouseholdState> {
    const { changes } = await parent.sendSync({ today: DATE_BEFORE_ALL_BOXES });
    return applyChanges(EMPTY_STATE, changes);
  }

  function close(): void {
    changeFeed.close();
    gateway.close();
  }

  await waitUntilIdle();
  return { householdId, changeFeed, sendSync, sendResend, fetchState, close };
}
