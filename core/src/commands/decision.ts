import * as v from 'valibot';
import { ConfirmationConflict, type BoxKey } from '../records/box';
import type { Changes } from '../records/changes';
import type { BoxDelivery, Delivery } from '../records/delivery';
import type { HouseholdState } from '../records/household-state';
import type { PackingItem } from '../rules/contents';

export const RejectionCode = v.picklist([
  'malformed-command',
  'household-not-found',
  'child-not-found',
  'snack-not-found',
  'recipient-not-found',
  'child-limit-reached',
  'snack-limit-reached',
  'recipient-limit-reached',
  'phone-invalid',
  'phone-not-textable',
  'phone-duplicate',
  'recipient-disabled',
  'box-empty',
  'too-many-of-snack',
  'box-changed',
  'allergen-changed',
  'allergen-limit-reached',
  ...ConfirmationConflict.options,
]);
export type RejectionCode = v.InferOutput<typeof RejectionCode>;

/** Holds no allergy warnings: the server determines them just before it sends the text. */
export interface BoxTextRequest extends BoxKey {
  readonly kind: BoxDelivery['kind'];
  readonly recipientId: string;
  readonly delivery: BoxDelivery;
  readonly childName: string;
  readonly items: readonly PackingItem[];
}

export interface TestTextRequest {
  readonly kind: 'test';
  readonly recipientId: string;
  readonly delivery: Delivery;
}

/** A text for the server to format and queue. A device ignores these. */
export type TextRequest = BoxTextRequest | TestTextRequest;

export interface CommandContext {
  readonly state: HouseholdState;
  readonly commandId: string;
  readonly timestamp: number;
}

export interface Decision {
  /** Null when the command is accepted. */
  readonly rejection: RejectionCode | null;
  readonly changes: Changes;
  readonly texts: readonly TextRequest[];
}

export function acceptCommand(changes: Changes, texts: readonly TextRequest[] = []): Decision {
  return { rejection: null, changes, texts };
}

/** Accepts a command that has no effect and needs no explanation, such as a repeated deletion. */
export function ignoreCommand(): Decision {
  return acceptCommand({});
}

/** `changes` records the rejection where other devices need to see it. */
export function rejectCommand(rejection: RejectionCode, changes: Changes = {}): Decision {
  return { rejection, changes, texts: [] };
}
