import { userInfo } from 'node:os';
import type { ClientConfig } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** With the system's default, a connection that died silently is noticed only after hours. */
const KEEP_ALIVE_DELAY_MS = 10_000;

export function getConnectionConfig(databaseUrl: string): ClientConfig {
  const url = new URL(databaseUrl);
  // pg falls back to $USER, which containers and service managers often leave unset.
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return {
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}
