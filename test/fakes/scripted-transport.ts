import { ApiError, type ApiErrorCode } from '@snackbox/core/api/errors';
import type { RejectionCode } from '@snackbox/core/commands/decision';
import type { Changes } from '@snackbox/core/records/changes';
import type { Delta, SocketMessage, SyncRequest, SyncUpdate } from '@snackbox/core/sync/protocol';
import type { SocketHandlers, SyncTransport } from '@snackbox/core/sync/transport';
import { flushPromises } from './runtime';
import { HOUSEHOLD_RECORDS } from '../builders/records';

export function buildSnapshot(version: number, overrides: Changes = {}): SyncUpdate {
  const changes = structuredClone({ ...HOUSEHOLD_RECORDS, ...overrides });
  return { type: 'snapshot', version, serverTime: Date.now(), changes, outcomes: [] };
}

export function buildDelta(baseVersion: number, version: number, changes: Changes = {}): Delta {
  return { type: 'delta', baseVersion, version, serverTime: Date.now(), changes, outcomes: [] };
}

interface PendingResponse {
  readonly resolve: (update: SyncUpdate) => void;
  readonly reject: (error: ApiError) => void;
}

/** Keeps each request in flight until the test answers it. */
export class ScriptedTransport implements SyncTransport {
  readonly requests: SyncRequest[] = [];
  readonly openSockets = new Set<SocketHandlers>();
  private readonly pendingResponses: PendingResponse[] = [];

  readonly sendRequest: SyncTransport['sendRequest'] = (request) => {
    this.requests.push(request);
    return new Promise((resolve, reject) => this.pendingResponses.push({ resolve, reject }));
  };

  readonly openSocket: SyncTransport['openSocket'] = (handlers) => {
    this.openSockets.add(handlers);
    return () => this.openSockets.delete(handlers);
  };

  get latestRequest(): SyncRequest {
    const request = this.requests.at(-1);
    if (!request) throw new Error('No request was sent');
    return request;
  }

  /** Answers with `update`, and with `rejection` as the outcome of each command in the request. */
  async answerRequest(update: SyncUpdate, rejection: RejectionCode | null = null): Promise<void> {
    const outcomes = this.latestRequest.commands.map(({ id }) => ({ commandId: id, rejection }));
    this.takePendingResponse().resolve({ ...update, outcomes });
    await flushPromises();
  }

  async failRequest(code: ApiErrorCode = 'unreachable'): Promise<void> {
    this.takePendingResponse().reject(new ApiError(code, 'Simulated request failure'));
    await flushPromises();
  }

  async pushMessage(message: SocketMessage): Promise<void> {
    for (const socket of this.openSockets) socket.onMessage(message);
    await flushPromises();
  }

  failSocket(): void {
    for (const socket of this.openSockets) socket.onFailure();
  }

  private takePendingResponse(): PendingResponse {
    const response = this.pendingResponses.shift();
    if (!response) throw new Error('No request is in flight');
    return response;
  }
}
