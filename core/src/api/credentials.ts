import * as v from 'valibot';
import { normalizeLine } from '../records/name';

export const ONE_TIME_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 6;

/** Omits characters that are easily confused: 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

const MAX_EMAIL_LENGTH = 254;

/** Converts full-width characters and removes the separators that people type or paste. */
function normalizeCode(input: string): string {
  return normalizeLine(input)
    .normalize('NFKC')
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

export const EmailAddress = v.pipe(
  v.string(),
  v.transform(normalizeLine),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
  // RFC 5322 allows "anna@gmail", which in practice is a typing error.
  v.regex(/@.+\./),
);

export const OneTimeCode = v.pipe(
  v.string(),
  v.transform(normalizeCode),
  v.digits(),
  v.length(ONE_TIME_CODE_LENGTH),
);

export const InviteCode = v.pipe(
  v.string(),
  v.transform(normalizeCode),
  v.regex(/^[A-Z0-9]*$/),
  v.length(INVITE_CODE_LENGTH),
);
