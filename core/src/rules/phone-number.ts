import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumberType,
} from 'libphonenumber-js/max';
import { normalizeLine } from '../records/name';
import { createFailure, createSuccess, type Result } from '../result';

export type PhoneNumberError = 'phone-invalid' | 'phone-not-textable';

export interface TextableNumber {
  readonly e164: string;
  /** International format with spaces, for display. */
  readonly formatted: string;
  /** ISO 3166-1 alpha-2 code of the number's own country, which its prefix alone does not give. */
  readonly region: string;
}

const TEXTABLE_TYPES: readonly (PhoneNumberType | undefined)[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** Parses a typed or pasted number. `defaultRegion` applies when `input` has no country code. */
export function parseTextableNumber(
  input: string,
  defaultRegion?: string,
): Result<TextableNumber, PhoneNumberError> {
  const text = normalizeLine(input)
    .normalize('NFKC')
    .replace(/^tel:/i, '')
    .replace(/[()]/g, ' ')
    .trim();
  const defaultCountry =
    defaultRegion && isSupportedCountry(defaultRegion) ? defaultRegion : undefined;

  // People write "00" for "+" even in regions, such as the US, that dial another exit code.
  const phoneNumber = [text, text.replace(/^00/, '+')]
    .map((candidate) => parsePhoneNumberFromString(candidate, { defaultCountry, extract: false }))
    .find((candidate) => candidate?.isValid());

  // The parser also reads a second number after "," or ";" as an extension, which E.164 would drop.
  if (!phoneNumber || phoneNumber.ext) return createFailure('phone-invalid');
  if (!phoneNumber.country || !TEXTABLE_TYPES.includes(phoneNumber.getType())) {
    return createFailure('phone-not-textable');
  }
  return createSuccess({
    e164: phoneNumber.number,
    formatted: phoneNumber.formatInternational(),
    region: phoneNumber.country,
  });
}
