// What a day records for the invariants to check. All times are the scheduler's, not a device's.
import type { Command } from '@snackbox/core/commands/command';
import type { ResendRequest } from '@snackbox/core/commands/resend';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { HouseholdState } from '@snackbox/core/records/household-state';
import type { SyncState } from '@snackbox/core/sync/local-state';
import type { CommandOutcome } from '@snackbox/core/sync/protocol';
import type { Rejection } from '@snackbox/core/sync/saved-state';
import type { OutgoingText, SendResult } from '@snackbox/server/texts/sender';

export interface DeviceObservation {
  readonly deviceName: string;
  readonly time: number;
  readonly today: CalendarDate;
  /** True until the device's clock is changed. A steady clock may be wrong by a constant. */
  readonly isClockSteady: boolean;
  readonly state: SyncState;
}

/** A command that a device put into its queue, and the device at that moment. */
export interface Submission extends DeviceObservation {
  readonly commandId: string;
  readonly command: Command;
}

interface SaveResult {
  readonly isSaved: boolean;
  readonly time: number;
}

export interface GatewayCall extends OutgoingText {
  readonly result: SendResult;
}

export type StepInput =
  | { readonly type: 'sync'; readonly outcomes: readonly CommandOutcome[] }
  | { readonly type: 'resend'; readonly boxId: string; readonly request: ResendRequest }
  | { readonly type: 'gateway-response'; readonly call: GatewayCall };

/** One input to the server, and all that the server did until it was idle again. */
export interface ServerStep {
  readonly index: number;
  readonly time: number;
  readonly input: StepInput;
  readonly before: HouseholdState;
  readonly after: HouseholdState;
  /** The version of `after`. */
  readonly version: number;
  readonly startedCalls: readonly GatewayCall[];
  readonly openCallCount: number;
}

export interface Trace {
  readonly observations: DeviceObservation[];
  readonly submissions: Submission[];
  /** By command id. A device that restarts during a save reports no result. */
  readonly saveResults: Map<string, SaveResult>;
  readonly dismissedRejections: Rejection[];
  readonly steps: ServerStep[];
  /** The server's records at each version, as its socket reported them. */
  readonly statesByVersion: Map<number, HouseholdState>;
}

export interface CompletedTrace extends Trace {
  readonly finalObservations: readonly DeviceObservation[];
  /** Read from the database. */
  readonly finalState: HouseholdState;
}

export function createTrace(): Trace {
  return {
    observations: [],
    submissions: [],
    saveResults: new Map(),
    dismissedRejections: [],
    steps: [],
    statesByVersion: new Map(),
  };
}
