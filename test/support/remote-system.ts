import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { OutgoingText } from '@snackbox/server/texts/sender';

export interface SystemState {
  readonly serverUrl: string;
  /** The one-time code in the latest mail. Empty before the first one. */
  readonly latestCode: string;
  readonly texts: readonly OutgoingText[];
}

export interface RemoteSystem {
  readonly getState: () => SystemState;
  readonly close: () => Promise<void>;
}

/** Runs the real server in a child process, because React Native's jest presets cannot load it. */
export async function startRemoteSystem(): Promise<RemoteSystem> {
  const child = fork(require.resolve('./remote-system-entry'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  let state: SystemState = { serverUrl: '', latestCode: '', texts: [] };
  child.on('message', (changes: Partial<SystemState>) => {
    state = { ...state, ...changes };
  });

  await Promise.race([once(child, 'message'), exit]);
  if (state.serverUrl === '') {
    throw new Error(`The system process exited with code ${child.exitCode}`);
  }

  async function close(): Promise<void> {
    child.disconnect();
    await exit;
  }

  return { getState: () => state, close };
}
