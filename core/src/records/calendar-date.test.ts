import * as v from 'valibot';
import { expect, test } from 'vitest';
import { CalendarDate } from './calendar-date';

test.each(['2027-12-31', '2028-02-29'])('%s is a calendar date', (input) => {
  expect(v.is(CalendarDate, input)).toBe(true);
});

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-1-7',
  '0000-01-01',
  '2027-01-07T00:00:07',
])('%s is not a calendar date', (input) => {
  expect(v.is(CalendarDate, input)).toBe(false);
});
