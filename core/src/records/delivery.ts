import * as v from 'valibot';
import { Count, Id, Timestamp } from './primitives';

const TEXT_FAILURE_CODES = [
  // The request may have reached the gateway: a timeout, a cut connection or a server crash.
  'may-have-arrived',
  'gateway-rejected',
  'gateway-unreachable',
  'recipient-opted-out',
  'number-not-textable',
  'country-not-allowed',
  'no-credit',
  'household-limit-reached',
  'test-limit-reached',
  'server-limit-reached',
  'expired',
] as const;
export type TextFailureCode = (typeof TEXT_FAILURE_CODES)[number];

export const TextFailure = v.object({
  code: v.picklist(TEXT_FAILURE_CODES),
  /** The gateway's own message, untranslated. */
  detail: v.nullable(v.string()),
});
export type TextFailure = v.InferOutput<typeof TextFailure>;

/** The state of the latest attempt to send a text to one recipient. */
export const Delivery = v.object({
  /** Starts at 1 and increases with each text. */
  attempt: Count,
  /** The recipient's `phoneRevision` when the text was queued. */
  phoneRevision: Count,
  /** `pending` covers both a queued text and one whose gateway request is in flight. */
  status: v.picklist(['pending', 'accepted', 'failed', 'cancelled']),
  failure: v.nullable(TextFailure),
  completedAt: v.nullable(Timestamp),
});
export type Delivery = v.InferOutput<typeof Delivery>;

export const BoxDelivery = v.object({
  /** A `box` text lists the contents; a `warning` names only the snacks that allergies rule out. */
  kind: v.picklist(['box', 'warning']),
  recipientId: Id,
  /** `getContentsKey` of the contents that the text lists. */
  contentsKey: v.string(),
  ...Delivery.entries,
});
export type BoxDelivery = v.InferOutput<typeof BoxDelivery>;
