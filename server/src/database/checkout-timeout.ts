import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

/** Long enough for the retention job's statements on a large database. */
const CHECKOUT_TIMEOUT_MS = 60_000;

/**
 * Closes a connection that is not returned to `pool` in time. Batches run one at a time, so a
 * statement that never gets its answer would otherwise block every request to the process.
 */
export function enforceCheckoutTimeout(pool: Pool, logger: Logger): void {
  const timeoutsByClient = new WeakMap<PoolClient, NodeJS.Timeout>();

  function closeClient(client: PoolClient): void {
    logger.error({ timeoutMs: CHECKOUT_TIMEOUT_MS }, 'Database connection timed out');
    void client.end();
  }

  pool.on('acquire', (client) => {
    timeoutsByClient.set(client, setTimeout(closeClient, CHECKOUT_TIMEOUT_MS, client));
  });
  pool.on('release', (_error, client) => clearTimeout(timeoutsByClient.get(client)));
}
