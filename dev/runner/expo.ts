import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const POLL_INTERVAL_MS = 200;

/** Run with Node itself, because `npx` would not pass a signal on to it. */
const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export interface ExpoProject {
  /** Relative to the repository's root. */
  readonly directory: string;
  readonly flags: readonly string[];
  /** Whether Expo shows its QR code and reads the keyboard. */
  readonly isInteractive: boolean;
}

interface ExpoProcess {
  /** Resolves to the exit code, or to null if a signal ended the process. */
  readonly exitCode: Promise<number | null>;
  readonly close: () => Promise<void>;
}

export function startExpo(project: ExpoProject, port: number, serverUrl: string): ExpoProcess {
  const expoArguments = [EXPO_CLI, 'start', '--port', String(port), ...project.flags];
  const child = spawn(process.execPath, expoArguments, {
    cwd: path.join(ROOT_DIRECTORY, project.directory),
    stdio: project.isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: project.isInteractive ? '0' : '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  async function close(): Promise<void> {
    child.kill();
    await exitCode;
  }

  return { exitCode, close };
}

/** Requests `urlPath` from Expo, retrying until it accepts connections or `signal` aborts. */
export async function fetchFromExpo(
  port: number,
  urlPath: string,
  signal: AbortSignal,
): Promise<Response> {
  try {
    return await fetch(new URL(urlPath, `http://localhost:${port}`), { signal });
  } catch {
    await delay(POLL_INTERVAL_MS, undefined, { signal });
    return fetchFromExpo(port, urlPath, signal);
  }
}
