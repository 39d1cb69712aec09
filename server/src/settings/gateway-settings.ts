import * as v from 'valibot';
import { createBrevoGateway } from '../texts/gateways/brevo';
import type { Gateway } from '../texts/gateways/gateway';
import { createHttpGateway } from '../texts/gateways/http';
import { createTwilioGateway } from '../texts/gateways/twilio';
import { createUrlSetting } from './setting-types';

const DEFAULT_SENDER = 'Lunchbox';

const GatewayUrl = v.pipe(
  createUrlSetting(['https', 'http']),
  // `fetch` refuses such a URL.
  v.check((url) => !/^\w+:\/\/[^/]*@/.test(url), 'must not contain a user name or password'),
);

const BrevoSender = v.pipe(
  v.string(),
  v.regex(
    /^([a-z0-9]{1,11}|\d{1,15})$/i,
    'must be up to 11 letters and digits, or up to 15 digits',
  ),
);

export const GatewaySettings = v.variant(
  'SMS_GATEWAY',
  [
    v.object({
      SMS_GATEWAY: v.literal('http'),
      SMS_URL: GatewayUrl,
      SMS_SENDER: v.optional(v.string(), DEFAULT_SENDER),
      SMS_TOKEN: v.optional(v.string()),
    }),
    v.object({
      SMS_GATEWAY: v.literal('brevo'),
      SMS_URL: v.optional(GatewayUrl),
      SMS_SENDER: v.optional(BrevoSender, DEFAULT_SENDER),
      BREVO_API_KEY: v.string(),
    }),
    v.object({
      SMS_GATEWAY: v.literal('twilio'),
      SMS_URL: v.optional(GatewayUrl),
      SMS_SENDER: v.optional(v.string(), DEFAULT_SENDER),
      TWILIO_ACCOUNT_SID: v.string(),
      TWILIO_AUTH_TOKEN: v.string(),
    }),
  ],
  (issue) => `must be one of ${issue.expected}`,
);

export function createGateway(settings: v.InferOutput<typeof GatewaySettings>): Gateway {
  const { SMS_URL: url, SMS_SENDER: sender } = settings;
  switch (settings.SMS_GATEWAY) {
    case 'http':
      return createHttpGateway({ url: settings.SMS_URL, sender, bearerToken: settings.SMS_TOKEN });
    case 'brevo':
      return createBrevoGateway({ url, sender, apiKey: settings.BREVO_API_KEY });
    case 'twilio':
      return createTwilioGateway({
        url,
        sender,
        accountSid: settings.TWILIO_ACCOUNT_SID,
        authToken: settings.TWILIO_AUTH_TOKEN,
      });
  }
}
