import type { TextFailure, TextFailureCode } from '@snackbox/core/records/delivery';

export const SEND_TIMEOUT_MS = 10_000;

export interface OutgoingText {
  /** In E.164 format. */
  readonly recipient: string;
  readonly content: string;
}

export type SendResult =
  { readonly status: 'accepted' } | { readonly status: 'failed'; readonly failure: TextFailure };

export interface Sender {
  /** Makes one gateway request, without retries. Resolves within `SEND_TIMEOUT_MS`; never rejects. */
  readonly sendText: (text: OutgoingText) => Promise<SendResult>;
}

export function createFailedResult(
  code: TextFailureCode,
  detail: string | null = null,
): SendResult {
  return { status: 'failed', failure: { code, detail } };
}
