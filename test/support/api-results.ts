import { ApiError, type ApiErrorCode } from '@snackbox/core/api/errors';

export type ResultCode = ApiErrorCode | 'ok';

export async function getResultCode(call: Promise<unknown>): Promise<ResultCode> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

/** Makes `callCount` calls in parallel, and counts each result code. */
export async function countParallelResults(
  callCount: number,
  makeCall: (index: number) => Promise<unknown>,
): Promise<Partial<Record<ResultCode, number>>> {
  const calls = Array.from({ length: callCount }, (_, index) => getResultCode(makeCall(index)));
  const counts: Partial<Record<ResultCode, number>> = {};
  for (const code of await Promise.all(calls)) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}
