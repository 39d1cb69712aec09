import { parseJson } from '@snackbox/core/json';
import type { TextFailureCode } from '@snackbox/core/records/delivery';
import { normalizeLine } from '@snackbox/core/records/name';
import * as v from 'valibot';
import type { Clock } from '../../scheduling/clock';
import {
  createFailedResult,
  SEND_TIMEOUT_MS,
  type OutgoingText,
  type Sender,
  type SendResult,
} from '../sender';

const MAX_DETAIL_LENGTH = 200;

const FORMATTED_NUMBER = /[+(]?\d(?:[\s().-]{0,2}\d)*/g;

/** A number's last digits are the same in its national and international formats. */
const PHONE_SUFFIX_LENGTH = 6;

const FAILURE_CODES_BY_STATUS = new Map<number, TextFailureCode>([
  [402, 'no-credit'],
  // A proxy got no valid response in time, but the gateway behind it may have sent the text.
  [502, 'may-have-arrived'],
  [504, 'may-have-arrived'],
]);

const ErrorBody = v.object({ code: v.optional(v.unknown()), message: v.optional(v.string()) });

/** The errors of `fetch` that occur before any byte of the request is sent. */
const ConnectionError = v.object({
  cause: v.object({
    code: v.picklist([
      'ENOTFOUND',
      'EAI_AGAIN',
      'ECONNREFUSED',
      'UND_ERR_CONNECT_TIMEOUT',
      'CERT_HAS_EXPIRED',
      'DEPTH_ZERO_SELF_SIGNED_CERT',
      'ERR_TLS_CERT_ALTNAME_INVALID',
    ]),
  }),
});

/** What differs between SMS gateways. Each takes one POST per text and accepts it with a 2xx. */
export interface Gateway {
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly buildBody: (text: OutgoingText) => string;
  /** Maps the `code` in an error response to a failure that a parent can act on. */
  readonly failureCodes?: ReadonlyMap<unknown, TextFailureCode>;
}

/** A gateway's message is stored in the box, which outlives the recipient. */
function maskPhoneNumber(message: string, phone: string): string {
  const suffix = phone.slice(-PHONE_SUFFIX_LENGTH);
  return message.replace(FORMATTED_NUMBER, (number) =>
    number.replace(/\D/g, '').includes(suffix) ? '***' : number,
  );
}

function parseRejection(gateway: Gateway, phone: string, status: number, body: string): SendResult {
  const { code, message = `HTTP ${status}` } = parseJson(ErrorBody, body) ?? {};
  const failureCode = gateway.failureCodes?.get(code) ?? FAILURE_CODES_BY_STATUS.get(status);
  const detail = normalizeLine(maskPhoneNumber(message, phone).slice(0, MAX_DETAIL_LENGTH));
  return createFailedResult(failureCode ?? 'gateway-rejected', detail);
}

/** Uses `fetch` and not a vendor's SDK, which may retry a request and so send a text twice. */
export function createGatewaySender(gateway: Gateway, clock: Clock): Sender {
  async function sendText(text: OutgoingText): Promise<SendResult> {
    const abortController = new AbortController();
    const cancelTimeout = clock.startTimer(SEND_TIMEOUT_MS, () => abortController.abort());
    try {
      const response = await fetch(gateway.url, {
        method: 'POST',
        headers: gateway.headers,
        body: gateway.buildBody(text),
        redirect: 'manual',
        signal: abortController.signal,
      });
      // The status alone decides, so an unreadable body does not change the result.
      const body = await response.text().catch(() => '');
      if (response.ok) return { status: 'accepted' };
      return parseRejection(gateway, text.recipient, response.status, body);
    } catch (error) {
      const isUnsent = v.is(ConnectionError, error);
      return createFailedResult(isUnsent ? 'gateway-unreachable' : 'may-have-arrived');
    } finally {
      cancelTimeout();
    }
  }

  return { sendText };
}
