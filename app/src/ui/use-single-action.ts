import { useRef, useState } from 'react';

export type Action = () => unknown;

interface SingleAction {
  readonly runAction: () => void;
  readonly isRunning: boolean;
}

/** Ignores calls while a promise returned by `action` is pending. `action` handles its own errors. */
export function useSingleAction(action: Action): SingleAction {
  // A ref, because several taps can arrive before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    setRunning(true);
    void result.finally(() => setRunning(false));
  }

  return { runAction, isRunning };
}
