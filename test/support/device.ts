import { randomUUID } from 'node:crypto';
import type { Command } from '@snackbox/core/commands/command';
import type { Box } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Child } from '@snackbox/core/records/child';
import { getBox, type Table } from '@snackbox/core/records/household-state';
import type { Snack } from '@snackbox/core/records/snack';
import { getLocalDate } from '@snackbox/core/rules/box-date';
import { hasConfirmation, type ConfirmedBox } from '@snackbox/core/rules/confirmation';
import { getBoxStatus, type BoxStatus } from '@snackbox/core/rules/deliveries';
import type { Runtime } from '@snackbox/core/runtime';
import { openSyncClient, type SyncClient } from '@snackbox/core/sync/client';
import type { SyncState } from '@snackbox/core/sync/local-state';
import { buildConfirmBox } from '@snackbox/dev/runner/seeding';
import { systemClock, type Clock } from '@snackbox/server/scheduling/clock';
import { MemoryStore } from '../fakes/memory-store';
import { createFaultableNetwork, type FaultableNetwork } from './network';
import type { Parent } from './parent';

/** The app's sync client without screens. Records are found by name, and boxes are today's. */
export interface TestDevice extends SyncClient {
  readonly parent: Parent;
  readonly network: FaultableNetwork;
  readonly storage: MemoryStore;
  readonly getState: () => SyncState;
  readonly getToday: () => CalendarDate;
  readonly getChild: (name: string) => Child;
  readonly getSnack: (name: string) => Snack;
  readonly getBox: (childName: string) => Box;
  /** Like `getBox`, but throws if the box has no confirmation. */
  readonly getConfirmedBox: (childName: string) => ConfirmedBox;
  readonly getBoxStatus: (childName: string) => BoxStatus;
  /** Like `submitCommand`, but throws if the device itself rejects the command. */
  readonly runCommand: (command: Command) => Promise<void>;
  readonly confirmBox: (childName: string, snackNames: readonly string[]) => Promise<void>;
}

function getByName<Row extends { name: string }>(table: Table<Row>, name: string): Row {
  const record = [...table.values()].find((candidate) => candidate.name === name);
  if (!record) throw new Error(`The device has no record named ${name}`);
  return record;
}

/** To simulate a restart, close a device and open another on its `storage`. */
export async function openDevice(
  parent: Parent,
  clock: Clock,
  storage = new MemoryStore(),
): Promise<TestDevice> {
  const network = createFaultableNetwork(parent.transport);
  const runtime: Runtime = {
    getTime: clock.getTime,
    // Real timers, so that a jump of the clock does not time the device's socket out.
    startTimer: systemClock.startTimer,
    createId: randomUUID,
    getRandomFraction: () => 0,
  };
  const client = await openSyncClient({
    householdId: parent.householdId,
    keyValueStore: storage,
    transport: network,
    runtime,
  });
  const { getState } = client.store;

  function getToday(): CalendarDate {
    return getLocalDate(clock.getTime());
  }

  function getChild(name: string): Child {
    return getByName(getState().view.children, name);
  }

  function getSnack(name: string): Snack {
    return getByName(getState().view.snacks, name);
  }

  function getTodaysBox(childName: string): Box {
    const boxKey = { childId: getChild(childName).id, date: getToday() };
    return getBox(getState().view.boxes, boxKey);
  }

  function getConfirmedBox(childName: string): ConfirmedBox {
    const box = getTodaysBox(childName);
    if (!hasConfirmation(box)) throw new Error(`The box of ${childName} has no confirmation`);
    return box;
  }

  async function runCommand(command: Command): Promise<void> {
    const result = await client.submitCommand(command);
    if (!result.ok) throw new Error(`The device rejected ${command.type}: ${result.code}`);
  }

  function confirmBox(childName: string, snackNames: readonly string[]): Promise<void> {
    const { childId, date } = getTodaysBox(childName);
    return runCommand(buildConfirmBox(snackNames.map(getSnack), { childId, date }));
  }

  client.start();
  await client.requestSnapshot();
  return {
    ...client,
    parent,
    network,
    storage,
    getState,
    getToday,
    getChild,
    getSnack,
    getBox: getTodaysBox,
    getConfirmedBox,
    getBoxStatus: (childName) => getBoxStatus(getTodaysBox(childName), getState().view),
    runCommand,
    confirmBox,
  };
}
