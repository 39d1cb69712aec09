import * as v from 'valibot';

/** The HTTP status of each error that the server reports. */
export const ERROR_STATUS = {
  'invalid-request': 400,
  'code-invalid': 400,
  'invite-invalid': 400,
  'photo-invalid': 400,
  /** The token is missing, invalid, idle for too long or unknown. The device keeps its data. */
  'session-expired': 401,
  /** The session was ended on purpose. The device deletes its data. */
  'session-revoked': 401,
  'not-a-member': 403,
  'not-found': 404,
  'already-in-household': 409,
  'member-limit-reached': 409,
  'photo-limit-reached': 409,
  /** The caller is the last member, but the request did not agree to deleting the household. */
  'last-member': 409,
  'box-changed': 409,
  'payload-too-large': 413,
  'update-needed': 426,
  'rate-limited': 429,
  'server-error': 500,
  'mail-unavailable': 503,
} as const;

type ServerErrorCode = keyof typeof ERROR_STATUS;

export const ErrorResponse = v.object({
  error: v.picklist(Object.keys(ERROR_STATUS) as ServerErrorCode[]),
  /** For developers. The app shows its own translated message for `error`. */
  message: v.string(),
});
export type ErrorResponse = v.InferOutput<typeof ErrorResponse>;

/** `unreachable` covers every result that is not this API's own, such as a captive portal's page. */
export type ApiErrorCode = ServerErrorCode | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function getApiErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'unreachable';
}
