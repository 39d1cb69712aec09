import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/snackbox',
  SESSION_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Snackbox <snackbox@example.com>',
  SMS_GATEWAY: 'http',
  SMS_URL: 'http://localhost:9000/sms',
  SMS_COUNTRIES: 'de, AT',
};

test('applies the defaults to unset and empty variables', () => {
  expect(parseSettings({ ...REQUIRED_VARIABLES, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    SMS_SENDER: 'Lunchbox',
    SMS_MULTIPLICATION_SIGN: '×',
  });
});

test('normalizes the items of a list', () => {
  expect(
    parseSettings({ ...REQUIRED_VARIABLES, SIGN_UP_EMAILS: 'Anna@Example.com' }),
  ).toMatchObject({
    SMS_COUNTRIES: ['DE', 'AT'],
    SIGN_UP_EMAILS: ['anna@example.com'],
  });
});

test('names every missing variable at once', () => {
  expect(() => parseSettings({})).toThrowErrorMatchingInlineSnapshot(`
    [SettingsError: Invalid settings (see .env.example):
      DATABASE_URL is not set
      SESSION_SECRET is not set
      SMTP_URL is not set
      MAIL_FROM is not set
      SMS_COUNTRIES is not set
      SMS_GATEWAY is not set]
  `);
});

test('names every invalid variable at once, without its value', () => {
  const variables = {
    ...REQUIRED_VARIABLES,
    DATABASE_URL: 'mysql://anna:password@localhost',
    PORT: 'eighty',
    TRUSTED_PROXIES: 'all',
    SESSION_SECRET: 'short',
    SIGN_UP_EMAILS: 'anna',
    SMS_COUNTRIES: 'DE,UK,XX',
    SMS_GATEWAY: 'twilio',
  };

  expect(() => parseSettings(variables)).toThrowErrorMatchingInlineSnapshot(`
    [SettingsError: Invalid settings (see .env.example):
      DATABASE_URL must be a URL that starts with postgres:// or postgresql://
      PORT must be an integer from 0 to 65535
      TRUSTED_PROXIES must be a comma-separated list of IP addresses or CIDR ranges
      SESSION_SECRET must have at least 32 characters
      SIGN_UP_EMAILS must be a comma-separated list of email addresses
      SMS_COUNTRIES must be a comma-separated list of ISO 3166 country codes, such as DE,AT
      TWILIO_ACCOUNT_SID is not set
      TWILIO_AUTH_TOKEN is not set]
  `);
});
