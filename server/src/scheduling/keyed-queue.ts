type RunInOrder = <Result>(key: string, runTask: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks that share a key one after another, and those of different keys concurrently. */
export function createKeyedQueue(): RunInOrder {
  /** Has an entry while one of the key's tasks runs. */
  const waitersByKey = new Map<string, (() => void)[]>();

  return async (key, runTask) => {
    const waiters = waitersByKey.get(key);
    if (waiters) await new Promise<void>((resolve) => waiters.push(resolve));
    else waitersByKey.set(key, []);

    try {
      return await runTask();
    } finally {
      const resumeNextTask = waitersByKey.get(key)?.shift();
      if (resumeNextTask) resumeNextTask();
      else waitersByKey.delete(key);
    }
  };
}
