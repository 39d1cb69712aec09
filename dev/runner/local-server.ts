import type { ServerConfig } from '@snackbox/server/config';
import { createSmtpMailer } from '@snackbox/server/mail/smtp-mailer';
import { createServer, type Server } from '@snackbox/server/server';
import type { ServerOptions } from '@snackbox/server/services';
import { createGatewaySender } from '@snackbox/server/texts/gateways/gateway';
import { createHttpGateway } from '@snackbox/server/texts/gateways/http';
import { getCountries } from 'libphonenumber-js/max';
import type { FakeSmsGateway } from '../fakes/sms-gateway';
import type { FakeSmtpServer } from '../fakes/smtp-server';

export const LOCAL_CONFIG: ServerConfig = {
  // Constant, so that sessions survive a restart.
  sessionSecret: 'a-secret-for-development-and-tests-only',
  smsCountries: getCountries(),
  smsDailyLimit: 100_000,
  multiplicationSign: '×',
};

export interface LocalServerOptions extends Pick<ServerOptions, 'clock' | 'logger'> {
  readonly databaseUrl: string;
  readonly smtpServer: FakeSmtpServer;
  readonly gateway: FakeSmsGateway;
  readonly config?: Partial<ServerConfig>;
}

/** The real server, whose real mailer and sender point at the fakes. Tests use it too. */
export function createLocalServer({
  databaseUrl,
  smtpServer,
  gateway,
  clock,
  logger,
  config,
}: LocalServerOptions): Promise<Server> {
  return createServer({
    database: { url: databaseUrl, poolSize: 5 },
    mailer: createSmtpMailer(smtpServer.url, 'Snackbox <snackbox@example.com>'),
    sender: createGatewaySender(createHttpGateway({ url: gateway.url, sender: 'Lunchbox' }), clock),
    clock,
    logger,
    config: { ...LOCAL_CONFIG, ...config },
  });
}
