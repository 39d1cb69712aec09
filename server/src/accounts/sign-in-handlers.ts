import type { Session } from '@snackbox/core/api/endpoints';
import { ApiError } from '@snackbox/core/api/errors';
import { ACKNOWLEDGEMENT, type Acknowledgement, type Handlers } from '../http/endpoint-routes';
import type { MailContent } from '../mail/mailer';
import type { Services } from '../services';
import { formatGateMail, formatSignInMail, formatSignUpClosedMail } from './code-mails';
import { CodeInvalidError, issueCode, redeemCode } from './one-time-codes';
import { insertSession } from './sessions';
import { hasUser, upsertUser } from './users';

export function createSignInHandlers(
  services: Services,
): Handlers<'requestSignInCode' | 'verifySignInCode' | 'requestGateCode' | 'verifyGateCode'> {
  const { database, mailer, tokens, authenticator, clock, config } = services;

  async function canSignIn(email: string): Promise<boolean> {
    if (!config.signUpEmails) return true;
    return (await hasUser(database, email)) || config.signUpEmails.includes(email);
  }

  async function sendMail(email: string, content: MailContent): Promise<void> {
    try {
      await mailer.sendMail(email, content);
    } catch (cause) {
      throw new ApiError('mail-unavailable', 'The mail server did not accept the mail', { cause });
    }
  }

  async function createSession(email: string, deviceName: string | undefined): Promise<Session> {
    const now = clock.getTime();
    const { sessionId, userId } = await database.transaction().execute(async (transaction) => {
      const id = await upsertUser(transaction, email, now);
      return { userId: id, sessionId: await insertSession(transaction, id, deviceName, now) };
    });

    const token = await tokens.signToken(sessionId);
    const caller = await authenticator.findCaller(sessionId);
    return { token, userId, email, householdId: caller?.householdId ?? null };
  }

  return {
    requestSignInCode: async ({
      body: { email, language },
      ipAddress,
    }): Promise<Acknowledgement> => {
      // Every address gets a stored code and a mail, so the timing does not reveal an account.
      const code = await issueCode(services, { purpose: 'sign-in', email, ipAddress });
      const isAllowed = await canSignIn(email);
      const mail = isAllowed ? formatSignInMail(language, code) : formatSignUpClosedMail(language);
      await sendMail(email, mail);
      return ACKNOWLEDGEMENT;
    },

    verifySignInCode: async ({
      body: { email, code, deviceName },
      ipAddress,
    }): Promise<Session> => {
      await redeemCode(services, { purpose: 'sign-in', email, ipAddress }, code);
      if (!(await canSignIn(email))) throw new CodeInvalidError();
      return createSession(email, deviceName);
    },

    requestGateCode: async ({ caller: { email }, body, ipAddress }): Promise<Acknowledgement> => {
      const code = await issueCode(services, { purpose: 'gate', email, ipAddress });
      await sendMail(email, formatGateMail(body.language, code));
      return ACKNOWLEDGEMENT;
    },

    verifyGateCode: async ({ caller: { email }, body, ipAddress }): Promise<Acknowledgement> => {
      await redeemCode(services, { purpose: 'gate', email, ipAddress }, body.code);
      return ACKNOWLEDGEMENT;
    },
  };
}
