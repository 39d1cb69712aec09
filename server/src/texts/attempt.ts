import {
  MAX_DAILY_TEST_TEXTS_PER_NUMBER,
  MAX_DAILY_TEXTS_PER_HOUSEHOLD,
} from '@snackbox/core/limits';
import type { TextFailureCode } from '@snackbox/core/records/delivery';
import { getBox } from '@snackbox/core/records/household-state';
import type { AllergyWarning } from '@snackbox/core/rules/allergies';
import { countAttempts } from '@snackbox/core/rules/deliveries';
import { parseTextableNumber } from '@snackbox/core/rules/phone-number';
import { DAY_MS, HOUR_MS } from '../scheduling/clock';
import type { Services } from '../services';
import { listTextWarnings, readBoxState } from './box-state';
import { formatText } from './formatting';
import type { ClaimedText } from './queue';
import { createFailedResult, SEND_TIMEOUT_MS, type OutgoingText, type SendResult } from './sender';

const MAX_QUEUE_TIME_MS = HOUR_MS;

export type TextResult = SendResult | { readonly status: 'cancelled' };

type AttemptServices = Pick<
  Services,
  'database' | 'sender' | 'rateLimiter' | 'clock' | 'config' | 'logger'
>;

/** Counts from the narrowest limit to the widest, so a refused text uses up no one else's. */
async function findExceededLimit(
  { rateLimiter, config }: AttemptServices,
  { householdId, request }: ClaimedText,
  phone: string,
): Promise<TextFailureCode | null> {
  async function exceedsLimit(subject: string, maxUses: number): Promise<boolean> {
    const limit = { name: 'texts per day', maxUses, windowMs: DAY_MS };
    return !(await rateLimiter.tryConsume(limit, subject));
  }

  if (request.kind === 'test' && (await exceedsLimit(phone, MAX_DAILY_TEST_TEXTS_PER_NUMBER))) {
    return 'test-limit-reached';
  }
  if (await exceedsLimit(householdId, MAX_DAILY_TEXTS_PER_HOUSEHOLD)) {
    return 'household-limit-reached';
  }
  if (await exceedsLimit('server', config.smsDailyLimit)) return 'server-limit-reached';
  return null;
}

async function findReasonNotToSend(
  services: AttemptServices,
  text: ClaimedText,
  phone: string,
): Promise<TextFailureCode | null> {
  if (services.clock.getTime() - text.queuedAt > MAX_QUEUE_TIME_MS) return 'expired';
  const number = parseTextableNumber(phone);
  if (!number.ok) return 'number-not-textable';
  if (!services.config.smsCountries.includes(number.value.region)) return 'country-not-allowed';
  return findExceededLimit(services, text, phone);
}

/** Returns none for a warning text that a later delivery to the same recipient supersedes. */
async function readWarnings(
  { database }: AttemptServices,
  { householdId, request, hasAllergies }: ClaimedText,
): Promise<AllergyWarning[]> {
  if (request.kind === 'test' || !hasAllergies) return [];
  const state = await readBoxState(database, householdId, [request]);
  const attemptCount = countAttempts(getBox(state.boxes, request), request.recipientId);
  const isSuperseded = request.kind === 'warning' && request.delivery.attempt < attemptCount;
  return isSuperseded ? [] : listTextWarnings(state, request);
}

/** Returns what to send, or the text's result if a check on the current state forbids sending. */
async function prepareText(
  services: AttemptServices,
  text: ClaimedText,
): Promise<OutgoingText | TextResult> {
  const { recipient, request, language } = text;
  if (!recipient?.enabled || recipient.phoneRevision !== request.delivery.phoneRevision) {
    return { status: 'cancelled' };
  }
  const warnings = await readWarnings(services, text);
  if (request.kind === 'warning' && warnings.length === 0) return { status: 'cancelled' };

  const failureCode = await findReasonNotToSend(services, text, recipient.phone);
  if (failureCode) return createFailedResult(failureCode);

  // Past its deadline the text shows as failed, and a parent may resend it.
  if (services.clock.getTime() + SEND_TIMEOUT_MS > text.deadline) {
    services.logger.error({ textId: text.id }, 'Checks left too little time before the deadline');
    return createFailedResult('gateway-unreachable');
  }

  const { multiplicationSign } = services.config;
  const content = formatText(request, { language, multiplicationSign }, warnings);
  return { recipient: recipient.phone, content };
}

/** Makes the text's one attempt. Never rejects. */
export async function attemptText(
  services: AttemptServices,
  text: ClaimedText,
): Promise<TextResult> {
  const prepared = await prepareText(services, text).catch((error: unknown) => {
    services.logger.error({ error, textId: text.id }, 'Text failed before the gateway request');
    return createFailedResult('gateway-unreachable');
  });
  return 'status' in prepared ? prepared : services.sender.sendText(prepared);
}
