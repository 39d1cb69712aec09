import path from 'node:path';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtp-mailer';
import { systemClock } from './scheduling/clock';
import { waitForShutdownSignal } from './scheduling/shutdown-signal';
import { createServer } from './server';
import { createGateway } from './settings/gateway-settings';
import { parseSettings, SettingsError, type Settings } from './settings/settings';
import { createGatewaySender } from './texts/gateways/gateway';

async function runServer(settings: Settings): Promise<void> {
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await createServer({
    database: { url: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE },
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sender: createGatewaySender(createGateway(settings), systemClock),
    clock: systemClock,
    logger,
    config: {
      sessionSecret: settings.SESSION_SECRET,
      signUpEmails: settings.SIGN_UP_EMAILS,
      smsCountries: settings.SMS_COUNTRIES,
      smsDailyLimit: settings.SMS_DAILY_LIMIT,
      multiplicationSign: settings.SMS_MULTIPLICATION_SIGN,
      historyDays: settings.HISTORY_DAYS,
      trustedProxies: settings.TRUSTED_PROXIES,
      // This file runs as dist/server/main.mjs.
      webDirectory: path.join(import.meta.dirname, '../web'),
    },
  });

  const shutdownSignal = waitForShutdownSignal();
  try {
    const url = await server.listen({ host: settings.HOST, port: settings.PORT });
    logger.info({ url }, 'Server listening');
    logger.info({ signal: await shutdownSignal }, 'Server stopping');
  } finally {
    await server.close();
  }
}

try {
  await runServer(parseSettings(process.env));
} catch (error) {
  // The logger omits error messages, and the operator needs this one.
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
