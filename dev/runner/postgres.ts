import { getConnectionConfig } from '@snackbox/server/database/connection';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/snackbox_dev';

/** Exists on every server. Other databases are created and dropped from it. */
const MAINTENANCE_DATABASE = 'postgres';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** The caller must end the client. */
export async function openClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client(getConnectionConfig(databaseUrl));
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = await openClient(databaseUrl);
  try {
    const { rows } = await client.query<Row>(statement, values);
    return rows;
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Creates an empty database, or a copy of the one at `templateUrl`. */
export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runQuery(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    `create database ${quoteDatabaseName(databaseUrl)} template ${template} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runQuery(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}
