/** Small enough that this process works on one batch while PostgreSQL works on another. */
const MAX_BATCH_SIZE = 100;

interface PendingCall<Input, Output> {
  readonly input: Input;
  readonly resolve: (output: Output) => void;
  readonly reject: (error: unknown) => void;
}

/**
 * Combines the calls made while `runBatch` is busy into its next batch. There is no timer, so an
 * idle server adds no latency. `runBatch` returns one output per input, in the same order.
 */
export function createBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const pendingCalls: PendingCall<Input, Output>[] = [];
  let isRunning = false;

  async function runPendingCalls(): Promise<void> {
    while (pendingCalls.length > 0) {
      const calls = pendingCalls.splice(0, MAX_BATCH_SIZE);
      try {
        const outputs = await runBatch(calls.map((call) => call.input));
        outputs.forEach((output, index) => calls[index]?.resolve(output));
      } catch (error) {
        for (const call of calls) call.reject(error);
      }
    }
    isRunning = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      pendingCalls.push({ input, resolve, reject });
      if (isRunning) return;
      isRunning = true;
      // Deferred, so that the calls that another batch's results cause share a batch too.
      process.nextTick(runPendingCalls);
    });
}
