import { once } from 'node:events';
import { createServer } from 'node:net';
import { getConnectionConfig } from '@snackbox/server/database/connection';
import pg from 'pg';
import { createDatabase, getDatabaseName, runQuery } from './postgres';

const URL_SETTING = 'DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE';

const UNDEFINED_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

/** A fault in the developer's environment. Its message is one line that states the fix. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

function describeDatabaseError(error: NodeJS.ErrnoException, databaseUrl: string): string {
  const { host, port, user = '' } = new pg.Client(getConnectionConfig(databaseUrl));
  const databaseName = getDatabaseName(databaseUrl);

  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `The PostgreSQL role "${user}" may not create the database "${databaseName}". Run: sudo -u postgres createdb --owner ${user} ${databaseName}`;
  }
  // pg reports a missing password itself, without a code.
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS) || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the login of "${user}". If the role is missing, run: sudo -u postgres createuser --createdb --pwprompt ${user}; then set DATABASE_URL=postgres://${user}:PASSWORD@${host}:${port}/${databaseName}`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${host}:${port} reports: ${error.message}. Fix that, or set ${URL_SETTING}`;
  }
  return `No PostgreSQL server answers at ${host}:${port}. Start it (sudo service postgresql start, or brew services start postgresql), or set ${URL_SETTING}`;
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'select 1');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl) || !getDatabaseName(databaseUrl)) {
    throw new StartupError(`DATABASE_URL does not name a database. Set ${URL_SETTING}`);
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (cause) {
    if (!(cause instanceof Error)) throw cause;
    throw new StartupError(describeDatabaseError(cause, databaseUrl), { cause });
  }
}

/** Returns the port in the environment variable, or `defaultPort`, after checking that it is free. */
export async function resolvePort(
  variableName: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new StartupError(`${variableName} is not a port. Set ${variableName}=${defaultPort}`);
  }

  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (cause) {
    const message = `Port ${port} is not available. Stop the program that uses it, or set ${variableName}=${port + 1}`;
    throw new StartupError(message, { cause });
  }
  await once(probe.close(), 'close');
  return port;
}
