import { expect, test } from 'vitest';
import { parseTextableNumber } from './phone-number';

test.each([
  ['a national prefix', '0176 04069045'],
  ['a slash', '0176/040 690 45'],
  ['dots', '0176.0406.9045'],
  ['a bracketed zero', '+49 (0)176 04069045'],
  ['a bracketed country code', '(+49) 176 04069045'],
  ['a link', 'tel:+49-176-04069045'],
  ['non-breaking spaces and hyphens', '+49\u00A0176\u202F0406\u20119045'],
  ['direction marks', '\u2066+49 176 04069045\u2069'],
  ['surrounding whitespace', '\t0176 04069045\r\n'],
  ['full-width digits', '＋４９１７６０４０６９０４５'],
  ['Arabic-Indic digits', '٠١٧٦٠٤٠٦٩٠٤٥'],
])('a German mobile number is accepted with %s', (_, input) => {
  expect(parseTextableNumber(input, 'DE')).toMatchObject({ value: { e164: '+4917604069045' } });
});

test.each([
  ['(415) 555-0142', 'US', '+14155550142', '+1 415 555 0142', 'US'],
  ['416 555 0142', 'US', '+14165550142', '+1 416 555 0142', 'CA'],
  ['0033 6 12 34 56 78', 'US', '+33612345678', '+33 6 12 34 56 78', 'FR'],
  ['312 345 6789', 'IT', '+393123456789', '+39 312 345 6789', 'IT'],
  ['+34612345678', '419', '+34612345678', '+34 612 34 56 78', 'ES'],
])('%j typed in region %s is %s', (input, defaultRegion, e164, formatted, region) => {
  expect(parseTextableNumber(input, defaultRegion)).toEqual({
    ok: true,
    value: { e164, formatted, region },
  });
});

test.each([
  ['no digits', '', 'DE'],
  ['a missing digit', '06 12 34 56 7', 'FR'],
  ['a letter for a digit', '0176 O4069O45', 'DE'],
  ['no area code', '555-0142', 'US'],
  ['no country', '0176 04069045', undefined],
  ['an extension', '415 555 0142 ext. 12', 'US'],
  ['a short extension', '415 555 0142 x12', 'US'],
  ['a dialing pause', '0176 04069045,12', 'DE'],
  ['two numbers and a slash', '0176 04069045 / 0176 04069046', 'DE'],
  ['two numbers and a semicolon', '0176 04069045; 017604069046', 'DE'],
  ['two numbers and a comma', '612345678, 612345679', 'ES'],
])('input with %s is invalid', (_, input, region) => {
  expect(parseTextableNumber(input, region)).toEqual({ ok: false, code: 'phone-invalid' });
});

test.each([
  ['a German landline', '(040) 66969 123', 'DE'],
  ['an Italian landline, which keeps its zero', '+39 02 1234 5678', 'DE'],
  ['a German mobile number read as Viennese', '0176 04069045', 'AT'],
  ['a toll-free number', '800 234 5678', 'US'],
])('%s cannot take texts', (_, input, region) => {
  expect(parseTextableNumber(input, region)).toEqual({ ok: false, code: 'phone-not-textable' });
});
