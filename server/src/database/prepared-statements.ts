import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool, QueryResult } from 'pg';

/**
 * Names each statement that has parameters, so that a connection parses and plans it only once.
 * Every distinct SQL text stays prepared: pass a list as one array parameter, not as `in (…)`.
 */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = namesByText.get(text) ?? `statement_${namesByText.size}`;
    namesByText.set(text, name);
    return name;
  }

  async function acquireClient(): Promise<PostgresPoolClient> {
    const client = await pool.connect();

    function runQuery(text: string, values: unknown[]): Promise<QueryResult> {
      const name = values.length > 0 ? getStatementName(text) : undefined;
      // pg's own promise is reachable from V8's old space, so every result would outlive its use.
      return new Promise((resolve, reject) => {
        client.query({ name, text, values }, (error: Error | null, result) => {
          if (error) reject(error);
          else resolve(result);
        });
      });
    }

    // The assertion omits the cursor overload, which Kysely calls only for `stream()`.
    const query = runQuery as unknown as PostgresPoolClient['query'];
    return { query, release: client.release.bind(client) };
  }

  return { connect: acquireClient, end: () => pool.end() };
}
