import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { enforceCheckoutTimeout } from './checkout-timeout';
import { getConnectionConfig } from './connection';
import { PLANNER_OPTIONS } from './planner-settings';
import { enablePreparedStatements } from './prepared-statements';
import type { Tables } from './tables';

const LOCK_TIMEOUT_MS = 5000;

/** Releases the locks of a process that froze or lost its network during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

export interface DatabaseConfig {
  readonly url: string;
  readonly poolSize: number;
}

export function openDatabase({ url, poolSize }: DatabaseConfig, logger: Logger): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    ...getConnectionConfig(url),
    types,
    max: poolSize,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
  });

  // An `error` event without a listener ends the process. The pool listens to idle clients only.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ error }, 'Database connection failed'));
  });
  enforceCheckoutTimeout(pool, logger);

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
