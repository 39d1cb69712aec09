import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getApiErrorCode, type ApiErrorCode } from '@snackbox/core/api/errors';
import { MAX_MEMBERS } from '@snackbox/core/limits';
import { REJECTION_MESSAGES } from './rejection-messages';

export type ApiErrorMessages = Readonly<Partial<Record<ApiErrorCode, MessageDescriptor>>>;

const API_ERROR_MESSAGES: ApiErrorMessages = {
  unreachable: msg`Can't reach the server. Check your connection and try again.`,
  'code-invalid': msg`That code is wrong or has expired. Check it, or ask for a new one.`,
  'invite-invalid': msg`That invite code is wrong or has expired. The current one is in the other parent's Settings.`,
  'rate-limited': msg`Too many tries. Please try again in an hour.`,
  'mail-unavailable': msg`The email couldn't be sent. Check the address, or try again later.`,
  'already-in-household': msg`You already belong to another household. Sign in again to open it.`,
  'member-limit-reached': msg`A household can have up to ${MAX_MEMBERS} members.`,
  'last-member': msg`You are now the last member, so this would delete the household. Confirm again to go ahead.`,
  'box-changed': REJECTION_MESSAGES['box-changed'],
};

const UNEXPECTED_ERROR_MESSAGE = msg`Something went wrong. Please try again.`;

export function getApiErrorMessage(
  error: unknown,
  overrides: ApiErrorMessages = {},
): MessageDescriptor {
  const code = getApiErrorCode(error);
  return overrides[code] ?? API_ERROR_MESSAGES[code] ?? UNEXPECTED_ERROR_MESSAGE;
}
