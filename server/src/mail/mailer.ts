export interface MailContent {
  readonly subject: string;
  /** Plain text. */
  readonly text: string;
}

export interface Mailer {
  /** Rejects if the mail server does not accept the mail. */
  readonly sendMail: (address: string, content: MailContent) => Promise<void>;
}
