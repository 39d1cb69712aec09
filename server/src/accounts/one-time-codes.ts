import { randomInt } from 'node:crypto';
import { ONE_TIME_CODE_LENGTH } from '@snackbox/core/api/credentials';
import { ApiError } from '@snackbox/core/api/errors';
import type { Tables } from '../database/tables';
import { computeKeyedHash } from '../keyed-hash';
import { getClientNetwork } from '../limits/client-network';
import type { RateLimit } from '../limits/rate-limiter';
import { HOUR_MS, MINUTE_MS } from '../scheduling/clock';
import type { Services } from '../services';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

interface CodeLimits {
  readonly perClient: RateLimit;
  readonly perEmail: RateLimit;
}

const REQUEST_LIMITS: CodeLimits = {
  perClient: { name: 'code requests per client and hour', maxUses: 60, windowMs: HOUR_MS },
  perEmail: { name: 'code requests per address and hour', maxUses: 10, windowMs: HOUR_MS },
};

// An attempt counts before its code is compared, so parallel guesses cannot exceed these.
const ATTEMPT_LIMITS: CodeLimits = {
  perClient: { name: 'code attempts per client and hour', maxUses: 100, windowMs: HOUR_MS },
  perEmail: { name: 'code attempts per address and hour', maxUses: 15, windowMs: HOUR_MS },
};

type CodeServices = Pick<Services, 'database' | 'rateLimiter' | 'clock' | 'config'>;

interface CodeRequest {
  readonly purpose: Tables['oneTimeCodes']['purpose'];
  readonly email: string;
  readonly ipAddress: string;
}

export class CodeInvalidError extends ApiError {
  constructor() {
    super('code-invalid', 'The code is wrong, expired or already used');
  }
}

async function enforceLimits(
  { rateLimiter }: CodeServices,
  { purpose, email, ipAddress }: CodeRequest,
  limits: CodeLimits,
): Promise<void> {
  // The client comes first, so that a blocked client cannot use up the limits of more addresses.
  await rateLimiter.enforceLimit(limits.perClient, `${purpose} ${getClientNetwork(ipAddress)}`);
  await rateLimiter.enforceLimit(limits.perEmail, `${purpose} ${email}`);
}

/** Returns a new code, which replaces the previous one for the same address and purpose. */
export async function issueCode(services: CodeServices, request: CodeRequest): Promise<string> {
  const { database, clock, config } = services;
  const { purpose, email } = request;
  await enforceLimits(services, request, REQUEST_LIMITS);

  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
  const columns = {
    codeHash: computeKeyedHash(config.sessionSecret, [purpose, email, code]),
    attemptCount: 0,
    expiresAt: clock.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await database
    .insertInto('oneTimeCodes')
    .values({ email, purpose, ...columns })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(columns))
    .execute();
  return code;
}

/** Uses `code` up, or rejects with `code-invalid`. */
export async function redeemCode(
  services: CodeServices,
  request: CodeRequest,
  code: string,
): Promise<void> {
  const { database, clock, config } = services;
  const { purpose, email } = request;
  await enforceLimits(services, request, ATTEMPT_LIMITS);

  const { numUpdatedRows } = await database
    .updateTable('oneTimeCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where((builder) => builder.and({ email, purpose }))
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', clock.getTime())
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new CodeInvalidError();

  const codeHash = computeKeyedHash(config.sessionSecret, [purpose, email, code]);
  const { numDeletedRows } = await database
    .deleteFrom('oneTimeCodes')
    .where((builder) => builder.and({ email, purpose, codeHash }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new CodeInvalidError();
}
