import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Shorter than the app's request timeout, so that the app can report `mail-unavailable`. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async (address, { subject, text }): Promise<void> => {
      await transport.sendMail({ from, to: { name: '', address }, subject, text });
    },
  };
}
