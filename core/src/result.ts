export interface Success<Value> {
  readonly ok: true;
  readonly value: Value;
}

interface Failure<Code extends string> {
  readonly ok: false;
  readonly code: Code;
}

/** The return type of an operation whose failures are expected and handled by the caller. */
export type Result<Value, Code extends string> = Success<Value> | Failure<Code>;

export function createSuccess<Value>(value: Value): Success<Value> {
  return { ok: true, value };
}

export function createFailure<Code extends string>(code: Code): Failure<Code> {
  return { ok: false, code };
}
