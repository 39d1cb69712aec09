import pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../scheduling/clock';
import { startJob } from '../scheduling/job';
import { getConnectionConfig } from './connection';

const RECONNECT_INTERVAL_MS = 1000;

export interface ListenerDependencies {
  readonly databaseUrl: string;
  readonly clock: Clock;
  readonly logger: Logger;
}

interface Subscription {
  readonly channel: string;
  readonly onNotification: (payload: string | undefined) => void;
  readonly onDisconnect: () => void;
}

export interface Listener {
  /** While false, notifications are lost. */
  readonly isListening: () => boolean;
  readonly close: () => Promise<void>;
}

/** Keeps a `LISTEN` connection open. Rejects if the first connection fails. */
export async function openListener(
  { databaseUrl, clock, logger }: ListenerDependencies,
  { channel, onNotification, onDisconnect }: Subscription,
): Promise<Listener> {
  let activeClient: pg.Client | undefined;

  function handleError(client: pg.Client, error: Error): void {
    if (client !== activeClient) return;
    logger.warn({ error }, 'LISTEN connection failed');
    activeClient = undefined;
    void client.end();
    onDisconnect();
  }

  async function ensureConnection(): Promise<void> {
    if (activeClient) return;
    const client = new pg.Client(getConnectionConfig(databaseUrl));
    client.on('error', (error) => handleError(client, error));
    client.on('notification', ({ payload }) => onNotification(payload));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      activeClient = client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  await ensureConnection();
  const reconnectJob = startJob(
    { clock, logger },
    { name: 'listen', intervalMs: RECONNECT_INTERVAL_MS, run: ensureConnection },
  );

  async function close(): Promise<void> {
    await reconnectJob.stop();
    await activeClient?.end();
  }

  return { isListening: () => activeClient !== undefined, close };
}
