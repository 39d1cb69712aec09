import * as v from 'valibot';
import { expect, test } from 'vitest';
import { EmailAddress, InviteCode, OneTimeCode } from './credentials';

test.each([
  [' Anna@Example.COM\n', 'anna@example.com'],
  ["o'neil+box@mail.example.org", "o'neil+box@mail.example.org"],
])('the address %j is read as %s', (input, expected) => {
  expect(v.parse(EmailAddress, input)).toBe(expected);
});

test.each(['', 'anna', 'anna@example', 'an na@example.com', 'a@example.com,b@example.com'])(
  '%j is not an address',
  (input) => {
    expect(v.is(EmailAddress, input)).toBe(false);
  },
);

test.each([' 012 345 ', '012-345', '０１２３４５', '\u202A012345\u202C'])(
  'the code %j is read as 012345',
  (input) => {
    expect(v.parse(OneTimeCode, input)).toBe('012345');
  },
);

test.each(['12345', '1234567', '12345O'])('%j is not a sign-in code', (input) => {
  expect(v.is(OneTimeCode, input)).toBe(false);
});

test('an invite code ignores case and separators', () => {
  expect(v.parse(InviteCode, ' acd–34f ')).toBe('ACD34F');
});

test.each(['ACD34', 'ACD34FG', 'ACD34!'])('%j is not an invite code', (input) => {
  expect(v.is(InviteCode, input)).toBe(false);
});
