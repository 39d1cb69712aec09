import { EventEmitter } from 'node:events';
import type { Readable } from 'node:stream';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { listenOnLoopback } from './loopback';

export interface ReceivedMail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

/** A real SMTP server on loopback that stores mails instead of delivering them. */
export interface FakeSmtpServer {
  readonly url: string;
  readonly events: EventEmitter<{ mail: [ReceivedMail] }>;
  /** Oldest first. */
  readonly listMailsTo: (address: string) => ReceivedMail[];
  /** Returns the one-time code in the latest mail to `address`, and throws if it has none. */
  readonly getLatestCode: (address: string) => string;
  /** While true, every mail is refused. */
  readonly setFailing: (isFailing: boolean) => void;
  readonly close: () => Promise<void>;
}

export async function startFakeSmtpServer(): Promise<FakeSmtpServer> {
  const events: FakeSmtpServer['events'] = new EventEmitter();
  const mails: ReceivedMail[] = [];
  let isFailing = false;

  async function receiveMail(stream: Readable, { envelope }: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await simpleParser(stream);
    const to = envelope.rcptTo.map(({ address }) => address).join();
    if (isFailing) throw new Error(`Mailbox ${to} is unavailable`);
    const mail = { to, subject, text: text.trim() };
    mails.push(mail);
    events.emit('mail', mail);
  }

  function listMailsTo(address: string): ReceivedMail[] {
    return mails.filter((mail) => mail.to === address);
  }

  function getLatestCode(address: string): string {
    const latestMail = listMailsTo(address).at(-1);
    const code = latestMail?.text.match(/^\d{6}$/m)?.[0];
    if (!code) throw new Error(`The latest mail to ${address} is missing or has no code`);
    return code;
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(receiveMail),
  });
  // Emitted when a client is killed in mid-mail. Without a listener it would end the process.
  smtpServer.on('error', (error) => console.warn(`Fake SMTP server: ${error.message}`));

  return {
    url: `smtp://${await listenOnLoopback(smtpServer.server)}`,
    events,
    listMailsTo,
    getLatestCode,
    setFailing: (value): void => {
      isFailing = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
