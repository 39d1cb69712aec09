import type { Language } from '@snackbox/core/records/language';
import { getI18n } from '../locales/i18n';
import type { MailContent } from '../mail/mailer';
import { CODE_LIFETIME_MINUTES } from './one-time-codes';

function formatValidityNote(language: Language): string {
  const i18n = getI18n(language);
  return i18n._({
    id: 'mail.code.validity',
    message:
      'It works once, for {minutes} minutes. If you did not ask for it, you can ignore this email.',
    values: { minutes: CODE_LIFETIME_MINUTES },
  });
}

export function formatSignInMail(language: Language, code: string): MailContent {
  const i18n = getI18n(language);
  const subject = i18n._({
    id: 'mail.signIn.subject',
    message: '{code} is your Snackbox sign-in code',
    values: { code },
  });
  const introduction = i18n._({
    id: 'mail.signIn.introduction',
    message: 'Enter this code to sign in to Snackbox:',
  });
  return { subject, text: [introduction, code, formatValidityNote(language)].join('\n\n') };
}

/** The subject omits the code: a child holding the device could read it in a notification. */
export function formatGateMail(language: Language, code: string): MailContent {
  const i18n = getI18n(language);
  const subject = i18n._({
    id: 'mail.gate.subject',
    message: 'Your code for the Snackbox parent area',
  });
  const introduction = i18n._({
    id: 'mail.gate.introduction',
    message:
      'Someone wants to open the parent area on a device where you are signed in to Snackbox. If that is you, enter this code there:',
  });
  return { subject, text: [introduction, code, formatValidityNote(language)].join('\n\n') };
}

export function formatSignUpClosedMail(language: Language): MailContent {
  const i18n = getI18n(language);
  return {
    subject: i18n._({ id: 'mail.signUpClosed.subject', message: 'Signing in to Snackbox' }),
    text: i18n._({
      id: 'mail.signUpClosed.text',
      message:
        'This Snackbox server is open to invited families only. Ask the person who runs it to add your email address. If you did not try to sign in, you can ignore this email.',
    }),
  };
}
