import type { KeyValueStore } from '@snackbox/core/sync/key-value-store';
import type { SyncTransport } from '@snackbox/core/sync/transport';
import type { Sender } from '@snackbox/server/texts/sender';
import type { FaultInjector } from './faults';
import type { Random } from './random';
import type { Scheduler } from './scheduler';
import type { Trace } from './trace';

type Decorator<Target> = (target: Target) => Target;

/** Unlike a fault, a defect breaks a contract that the product relies on, to test an invariant. */
export interface Defect {
  readonly wrapSendRequest?: Decorator<SyncTransport['sendRequest']>;
  readonly wrapWriteEntries?: Decorator<KeyValueStore['writeEntries']>;
  readonly wrapSendText?: Decorator<Sender['sendText']>;
}

/** What all parts of one simulated day share. */
export interface DayContext {
  readonly random: Random;
  readonly scheduler: Scheduler;
  readonly faults: FaultInjector;
  readonly trace: Trace;
  readonly defect: Defect;
}
