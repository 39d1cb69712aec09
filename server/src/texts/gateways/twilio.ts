import type { TextFailureCode } from '@snackbox/core/records/delivery';
import type { Gateway } from './gateway';

const MESSAGING_SERVICE_SID = /^MG[0-9a-f]{32}$/i;

/** Twilio's default of ten hours could deliver a morning's text in the evening. */
const VALIDITY_PERIOD_SECONDS = 3600;

const FAILURE_CODES = new Map<number, TextFailureCode>([
  [21408, 'country-not-allowed'],
  [21610, 'recipient-opted-out'],
  [21614, 'number-not-textable'],
  [21635, 'number-not-textable'],
]);

interface TwilioOptions {
  readonly url?: string;
  /** A name, a phone number or the SID of a messaging service. */
  readonly sender: string;
  readonly accountSid: string;
  readonly authToken: string;
}

export function createTwilioGateway({
  url,
  sender,
  accountSid,
  authToken,
}: TwilioOptions): Gateway {
  const credentials = Buffer.from(`${accountSid}:${authToken}`).toString('base64');
  const senderParameter = MESSAGING_SERVICE_SID.test(sender) ? 'MessagingServiceSid' : 'From';
  return {
    url: url ?? `https://api.twilio.com/2010-04-01/Accounts/${accountSid}/Messages.json`,
    headers: {
      'content-type': 'application/x-www-form-urlencoded',
      authorization: `Basic ${credentials}`,
    },
    buildBody: ({ recipient, content }) =>
      new URLSearchParams({
        To: recipient,
        [senderParameter]: sender,
        Body: content,
        ValidityPeriod: String(VALIDITY_PERIOD_SECONDS),
      }).toString(),
    failureCodes: FAILURE_CODES,
  };
}
