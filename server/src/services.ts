import type { Logger } from 'pino';
import { createAuthenticator, type Authenticator } from './accounts/authenticator';
import { createTokens, type Tokens } from './accounts/tokens';
import type { ServerConfig } from './config';
import { openDatabase, type Database, type DatabaseConfig } from './database/database';
import { createRateLimiter, type RateLimiter } from './limits/rate-limiter';
import type { Mailer } from './mail/mailer';
import type { Clock } from './scheduling/clock';
import { openEventBus, type EventBus } from './sync/event-bus';
import { createHouseholdWriter, type HouseholdWriter } from './sync/writer/writer';
import type { Sender } from './texts/sender';

/** What an entry point hands in. */
export interface ServerOptions {
  readonly database: DatabaseConfig;
  readonly mailer: Mailer;
  readonly sender: Sender;
  readonly clock: Clock;
  readonly logger: Logger;
  readonly config: ServerConfig;
}

/** What a process's handlers and jobs share. */
export interface Services extends Omit<ServerOptions, 'database'> {
  readonly database: Database;
  readonly eventBus: EventBus;
  readonly writer: HouseholdWriter;
  readonly tokens: Tokens;
  readonly authenticator: Authenticator;
  readonly rateLimiter: RateLimiter;
}

export async function openServices(options: ServerOptions): Promise<Services> {
  const { clock, logger, config } = options;
  const database = openDatabase(options.database, logger);
  const eventBus = await openEventBus({ databaseUrl: options.database.url, clock, logger });
  const tokens = await createTokens(config.sessionSecret);
  return {
    ...options,
    database,
    eventBus,
    writer: createHouseholdWriter({ database, eventBus, clock, logger }),
    tokens,
    authenticator: createAuthenticator(database, tokens, clock),
    rateLimiter: createRateLimiter(database, clock, config.sessionSecret),
  };
}

export async function closeServices({ eventBus, database }: Services): Promise<void> {
  await eventBus.close();
  await database.destroy();
}
