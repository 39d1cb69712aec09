const MAX_BATCH_SIZE = 200;

interface PendingCall<Input, Output> {
  readonly input: Input;
  readonly resolve: (output: Output | undefined) => void;
  readonly reject: (error: unknown) => void;
}

/**
 * Combines the calls made while `runBatch` is busy into its next batch. There is no timer, so an
 * idle server adds no latency. A call resolves to undefined if the result has no entry for it.
 */
export function createBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<ReadonlyMap<Input, Output>>,
): (input: Input) => Promise<Output | undefined> {
  const pendingCalls: PendingCall<Input, Output>[] = [];
  let isRunning = false;

  async function runPendingCalls(): Promise<void> {
    isRunning = true;
    while (pendingCalls.length > 0) {
      const calls = pendingCalls.splice(0, MAX_BATCH_SIZE);
      try {
        const outputs = await runBatch(calls.map((call) => call.input));
        for (const call of calls) call.resolve(outputs.get(call.input));
      } catch (error) {
        for (const call of calls) call.reject(error);
      }
    }
    isRunning = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      pendingCalls.push({ input, resolve, reject });
      if (!isRunning) void runPendingCalls();
    });
}
