import { randomUUID } from 'node:crypto';
import type { Command, CommandEnvelope } from '@snackbox/core/commands/command';
import { applyChanges } from '@snackbox/core/records/changes';
import { EMPTY_STATE, type HouseholdState } from '@snackbox/core/records/household-state';
import { getLocalDate } from '@snackbox/core/rules/box-date';
import { PROTOCOL_VERSION, type SyncRequest, type SyncUpdate } from '@snackbox/core/sync/protocol';
import { createHttpTransport, type SyncTransport } from '@snackbox/core/sync/transport';
import { connectApi, type Account } from '@snackbox/dev/runner/sign-in';
import type { Clock } from '@snackbox/server/scheduling/clock';
import NodeWebSocket from 'ws';

/** A household member's session, which calls one server's API without a sync client. */
export interface Parent extends Account {
  readonly householdId: string;
  readonly transport: SyncTransport;
  /** Gives `command` a new id and the clock's time. */
  readonly buildEnvelope: (command: Command) => CommandEnvelope;
  /** By default, requests a snapshot and sends no commands. */
  readonly sendSync: (overrides?: Partial<SyncRequest>) => Promise<SyncUpdate>;
  readonly sendCommands: (commands: readonly Command[]) => Promise<SyncUpdate>;
  /** Returns the server's working set. */
  readonly fetchState: () => Promise<HouseholdState>;
  /** Returns the same session on another server process. */
  readonly connectTo: (serverUrl: string) => Parent;
}

export function createParent(
  account: Account,
  householdId: string,
  serverUrl: string,
  clock: Clock,
): Parent {
  const callApi = connectApi(serverUrl, account.token);
  const transport = createHttpTransport({
    serverUrl,
    token: account.token,
    householdId,
    callApi,
    // Node 20 has no WebSocket. ws implements the part of it that the transport uses.
    createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
  });

  function buildEnvelope(command: Command): CommandEnvelope {
    return { id: randomUUID(), timestamp: clock.getTime(), command };
  }

  function sendSync(overrides: Partial<SyncRequest> = {}): Promise<SyncUpdate> {
    return transport.sendRequest({
      protocol: PROTOCOL_VERSION,
      householdId,
      version: null,
      today: getLocalDate(clock.getTime()),
      commands: [],
      ...overrides,
    });
  }

  async function fetchState(): Promise<HouseholdState> {
    const snapshot = await sendSync();
    return applyChanges(EMPTY_STATE, snapshot.changes);
  }

  return {
    ...account,
    householdId,
    callApi,
    transport,
    buildEnvelope,
    sendSync,
    sendCommands: (commands) => sendSync({ commands: commands.map(buildEnvelope) }),
    fetchState,
    connectTo: (otherUrl) => createParent(account, householdId, otherUrl, clock),
  };
}
