import type { MultiplicationSign } from './texts/formatting';

/**
 * An entry point sets `allowedOrigins` and `webDirectory`. The other fields come from the
 * operator's settings, which `.env.example` describes.
 */
export interface ServerConfig {
  readonly sessionSecret: string;
  /** The only addresses that may create an account. By default any may. */
  readonly signUpEmails?: readonly string[];
  /** ISO 3166-1 alpha-2 codes of the countries whose numbers may be texted. */
  readonly smsCountries: readonly string[];
  /** For all households together. */
  readonly smsDailyLimit: number;
  readonly multiplicationSign: MultiplicationSign;
  /** By default, boxes are kept until their household is deleted. */
  readonly historyDays?: number;
  /** IP addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  readonly trustedProxies?: readonly string[];
  /** The origins of a browser app that is served elsewhere than from `webDirectory`. */
  readonly allowedOrigins?: readonly string[];
  /** The absolute path of the built browser app, to serve at `/`. */
  readonly webDirectory?: string;
}
