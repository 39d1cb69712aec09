import { randomUUID } from 'node:crypto';
import type { SyncRequest, SyncUpdate } from '@snackbox/core/sync/protocol';
import { beforeAll, expect, test } from 'vitest';
import { simulateDay } from './day';
import type { Defect } from './day-context';
import { ACCEPTED } from './environment/gateway';
import { START_TIME, startSimulationServer, type SimulationServer } from './environment/server';
import type { InvariantName, Violation } from './invariants/invariants';
import { isWarningText } from './text-matching';

/** Most defects show on the first day. Some need a rarer conflict. */
const MAX_DAYS_PER_DEFECT = 30;

/** The server caps this at the time of arrival. */
const FUTURE_TIMESTAMP = Date.UTC(2100, 0, 1);

type Commands = SyncRequest['commands'];

interface DefectCase {
  readonly description: string;
  /** The invariant that must detect the defect. */
  readonly invariant: InvariantName;
  readonly defect: Defect;
}

function alterCommands(alter: (commands: Commands) => Commands): Defect {
  return {
    wrapSendRequest: (sendRequest) => (request) =>
      sendRequest({ ...request, commands: alter(request.commands) }),
  };
}

function alterResponses(alter: (update: SyncUpdate) => SyncUpdate): Defect {
  return { wrapSendRequest: (sendRequest) => async (request) => alter(await sendRequest(request)) };
}

const DEFECT_CASES: readonly DefectCase[] = [
  {
    description: 'a store acknowledges writes and discards them',
    invariant: 'saved-command-is-decided',
    defect: { wrapWriteEntries: (writeEntries) => () => writeEntries(new Map()) },
  },
  {
    description: 'a store writes commands but reports a failure',
    invariant: 'unsaved-command-is-not-applied',
    defect: {
      wrapWriteEntries: (writeEntries) => async (writes) => {
        await writeEntries(writes);
        throw new Error('Simulated write failure');
      },
    },
  },
  {
    description: 'a transport gives repeated commands new ids',
    invariant: 'command-is-applied-once',
    defect: {
      wrapSendRequest: (sendRequest) => {
        const sentIds = new Set<string>();
        return (request) => {
          const commands = request.commands.map((command) =>
            sentIds.has(command.id) ? { ...command, id: randomUUID() } : command,
          );
          // Alternating lets the device receive the original id's outcome and empty its queue.
          for (const { id } of request.commands) if (!sentIds.delete(id)) sentIds.add(id);
          return sendRequest({ ...request, commands });
        };
      },
    },
  },
  {
    description: 'a transport reverses the commands of a request',
    invariant: 'commands-keep-their-order',
    defect: alterCommands((commands) => [...commands].reverse()),
  },
  {
    description: 'a transport reports rejected commands as accepted',
    invariant: 'rejection-is-reported',
    defect: alterResponses((update) => ({
      ...update,
      outcomes: update.outcomes.map((outcome) => ({ ...outcome, rejection: null })),
    })),
  },
  {
    description: 'a transport drops the snacks from responses',
    invariant: 'devices-converge',
    defect: alterResponses((update) => ({ ...update, changes: { ...update.changes, snacks: [] } })),
  },
  {
    description: 'a transport empties deltas but not snapshots',
    invariant: 'replica-matches-its-version',
    defect: alterResponses((update) =>
      update.type === 'delta' ? { ...update, changes: {} } : update,
    ),
  },
  {
    description: 'a transport inverts the order of timestamps',
    invariant: 'edit-beats-seen-edits',
    defect: alterCommands((commands) =>
      commands.map((command) => ({
        ...command,
        timestamp: 2 * START_TIME - Number(command.timestamp),
      })),
    ),
  },
  {
    description: 'a transport has commands timestamped on arrival',
    invariant: 'later-edit-wins',
    defect: alterCommands((commands) =>
      commands.map((command) => ({ ...command, timestamp: FUTURE_TIMESTAMP })),
    ),
  },
  {
    description: 'a transport replaces commands with empty edits',
    invariant: 'added-record-exists',
    defect: alterCommands((commands) =>
      commands.map((envelope) => ({ ...envelope, command: { type: 'editHousehold', fields: {} } })),
    ),
  },
  {
    description: 'a transport marks deleted snacks as active',
    invariant: 'deleted-record-stays-deleted',
    defect: alterResponses((update) => {
      const snacks = update.changes.snacks?.map((snack) => ({ ...snack, deleted: false }));
      return { ...update, changes: { ...update.changes, snacks } };
    }),
  },
  {
    description: 'a sender reports success without calling the gateway',
    invariant: 'due-text-is-sent',
    defect: { wrapSendText: () => async () => ACCEPTED },
  },
  {
    description: 'a sender discards allergy warnings',
    invariant: 'due-warning-is-sent',
    defect: {
      wrapSendText: (sendText) => async (text) =>
        isWarningText(text.content) ? ACCEPTED : sendText(text),
    },
  },
  {
    description: 'a sender retries failed calls',
    invariant: 'texts-are-sent-once-in-order',
    defect: {
      wrapSendText: (sendText) => async (text) => {
        const result = await sendText(text);
        return result.status === 'failed' ? sendText(text) : result;
      },
    },
  },
  {
    description: 'a sender makes each call twice in parallel',
    invariant: 'texts-to-a-recipient-do-not-overlap',
    defect: {
      wrapSendText: (sendText) => async (text) => {
        const [result] = await Promise.all([sendText(text), sendText(text)]);
        return result;
      },
    },
  },
  {
    description: 'a sender reports failed calls as accepted',
    invariant: 'delivery-shows-gateway-result',
    defect: { wrapSendText: (sendText) => (text) => sendText(text).then(() => ACCEPTED) },
  },
];

let server: SimulationServer;

beforeAll(async () => {
  server = await startSimulationServer();
  return server.close;
});

async function findViolation({ defect, invariant }: DefectCase): Promise<Violation | undefined> {
  for (let seed = 1; seed <= MAX_DAYS_PER_DEFECT; seed += 1) {
    const { violations } = await simulateDay(server, seed, defect);
    const violation = violations.find((candidate) => candidate.invariant === invariant);
    if (violation) return violation;
  }
  return undefined;
}

for (const defectCase of DEFECT_CASES) {
  test(`${defectCase.invariant} fails when ${defectCase.description}`, async () => {
    expect(await findViolation(defectCase)).toBeDefined();
  });
}
