import {
  MAX_DAILY_TEST_TEXTS_PER_NUMBER,
  MAX_DAILY_TEXTS_PER_HOUSEHOLD,
} from '@snackbox/core/limits';
import type { TextFailureCode } from '@snackbox/core/records/delivery';
import { parseTextableNumber } from '@snackbox/core/rules/phone-number';
import { DAY_MS, HOUR_MS } from '../scheduling/clock';
import type { Services } from '../services';
import { formatText } from './formatting';
import type { ClaimedText } from './queue';
import { createFailedResult, type SendResult } from './sender';

const MAX_QUEUE_TIME_MS = HOUR_MS;

export type TextResult = SendResult | { readonly status: 'cancelled' };

type AttemptServices = Pick<Services, 'sender' | 'rateLimiter' | 'clock' | 'config'>;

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

/** Makes the text's one attempt, unless a check on the current state forbids it. */
export async function attemptText(
  services: AttemptServices,
  text: ClaimedText,
): Promise<TextResult> {
  const { recipient, request, language } = text;
  if (!recipient?.enabled || recipient.phoneRevision !== request.delivery.phoneRevision) {
    return { status: 'cancelled' };
  }
  const failureCode = await findReasonNotToSend(services, text, recipient.phone);
  if (failureCode) return createFailedResult(failureCode);

  const { multiplicationSign } = services.config;
  const content = formatText(request, { language, multiplicationSign });
  return services.sender.sendText({ recipient: recipient.phone, content });
}
