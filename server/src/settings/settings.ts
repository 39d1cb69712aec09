import { isIP } from 'node:net';
import { EmailAddress } from '@snackbox/core/api/credentials';
import { WORKING_SET_DAYS } from '@snackbox/core/rules/box-date';
import ipaddr from 'ipaddr.js';
import { isSupportedCountry } from 'libphonenumber-js/max';
import * as v from 'valibot';
import { MULTIPLICATION_SIGNS } from '../texts/formatting';
import { GatewaySettings } from './gateway-settings';
import { createIntegerSetting, createListSetting, createUrlSetting } from './setting-types';

const MIN_SECRET_LENGTH = 32;

/** Longer than a device's working set in any time zone, so a deletion need not reach devices. */
const MIN_HISTORY_DAYS = WORKING_SET_DAYS + 2;

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;

const CountryCode = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.check((code) => isSupportedCountry(code)),
);

const AddressRange = v.pipe(
  v.string(),
  v.check((range) => isIP(range) !== 0 || ipaddr.isValidCIDR(range)),
);

const GeneralSettings = v.object({
  DATABASE_URL: createUrlSetting(['postgres', 'postgresql']),
  DATABASE_POOL_SIZE: v.optional(createIntegerSetting(2, 1000), '10'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(createIntegerSetting(0, 65_535), '3000'),
  TRUSTED_PROXIES: v.optional(createListSetting(AddressRange, 'IP addresses or CIDR ranges')),
  SESSION_SECRET: v.pipe(
    v.string(),
    v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  ),
  SIGN_UP_EMAILS: v.optional(createListSetting(EmailAddress, 'email addresses')),
  SMTP_URL: createUrlSetting(['smtps', 'smtp']),
  MAIL_FROM: v.pipe(v.string(), v.regex(/\S@\S/, 'must contain an email address')),
  SMS_COUNTRIES: createListSetting(CountryCode, 'ISO 3166 country codes, such as DE,AT'),
  SMS_DAILY_LIMIT: v.optional(createIntegerSetting(0, 100_000_000), '500'),
  SMS_MULTIPLICATION_SIGN: v.optional(v.picklist(MULTIPLICATION_SIGNS, 'must be × or x'), '×'),
  HISTORY_DAYS: v.optional(createIntegerSetting(MIN_HISTORY_DAYS, 36_500)),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

const Settings = v.intersect([GeneralSettings, GatewaySettings]);
export type Settings = v.InferOutput<typeof Settings>;

export class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const name = String(issue.path?.[0].key);
  return `  ${name} ${issue.input === undefined ? 'is not set' : issue.message}`;
}

/** An empty variable counts as unset. Throws a `SettingsError` that lists every invalid one. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(Settings, variables);
  if (result.success) return result.output;

  const problems = new Set(result.issues.map(describeIssue));
  throw new SettingsError(['Invalid settings (see .env.example):', ...problems].join('\n'));
}
