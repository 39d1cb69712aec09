import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseJson } from '@snackbox/core/json';
import { LOCAL_CONFIG, type LocalServerOptions } from '@snackbox/dev/runner/local-server';
import * as v from 'valibot';

const SOURCE_ENTRY_FILE = path.join(import.meta.dirname, '../../server/src/main.ts');

const ListeningLine = v.object({ msg: v.literal('Server listening'), url: v.string() });

type Environment = Readonly<Record<string, string>>;

export interface ServerProcessOptions extends Pick<
  LocalServerOptions,
  'databaseUrl' | 'smtpServer' | 'gateway'
> {
  /** A build's `server/main.mjs`, to run instead of the source. */
  readonly builtEntryFile?: string;
  /** Replaces or adds variables, such as `LOG_LEVEL` or `NODE_OPTIONS`. */
  readonly environment?: Environment;
  /** Added to the process's `Date.now()`. */
  readonly clockOffsetMs?: number;
  /** Receives each line of stdout and stderr. */
  readonly onOutputLine?: (line: string) => void;
}

interface RunningProcess {
  readonly url: string;
  readonly getPid: () => number | undefined;
  /** Resolves with the exit code, which is null if `signal` ended the process. */
  readonly stopWithSignal: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** The server's production entry point, as a child process on a free loopback port. */
export interface ServerProcess extends RunningProcess {
  /** Kills the process. Does nothing if it has exited. */
  readonly close: () => Promise<void>;
  /** Kills the process and starts another on the same port. */
  readonly restart: (environmentChanges?: Environment) => Promise<void>;
}

function buildEnvironment(options: ServerProcessOptions): Environment {
  return {
    DATABASE_URL: options.databaseUrl,
    DATABASE_POOL_SIZE: '5',
    PORT: '0',
    SESSION_SECRET: LOCAL_CONFIG.sessionSecret,
    SMTP_URL: options.smtpServer.url,
    MAIL_FROM: 'snackbox@example.com',
    SMS_GATEWAY: 'http',
    SMS_URL: options.gateway.url,
    SMS_COUNTRIES: LOCAL_CONFIG.smsCountries.join(),
    SMS_DAILY_LIMIT: String(LOCAL_CONFIG.smsDailyLimit),
    ...options.environment,
  };
}

function buildNodeArguments({ builtEntryFile, clockOffsetMs }: ServerProcessOptions): string[] {
  const entryArguments = builtEntryFile ? [builtEntryFile] : ['--import=tsx', SOURCE_ENTRY_FILE];
  if (!clockOffsetMs) return entryArguments;
  const clockModule = `const { now } = Date; Date.now = () => now() + ${clockOffsetMs};`;
  return [`--import=data:text/javascript,${clockModule}`, ...entryArguments];
}

/** Rejects with the process's output if it exits before it listens. */
async function spawnServer(options: ServerProcessOptions): Promise<RunningProcess> {
  // Only these are inherited, so that a developer's own server settings cannot reach a test.
  const inheritedVariables = Object.entries(process.env).filter(([name]) => /^(PG|TZ$)/.test(name));
  const child = spawn(process.execPath, buildNodeArguments(options), {
    env: { ...Object.fromEntries(inheritedVariables), ...buildEnvironment(options) },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  const stdout = createInterface(child.stdout);
  const stderr = createInterface(child.stderr);
  for (const lines of [stdout, stderr]) lines.on('line', (line) => options.onOutputLine?.(line));

  const url = await new Promise<string>((resolve, reject) => {
    const errorLines: string[] = [];
    stderr.on('line', (line) => errorLines.push(line));
    stdout.on('line', (line) => {
      const listeningLine = parseJson(ListeningLine, line);
      if (listeningLine) resolve(listeningLine.url);
    });
    child.once('close', (code) => {
      reject(new Error(`The server exited with code ${code}:\n${errorLines.join('\n')}`));
    });
  });

  return {
    url,
    getPid: () => child.pid,
    stopWithSignal: (signal) => {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Resolves once the server logs that it listens, so `LOG_LEVEL` must be `info` or `debug`. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  let current = await spawnServer(options);
  const { url } = current;

  async function close(): Promise<void> {
    await current.stopWithSignal('SIGKILL');
  }

  async function restart(environmentChanges?: Environment): Promise<void> {
    await close();
    const environment = { ...options.environment, PORT: new URL(url).port, ...environmentChanges };
    current = await spawnServer({ ...options, environment });
  }

  return {
    url,
    getPid: () => current.getPid(),
    stopWithSignal: (signal) => current.stopWithSignal(signal),
    close,
    restart,
  };
}
