import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** The properties of Node, pg and nodemailer errors that never quote a user's data. */
const LOGGED_ERROR_PROPERTIES = ['code', 'syscall', 'table', 'constraint', 'responseCode'];

/** Omits the message: PostgreSQL quotes row values in it, and a mail server the address. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const properties = Object.entries(error).filter(([key]) => LOGGED_ERROR_PROPERTIES.includes(key));
  return {
    type: error.constructor.name,
    ...Object.fromEntries(properties),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines, by default to stdout. Log an error under the key `error`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
